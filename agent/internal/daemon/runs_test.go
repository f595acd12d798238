package daemon_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/control"
	"hostdeck/server/protocol"
)

const endlessScript = "echo started; exec sleep 600"

func TestRunFromPhoneReportsOutput(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	f.deliverRun("echo hello")

	report := f.connection.WaitForRunEnd(t, runID)
	assert.Equal(t, protocol.RunStateSucceeded, report.State)
	assert.Equal(t, "hello\n", report.Output)
}

func TestStopFromPhoneEndsRun(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.deliverRun(endlessScript)

	f.connection.Send(protocol.ServerMessage{Stop: &protocol.ResourceReference{ID: runID}})

	assert.Equal(t, new(protocol.EndReasonStopped), f.connection.WaitForRunEnd(t, runID).EndReason)
}

func TestResultProducedWhileDisconnectedArrivesLater(t *testing.T) {
	t.Parallel()
	f, gatePath := startConnected(t), filepath.Join(t.TempDir(), "gate")
	f.deliverRun("echo started; until [ -e " + gatePath + " ]; do sleep 0.02; done")
	f.disconnect()
	require.NoError(t, os.WriteFile(gatePath, nil, 0o600))
	f.waitForState(func(state control.State) bool { return !state.Scripts[0].Running })

	f.accept()

	assert.Equal(t, protocol.RunStateSucceeded, f.connection.WaitForRunEnd(t, runID).State)
}

func TestReconnectListsAndRepeatsRunningRun(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.deliverRun(endlessScript)

	f.disconnect()
	f.accept()

	assert.Equal(t, []string{runID}, f.connection.Hello.OpenIds)
	f.connection.WaitFor(t, func(message protocol.AgentMessage) bool {
		return message.Run != nil && message.Run.Output == "started\n"
	})
}

func TestReconnectRepeatsUnansweredClaim(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.connection.Send(protocol.ServerMessage{Command: &protocol.Command{ID: runID, Run: &protocol.RunCommand{}}})
	f.connection.WaitForClaim(runID)

	f.disconnect()
	f.accept()

	f.connection.WaitForClaim(runID)
}

func TestUnacknowledgedResultSurvivesRestart(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.deliverRun("echo hello")
	expected := f.connection.WaitForRunEnd(t, runID)

	f.restart(func() {})
	f.accept()

	assert.Equal(t, expected, f.connection.WaitForRunEnd(t, runID))
}

func TestAcknowledgedResultLeavesJournal(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.deliverRun("echo hello")
	f.connection.WaitForRunEnd(t, runID)

	f.connection.Send(protocol.ServerMessage{Ack: &protocol.ResourceReference{ID: runID}})

	agenttest.WaitUntil(t, "the journal is empty", func() bool {
		files, err := os.ReadDir(filepath.Join(f.dataDirectory, "journal"))
		return err == nil && len(files) == 0
	})
}

func TestShutdownReportsRunAsInterrupted(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.deliverRun(endlessScript)

	require.NoError(t, f.Shutdown(t.Context()))

	assert.Equal(t, new(protocol.EndReasonInterrupted), f.connection.WaitForRunEnd(t, runID).EndReason)
}

func TestRunAtComputerReachesServer(t *testing.T) {
	t.Parallel()
	f := startConnected(t)

	report, err := f.RunScript(t.Context(), f.importScript("true").Name, nil)

	require.NoError(t, err)
	assert.Equal(t, protocol.RunSourceComputer, f.connection.WaitForRunEnd(t, report.ID).Source)
}

func TestRunningScriptCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := startConnected(t)
	f.deliverRun(endlessScript)

	_, err := f.RemoveScript(t.Context(), "job")

	assert.ErrorContains(t, err, `"job" is running`)
}
