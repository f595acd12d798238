package conditions

import (
	"context"
	"strings"
	"time"

	"golang.org/x/sys/unix"

	"hostdeck/agent/internal/oscommand"
)

const (
	// minSleepTime exceeds the error of ReadSleepTime.
	minSleepTime = time.Second
	pmsetTimeout = 2 * time.Second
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

// IsMaintenanceWake reports whether macOS is awake without graphics, as it is for brief background
// work between two sleeps. It is false when pmset is absent or fails.
func IsMaintenanceWake(ctx context.Context) bool {
	// A full wake prints "Current System Capabilities are: CPU Graphics Audio Network".
	output, err := oscommand.Run(ctx, pmsetTimeout, "pmset", "-g", "systemstate")
	return err == nil && strings.Contains(output, "Capabilities") && !strings.Contains(output, "Graphics")
}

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
