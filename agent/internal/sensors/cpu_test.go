package sensors

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hostdeck/agent/internal/sensors/hardware"
)

var startTime = time.Date(2027, 1, 10, 12, 0, 0, 0, time.UTC)

func getTimeAt(seconds int) time.Time {
	return startTime.Add(time.Duration(seconds) * time.Second)
}

// startCPUTracker returns a tracker of one core with 100 busy and 100 idle seconds at second 0.
func startCPUTracker() *cpuTracker {
	tracker := &cpuTracker{}
	_, _ = tracker.update(getTimeAt(-1), []hardware.CPUTime{{Busy: 100, Idle: 99}})
	_, _ = tracker.update(getTimeAt(0), []hardware.CPUTime{{Busy: 100, Idle: 100}})
	return tracker
}

func TestCPULoadIsUnknownAfterDiscontinuity(t *testing.T) {
	for name, test := range map[string]struct {
		second int
		times  []hardware.CPUTime
	}{
		"busy counter wraps": {5, []hardware.CPUTime{{Busy: 1, Idle: 104}}},
		"idle counter wraps": {5, []hardware.CPUTime{{Busy: 101, Idle: 2}}},
		"core count changes": {5, []hardware.CPUTime{{Busy: 101, Idle: 104}, {Busy: 900}}},
		"counters stand":     {5, []hardware.CPUTime{{Busy: 100, Idle: 100}}},
		"computer slept":     {3600, []hardware.CPUTime{{Busy: 105, Idle: 100}}},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := startCPUTracker().update(getTimeAt(test.second), test.times)

			assert.ErrorIs(t, err, errNoBaseline)
		})
	}
}

func TestCPUHistoryAveragesFiveSecondsOfWatchedReads(t *testing.T) {
	tracker := startCPUTracker()
	for second := 1; second <= 4; second++ {
		_, _ = tracker.update(getTimeAt(second), []hardware.CPUTime{{Busy: 100, Idle: 100 + float64(second)}})
	}

	load, err := tracker.update(getTimeAt(5), []hardware.CPUTime{{Busy: 101, Idle: 104}})

	require.NoError(t, err)
	assert.Equal(t, 100.0, load.total)
	assert.Equal(t, []float64{0, 20}, load.history)
}

func TestCPUHistoryRestartsAfterSleep(t *testing.T) {
	tracker := startCPUTracker()
	_, _ = tracker.update(getTimeAt(3600), []hardware.CPUTime{{Busy: 105, Idle: 100}})

	load, err := tracker.update(getTimeAt(3605), []hardware.CPUTime{{Busy: 107, Idle: 103}})

	require.NoError(t, err)
	assert.Equal(t, []float64{40}, load.history)
}

func TestCPULoadIsAPercentageForAnyCounters(t *testing.T) {
	seconds := rapid.Float64Range(0, 1e8)
	rapid.Check(t, func(t *rapid.T) {
		times := []hardware.CPUTime{{Busy: seconds.Draw(t, "busy"), Idle: seconds.Draw(t, "idle")}}

		load, _ := startCPUTracker().update(getTimeAt(5), times)

		assert.True(t, hardware.PercentRange.Contains(load.total), "total is %v", load.total)
	})
}
