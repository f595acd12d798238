package sensors

import (
	"errors"
	"time"
)

const (
	// tickTolerance keeps a tick that is slightly early from skipping a whole interval.
	tickTolerance = 500 * time.Millisecond
	// maxGap is the longest time over which two readings are compared. A longer gap
	// means that the computer slept or the agent was suspended.
	maxGap = 90 * time.Second
)

var errNoBaseline = errors.New("no comparable earlier reading")

// measureElapsed returns the time from start to end including sleep, during which the
// monotonic clock stops. A wall clock that is set back does not shorten the result.
func measureElapsed(start, end time.Time) time.Duration {
	return max(end.Sub(start), end.Round(0).Sub(start.Round(0)))
}

func isDue(previous, now time.Time, interval time.Duration) bool {
	return measureElapsed(previous, now) >= interval-tickTolerance
}

// isComparable reports whether two readings that are elapsed apart yield a rate.
func isComparable(elapsed time.Duration) bool {
	return elapsed > 0 && elapsed <= maxGap
}
