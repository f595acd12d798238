package automation

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/sensors"
	"hostdeck/server/protocol"
)

var fullStorage = sensors.Sample{Snapshot: protocol.Snapshot{StorageFreeGb: new(4.2), StorageTotalGb: new(494.0)}}

func TestEachAlertFiresOnceWithItsText(t *testing.T) {
	tests := []struct {
		snapshot protocol.Snapshot
		expected string
	}{
		{protocol.Snapshot{CPUPct: new(97.0)},
			"cpu_high: CPU load is 97% and has been at 90% or more for a minute. The busiest app is Xcode, at 81% CPU."},
		{protocol.Snapshot{MemPressure: new(protocol.MemPressureCritical), TopApps: []protocol.AppMemory{{Name: "Safari", MemMb: 9216}}},
			"memory_high: Memory pressure is critical. Safari uses the most, 9.0 GB."},
		{protocol.Snapshot{Battery: &protocol.Battery{Pct: 18}},
			"low_battery: The battery is at 18% and is not charging."},
		{protocol.Snapshot{Battery: &protocol.Battery{Pct: 64, DrainPctPerHour: new(31.0)}},
			"battery_drain: The battery is losing 31% an hour and has 64% left. The busiest app is Xcode, at 81% CPU."},
		{fullStorage.Snapshot,
			"storage_low: The startup disk has 4.2 GB free of 494 GB."},
	}
	for _, test := range tests {
		runWithEngine(t, func(f *fixture) {
			f.setAlertSettings(allAlerts)

			for range time.Hour / sampleInterval {
				f.sendSamples(sensors.Sample{Snapshot: test.snapshot})
			}

			require.Equal(f.t, []string{test.expected}, f.listAlertDetails())
		})
	}
}

func TestAChangeOfBothFamiliesIsOneAlert(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.setAlertSettings(allAlerts)
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.1"), WanIpv6: new("2001:db8:1::1")})

		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.2"), WanIpv6: new("2001:db8:2::1")})

		require.Equal(f.t, []string{"ip_changed: The public IP address changed from 203.0.113.1 to 203.0.113.2. " +
			"The public IPv6 address changed from 2001:db8:1::1 to 2001:db8:2::1."}, f.listAlertDetails())
	})
}

func TestTheOwnersCPUThresholdSurvivesARestart(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.setAlertSettings(protocol.AgentAlertSettings{CPUThreshold: 60, EnabledTypes: allAlerts.EnabledTypes})

		f.restart()
		f.holdCPULoad(60, time.Minute)

		require.Len(f.t, f.listAlertDetails(), 1)
	})
}

func TestTheCPUAlertWaits15MinutesAcrossARestart(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.setAlertSettings(allAlerts)
		f.holdCPULoad(95, time.Minute)
		f.holdCPULoad(10, time.Minute)

		f.restart()
		f.holdCPULoad(95, 20*time.Minute)

		alerts := readField(f, &f.alerts)
		require.Len(f.t, alerts, 2)
		require.Equal(f.t, 15*time.Minute, alerts[1].At.Sub(alerts[0].At))
	})
}

func TestARestartAndAReconnectRepeatNoAlert(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.setAlertSettings(allAlerts)
		f.sendSamples(fullStorage)

		f.restart()
		f.setAlertSettings(allAlerts)
		f.sendSamples(fullStorage)

		require.Len(f.t, f.listAlertDetails(), 1)
	})
}

func TestAStressTestFiresNoCPUTriggerOrAlert(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.setAlertSettings(allAlerts)
		f.saveScripts(newThresholdTrigger(protocol.TriggerCPUHigh, 70))
		f.holdCPULoad(10, 0)

		f.updateState(func() { f.isStressTestRunning = true })
		f.holdCPULoad(100, 5*time.Minute)
		f.updateState(func() { f.isStressTestRunning = false })
		f.holdCPULoad(100, sampleInterval)

		require.Empty(f.t, f.listAlertDetails())
		require.Empty(f.t, f.listStartedKeys())
	})
}

func TestADisabledTypeRaisesNoAlert(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.setAlertSettings(protocol.AgentAlertSettings{CPUThreshold: 90})

		f.sendSamples(fullStorage)
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.1")})
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.2")})

		require.Empty(f.t, f.listAlertDetails())
	})
}

func TestAConditionFromBeforePairingIsReportedAfterIt(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.sendSamples(fullStorage)
		require.Empty(f.t, f.listAlertDetails())

		f.setAlertSettings(allAlerts)
		f.sendSamples(fullStorage)

		require.Len(f.t, f.listAlertDetails(), 1)
	})
}

func TestAnAlertShowsADesktopNotification(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.path.Install("osascript", "")

		f.sendSamples(fullStorage)

		calls := f.path.ListCalls("osascript")
		require.Len(f.t, calls, 1)
		require.Subset(f.t, calls[0], []string{"Storage is nearly full", "The startup disk has 4.2 GB free of 494 GB."})
	})
}

func TestAnUnwritableStateDoesNotHoldBackAnAlert(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.setAlertSettings(allAlerts)
		require.NoError(f.t, os.RemoveAll(f.dataDirectory))

		f.sendSamples(fullStorage, fullStorage)

		require.Len(f.t, f.listAlertDetails(), 1)
	})
}

func TestADamagedStateStillAllowsAlerts(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		require.NoError(f.t, os.WriteFile(filepath.Join(f.dataDirectory, stateFileName), []byte("\x00\x00"), 0o600))

		f.restart()
		f.setAlertSettings(allAlerts)
		f.sendSamples(fullStorage)

		require.Len(f.t, f.listAlertDetails(), 1)
	})
}
