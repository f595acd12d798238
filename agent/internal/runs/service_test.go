package runs_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/journal"
	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
)

const endlessScript = "echo started; exec sleep 600"

var startTime = time.Date(2026, 3, 2, 9, 0, 0, 0, time.UTC)

type fixture struct {
	*runs.Service
	t             *testing.T
	dataDirectory string
	clock         *clockwork.FakeClock
	scripts       *scripts.Store
	sent          *agenttest.Recorder
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, dataDirectory: t.TempDir(), clock: clockwork.NewFakeClockAt(startTime), sent: &agenttest.Recorder{}}
	var err error
	f.scripts, err = scripts.Open(f.dataDirectory)
	require.NoError(t, err)
	runJournal, err := journal.Open(f.dataDirectory, f.sent.Record)
	require.NoError(t, err)
	f.Service = runs.NewService(runs.Options{
		Clock: f.clock, Scripts: f.scripts, Journal: runJournal, Send: f.sent.Record, OnChange: func() {}, KillDelay: time.Second,
	})
	t.Cleanup(f.Close)
	return f
}

func (f *fixture) importScript(request scripts.ImportRequest) scripts.Script {
	f.t.Helper()
	result, err := f.scripts.Import(request)
	require.NoError(f.t, err)
	return result.Script
}

func (f *fixture) importFile(fileName, content string) scripts.Script {
	f.t.Helper()
	return f.importScript(scripts.ImportRequest{Path: agenttest.WriteFile(f.t, fileName, content)})
}

func (f *fixture) runToEnd(id string, script scripts.Script) protocol.RunReport {
	f.t.Helper()
	f.Start(runs.Request{ID: id, ScriptKey: script.Key, Source: protocol.RunSourcePhone})
	return f.sent.WaitForRunEnd(f.t, id)
}

// startEndless returns once the script has printed its first line.
func (f *fixture) startEndless(id string) scripts.Script {
	f.t.Helper()
	script := f.importFile("endless.sh", endlessScript)
	f.Start(runs.Request{ID: id, ScriptKey: script.Key, Source: protocol.RunSourcePhone})
	f.sent.WaitFor(f.t, func(message protocol.AgentMessage) bool { return message.Run.Output == "started\n" })
	return script
}

func assertEnd(t *testing.T, report protocol.RunReport, state protocol.RunState, reason protocol.EndReason) {
	t.Helper()
	assert.Equal(t, state, report.State)
	assert.Equal(t, &reason, report.EndReason)
}

func TestSuccessfulRunIsReportedWhole(t *testing.T) {
	f := newFixture(t)
	script := f.importFile("greet.sh", "echo hello")

	report := f.runToEnd("run-1", script)

	assert.Equal(t, protocol.RunReport{
		ID: "run-1", ScriptKey: script.Key, ScriptName: "greet", Source: protocol.RunSourcePhone,
		State: protocol.RunStateSucceeded, EndReason: new(protocol.EndReasonExited), ExitCode: new(0),
		Output: "hello\n", StartedAt: &startTime, FinishedAt: &startTime,
	}, report)
}

func TestNonzeroExitCodeFailsRun(t *testing.T) {
	f := newFixture(t)

	report := f.runToEnd("run-1", f.importFile("a.sh", "exit 3"))

	assertEnd(t, report, protocol.RunStateFailed, protocol.EndReasonExited)
	assert.Equal(t, new(3), report.ExitCode)
}

func TestScriptIsToldWhatStartedIt(t *testing.T) {
	for expected, request := range map[string]runs.Request{
		"phone manual":          {Source: protocol.RunSourcePhone},
		"schedule time":         {Source: protocol.RunSourceSchedule, ScheduledFor: &startTime},
		"trigger wake 10.0.0.1": {Source: protocol.RunSourceTrigger, Trigger: new(protocol.TriggerWake), Environment: []string{"EXTRA=10.0.0.1"}},
	} {
		f := newFixture(t)
		request.ID = "run-1"
		request.ScriptKey = f.importFile("report.sh", "echo $HOSTDECK_RUN_ID $HOSTDECK_SCRIPT_NAME $HOSTDECK_SOURCE $HOSTDECK_TRIGGER $EXTRA").Key

		f.Start(request)

		assert.Equal(t, "run-1 report "+expected+"\n", f.sent.WaitForRunEnd(t, "run-1").Output)
	}
}

func TestLocalRunIsAnnouncedAtItsStart(t *testing.T) {
	f := newFixture(t)

	f.Start(runs.Request{ScriptKey: f.importFile("a.sh", "true").Key, Source: protocol.RunSourceSchedule})

	assert.Equal(t, protocol.RunStateRunning, f.sent.List()[0].Run.State)
}

func TestJournaledIDDoesNotStartAgain(t *testing.T) {
	f := newFixture(t)
	script := f.importFile("a.sh", "true")
	f.runToEnd("run-1", script)

	assert.Nil(t, f.Start(runs.Request{ID: "run-1", ScriptKey: script.Key}))
}

func TestScriptDoesNotOverlapItself(t *testing.T) {
	f := newFixture(t)
	script := f.startEndless("first")

	assertEnd(t, f.runToEnd("second", script), protocol.RunStateExpired, protocol.EndReasonSkippedOverlap)
}

func TestScriptCanRunAgainOnceItsEndIsReported(t *testing.T) {
	f := newFixture(t)
	script := f.importFile("a.sh", "true")
	f.runToEnd("first", script)

	assert.Equal(t, protocol.RunStateSucceeded, f.runToEnd("second", script).State)
}

func TestStopEndsRunAndKeepsOutput(t *testing.T) {
	f := newFixture(t)
	f.startEndless("run-1")

	f.Stop("run-1")

	report := f.sent.WaitForRunEnd(t, "run-1")
	assertEnd(t, report, protocol.RunStateFailed, protocol.EndReasonStopped)
	assert.Equal(t, "started\n", report.Output)
}

func TestTimeLimitEndsRun(t *testing.T) {
	f := newFixture(t)
	f.startEndless("run-1")

	f.clock.Advance(time.Hour)

	assertEnd(t, f.sent.WaitForRunEnd(t, "run-1"), protocol.RunStateFailed, protocol.EndReasonTimedOut)
}

func TestCloseInterruptsRun(t *testing.T) {
	f := newFixture(t)
	f.startEndless("run-1")

	f.Close()

	assertEnd(t, f.sent.WaitForRunEnd(t, "run-1"), protocol.RunStateFailed, protocol.EndReasonInterrupted)
}

func TestRunOfCrashedAgentIsInterruptedWithItsOutput(t *testing.T) {
	f := newFixture(t)
	f.startEndless("run-1")
	sentAfterRestart := &agenttest.Recorder{}
	restartedJournal, err := journal.Open(f.dataDirectory, sentAfterRestart.Record)
	require.NoError(t, err)

	restartedJournal.Recover(time.Second)

	report := sentAfterRestart.WaitForRunEnd(t, "run-1")
	assertEnd(t, report, protocol.RunStateFailed, protocol.EndReasonInterrupted)
	assert.Equal(t, "started\n", report.Output)
}

func TestEndingWaitLeavesScriptRunning(t *testing.T) {
	f := newFixture(t)
	script := f.importFile("a.sh", endlessScript)
	ctx, cancel := context.WithCancel(t.Context())

	_, err := f.Start(runs.Request{ScriptKey: script.Key}).Wait(ctx, func(protocol.RunReport) { cancel() })

	assert.ErrorIs(t, err, context.Canceled)
	_, isRunning := f.FindActive(script.Key)
	assert.True(t, isRunning)
}

func TestRemovedScriptFailsToStart(t *testing.T) {
	report := newFixture(t).runToEnd("run-1", scripts.Script{Key: "removed"})

	assertEnd(t, report, protocol.RunStateFailed, protocol.EndReasonStartFailed)
	assert.Contains(t, report.Output, "removed from the computer")
}

func TestFullDiskRefusesRunWithExplanation(t *testing.T) {
	f := newFixture(t)
	markerPath := filepath.Join(t.TempDir(), "marker")
	script := f.importFile("a.sh", "touch "+markerPath)
	agenttest.SimulateFullDisk(t, filepath.Join(f.dataDirectory, "journal", "run-1.json"))

	report := f.runToEnd("run-1", script)

	assertEnd(t, report, protocol.RunStateFailed, protocol.EndReasonStartFailed)
	assert.Contains(t, report.Output, "the computer's disk is full")
	assert.NoFileExists(t, markerPath)
}

func TestImportDuringRunDoesNotChangeThatRun(t *testing.T) {
	f := newFixture(t)
	gatePath := filepath.Join(t.TempDir(), "gate")
	script := f.importFile("a.sh", "echo started\nuntil [ -e "+gatePath+" ]; do sleep 0.02; done\necho old\n")
	f.Start(runs.Request{ID: "run-1", ScriptKey: script.Key, Source: protocol.RunSourcePhone})
	f.sent.WaitFor(t, func(message protocol.AgentMessage) bool { return message.Run.Output != "" })

	require.NoError(t, os.WriteFile(script.SourcePath, []byte("echo new\n"), 0o600))
	f.importScript(scripts.ImportRequest{Path: script.SourcePath})
	require.NoError(t, os.WriteFile(gatePath, nil, 0o600))

	assert.Equal(t, "started\nold\n", f.sent.WaitForRunEnd(t, "run-1").Output)
}
