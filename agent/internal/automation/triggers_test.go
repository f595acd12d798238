package automation

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/sensors"
	"hostdeck/server/protocol"
)

func newTrigger(trigger protocol.Trigger) protocol.ScriptSettings {
	return protocol.ScriptSettings{Enabled: true, Trigger: trigger}
}

func newThresholdTrigger(trigger protocol.Trigger, thresholdPct int) protocol.ScriptSettings {
	return protocol.ScriptSettings{Enabled: true, Trigger: trigger, Threshold: &thresholdPct}
}

func newDailySchedule(timeOfDay string) protocol.ScriptSettings {
	return protocol.ScriptSettings{Enabled: true, Trigger: protocol.TriggerTime, TimeOfDay: &timeOfDay, Weekdays: &[]int{0, 1, 2, 3, 4, 5, 6}}
}

func newPowerSample(hasExternalPower bool) sensors.Sample {
	return sensors.Sample{ExternalPower: &hasExternalPower, Snapshot: protocol.Snapshot{Battery: &protocol.Battery{Pct: 80}}}
}

func newMemorySample(usedPct float64) sensors.Sample {
	return sensors.Sample{Snapshot: protocol.Snapshot{MemUsedGb: &usedPct, MemTotalGb: new(100.0)}}
}

func TestAScheduleFiresOnTheMinuteBetweenSamples(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		time.Sleep(1700 * time.Millisecond)
		f.saveScripts(newDailySchedule("00:02"))

		f.holdCPULoad(5, 3*time.Minute)

		require.Equal(f.t, []time.Time{time.Date(2000, 1, 1, 0, 2, 0, 0, time.UTC)}, readField(f, &f.startTimes))
	})
}

func TestAScheduleFollowsATimeZoneChangeWithoutSamples(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newDailySchedule("01:05"))

		f.updateState(func() { f.location = time.FixedZone("CET", 3600) })
		time.Sleep(2 * time.Hour)

		require.Equal(f.t, []time.Time{time.Date(2000, 1, 1, 0, 5, 0, 0, time.UTC)}, readField(f, &f.startTimes))
	})
}

func TestSampleTriggers(t *testing.T) {
	plugged, unplugged := newPowerSample(true), newPowerSample(false)
	idle, active := sensors.Sample{IdleTime: new(11 * time.Minute)}, sensors.Sample{IdleTime: new(time.Second)}
	chargerTriggers := []protocol.ScriptSettings{newTrigger(protocol.TriggerChargePlugged), newTrigger(protocol.TriggerChargeUnplugged)}
	memoryTriggers := []protocol.ScriptSettings{
		newThresholdTrigger(protocol.TriggerMemoryHigh, 70), newThresholdTrigger(protocol.TriggerMemoryHigh, 90),
	}
	tests := []struct {
		name         string
		scripts      []protocol.ScriptSettings
		samples      []sensors.Sample
		expectedKeys []string
	}{
		{"the charger follows external power without charging", chargerTriggers,
			[]sensors.Sample{unplugged, plugged, plugged, unplugged}, []string{"a", "b"}},
		{"the charger state at start-up is no transition", chargerTriggers,
			[]sensors.Sample{{}, plugged, plugged}, nil},
		{"a failed power reading is no transition", chargerTriggers,
			[]sensors.Sample{plugged, {}, plugged}, nil},
		{"a disabled script does not run", []protocol.ScriptSettings{{Trigger: protocol.TriggerChargePlugged}},
			[]sensors.Sample{unplugged, plugged}, nil},
		{"idle fires once for each absence", []protocol.ScriptSettings{newTrigger(protocol.TriggerIdle)},
			[]sensors.Sample{active, idle, idle, active, idle}, []string{"a", "a"}},
		{"each script has its own memory threshold", memoryTriggers,
			[]sensors.Sample{newMemorySample(50), newMemorySample(70), newMemorySample(95)}, []string{"a", "b"}},
		{"memory that hovers at the threshold fires once", memoryTriggers,
			[]sensors.Sample{newMemorySample(50), newMemorySample(71), newMemorySample(69), newMemorySample(71)}, []string{"a"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			runWithEngine(t, func(f *fixture) {
				f.saveScripts(test.scripts...)

				f.sendSamples(test.samples...)

				require.Equal(f.t, test.expectedKeys, f.listStartedKeys())
			})
		})
	}
}

func TestTheCPUTriggerFiresOnceAfterAMinute(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newThresholdTrigger(protocol.TriggerCPUHigh, 70))
		f.holdCPULoad(10, 0)
		loadStart := time.Now().UTC()

		f.holdCPULoad(70, 30*time.Minute)

		require.Equal(f.t, []time.Time{loadStart.Add(time.Minute)}, readField(f, &f.startTimes))
	})
}

func TestTheCPUTriggerIgnoresALoadThatPredatesTheStart(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newThresholdTrigger(protocol.TriggerCPUHigh, 70))

		f.holdCPULoad(100, 5*time.Minute)

		require.Empty(f.t, f.listStartedKeys())
	})
}

func TestASleepRestartsTheCPUMinute(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newThresholdTrigger(protocol.TriggerCPUHigh, 70))
		f.holdCPULoad(10, 0)
		f.holdCPULoad(100, 40*time.Second)

		f.updateState(func() { f.sleepTime += time.Hour })
		f.holdCPULoad(100, 40*time.Second)

		require.Empty(f.t, f.listStartedKeys())
	})
}

func TestSavingAnotherScriptKeepsTheCPUMinute(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newThresholdTrigger(protocol.TriggerCPUHigh, 70))
		f.holdCPULoad(10, 0)
		f.holdCPULoad(100, 40*time.Second)

		f.saveScripts(newThresholdTrigger(protocol.TriggerCPUHigh, 70), newTrigger(protocol.TriggerManual))
		f.holdCPULoad(100, 20*time.Second)

		require.Equal(f.t, []string{"a"}, f.listStartedKeys())
	})
}

func TestLoweringAThresholdIsNoTransition(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newThresholdTrigger(protocol.TriggerMemoryHigh, 90))
		f.sendSamples(newMemorySample(70))

		f.saveScripts(newThresholdTrigger(protocol.TriggerMemoryHigh, 60))
		f.sendSamples(newMemorySample(70), newMemorySample(70))

		require.Empty(f.t, f.listStartedKeys())
	})
}

func TestIdleTimeIsReadOnlyForAnIdleTrigger(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newTrigger(protocol.TriggerIdle))
		require.True(f.t, readField(f, &f.isIdleTimeNeeded))

		f.saveScripts(newTrigger(protocol.TriggerWake))
		require.False(f.t, readField(f, &f.isIdleTimeNeeded))
	})
}

func TestAnIPChangeDuringARestartPassesBothAddresses(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newTrigger(protocol.TriggerIPChanged))
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.1")})

		f.restart()
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.2")})

		require.Equal(f.t, []runs.Request{{
			ScriptKey: "a", Source: protocol.RunSourceTrigger, Trigger: new(protocol.TriggerIPChanged),
			Environment: []string{"HOSTDECK_OLD_IP=203.0.113.1", "HOSTDECK_NEW_IP=203.0.113.2"},
		}}, readField(f, &f.requests))
	})
}

func TestARestartRepeatsNoIPChange(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newTrigger(protocol.TriggerIPChanged))
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.1")})
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.2")})

		f.restart()
		f.sendAddresses(protocol.Addresses{WanIP: new("203.0.113.2")})

		require.Equal(f.t, []string{"a"}, f.listStartedKeys())
	})
}
