package journal_test

import (
	"fmt"
	"os"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hostdeck/agent/internal/agenttest"
	"hostdeck/agent/internal/journal"
	"hostdeck/agent/internal/runner"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

func openJournal(t *testing.T, dataDirectory string) (*journal.Journal, *agenttest.Recorder) {
	t.Helper()
	sent := &agenttest.Recorder{}
	opened, err := journal.Open(dataDirectory, sent.Record)
	require.NoError(t, err)
	return opened, sent
}

func newSuccess(id string) protocol.AgentMessage {
	return protocol.AgentMessage{Result: &protocol.CommandResult{ID: id}}
}

func newInterruption(id string) protocol.AgentMessage {
	return protocol.AgentMessage{Result: &protocol.CommandResult{ID: id, Failure: new(protocol.CommandFailureInterrupted)}}
}

func TestUnacknowledgedReportsAreResentInOrderAfterRestart(t *testing.T) {
	dataDirectory := t.TempDir()
	before, _ := openJournal(t, dataDirectory)
	for _, id := range []string{"c", "b", "a"} {
		before.Finish(id, newSuccess(id))
	}
	before.Acknowledge("b")

	after, sent := openJournal(t, dataDirectory)
	after.ResendFinished()

	assert.Equal(t, []protocol.AgentMessage{newSuccess("c"), newSuccess("a")}, sent.List())
}

func TestUnfinishedEntryIsNotResent(t *testing.T) {
	opened, sent := openJournal(t, t.TempDir())
	require.NoError(t, opened.Begin("a", newInterruption("a")))

	opened.ResendFinished()

	assert.Empty(t, sent.List())
}

func TestAcknowledgeKeepsUnfinishedEntry(t *testing.T) {
	opened, _ := openJournal(t, t.TempDir())
	require.NoError(t, opened.Begin("a", newInterruption("a")))

	opened.Acknowledge("a")

	assert.True(t, opened.Has("a"))
}

func TestRecoverReportsUnfinishedEntryAsInterrupted(t *testing.T) {
	dataDirectory := t.TempDir()
	before, _ := openJournal(t, dataDirectory)
	require.NoError(t, before.Begin("a", newInterruption("a")))

	after, sent := openJournal(t, dataDirectory)
	after.Recover(time.Second)

	assert.Equal(t, []protocol.AgentMessage{newInterruption("a")}, sent.List())
}

func TestRecoverEndsScriptOfCrashedAgent(t *testing.T) {
	dataDirectory := t.TempDir()
	process, err := runner.Start([]string{"sleep", "600"}, nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = syscall.Kill(process.Group.LeaderPID, syscall.SIGKILL) })
	before, _ := openJournal(t, dataDirectory)
	before.RecordProgress("a", newInterruption("a"), process.Group)

	after, _ := openJournal(t, dataDirectory)
	after.Recover(agenttest.Timeout)

	assert.False(t, agenttest.IsProcessAlive(process.Group.LeaderPID))
}

func TestDamagedEntryDoesNotAffectOthers(t *testing.T) {
	dataDirectory := t.TempDir()
	before, _ := openJournal(t, dataDirectory)
	before.Finish("damaged", newSuccess("damaged"))
	before.Finish("intact", newSuccess("intact"))
	require.NoError(t, os.Truncate(filepath.Join(dataDirectory, "journal", "damaged.json"), 10))

	after, sent := openJournal(t, dataDirectory)
	after.ResendFinished()

	assert.Equal(t, []protocol.AgentMessage{newSuccess("intact")}, sent.List())
}

func TestFileOfInterruptedWriteIsDeleted(t *testing.T) {
	dataDirectory := t.TempDir()
	openJournal(t, dataDirectory)
	path := filepath.Join(dataDirectory, "journal", "a.json"+statefile.TemporaryExtension)
	require.NoError(t, os.WriteFile(path, []byte("{"), statefile.FileMode))

	openJournal(t, dataDirectory)

	assert.NoFileExists(t, path)
}

func TestIDCannotNameFileOutsideJournal(t *testing.T) {
	dataDirectory := t.TempDir()
	opened, _ := openJournal(t, dataDirectory)

	opened.Finish("../settings", newSuccess("../settings"))

	assert.NoFileExists(t, filepath.Join(dataDirectory, "settings.json"))
}

func TestReportOnFullDiskStaysInMemory(t *testing.T) {
	dataDirectory := t.TempDir()
	opened, sent := openJournal(t, dataDirectory)
	agenttest.SimulateFullDisk(t, filepath.Join(dataDirectory, "journal", "a.json"))

	opened.Finish("a", newSuccess("a"))
	opened.ResendFinished()

	assert.Equal(t, []protocol.AgentMessage{newSuccess("a"), newSuccess("a")}, sent.List())
	assert.ErrorIs(t, opened.GetProblem(), statefile.ErrDiskFull)
}

func TestFullJournalDropsOldestFinishedEntry(t *testing.T) {
	opened, _ := openJournal(t, t.TempDir())
	require.NoError(t, opened.Begin("running", newInterruption("running")))

	for index := range journal.MaxEntryCount {
		opened.Finish(fmt.Sprint(index), newSuccess(fmt.Sprint(index)))
	}

	entries := opened.List()
	assert.Len(t, entries, journal.MaxEntryCount)
	assert.Equal(t, []string{"running", "1"}, []string{entries[0].ID, entries[1].ID})
}
