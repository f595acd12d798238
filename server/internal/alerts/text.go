package alerts

import (
	"fmt"
	"time"

	"hostdeck/server/protocol"
	"hostdeck/server/schedule"
)

const lateThreshold = 5 * time.Minute

// formatMessageBody adds the time to a late alert: unlike the inbox, a channel shows the time of arrival.
func formatMessageBody(alert protocol.Alert, now time.Time, timeZone string) string {
	if now.Sub(alert.At) <= lateThreshold {
		return alert.Body
	}
	return fmt.Sprintf("%s This happened on %s.", alert.Body, formatTime(alert.At, timeZone))
}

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
