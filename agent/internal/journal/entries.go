package journal

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"maps"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"time"

	"hostdeck/agent/internal/statefile"
)

// Has reports whether an entry with id exists.
func (j *Journal) Has(id string) bool {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	_, found := j.entries[id]
	return found
}

// List returns the entries, oldest first.
func (j *Journal) List() []Entry {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	return j.sortEntries()
}

// GetProblem returns the error of the last write, or nil if it succeeded.
func (j *Journal) GetProblem() error {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	return j.writeError
}

// Flush makes the entry with id survive a power failure now, instead of after flushDelay.
func (j *Journal) Flush(id string) {
	if err := statefile.Flush(j.getPath(id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		slog.Error("Cannot flush the journal", "error", err)
	}
}

// getPath escapes id, which can come from the server.
func (j *Journal) getPath(id string) string {
	return filepath.Join(j.directory, url.PathEscape(id)+entryExtension)
}

// The methods below need j.mutex.

func (j *Journal) sortEntries() []Entry {
	return slices.SortedFunc(maps.Values(j.entries), func(a, b Entry) int { return cmp.Compare(a.Sequence, b.Sequence) })
}

func (j *Journal) getOrCreate(id string) Entry {
	if entry, found := j.entries[id]; found {
		return entry
	}
	j.lastSequence++
	return Entry{ID: id, Sequence: j.lastSequence}
}

// storeEntry stores entry in memory and on disk, and flushes it after flushDelay. An entry lost to a power
// failure cannot start a command twice: the server fails a running command that hello does not list.
func (j *Journal) storeEntry(entry Entry) error {
	j.entries[entry.ID] = entry
	if err := statefile.SaveUnflushed(j.getPath(entry.ID), entryVersion, entry); err != nil {
		slog.Error("Cannot write the journal", "error", err)
		j.writeError = fmt.Errorf("the agent cannot record runs: %w", err)
		return j.writeError
	}
	j.writeError = nil
	time.AfterFunc(flushDelay, func() { j.Flush(entry.ID) })
	return nil
}

func (j *Journal) removeEntry(id string) {
	delete(j.entries, id)
	if err := os.Remove(j.getPath(id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		slog.Error("Cannot delete a journal entry", "error", err)
	}
}

func (j *Journal) dropOldestFinished() {
	for _, entry := range j.sortEntries() {
		if entry.Finished {
			slog.Warn("The journal is full, so its oldest report is dropped", "id", entry.ID)
			j.removeEntry(entry.ID)
			return
		}
	}
}
