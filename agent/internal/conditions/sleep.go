package conditions

import (
	"time"

	"golang.org/x/sys/unix"
)

// ReadSleepTime returns how long the computer has slept since it booted. Setting the wall clock
// does not affect it, so a growth of this value is a wake.
func ReadSleepTime() (time.Duration, error) {
	var withSleep, withoutSleep unix.Timespec
	// In this order, a delay between the two calls can only lower the result.
	if err := unix.ClockGettime(clockWithSleep, &withSleep); err != nil {
		return 0, err
	}
	if err := unix.ClockGettime(clockWithoutSleep, &withoutSleep); err != nil {
		return 0, err
	}
	return time.Duration(withSleep.Nano() - withoutSleep.Nano()), nil
}

// minSleepTime exceeds the error of ReadSleepTime.
const minSleepTime = time.Second

// WakeDetector finds wakes in successive results of ReadSleepTime. The zero value is ready to use.
type WakeDetector struct {
	hasReading       bool
	highestSleepTime time.Duration
}

// Update reports whether the computer has slept since the previous call.
func (d *WakeDetector) Update(sleepTime time.Duration) bool {
	hasSlept := d.hasReading && sleepTime-d.highestSleepTime >= minSleepTime
	d.hasReading, d.highestSleepTime = true, max(d.highestSleepTime, sleepTime)
	return hasSlept
}
