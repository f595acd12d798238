package conditions

import (
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

func TestEpisode(t *testing.T) {
	const met, between, cleared, unknown = LevelMet, LevelHysteresis, LevelCleared, LevelUnknown
	tests := []struct {
		name            string
		rule            Rule
		levelsByMinute  []Level
		expectedMinutes []int
	}{
		{"fires once while met", Rule{}, []Level{cleared, met, met, met}, []int{1}},
		{"fires again after clearing", Rule{}, []Level{met, cleared, met}, []int{0, 2}},
		{"stays active within the hysteresis", Rule{}, []Level{met, between, met}, []int{0}},
		{"stays active over an absent reading", Rule{}, []Level{met, unknown, met}, []int{0}},
		{"waits for the hold time", Rule{HoldTime: 2 * time.Minute}, []Level{met, met, met, met}, []int{2}},
		{"restarts the hold time after a dip", Rule{HoldTime: time.Minute}, []Level{met, between, met, met}, []int{3}},
		{"drops an episode within the cooldown", Rule{Cooldown: 5 * time.Minute}, []Level{met, cleared, met, cleared}, []int{0}},
		{"fires when the cooldown ends", Rule{Cooldown: 4 * time.Minute}, []Level{met, cleared, met, met, met, met}, []int{0, 4}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			var episode Episode
			var minutes []int
			for minute, level := range test.levelsByMinute {
				if episode.Update(level, test.rule, time.Date(2027, 1, 11, 9, minute, 0, 0, time.UTC)) {
					minutes = append(minutes, minute)
				}
			}

			require.Equal(t, test.expectedMinutes, minutes)
		})
	}
}

func TestACooldownFromAClockInTheFutureDoesNotApply(t *testing.T) {
	now := time.Date(2027, 1, 11, 9, 0, 0, 0, time.UTC)
	episode := Episode{LastFiredAt: now.AddDate(3, 0, 0)}

	require.True(t, episode.Update(LevelMet, Rule{Cooldown: time.Hour}, now))
}

func TestLevels(t *testing.T) {
	classifyMemory := func(usedGb float64) Level {
		return ClassifyMemoryUse(protocol.Snapshot{MemUsedGb: &usedGb, MemTotalGb: new(16.0)}, 75)
	}
	classifyStorage := func(freeGb float64) Level {
		return ClassifyStorage(protocol.Snapshot{StorageFreeGb: &freeGb, StorageTotalGb: new(500.0)})
	}
	classifyDrain := func(pctPerHour float64) Level {
		return ClassifyBatteryDrain(&protocol.Battery{DrainPctPerHour: &pctPerHour})
	}
	tests := []struct {
		name             string
		actual, expected Level
	}{
		{"CPU at the threshold", ClassifyCPU(new(90.0), 90), LevelMet},
		{"CPU just under the threshold", ClassifyCPU(new(89.9), 90), LevelHysteresis},
		{"CPU well under the threshold", ClassifyCPU(new(79.9), 90), LevelCleared},
		{"CPU absent", ClassifyCPU(nil, 90), LevelUnknown},
		{"memory at the threshold", classifyMemory(12), LevelMet},
		{"memory just under the threshold", classifyMemory(11.9), LevelHysteresis},
		{"memory well under the threshold", classifyMemory(11), LevelCleared},
		{"memory absent", ClassifyMemoryUse(protocol.Snapshot{}, 75), LevelUnknown},
		{"critical pressure", ClassifyMemoryPressure(new(protocol.MemPressureCritical)), LevelMet},
		{"warning pressure", ClassifyMemoryPressure(new(protocol.MemPressureWarn)), LevelHysteresis},
		{"normal pressure", ClassifyMemoryPressure(new(protocol.MemPressureNormal)), LevelCleared},
		{"storage 90% full", classifyStorage(50), LevelMet},
		{"storage 89% full", classifyStorage(55), LevelHysteresis},
		{"storage 84% full", classifyStorage(80), LevelCleared},
		{"battery at 20%", ClassifyLowBattery(&protocol.Battery{Pct: 20}), LevelMet},
		{"battery at 20% and charging", ClassifyLowBattery(&protocol.Battery{Pct: 20, Charging: true}), LevelHysteresis},
		{"battery at 21%", ClassifyLowBattery(&protocol.Battery{Pct: 21}), LevelHysteresis},
		{"battery at 26%", ClassifyLowBattery(&protocol.Battery{Pct: 26}), LevelCleared},
		{"no battery", ClassifyLowBattery(nil), LevelUnknown},
		{"drain over 25% an hour", classifyDrain(25.1), LevelMet},
		{"drain of 25% an hour", classifyDrain(25), LevelHysteresis},
		{"no drain", classifyDrain(0), LevelCleared},
		{"idle for ten minutes", ClassifyIdle(new(10 * time.Minute)), LevelMet},
		{"idle for less", ClassifyIdle(new(599 * time.Second)), LevelCleared},
	}
	for _, test := range tests {
		require.Equal(t, test.expected, test.actual, test.name)
	}
}

func TestWANAddresses(t *testing.T) {
	ipv4 := func(address string) protocol.Addresses { return protocol.Addresses{WanIP: &address} }
	ipv6 := func(address string) protocol.Addresses { return protocol.Addresses{WanIpv6: &address} }
	change := func(oldAddress, newAddress string) []AddressChange {
		return []AddressChange{{Old: netip.MustParseAddr(oldAddress), New: netip.MustParseAddr(newAddress)}}
	}
	tests := []struct {
		name     string
		lookups  []protocol.Addresses
		expected []AddressChange
	}{
		{"the first address", []protocol.Addresses{ipv4("203.0.113.1")}, nil},
		{"a failed look-up", []protocol.Addresses{ipv4("203.0.113.1"), {}, ipv4("203.0.113.1")}, nil},
		{"a switch of family", []protocol.Addresses{ipv4("203.0.113.1"), ipv6("2001:db8::1"), ipv4("203.0.113.1")}, nil},
		{"a rotated IPv6 address", []protocol.Addresses{ipv6("2001:db8::1"), ipv6("2001:db8::a:b:c:d")}, nil},
		{"a new IPv4 address", []protocol.Addresses{ipv4("203.0.113.1"), {}, ipv4("203.0.113.2")}, change("203.0.113.1", "203.0.113.2")},
		{"a new IPv6 network", []protocol.Addresses{ipv6("2001:db8::1"), ipv6("2001:db8:0:1::1")}, change("2001:db8::1", "2001:db8:0:1::1")},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			var known WANAddresses
			var changes []AddressChange
			for _, lookup := range test.lookups {
				changes = append(changes, known.Update(lookup)...)
			}

			require.Equal(t, test.expected, changes)
		})
	}
}

func TestWakeDetectorIgnoresEarlierSleepsAndDelayedReadings(t *testing.T) {
	var detector WakeDetector
	var wakes []bool
	for _, sleepTime := range []time.Duration{time.Hour, time.Hour - 3*time.Second, time.Hour, 2 * time.Hour, 2 * time.Hour} {
		wakes = append(wakes, detector.Update(sleepTime))
	}

	require.Equal(t, []bool{false, false, false, true, false}, wakes)
}

func TestReadSleepTimeDoesNotGrowWhileAwake(t *testing.T) {
	var detector WakeDetector
	for range 3 {
		sleepTime, err := ReadSleepTime()
		require.NoError(t, err)
		require.False(t, detector.Update(sleepTime))
	}
}
