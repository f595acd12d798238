package automation

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/protocol"
)

const (
	maintenanceWakeState = "Current System Capabilities are: CPU Network \nCurrent Power State: 4\n"
	fullWakeState        = "Current System Capabilities are: CPU Graphics Audio Network \nCurrent Power State: 4\n"
)

// wakeInto ends a sleep, with systemState as the output of pmset.
func (f *fixture) wakeInto(systemState string) {
	f.path.InstallOutput("pmset", systemState)
	f.updateState(func() { f.sleepTime += time.Hour })
}

func TestAWakeFiresItsTriggerOnce(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.updateState(func() { f.sleepTime = time.Hour })
		f.restart()
		f.saveScripts(newTrigger(protocol.TriggerWake))
		f.holdCPULoad(5, time.Minute)

		f.updateState(func() { f.sleepTime += time.Minute })
		f.holdCPULoad(5, time.Minute)

		require.Equal(f.t, []string{"a"}, f.listStartedKeys())
	})
}

func TestAWakeNotifiesTheDaemonOnce(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.updateState(func() { f.sleepTime = time.Hour })
		f.restart()
		f.holdCPULoad(5, time.Minute)

		f.updateState(func() { f.sleepTime += time.Minute })
		f.holdCPULoad(5, time.Minute)

		require.Equal(f.t, 1, readField(f, &f.wakeCount))
	})
}

func TestOnlyAFullWakeFiresTheWakeTrigger(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newTrigger(protocol.TriggerWake))
		for range 2 {
			f.wakeInto(maintenanceWakeState)
			f.holdCPULoad(5, 10*time.Second)
		}
		require.Empty(f.t, f.listStartedKeys())

		f.path.InstallOutput("pmset", fullWakeState)
		f.holdCPULoad(5, time.Minute)

		require.Equal(f.t, []string{"a"}, f.listStartedKeys())
		require.Equal(f.t, []string{"-g", "systemstate"}, f.path.ListCalls("pmset")[0])
	})
}

func TestAnOccurrenceInAMaintenanceWakeIsCaughtUpOnceTheMacStaysAwake(t *testing.T) {
	runWithEngine(t, func(f *fixture) {
		f.saveScripts(newDailySchedule("00:01"))

		f.wakeInto(maintenanceWakeState)
		time.Sleep(maxMaintenanceWakeDuration)
		require.Empty(f.t, f.listStartedKeys())
		time.Sleep(time.Minute)

		requests := readField(f, &f.requests)
		require.Len(f.t, requests, 1)
		require.Equal(f.t, protocol.RunSourceCatchUp, requests[0].Source)
	})
}
