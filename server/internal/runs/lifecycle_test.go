package runs_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/commands"
	"hostdeck/server/protocol"
)

func TestPhoneSeesEachStateOfRun(t *testing.T) {
	f := newFixture(t)
	phone := f.owner.OpenPhone()

	run := f.queueRun()
	require.Equal(t, protocol.RunStateQueued, run.State)
	require.Equal(t, protocol.Command{ID: run.ID, Run: &protocol.RunCommand{ScriptKey: "backup"}}, f.agent.WaitForCommand())
	phone.WaitForRun(run.ID, protocol.RunStateSent)
	require.True(t, f.agent.Claim(run.ID))
	phone.WaitForRun(run.ID, protocol.RunStateRunning)
	report := apitest.NewRunReport(run.ID, 0)
	report.Output = "done\n"
	f.agent.ReportRun(report)

	f.agent.WaitForAck(run.ID)
	finished := phone.WaitForRun(run.ID, protocol.RunStateSucceeded)
	require.Equal(t, "done\n", finished.Output)
	require.Equal(t, new("Ann"), finished.RequestedByName)
	require.Greater(t, finished.Version, run.Version)
}

func TestNonZeroExitCodeFailsRun(t *testing.T) {
	f := newFixture(t)

	runID := f.finishRun(3)

	f.requireEnd(runID, protocol.RunStateFailed, protocol.EndReasonExited)
	require.Equal(t, new(3), f.getRun(runID).ExitCode)
}

func TestRepeatedIdempotencyKeyReturnsFirstRun(t *testing.T) {
	f := newFixture(t)
	first := f.queueRun("Idempotency-Key", "tap-1")
	require.True(t, f.agent.Claim(first.ID))
	f.agent.ReportRun(apitest.NewRunReport(first.ID, 0))

	repeated := f.queueRun("Idempotency-Key", "tap-1")

	require.Equal(t, first.ID, repeated.ID)
	require.Len(t, f.listRuns("").Items, 1)
}

func TestIdempotencyKeyOfAnotherScriptIsRefused(t *testing.T) {
	f := newFixture(t)
	f.machine.Connect(backupScript, apitest.NewScript("cleanup"))
	f.queueRun("Idempotency-Key", "tap-1")

	response := f.owner.Post("/scripts/"+f.owner.ListScripts(f.machine.ID)[1].ID+"/run", nil, "Idempotency-Key", "tap-1")

	response.RequireProblem(http.StatusBadRequest, protocol.ProblemCodeInvalidRequest)
}

func TestConcurrentRequestsQueueOneRun(t *testing.T) {
	f := newFixture(t)
	statuses := make([]int, 8)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = f.postRun().Status })
	}
	requests.Wait()

	slices.Sort(statuses)
	require.Equal(t, []int{201, 409, 409, 409, 409, 409, 409, 409}, statuses)
}

func TestScriptWithLocalRunCannotBeRunAgain(t *testing.T) {
	f := newFixture(t)
	f.agent.ReportRun(toRunning(newScheduledReport(f.server.Clock.Now())))

	f.postRun().RequireProblem(http.StatusConflict, protocol.ProblemCodeScriptAlreadyRunning)
}

func TestQueueOfMachineIsLimited(t *testing.T) {
	f := newFixture(t)
	scripts := make([]protocol.AgentScript, commands.MaxWaiting+1)
	for index := range scripts {
		scripts[index] = apitest.NewScript(fmt.Sprint("script-", index))
	}
	f.machine.Connect(scripts...).Close()
	stored := f.owner.ListScripts(f.machine.ID)
	for _, script := range stored[1:] {
		f.owner.Post("/scripts/"+script.ID+"/run", nil).RequireStatus(http.StatusCreated)
	}

	f.owner.Post("/scripts/"+stored[0].ID+"/run", nil).RequireProblem(http.StatusConflict, protocol.ProblemCodeLimitExceeded)
}

func TestRunOfOfflineMachineExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	f.agent.Close()
	phone := f.owner.OpenPhone()
	run := f.queueRun()

	f.server.Advance(10*time.Minute - time.Second)
	require.Equal(t, protocol.RunStateQueued, f.getRun(run.ID).State)
	f.server.Advance(time.Second)

	require.Equal(t, new(protocol.EndReasonNotDelivered), phone.WaitForRun(run.ID, protocol.RunStateExpired).EndReason)
}

func TestOverdueOfferIsRefusedBeforeAnySweep(t *testing.T) {
	f := newFixture(t)
	f.queueRun()
	command := f.agent.WaitForCommand()

	f.server.Clock.Advance(10 * time.Minute)

	require.False(t, f.agent.Claim(command.ID))
}

func TestUnclaimedRunIsOfferedAgainAfterServerRestart(t *testing.T) {
	f := newFixture(t)
	run := f.queueRun()
	f.agent.WaitForCommand()

	f.server.Restart()

	require.Equal(t, run.ID, f.machine.Connect(backupScript).WaitForCommand().ID)
}

func TestRunningRunIsNotOfferedAgain(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()

	agent := f.machine.ConnectWithOpenIDs([]string{runID}, backupScript)

	require.False(t, slices.ContainsFunc(agent.GetPending(), func(message protocol.ServerMessage) bool { return message.Command != nil }))
	require.Equal(t, protocol.RunStateRunning, f.getRun(runID).State)
}

func TestRepeatedClaimOfRunningRunIsGranted(t *testing.T) {
	f := newFixture(t)

	require.True(t, f.agent.Claim(f.startRun()))
}

func TestClaimOfFinishedRunIsRefused(t *testing.T) {
	f := newFixture(t)

	require.False(t, f.agent.Claim(f.finishRun(0)))
}

func TestAgentRestartInterruptsRunningRun(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()

	f.machine.Connect(backupScript)

	f.requireEnd(runID, protocol.RunStateFailed, protocol.EndReasonInterrupted)
}

// After a power failure, the agent's journal can lack a run that has started.
func TestRunThatAgentHasForgottenCannotStartAgain(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()

	agent := f.machine.Connect(backupScript)

	require.False(t, agent.Claim(runID))
}

func TestRunWithoutResultIsLostAfterTimeLimit(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()
	f.agent.Close()

	f.server.Advance(time.Hour)
	require.Equal(t, protocol.RunStateRunning, f.getRun(runID).State)
	f.server.Advance(commands.ResultGracePeriod)

	apitest.WaitUntil(t, func() bool { return f.getRun(runID).FinishedAt != nil })
	f.requireEnd(runID, protocol.RunStateFailed, protocol.EndReasonLost)
}

func TestLateResultReplacesLost(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()
	f.server.Advance(2 * time.Hour)

	f.agent.ReportRun(apitest.NewRunReport(runID, 0))

	f.requireEnd(runID, protocol.RunStateSucceeded, protocol.EndReasonExited)
}

func TestStopCancelsUnclaimedRun(t *testing.T) {
	f := newFixture(t)
	run := f.queueRun()

	f.stopRun(run.ID)

	f.requireEnd(run.ID, protocol.RunStateFailed, protocol.EndReasonCancelled)
	require.False(t, f.agent.Claim(run.ID))
}

func TestStopReachesAgent(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()

	require.True(t, f.stopRun(runID).StopRequested)

	require.Equal(t, runID, f.agent.WaitFor(isStop).Stop.ID)
}

func TestStopReachesAgentThatReconnects(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()
	f.agent.Close()

	f.stopRun(runID)

	require.Equal(t, runID, f.machine.ConnectWithOpenIDs([]string{runID}, backupScript).WaitFor(isStop).Stop.ID)
}

func TestStopLeavesFinishedRunUnchanged(t *testing.T) {
	f := newFixture(t)
	finished := f.getRun(f.finishRun(0))

	require.Equal(t, finished, f.stopRun(finished.ID))
}

func isStop(message protocol.ServerMessage) bool {
	return message.Stop != nil
}
