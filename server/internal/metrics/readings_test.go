package metrics

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hostdeck/server/protocol"
)

func TestReadingsCoverEveryMetric(t *testing.T) {
	snapshot := &protocol.Snapshot{
		CPUPct: new(1.0), GpuPct: new(2.0), PowerW: new(3.0),
		MemUsedGb: new(4.0), MemTotalGb: new(16.0), StorageFreeGb: new(200.0), StorageTotalGb: new(500.0),
		DiskReadMBs: new(5.0), DiskWriteMBs: new(6.0), NetDownKbps: new(7.0), NetUpKbps: new(8.0),
		Battery: &protocol.Battery{Pct: 9},
	}

	assert.Equal(t, readings{
		protocol.MetricCPU: {1, 1}, protocol.MetricGpu: {2, 2}, protocol.MetricPower: {3, 3},
		protocol.MetricMemory: {25, 25}, protocol.MetricStorage: {60, 60},
		protocol.MetricDiskRead: {5, 5}, protocol.MetricDiskWrite: {6, 6},
		protocol.MetricNetDown: {7, 7}, protocol.MetricNetUp: {8, 8}, protocol.MetricBattery: {9, 9},
	}, extractReadings(snapshot, time.Second))
}

func TestZeroTotalGivesNoReading(t *testing.T) {
	snapshot := &protocol.Snapshot{MemUsedGb: new(0.0), MemTotalGb: new(0.0)}

	assert.Empty(t, extractReadings(snapshot, time.Second))
}

func TestCPUReadingCoversSamplesSincePreviousSnapshot(t *testing.T) {
	snapshot := &protocol.Snapshot{CPUPct: new(10.0), CPUHistory: []float64{99, 10, 10, 70, 10, 10, 10}}

	assert.Equal(t, reading{mean: 20, peak: 70}, extractReadings(snapshot, 30*time.Second)[protocol.MetricCPU])
}
