// Package journal records work from its start until the server acknowledges its report, so that a
// restart or a lost connection loses no result.
//
// Each entry is one file, journal/ID.json.
package journal

import (
	"errors"
	"log/slog"
	"os"
	"path/filepath"
	"sync"
	"time"

	"hostdeck/agent/internal/runner"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
)

const (
	entryVersion   = 1
	entryExtension = ".json"
	// MaxEntryCount bounds the journal of a computer that stays disconnected.
	MaxEntryCount = 2000
	// flushDelay spares the flush of an entry that the server acknowledges sooner.
	flushDelay = time.Second
)

// Entry is a command, a local run or an alert.
type Entry struct {
	ID string `json:"id"`
	// Sequence orders the entries by their start.
	Sequence int  `json:"sequence"`
	Finished bool `json:"finished"`
	// Report is the final message. Until Finished, it is the one to send if the agent restarts.
	Report protocol.AgentMessage `json:"report"`
	// Group is set while a script runs.
	Group *runner.Group `json:"group,omitempty"`
}

// Journal keeps the entries in memory and on disk.
type Journal struct {
	directory string
	send      func(protocol.AgentMessage)

	mutex        sync.Mutex // guards the fields below and the files
	entries      map[string]Entry
	lastSequence int
	writeError   error
}

// Open loads the journal of dataDirectory and sets damaged entries aside; the server fails such a
// command as interrupted. send must not block, and drops a message while disconnected.
func Open(dataDirectory string, send func(protocol.AgentMessage)) (*Journal, error) {
	journal := &Journal{directory: filepath.Join(dataDirectory, "journal"), send: send, entries: map[string]Entry{}}
	if err := os.MkdirAll(journal.directory, statefile.DirectoryMode); err != nil {
		return nil, err
	}
	files, err := os.ReadDir(journal.directory)
	if err != nil {
		return nil, err
	}
	for _, file := range files {
		switch path := filepath.Join(journal.directory, file.Name()); filepath.Ext(path) {
		case entryExtension:
			err = journal.loadEntry(path)
		case statefile.TemporaryExtension: // The agent was killed during a write.
			err = os.Remove(path)
		}
		if err != nil {
			return nil, err
		}
	}
	return journal, nil
}

func (j *Journal) loadEntry(path string) error {
	var entry Entry
	if err := statefile.Load(path, entryVersion, &entry); err != nil && !errors.Is(err, statefile.ErrDamaged) {
		return err
	}
	if j.getPath(entry.ID) != path {
		slog.Error("A journal entry is damaged, so its result is lost", "path", path)
		return os.Rename(path, path+".damaged")
	}
	j.entries[entry.ID] = entry
	j.lastSequence = max(j.lastSequence, entry.Sequence)
	return nil
}

// Begin records that the work with id starts. interruptedReport is sent if the agent restarts
// before Finish. After an error the work must not start, and the caller still calls Finish.
func (j *Journal) Begin(id string, interruptedReport protocol.AgentMessage) error {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	entry := j.getOrCreate(id)
	entry.Report = interruptedReport
	return j.storeEntry(entry)
}

// RecordProgress replaces the interruptedReport of Begin and notes the script's process group.
func (j *Journal) RecordProgress(id string, interruptedReport protocol.AgentMessage, group runner.Group) {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	entry := j.getOrCreate(id)
	entry.Report, entry.Group = interruptedReport, &group
	// The work has started; GetProblem reports a failure.
	_ = j.storeEntry(entry)
}

// Finish records and sends the final report of id, with or without an earlier Begin.
func (j *Journal) Finish(id string, report protocol.AgentMessage) {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	entry := j.getOrCreate(id)
	entry.Finished, entry.Report, entry.Group = true, report, nil
	// On a full disk the report stays in memory; GetProblem reports the failure.
	_ = j.storeEntry(entry)
	j.send(report)
	if len(j.entries) > MaxEntryCount {
		j.dropOldestFinished()
	}
}

// Acknowledge deletes the entry with id if it is finished.
func (j *Journal) Acknowledge(id string) {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	if j.entries[id].Finished {
		j.removeEntry(id)
	}
}

// DiscardFinished deletes the reports that wait for an acknowledgement.
func (j *Journal) DiscardFinished() {
	for _, entry := range j.List() {
		j.Acknowledge(entry.ID)
	}
}

// ResendFinished sends every report that waits for an acknowledgement, oldest first.
func (j *Journal) ResendFinished() {
	for _, entry := range j.List() {
		if entry.Finished {
			j.send(entry.Report)
		}
	}
}

// Recover finishes the entries that an earlier agent process left open, and ends their scripts.
func (j *Journal) Recover(killDelay time.Duration) {
	var recoveries sync.WaitGroup
	for _, entry := range j.List() {
		if entry.Finished {
			continue
		}
		recoveries.Go(func() {
			if entry.Group != nil {
				entry.Group.TerminateOrphan(killDelay)
			}
			j.Finish(entry.ID, entry.Report)
		})
	}
	recoveries.Wait()
}
