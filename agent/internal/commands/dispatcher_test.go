package commands_test

import (
	"context"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/commands"
	"hostdeck/agent/internal/journal"
	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
)

const commandID = "01a2fe5f-f601-710d-8e3d-e5ada42c92af"

var (
	// installCommand ends at once, and testCommand when it is stopped.
	installCommand = protocol.Command{ID: commandID, Install: &protocol.InstallCommand{}}
	testCommand    = protocol.Command{ID: commandID, Test: &protocol.TestCommand{}}
	runCommand     = protocol.Command{ID: commandID, Run: &protocol.RunCommand{ScriptKey: "key"}}
	grant          = protocol.ClaimAnswer{ID: commandID, Granted: true}
)

type fixture struct {
	*commands.Dispatcher
	dataDirectory string
	clock         *clockwork.FakeClock
	journal       *journal.Journal
	sent          *agenttest.Recorder
	startCount    atomic.Int32
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{dataDirectory: t.TempDir(), clock: clockwork.NewFakeClock(), sent: &agenttest.Recorder{}}
	store, err := scripts.Open(f.dataDirectory)
	require.NoError(t, err)
	f.journal, err = journal.Open(f.dataDirectory, f.sent.Record)
	require.NoError(t, err)
	f.Dispatcher = commands.NewDispatcher(commands.Options{
		Clock:   f.clock,
		Journal: f.journal,
		Runs:    runs.NewService(runs.Options{Clock: f.clock, Scripts: store, Journal: f.journal}),
		Send:    f.sent.Record,
		Execute: func(ctx context.Context, command protocol.Command) protocol.CommandResult {
			f.startCount.Add(1)
			if command.Test != nil {
				<-ctx.Done()
			}
			return protocol.CommandResult{}
		},
	})
	t.Cleanup(f.Close)
	return f
}

// countStarts closes the dispatcher, so that no start is still on its way.
func (f *fixture) countStarts() int {
	f.Close()
	return int(f.startCount.Load())
}

func (f *fixture) countClaims() int {
	claimCount := 0
	for _, message := range f.sent.List() {
		if message.Claim != nil {
			claimCount++
		}
	}
	return claimCount
}

func TestOfferIsClaimedAndNotStarted(t *testing.T) {
	f := newFixture(t)

	f.HandleOffer(installCommand)

	assert.Equal(t, 1, f.countClaims())
	assert.Zero(t, f.countStarts())
}

func TestRunWhoseIDIsNoUUIDIsNotClaimed(t *testing.T) {
	f := newFixture(t)

	f.HandleOffer(protocol.Command{ID: "../any text", Run: runCommand.Run})

	assert.Zero(t, f.countClaims())
}

func TestGrantedCommandReportsItsResult(t *testing.T) {
	f := newFixture(t)

	f.HandleOffer(installCommand)
	f.HandleClaimAnswer(grant)

	assert.Equal(t, protocol.CommandResult{ID: commandID}, f.sent.WaitForResult(t, commandID))
}

func TestRefusedCommandIsReportedAsNotDelivered(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(installCommand)

	f.HandleClaimAnswer(protocol.ClaimAnswer{ID: commandID})

	assert.Equal(t, new(protocol.CommandFailureNotDelivered), f.sent.WaitForResult(t, commandID).Failure)
	assert.Zero(t, f.countStarts())
}

func TestRefusedRunIsReportedAsExpired(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(runCommand)

	f.HandleClaimAnswer(protocol.ClaimAnswer{ID: commandID})

	report := f.sent.WaitForRunEnd(t, commandID)
	assert.Equal(t, protocol.RunStateExpired, report.State)
	assert.Equal(t, new(protocol.EndReasonNotDelivered), report.EndReason)
}

func TestRepeatedOffersAndGrantsStartCommandOnce(t *testing.T) {
	f := newFixture(t)

	for range 3 {
		f.HandleOffer(installCommand)
		f.HandleOffer(installCommand)
		f.HandleClaimAnswer(grant)
		f.HandleClaimAnswer(grant)
	}

	assert.Equal(t, 1, f.countClaims())
	assert.Equal(t, 1, f.countStarts())
}

func TestGrantThatWaitedThroughSleepIsClaimedAgain(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(installCommand)
	f.clock.Advance(31 * time.Second)

	f.HandleClaimAnswer(grant)

	assert.Equal(t, 2, f.countClaims())
	assert.Zero(t, f.countStarts())
}

func TestClaimRepeatedOnNewConnectionCanBeGranted(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(installCommand)
	f.clock.Advance(time.Minute)

	f.ResendClaims()
	f.HandleClaimAnswer(grant)

	assert.Equal(t, 1, f.countStarts())
}

func TestStopBeforeGrantCancelsCommand(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(testCommand)

	f.HandleStop(commandID)
	f.HandleClaimAnswer(grant)

	assert.Equal(t, new(protocol.CommandFailureCancelled), f.sent.WaitForResult(t, commandID).Failure)
	assert.Zero(t, f.countStarts())
}

func TestStopBeforeGrantCancelsRun(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(runCommand)

	f.HandleStop(commandID)
	f.HandleClaimAnswer(grant)

	assert.Equal(t, new(protocol.EndReasonCancelled), f.sent.WaitForRunEnd(t, commandID).EndReason)
}

func TestStoppedCommandKeepsItsOwnResult(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(testCommand)
	f.HandleClaimAnswer(grant)

	f.HandleStop(commandID)

	assert.Nil(t, f.sent.WaitForResult(t, commandID).Failure)
}

func TestCloseInterruptsCommand(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(testCommand)
	f.HandleClaimAnswer(grant)

	f.Close()

	assert.Equal(t, new(protocol.CommandFailureInterrupted), f.sent.WaitForResult(t, commandID).Failure)
}

func TestOfferDuringShutdownIsLeftToNextProcess(t *testing.T) {
	f := newFixture(t)
	f.Close()

	f.HandleOffer(installCommand)

	assert.Zero(t, f.countClaims())
}

func TestOpenIDsListClaimedRunningAndUnacknowledgedCommands(t *testing.T) {
	f := newFixture(t)
	f.HandleOffer(protocol.Command{ID: "claimed", Install: installCommand.Install})
	f.HandleOffer(testCommand)
	f.HandleClaimAnswer(grant)
	f.journal.Finish("unacknowledged", protocol.AgentMessage{Result: &protocol.CommandResult{}})
	f.journal.Finish("alert", protocol.AgentMessage{Alert: &protocol.AlertReport{}})

	assert.ElementsMatch(t, []string{"claimed", commandID, "unacknowledged"}, f.ListOpenIDs())
}

func TestFullDiskFailsCommandBeforeItStarts(t *testing.T) {
	f := newFixture(t)
	agenttest.SimulateFullDisk(t, filepath.Join(f.dataDirectory, "journal", commandID+".json"))

	f.HandleOffer(installCommand)
	f.HandleClaimAnswer(grant)

	assert.Equal(t, new(protocol.CommandFailureLowDiskSpace), f.sent.WaitForResult(t, commandID).Failure)
	assert.Zero(t, f.countStarts())
}
