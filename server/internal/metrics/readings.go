package metrics

import (
	"slices"
	"time"

	"hostdeck/server/protocol"
)

const (
	// cpuHistoryInterval is the distance between the samples of Snapshot.CPUHistory.
	cpuHistoryInterval = 5 * time.Second
	// maxReading excludes values that would overflow a sum of type real.
	maxReading = 1e12
)

// storedMetrics gives each metric's index in the arrays of metric_buckets. Stored rows depend on
// this order, so only append to it.
var storedMetrics = [...]protocol.Metric{
	protocol.MetricCPU, protocol.MetricGpu, protocol.MetricMemory, protocol.MetricStorage,
	protocol.MetricDiskRead, protocol.MetricDiskWrite, protocol.MetricNetDown, protocol.MetricNetUp,
	protocol.MetricPower, protocol.MetricBattery,
}

// reading summarizes one metric over the interval that a snapshot covers.
type reading struct {
	mean, peak float64
}

// readings omits the metrics that could not be measured.
type readings map[protocol.Metric]reading

func (r readings) set(metric protocol.Metric, value *float64) {
	if value != nil {
		r[metric] = reading{mean: *value, peak: *value}
	}
}

// extractReadings returns the metrics of a snapshot that follows the previous one by interval.
func extractReadings(snapshot *protocol.Snapshot, interval time.Duration) readings {
	result := make(readings, len(storedMetrics))
	result.set(protocol.MetricCPU, snapshot.CPUPct)
	result.set(protocol.MetricGpu, snapshot.GpuPct)
	result.set(protocol.MetricMemory, snapshot.GetMemoryUsedPct())
	result.set(protocol.MetricStorage, snapshot.GetStorageUsedPct())
	result.set(protocol.MetricDiskRead, snapshot.DiskReadMBs)
	result.set(protocol.MetricDiskWrite, snapshot.DiskWriteMBs)
	result.set(protocol.MetricNetDown, snapshot.NetDownKbps)
	result.set(protocol.MetricNetUp, snapshot.NetUpKbps)
	result.set(protocol.MetricPower, snapshot.PowerW)
	if snapshot.Battery != nil {
		result.set(protocol.MetricBattery, new(float64(snapshot.Battery.Pct)))
	}

	// The CPU samples taken since the previous snapshot reveal a spike between the two.
	sampleCount := min(int(interval.Round(cpuHistoryInterval)/cpuHistoryInterval), len(snapshot.CPUHistory))
	if snapshot.CPUPct != nil && sampleCount > 1 {
		samples := snapshot.CPUHistory[len(snapshot.CPUHistory)-sampleCount:]
		result[protocol.MetricCPU] = reading{mean: computeMean(samples), peak: max(slices.Max(samples), *snapshot.CPUPct)}
	}
	return result
}

func computeMean(values []float64) float64 {
	sum := 0.0
	for _, value := range values {
		sum += value
	}
	return sum / float64(len(values))
}
