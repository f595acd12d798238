package metrics

import (
	"time"

	"hostdeck/server/protocol"
)

// resolution is the bucket size and the bucket count of one chart range.
type resolution struct {
	step        time.Duration
	bucketCount int
}

var resolutions = map[protocol.MetricRange]resolution{
	protocol.MetricRangeHour:  {time.Minute, 60},
	protocol.MetricRangeDay:   {5 * time.Minute, 288},
	protocol.MetricRangeWeek:  {time.Hour, 168},
	protocol.MetricRangeMonth: {3 * time.Hour, 240},
}

// bucketKey is the primary key of metric_buckets within one machine.
type bucketKey struct {
	StepSec int `json:"step_sec"`
	Slot    int `json:"slot"`
}

func (r resolution) getKey(at time.Time) bucketKey {
	stepSec := int(r.step.Seconds())
	return bucketKey{StepSec: stepSec, Slot: int(at.Unix()) / stepSec % r.bucketCount}
}

// bucket is a row of metric_buckets, or an increment to one.
type bucket struct {
	bucketKey
	MachineID string                      `json:"machine_id"`
	StartAt   time.Time                   `json:"start_at"`
	Sums      [len(storedMetrics)]float32 `json:"sums"`
	Weights   [len(storedMetrics)]float32 `json:"weights"`
	Peaks     [len(storedMetrics)]float32 `json:"peaks"`
}

// add weighs values by the interval that they cover, so that the one-second snapshots of a watched
// machine do not dominate the mean.
func (b *bucket) add(values readings, interval time.Duration) {
	for index, metric := range storedMetrics {
		value, ok := values[metric]
		if !ok || value.mean < 0 || value.peak > maxReading {
			continue
		}
		b.Sums[index] += float32(value.mean * interval.Seconds())
		b.Weights[index] += float32(interval.Seconds())
		b.Peaks[index] = max(b.Peaks[index], float32(value.peak))
	}
}

// bucketSet holds the unwritten increments of one machine.
type bucketSet map[bucketKey]*bucket

// add counts values in one bucket of each resolution. Of two buckets that share a slot, the newer
// one is kept.
func (s bucketSet) add(machineID string, at time.Time, values readings, interval time.Duration) {
	for _, resolution := range resolutions {
		key, startAt := resolution.getKey(at), at.Truncate(resolution.step)
		if current := s[key]; current == nil || current.StartAt.Before(startAt) {
			s[key] = &bucket{bucketKey: key, MachineID: machineID, StartAt: startAt}
		}
		if s[key].StartAt.Equal(startAt) {
			s[key].add(values, interval)
		}
	}
}
