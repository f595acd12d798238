package scheduler

import (
	"slices"
	"time"

	"hostdeck/server/schedule"
)

// firedHistoryLength is how many occurrences the clock can be set back over without one repeating.
const firedHistoryLength = 100

// cursor is one script's position in its schedule. Every time in it is a
// schedule.Occurrence.WallTime, so it keeps its meaning when the time zone changes.
type cursor struct {
	// TimeOfDay and Weekdays are the schedule that Pending belongs to. They are empty while the
	// script is disabled or has another trigger.
	TimeOfDay string `json:"timeOfDay"`
	Weekdays  []int  `json:"weekdays"`
	// Pending is the first occurrence that is not accounted for.
	Pending time.Time `json:"pending"`
	// HighestPending is ahead of Pending after the clock was set back.
	HighestPending time.Time `json:"highestPending"`
	// Fired holds the occurrences that ran most recently, in the order in which they ran.
	Fired []time.Time `json:"fired"`
}

// reset switches to another schedule, starting at its first occurrence after now.
func (c *cursor) reset(timeOfDay string, weekdays []int, now time.Time, location *time.Location) {
	*c = cursor{TimeOfDay: timeOfDay, Weekdays: weekdays, Fired: c.Fired}
	if parsed, err := schedule.Parse(timeOfDay, weekdays); err == nil {
		c.Pending = parsed.FindNext(now, location).WallTime
		c.HighestPending = c.Pending
	}
}

// advance moves Pending to the first occurrence after now, and returns the occurrences that it
// passed and that have not run, oldest first. isOnTime classifies an occurrence's instant.
//
// Pending also moves backwards, so a clock that was wrongly in the future silences no schedule.
func (c *cursor) advance(now time.Time, location *time.Location, isOnTime func(time.Time) bool) []schedule.Occurrence {
	parsed, err := schedule.Parse(c.TimeOfDay, c.Weekdays)
	if err != nil {
		return nil // The script has no schedule.
	}
	upcoming := parsed.FindNext(now, location).WallTime
	// When a clock that was wrongly in the past is corrected, the time in between was not missed.
	isClockRestored := !upcoming.Before(c.HighestPending)

	var due []schedule.Occurrence
	for wallTime := c.Pending; wallTime.Before(upcoming); wallTime = parsed.FindNextWallTime(wallTime) {
		at := schedule.ResolveWallTime(wallTime, location)
		isAccountedFor := isClockRestored && wallTime.Before(c.HighestPending) && !isOnTime(at)
		if !isAccountedFor && !slices.ContainsFunc(c.Fired, wallTime.Equal) {
			due = append(due, schedule.Occurrence{WallTime: wallTime, At: at})
		}
	}
	c.Pending = upcoming
	if isClockRestored {
		c.HighestPending = upcoming
	}
	return due
}

func (c *cursor) markFired(occurrence schedule.Occurrence) {
	c.Fired = append(c.Fired, occurrence.WallTime)
	c.Fired = c.Fired[max(0, len(c.Fired)-firedHistoryLength):]
}
