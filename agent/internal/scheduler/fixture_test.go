package scheduler_test

import (
	"fmt"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/scheduler"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
	"hostdeck/server/schedule"
)

var everyDay = []int{0, 1, 2, 3, 4, 5, 6}

// simulatedCrash is the panic value with which the fake history ends a Check.
type simulatedCrash struct{}

// historyEntry is a run or a record, with the time at which the scheduler made it.
type historyEntry struct {
	protocol.RunReport
	madeAt time.Time
}

// fixture is a computer with a scheduler. It is also the scheduler's Runs, and like the journal
// and the server it keeps the first entry of each id.
type fixture struct {
	t             *testing.T
	dataDirectory string
	scheduler     *scheduler.Scheduler
	scripts       []scripts.Script
	now           time.Time
	location      *time.Location

	history     []historyEntry
	historyIDs  map[string]bool
	crashBefore bool // The next history entry panics before it is stored.
	crashAfter  bool // The next history entry panics after it is stored.
}

// newFixture saves the scripts at the instant now, in the zone timeZone.
func newFixture(t *testing.T, timeZone, now string, allScripts ...scripts.Script) *fixture {
	t.Helper()
	f := &fixture{t: t, dataDirectory: t.TempDir(), scripts: allScripts, historyIDs: map[string]bool{}}
	f.setTimeZone(timeZone)
	f.restart()
	f.checkAt(now)
	return f
}

func newScript(timeOfDay string, weekdays []int, policy protocol.MissedRunPolicy) scripts.Script {
	return scripts.Script{
		Key:  fmt.Sprint(timeOfDay, weekdays, policy),
		Name: "Backup",
		Settings: protocol.ScriptSettings{
			Enabled: true, Trigger: protocol.TriggerTime, TimeOfDay: &timeOfDay, Weekdays: &weekdays, MissedRunPolicy: policy,
		},
	}
}

func newDailyScript(timeOfDay string) scripts.Script {
	return newScript(timeOfDay, everyDay, protocol.MissedRunPolicyCatchUp)
}

func (f *fixture) Start(request runs.Request) *runs.Run {
	f.Record(protocol.RunReport{
		ID: request.ID, ScriptKey: request.ScriptKey, Source: request.Source, ScheduledFor: request.ScheduledFor, State: protocol.RunStateRunning,
	})
	return nil
}

func (f *fixture) Record(report protocol.RunReport) {
	if f.crashBefore {
		panic(simulatedCrash{})
	}
	if !f.historyIDs[report.ID] {
		f.historyIDs[report.ID] = true
		f.history = append(f.history, historyEntry{RunReport: report, madeAt: f.now})
	}
	if f.crashAfter {
		panic(simulatedCrash{})
	}
}

func (f *fixture) restart() {
	var err error
	f.scheduler, err = scheduler.Open(f.dataDirectory, f, slog.New(slog.DiscardHandler))
	require.NoError(f.t, err)
}

func (f *fixture) setTimeZone(name string) {
	var err error
	f.location, err = schedule.LoadLocation(name)
	require.NoError(f.t, err)
}

func (f *fixture) parseTime(text string) time.Time {
	instant, err := time.Parse(time.DateTime, text)
	require.NoError(f.t, err)
	return instant
}

// check restarts the scheduler and checks again after a simulated crash.
func (f *fixture) check() (delay time.Duration) {
	defer func() {
		if cause := recover(); cause != nil {
			require.Equal(f.t, simulatedCrash{}, cause)
			f.crashBefore, f.crashAfter = false, false
			f.restart()
			delay = f.check()
		}
	}()
	return f.scheduler.Check(f.scripts, f.now, f.location)
}

// checkAt moves the clock to the UTC time now in one step, as a sleep or a clock change does.
func (f *fixture) checkAt(now string) {
	f.now = f.parseTime(now)
	f.check()
}

// runUntil stays awake until the UTC time end, and checks whenever the scheduler asks for it.
func (f *fixture) runUntil(end string) {
	for endTime := f.parseTime(end); f.now.Before(endTime); {
		f.now = f.now.Add(min(f.check(), endTime.Sub(f.now)))
	}
	f.check()
}

// describeHistory returns one line for each entry: source or end reason, then the occurrence in UTC.
func (f *fixture) describeHistory() []string {
	var lines []string
	for _, entry := range f.history {
		line := string(entry.Source)
		if entry.EndReason != nil {
			line = string(*entry.EndReason)
		}
		line += " " + entry.ScheduledFor.Format("01-02 15:04")
		if entry.MissedCount > 0 {
			line += fmt.Sprintf(" x%d", entry.MissedCount)
		}
		lines = append(lines, line)
	}
	return lines
}

func (f *fixture) requireHistory(expected ...string) {
	f.t.Helper()
	require.Equal(f.t, expected, f.describeHistory())
}
