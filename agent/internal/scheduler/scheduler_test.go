package scheduler_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/scheduler"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

func TestFiresExactlyOnTheMinute(t *testing.T) {
	f := newFixture(t, "Europe/Berlin", "2027-01-11 07:58:17", newDailyScript("09:00"))

	f.runUntil("2027-01-11 08:05:00")

	f.requireHistory("schedule 01-11 08:00")
	require.Equal(t, f.parseTime("2027-01-11 08:00:00"), f.history[0].madeAt)
}

func TestAsksForNoEarlyCheckWhileNothingIsDue(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:00:00", newDailyScript("09:00"))

	require.Equal(t, scheduler.MaxCheckInterval, f.check())
}

func TestWritesNothingWhileNothingIsDue(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:00:00", newDailyScript("09:00"))
	statePath := filepath.Join(f.dataDirectory, "schedules.json")
	require.NoError(t, os.Remove(statePath))

	f.runUntil("2027-01-11 08:59:00")

	require.NoFileExists(t, statePath)
}

func TestSavingFiresNoPastOccurrence(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 09:00:01", newDailyScript("09:00"))

	f.runUntil("2027-01-11 09:10:00")

	f.requireHistory()
}

func TestEnablingFiresNoPastOccurrence(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:00:00", newDailyScript("09:00"))
	f.scripts[0].Settings.Enabled = false
	f.check()
	f.checkAt("2027-01-14 09:00:10")

	f.scripts[0].Settings.Enabled = true
	f.runUntil("2027-01-14 09:10:00")

	f.requireHistory()
}

func TestFiresAgainAtALaterTimeSavedOnTheSameDay(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))
	f.runUntil("2027-01-11 09:01:00")

	f.scripts[0].Settings.TimeOfDay = new("09:05")
	f.runUntil("2027-01-11 09:10:00")

	f.requireHistory("schedule 01-11 09:00", "schedule 01-11 09:05")
}

func TestIgnoresAScriptWithAnotherTrigger(t *testing.T) {
	script := newDailyScript("09:00")
	script.Settings.Trigger = protocol.TriggerWake
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", script)

	f.runUntil("2027-01-11 09:01:00")

	f.requireHistory()
}

func TestForgetsARemovedScript(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:00:00", newDailyScript("09:00"))

	f.scripts = nil
	f.check()

	content, err := os.ReadFile(filepath.Join(f.dataDirectory, "schedules.json"))
	require.NoError(t, err)
	require.NotContains(t, string(content), "09:00")
}

func TestMissedOccurrences(t *testing.T) {
	tests := []struct {
		name            string
		policy          protocol.MissedRunPolicy
		isRestarted     bool
		returnsAt       string
		expectedHistory []string
	}{
		{"a wake within the minute is on time", protocol.MissedRunPolicySkip, false, "2027-01-01 09:00:40",
			[]string{"schedule 01-01 09:00"}},
		{"one is caught up", protocol.MissedRunPolicyCatchUp, false, "2027-01-01 13:00:00",
			[]string{"catch_up 01-01 09:00"}},
		{"one is skipped after sleep", protocol.MissedRunPolicySkip, false, "2027-01-01 13:00:00",
			[]string{"missed_asleep 01-01 09:00 x1"}},
		{"one is skipped after a restart", protocol.MissedRunPolicySkip, true, "2027-01-01 13:00:00",
			[]string{"missed_off 01-01 09:00 x1"}},
		{"a month is skipped in one entry", protocol.MissedRunPolicySkip, true, "2027-01-30 13:00:00",
			[]string{"missed_off 01-01 09:00 x30"}},
		{"a month is caught up once", protocol.MissedRunPolicyCatchUp, false, "2027-01-30 13:00:00",
			[]string{"missed_asleep 01-01 09:00 x29", "catch_up 01-30 09:00"}},
		{"an occurrence on time replaces the catch-up", protocol.MissedRunPolicyCatchUp, false, "2027-01-03 09:00:05",
			[]string{"missed_asleep 01-01 09:00 x2", "schedule 01-03 09:00"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			f := newFixture(t, "UTC", "2027-01-01 08:00:00", newScript("09:00", everyDay, test.policy))
			if test.isRestarted {
				f.restart()
			}

			f.checkAt(test.returnsAt)

			f.requireHistory(test.expectedHistory...)
		})
	}
}

func TestAnEditOnWakeRecordsTheOldOccurrencesWithoutRunning(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:00:00", newDailyScript("09:00"))

	f.scripts[0].Settings.Enabled = false
	f.checkAt("2027-01-12 13:00:00")

	f.requireHistory("missed_asleep 01-11 09:00 x2")
}

func TestARestartRepeatsNoOccurrence(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))
	f.runUntil("2027-01-11 09:00:00")

	f.restart()
	f.runUntil("2027-01-11 09:05:00")

	f.requireHistory("schedule 01-11 09:00")
}

func TestACrashBeforeTheStartIsRecordedAsInterrupted(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))

	f.crashBefore = true
	f.runUntil("2027-01-11 09:05:00")

	f.requireHistory("interrupted 01-11 09:00")
}

func TestACrashAfterTheStartAddsNoSecondEntry(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))

	f.crashAfter = true
	f.runUntil("2027-01-11 09:05:00")

	f.requireHistory("schedule 01-11 09:00")
}

func TestAnUnwritableStateIsRecordedAsAFailedStart(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))

	require.NoError(t, os.RemoveAll(f.dataDirectory))
	f.runUntil("2027-01-11 09:05:00")

	f.requireHistory("start_failed 01-11 09:00")
	require.Contains(t, f.history[0].Output, "could not write to the disk")
}

func TestTheStateIsSavedWhenTheDiskRecovers(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))
	require.NoError(t, os.RemoveAll(f.dataDirectory))
	f.runUntil("2027-01-11 09:05:00")

	require.NoError(t, os.Mkdir(f.dataDirectory, 0o700))
	f.check()
	f.restart()
	f.checkAt("2027-01-12 12:00:00")

	f.requireHistory("start_failed 01-11 09:00", "catch_up 01-12 09:00")
}

func TestADamagedStateResumesAtTheNextOccurrence(t *testing.T) {
	f := newFixture(t, "UTC", "2027-01-11 08:59:00", newDailyScript("09:00"))
	f.runUntil("2027-01-11 09:00:10")

	require.NoError(t, os.WriteFile(filepath.Join(f.dataDirectory, "schedules.json"), []byte(`{"version":1,"da`), 0o600))
	f.restart()
	f.runUntil("2027-01-12 09:01:00")

	f.requireHistory("schedule 01-11 09:00", "schedule 01-12 09:00")
}

func TestOpenRefusesAStateFromANewerRelease(t *testing.T) {
	dataDirectory := t.TempDir()
	require.NoError(t, statefile.Save(filepath.Join(dataDirectory, "schedules.json"), 2, time.Now()))

	_, err := scheduler.Open(dataDirectory, nil, slog.New(slog.DiscardHandler))

	require.ErrorIs(t, err, statefile.ErrNewerVersion)
}
