package runs_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/runs"
	"hostdeck/server/protocol"
)

func TestPagesListEveryRunOnceNewestFirst(t *testing.T) {
	f := newFixture(t)
	expected := []string{f.finishRun(0), f.finishRun(0), f.finishRun(0), f.finishRun(0)}
	slices.Reverse(expected)

	first := f.listRuns("&limit=2")
	f.finishRun(0)
	second := f.listRuns("&limit=2&cursor=" + *first.NextCursor)

	require.Equal(t, expected, append(listIDs(first), listIDs(second)...))
	require.Nil(t, second.NextCursor)
}

func TestHistoryFiltersByState(t *testing.T) {
	f := newFixture(t)
	f.finishRun(0)
	failedID := f.finishRun(1)

	require.Equal(t, []string{failedID}, listIDs(f.listRuns("&state=failed")))
}

func TestHistoryFiltersByScript(t *testing.T) {
	f := newFixture(t)
	runID := f.finishRun(0)
	otherRun := newScheduledReport(apitest.StartTime)
	otherRun.ScriptKey = "other"
	f.agent.ReportRun(otherRun)

	list := apitest.Decode[protocol.RunList](f.owner.Get("/runs?scriptId="+f.scriptID), http.StatusOK)

	require.Equal(t, []string{runID}, listIDs(list))
}

func TestHistoryNeedsMachineOrScript(t *testing.T) {
	newFixture(t).owner.Get("/runs").RequireFieldError("machineId")
}

func TestOwnMachineDoesNotUnlockHistoryOfForeignScript(t *testing.T) {
	f := newFixture(t)
	stranger := f.server.SignUp("Eve")

	response := stranger.Get("/runs?machineId=" + stranger.PairMachine().ID + "&scriptId=" + f.scriptID)

	response.RequireProblem(http.StatusNotFound, protocol.ProblemCodeNotFound)
}

func TestDeletingHistoryKeepsUnfinishedRun(t *testing.T) {
	f := newFixture(t)
	phone := f.owner.OpenPhone()
	f.finishRun(0)
	runningID := f.startRun()

	f.owner.Delete("/machines/" + f.machine.ID + "/runs").RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{runningID}, listIDs(f.listRuns("")))
	phone.WaitFor(func(event protocol.PhoneEvent) bool { return event.RunsDeleted != nil })
}

func TestRetentionKeepsOnlyNewestOfOldRuns(t *testing.T) {
	f := newFixture(t)
	older := newScheduledReport(apitest.StartTime.Add(-runs.RetentionPeriod - 2*time.Hour))
	newer := newScheduledReport(apitest.StartTime.Add(-runs.RetentionPeriod - time.Hour))
	f.agent.ReportRun(older)
	f.agent.ReportRun(newer)

	f.server.Advance(0)

	require.Equal(t, []string{newer.ID}, listIDs(f.listRuns("")))
}

func TestLastRunOfScriptPrefersActiveRun(t *testing.T) {
	f := newFixture(t)
	runningID := f.startRun()
	f.server.Clock.Advance(time.Minute)
	f.agent.ReportRun(newScheduledReport(f.server.Clock.Now()))

	require.Equal(t, runningID, f.owner.ListScripts(f.machine.ID)[0].LastRun.ID)
}

func TestLastRunOfScriptIsNewestWithoutOutput(t *testing.T) {
	f := newFixture(t)
	f.finishRun(0)
	report := apitest.NewRunReport(f.startRun(), 0)
	report.Output = "text"
	f.agent.ReportRun(report)

	lastRun := f.owner.ListScripts(f.machine.ID)[0].LastRun

	require.Equal(t, report.ID, lastRun.ID)
	require.Empty(t, lastRun.Output)
}

func TestGuestDoesNotSeeOutputOfOwnersRun(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanView: true, CanRun: true})
	phone := guest.OpenPhone()
	report := apitest.NewRunReport(f.startRun(), 0)
	report.Output = "secret"
	f.agent.ReportRun(report)

	for source, run := range map[string]protocol.Run{
		"event": phone.WaitForRun(report.ID, protocol.RunStateSucceeded),
		"get":   apitest.Decode[protocol.Run](guest.Get("/runs/"+report.ID), http.StatusOK),
		"list":  apitest.Decode[protocol.RunList](guest.Get("/runs?machineId="+f.machine.ID), http.StatusOK).Items[0],
	} {
		require.Empty(t, run.Output, source)
		require.True(t, run.OutputHidden, source)
	}
}

func TestGuestSeesOutputOfOwnRun(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanRun: true})
	run := apitest.Decode[protocol.Run](guest.Post("/scripts/"+f.scriptID+"/run", nil), http.StatusCreated)
	require.True(t, f.agent.Claim(run.ID))
	report := apitest.NewRunReport(run.ID, 0)
	report.Output = "hello"

	f.agent.ReportRun(report)

	require.Equal(t, "hello", apitest.Decode[protocol.Run](guest.Get("/runs/"+run.ID), http.StatusOK).Output)
}

func TestGuestCannotStopOwnersRun(t *testing.T) {
	f := newFixture(t)
	guest := f.server.AddGuest(f.machine, protocol.Permissions{CanRun: true})

	guest.Post("/runs/"+f.startRun()+"/stop", nil).RequireProblem(http.StatusForbidden, protocol.ProblemCodeForbidden)
}
