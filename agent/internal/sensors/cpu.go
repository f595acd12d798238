package sensors

import (
	"time"

	"hostdeck/agent/internal/sensors/hardware"
)

const (
	cpuHistoryLength = 60
	maxCoreCount     = 512
)

// cpuLoad holds percentages.
type cpuLoad struct {
	total float64
	cores []float64
	// history holds the means of consecutive sample intervals, oldest first.
	history []float64
}

// cpuTracker turns cumulative CPU times into load.
type cpuTracker struct {
	previous    []hardware.CPUTime
	previousAt  time.Time
	windowStart []hardware.CPUTime
	windowAt    time.Time
	history     []float64
}

func (t *cpuTracker) update(now time.Time, times []hardware.CPUTime) (cpuLoad, error) {
	previous, elapsed := t.previous, measureElapsed(t.previousAt, now)
	t.previous, t.previousAt = times, now
	if !isComparable(elapsed) {
		t.history = nil
		t.windowStart, t.windowAt = times, time.Time{}
		return cpuLoad{}, errNoBaseline
	}

	if isDue(t.windowAt, now, sampleInterval) {
		if mean, _, ok := computeLoad(t.windowStart, times); ok {
			// Earlier snapshots share the slice, so its elements are never overwritten.
			t.history = append(t.history[max(0, len(t.history)-cpuHistoryLength+1):], mean)
		}
		t.windowStart, t.windowAt = times, now
	}

	total, cores, ok := computeLoad(previous, times)
	if !ok {
		return cpuLoad{}, errNoBaseline
	}
	return cpuLoad{total: total, cores: cores[:min(len(cores), maxCoreCount)], history: t.history}, nil
}

// computeLoad fails if the core count changed or a busy counter wrapped.
func computeLoad(start, end []hardware.CPUTime) (total float64, cores []float64, ok bool) {
	if len(start) != len(end) {
		return 0, nil, false
	}
	var busySum, idleSum float64
	cores = make([]float64, len(end))
	for index := range end {
		busy, idle := end[index].Busy-start[index].Busy, end[index].Idle-start[index].Idle
		// Linux can lower the idle time by a few ticks when it corrects the I/O wait time.
		if busy < 0 || idle < -1 {
			return 0, nil, false
		}
		idle = max(idle, 0)
		cores[index] = computePercent(busy, busy+idle)
		busySum += busy
		idleSum += idle
	}
	return computePercent(busySum, busySum+idleSum), cores, busySum+idleSum > 0
}

// computePercent returns 0 for a total of 0, which a powered-down core reports.
func computePercent(part, total float64) float64 {
	if total == 0 {
		return 0
	}
	return hardware.Round(min(part/total, 1)*100, 1)
}
