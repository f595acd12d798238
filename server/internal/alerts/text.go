package alerts

import (
	"fmt"
	"time"

	"hostdeck/server/schedule"
)

// lateThreshold is the age beyond which an alert's text says when it happened.
const lateThreshold = 5 * time.Minute

// formatTime shows an instant in the machine's time zone, or in UTC if that zone is unknown.
func formatTime(instant time.Time, timeZone string) string {
	location, err := schedule.LoadLocation(timeZone)
	if err != nil {
		location = time.UTC
	}
	return instant.In(location).Format("Jan 2 at 15:04 MST")
}

// formatDuration rounds to the largest unit of which there are at least two.
func formatDuration(duration time.Duration) string {
	const day = 24 * time.Hour
	switch {
	case duration >= 2*day:
		return fmt.Sprintf("%d days", duration.Round(day)/day)
	case duration >= 2*time.Hour:
		return fmt.Sprintf("%d hours", duration.Round(time.Hour)/time.Hour)
	default:
		return fmt.Sprintf("%d minutes", duration.Round(time.Minute)/time.Minute)
	}
}
