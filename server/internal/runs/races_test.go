package runs_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hostdeck/server/internal/apitest"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/ids"
	"hostdeck/server/protocol"
)

func newNotDeliveredReport(runID string) *protocol.RunReport {
	report := apitest.NewRunReport(runID, 0)
	report.State, report.EndReason = protocol.RunStateExpired, new(protocol.EndReasonNotDelivered)
	report.ExitCode, report.StartedAt = nil, nil
	return report
}

func TestRepeatedClaimIsRefusedAfterExpiry(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()

	f.server.Advance(commands.QueueLifetime)

	require.False(t, f.agent.Claim(runID))
}

func TestRefusedClaimLeavesRunRunning(t *testing.T) {
	f := newFixture(t)
	runID := f.startRun()
	f.server.Advance(commands.QueueLifetime)

	f.agent.Claim(runID)

	require.Equal(t, protocol.RunStateRunning, f.getRun(runID).State)
}

func TestRunWhoseGrantNeverArrivedExpiresUnstarted(t *testing.T) {
	for name, delay := range map[string]time.Duration{"running": commands.QueueLifetime, "lost": 2 * time.Hour} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			runID := f.startRun()
			f.server.Advance(delay)

			f.agent.ReportRun(newNotDeliveredReport(runID))

			f.requireEnd(runID, protocol.RunStateExpired, protocol.EndReasonNotDelivered)
			require.Nil(t, f.getRun(runID).StartedAt)
		})
	}
}

func TestReportOfRefusalLeavesCancelledRunUnchanged(t *testing.T) {
	f := newFixture(t)
	runID := f.stopRun(f.queueRun().ID).ID

	f.agent.ReportRun(newNotDeliveredReport(runID))

	f.requireEnd(runID, protocol.RunStateFailed, protocol.EndReasonCancelled)
}

func TestStopPrecedesGrantOfRepeatedClaim(t *testing.T) {
	f := newFixture(t)
	runID := f.stopRun(f.startRun()).ID

	messages, err := f.server.App.Commands.Claim(t.Context(), f.machine.ID, ids.New(), runID)

	require.NoError(t, err)
	require.Equal(t, 0, slices.IndexFunc(messages, func(message protocol.ServerMessage) bool { return message.Stop != nil }))
}

func TestDelayedHelloOnOtherReplicaSparesNewerRuns(t *testing.T) {
	starts := map[string]func(*fixture) string{
		"requested": (*fixture).startRun,
		"local": func(f *fixture) string {
			report := toRunning(newScheduledReport(f.server.Clock.Now()))
			f.agent.ReportRun(report)
			return report.ID
		},
	}
	for name, startRun := range starts {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			replica := f.server.AddReplica()
			older := f.machine.On(replica).OpenAgentSocket()
			apitest.WaitUntil(t, func() bool { return replica.App.Sockets.HasAgent(f.machine.ID) })
			f.agent = f.machine.Connect(backupScript)
			runID := startRun(f)

			older.Send(protocol.AgentMessage{Hello: &protocol.AgentHello{
				Info:    f.machine.Info,
				Scripts: protocol.AgentScriptList{Items: []protocol.AgentScript{backupScript}},
			}})
			older.Sync()

			require.Equal(t, protocol.RunStateRunning, f.getRun(runID).State)
		})
	}
}
