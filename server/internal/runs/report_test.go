package runs_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

func TestOutputStreamsToPhone(t *testing.T) {
	f := newFixture(t)
	phone := f.owner.OpenPhone()
	report := toRunning(apitest.NewRunReport(f.startRun(), 0))
	report.Output = "step 1\n"

	f.agent.ReportRun(report)

	event := phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.Run != nil && event.Run.Output == "step 1\n" })
	require.Equal(t, protocol.RunStateRunning, event.Run.State)
}

func TestLongOutputIsCutOnCharacterBoundary(t *testing.T) {
	f := newFixture(t)
	report := apitest.NewRunReport(f.startRun(), 0)
	report.Output = strings.Repeat("界", 1000)

	f.agent.ReportRun(report)

	run := f.getRun(report.ID)
	require.Equal(t, strings.Repeat("界", 682), run.Output)
	require.True(t, run.OutputTruncated)
}

func TestNULIsRemovedFromOutput(t *testing.T) {
	f := newFixture(t)
	report := apitest.NewRunReport(f.startRun(), 0)
	report.Output = "a\x00b"

	f.agent.ReportRun(report)

	require.Equal(t, "ab", f.getRun(report.ID).Output)
}

func TestSecondResultIsAcknowledgedAndIgnored(t *testing.T) {
	f := newFixture(t)
	finished := f.getRun(f.finishRun(0))
	f.agent.WaitForAck(finished.ID)

	f.agent.ReportRun(apitest.NewRunReport(finished.ID, 1))

	f.agent.WaitForAck(finished.ID)
	require.Equal(t, finished, f.getRun(finished.ID))
}

func TestDurationSurvivesWrongAgentClock(t *testing.T) {
	f := newFixture(t)
	report := apitest.NewRunReport(f.startRun(), 0)
	agentStart := time.Date(2001, time.January, 1, 0, 0, 0, 0, time.UTC)
	report.StartedAt, report.FinishedAt = &agentStart, new(agentStart.Add(7*time.Second))
	f.server.Clock.Advance(time.Minute)

	f.agent.ReportRun(report)

	run := f.getRun(report.ID)
	require.Equal(t, apitest.StartTime, *run.StartedAt)
	require.Equal(t, apitest.StartTime.Add(7*time.Second), *run.FinishedAt)
}

func TestLocalRunKeepsItsTrueTimes(t *testing.T) {
	f := newFixture(t)
	report := newScheduledReport(apitest.StartTime.Add(-9 * time.Hour))

	f.agent.ReportRun(report)

	run := f.getRun(report.ID)
	require.Equal(t, &f.scriptID, run.ScriptID)
	require.Equal(t, *report.StartedAt, run.CreatedAt)
	require.Equal(t, report.StartedAt, run.StartedAt)
	require.Equal(t, report.FinishedAt, run.FinishedAt)
	require.Equal(t, report.ScheduledFor, run.ScheduledFor)
}

func TestLocalRunFromTheFutureIsDatedNow(t *testing.T) {
	f := newFixture(t)
	report := newScheduledReport(apitest.StartTime.Add(24 * time.Hour))

	f.agent.ReportRun(report)

	require.Equal(t, apitest.StartTime, f.getRun(report.ID).CreatedAt)
}

func TestReportsOfOneLocalRunMakeOneEntry(t *testing.T) {
	f := newFixture(t)
	report := newScheduledReport(apitest.StartTime.Add(-time.Minute))

	f.agent.ReportRun(toRunning(report))
	f.agent.ReportRun(report)
	f.agent.ReportRun(report)

	require.Equal(t, []string{report.ID}, listIDs(f.listRuns("")))
	f.requireEnd(report.ID, protocol.RunStateSucceeded, protocol.EndReasonExited)
}

func TestMissedOccurrencesAreRecordedWithoutStart(t *testing.T) {
	f := newFixture(t)
	report := newScheduledReport(apitest.StartTime.Add(-30 * 24 * time.Hour))
	report.State, report.EndReason, report.MissedCount = protocol.RunStateExpired, new(protocol.EndReasonMissedOff), 30
	report.ExitCode, report.StartedAt = nil, nil

	f.agent.ReportRun(report)

	f.requireEnd(report.ID, protocol.RunStateExpired, protocol.EndReasonMissedOff)
	run := f.getRun(report.ID)
	require.Equal(t, 30, run.MissedCount)
	require.Nil(t, run.StartedAt)
}

func TestLocalRunOfRemovedScriptKeepsItsName(t *testing.T) {
	f := newFixture(t)
	report := newScheduledReport(apitest.StartTime)
	report.ScriptKey, report.ScriptName = "removed", "Old script"

	f.agent.ReportRun(report)

	run := f.getRun(report.ID)
	require.Nil(t, run.ScriptID)
	require.Equal(t, "Old script", run.ScriptName)
}

func TestAgentCannotClaimRunOfAnotherMachine(t *testing.T) {
	f := newFixture(t)

	require.False(t, f.owner.PairMachine().Connect().Claim(f.queueRun().ID))
}

func TestAgentCannotReportOnRunOfAnotherMachine(t *testing.T) {
	f := newFixture(t)
	running := f.getRun(f.startRun())
	otherAgent := f.owner.PairMachine().Connect(backupScript)
	localReport := newScheduledReport(apitest.StartTime)
	localReport.ID, localReport.Output = running.ID, "foreign"

	otherAgent.ReportRun(toRunning(localReport))
	otherAgent.ReportRun(localReport)
	otherAgent.ReportRun(apitest.NewRunReport(running.ID, 0))

	require.Equal(t, running, f.getRun(running.ID))
}

func TestReportOfUnknownRequestedRunCreatesNothing(t *testing.T) {
	f := newFixture(t)
	runID := ids.New()

	f.agent.ReportRun(apitest.NewRunReport(runID, 0))

	f.agent.WaitForAck(runID)
	f.owner.Get("/runs/" + runID).RequireStatus(http.StatusNotFound)
}
