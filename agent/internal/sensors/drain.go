package sensors

import (
	"time"

	"hostdeck/agent/internal/sensors/hardware"
)

const (
	// drainTimeConstant is the time constant of the exponential moving average.
	drainTimeConstant = 3 * time.Minute
	// drainWarmUp is the time on battery before the average is reported. The first values
	// after a wake are far above the sustained drain.
	drainWarmUp = time.Minute
)

// drainTracker smooths the battery drain.
type drainTracker struct {
	average    float64
	observed   time.Duration
	previousAt time.Time
}

// update returns power with its instantaneous drain replaced by the smoothed one.
func (t *drainTracker) update(now time.Time, power hardware.Power) (hardware.Power, error) {
	if power.Battery.ExternalPower {
		*t = drainTracker{}
		power.Battery.DrainPctPerHour = new(0.0)
		return power, nil
	}

	elapsed := measureElapsed(t.previousAt, now)
	drain := power.Battery.DrainPctPerHour
	switch {
	case !isComparable(elapsed):
		*t = drainTracker{previousAt: now}
	case drain != nil:
		t.previousAt = now
		t.observed += elapsed
		// Until the time constant has passed, this is the plain mean.
		t.average += (*drain - t.average) * elapsed.Seconds() / min(t.observed, drainTimeConstant).Seconds()
	}

	power.Battery.DrainPctPerHour = nil
	if t.observed >= drainWarmUp {
		power.Battery.DrainPctPerHour = new(hardware.Round(t.average, 1))
	}
	return power, nil
}
