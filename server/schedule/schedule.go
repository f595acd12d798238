// Package schedule calculates the occurrences of weekly time schedules for the server and the agent.
//
// For each chosen weekday, a schedule fires at the first instant at which the wall clock reads that
// date and time or later. A time in a DST gap therefore fires when the gap ends, and a time in a
// repeated hour fires once.
package schedule

import (
	"errors"
	"time"
)

// Errors of Parse. Both match when both arguments are invalid.
var (
	ErrInvalidTimeOfDay = errors.New("timeOfDay must be HH:mm, from 00:00 to 23:59")
	ErrInvalidWeekdays  = errors.New("weekdays must hold at least one value, each from 0 (Sunday) to 6 (Saturday)")
)

const (
	timeOfDayLayout = "15:04"
	day             = 24 * time.Hour
)

// Schedule is a time of day on a non-empty set of weekdays. Create it with Parse.
type Schedule struct {
	sinceMidnight time.Duration
	weekdays      [7]bool
}

// Occurrence is one firing of a schedule.
type Occurrence struct {
	// WallTime holds the local date and the scheduled time of day in a UTC value. It is not an
	// instant: it identifies the occurrence, and stays the same when the time zone changes.
	WallTime time.Time
	// At is the instant of the firing, in UTC.
	At time.Time
}

// Parse validates timeOfDay (HH:mm) and weekdays (0 is Sunday).
func Parse(timeOfDay string, weekdays []int) (Schedule, error) {
	sinceMidnight, timeErr := parseTimeOfDay(timeOfDay)
	weekdaySet, weekdaysErr := parseWeekdays(weekdays)
	if err := errors.Join(timeErr, weekdaysErr); err != nil {
		return Schedule{}, err
	}
	return Schedule{sinceMidnight: sinceMidnight, weekdays: weekdaySet}, nil
}

func parseTimeOfDay(timeOfDay string) (time.Duration, error) {
	parsed, err := time.Parse(timeOfDayLayout, timeOfDay)
	// time.Parse also accepts a one-digit hour.
	if err != nil || len(timeOfDay) != len(timeOfDayLayout) {
		return 0, ErrInvalidTimeOfDay
	}
	return time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute, nil
}

func parseWeekdays(weekdays []int) ([7]bool, error) {
	var weekdaySet [7]bool
	if len(weekdays) == 0 {
		return weekdaySet, ErrInvalidWeekdays
	}
	for _, weekday := range weekdays {
		if weekday < 0 || weekday >= len(weekdaySet) {
			return weekdaySet, ErrInvalidWeekdays
		}
		weekdaySet[weekday] = true
	}
	return weekdaySet, nil
}

// FindNext returns the first occurrence whose instant is strictly later than after.
func (s Schedule) FindNext(after time.Time, location *time.Location) Occurrence {
	// An occurrence with an earlier wall time than the clock reads at after has already fired.
	wallTime := readWallClock(after, location)
	for {
		wallTime = s.FindNextWallTime(wallTime)
		if at := ResolveWallTime(wallTime, location); at.After(after) {
			return Occurrence{WallTime: wallTime, At: at}
		}
	}
}

// ListRuns returns the first count firing instants that are strictly later than after, in UTC.
func (s Schedule) ListRuns(after time.Time, location *time.Location, count int) []time.Time {
	runs := make([]time.Time, count)
	for index := range runs {
		after = s.FindNext(after, location).At
		runs[index] = after
	}
	return runs
}

// FindNextWallTime returns the first Occurrence.WallTime that is strictly later than wallTime.
func (s Schedule) FindNextWallTime(wallTime time.Time) time.Time {
	candidate := wallTime.UTC().Truncate(day).Add(s.sinceMidnight)
	for !candidate.After(wallTime) || !s.weekdays[candidate.Weekday()] {
		candidate = candidate.Add(day)
	}
	return candidate
}
