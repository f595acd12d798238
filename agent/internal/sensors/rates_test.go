package sensors

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors/hardware"
)

func startRateTracker() *rateTracker {
	tracker := &rateTracker{}
	_, _ = tracker.update(getTimeAt(0), hardware.Counters{"en0": {Read: 1000, Written: 1000}, "en1": {Read: 5000, Written: 5000}})
	return tracker
}

func TestRateSumsDevices(t *testing.T) {
	rate, err := startRateTracker().update(getTimeAt(10),
		hardware.Counters{"en0": {Read: 2000, Written: 1100}, "en1": {Read: 7000, Written: 5200}})

	require.NoError(t, err)
	assert.Equal(t, transferRate{read: 300, written: 30}, rate)
}

func TestRateOmitsDeviceWithoutUsableBaseline(t *testing.T) {
	for name, other := range map[string]hardware.Counters{
		"counter reset":    {"en1": {Read: 10, Written: 10}},
		"device attached":  {"en7": {Read: 9e9, Written: 9e9}},
		"device removed":   {},
		"implausible jump": {"en1": {Read: 1 << 62, Written: 5000}},
	} {
		t.Run(name, func(t *testing.T) {
			other["en0"] = hardware.Counter{Read: 2000, Written: 1100}

			rate, err := startRateTracker().update(getTimeAt(10), other)

			require.NoError(t, err)
			assert.Equal(t, transferRate{read: 100, written: 10}, rate)
		})
	}
}

func TestRateIsUnknownWhenEveryCounterWasReset(t *testing.T) {
	_, err := startRateTracker().update(getTimeAt(10), hardware.Counters{"en0": {}, "en1": {}})

	assert.ErrorIs(t, err, errNoBaseline)
}

func TestRateIsUnknownAfterSleep(t *testing.T) {
	_, err := startRateTracker().update(getTimeAt(3600), hardware.Counters{"en0": {Read: 9e9, Written: 9e9}})

	assert.ErrorIs(t, err, errNoBaseline)
}
