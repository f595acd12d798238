package sensors

import (
	"time"

	"hostdeck/agent/internal/sensors/hardware"
)

// maxBytesPerSecond exceeds what any single disk or network adapter transfers.
const maxBytesPerSecond = 50e9

// transferRate holds bytes per second.
type transferRate struct {
	read    float64
	written float64
}

// rateTracker turns cumulative byte counters into a rate.
type rateTracker struct {
	previous   hardware.Counters
	previousAt time.Time
}

// update sums the devices that have a usable baseline. A device that was just attached,
// or whose counter was reset, is left out for one interval.
func (t *rateTracker) update(now time.Time, counters hardware.Counters) (transferRate, error) {
	previous, elapsed := t.previous, measureElapsed(t.previousAt, now)
	t.previous, t.previousAt = counters, now
	if !isComparable(elapsed) {
		return transferRate{}, errNoBaseline
	}

	var sum transferRate
	deviceCount := 0
	for name, end := range counters {
		start, isKnown := previous[name]
		if !isKnown || end.Read < start.Read || end.Written < start.Written {
			continue
		}
		read := float64(end.Read-start.Read) / elapsed.Seconds()
		written := float64(end.Written-start.Written) / elapsed.Seconds()
		if max(read, written) > maxBytesPerSecond {
			continue
		}
		sum.read += read
		sum.written += written
		deviceCount++
	}
	if deviceCount == 0 {
		return transferRate{}, errNoBaseline
	}
	return sum, nil
}
