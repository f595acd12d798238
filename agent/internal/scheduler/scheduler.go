// Package scheduler fires time schedules by the wall clock. Each occurrence ends in exactly one
// history entry: its run, or a record of why it did not run.
package scheduler

import (
	"errors"
	"log/slog"
	"maps"
	"path/filepath"
	"slices"
	"time"

	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
	"hostdeck/server/schedule"
)

const (
	stateFileName = "schedules.json"
	stateVersion  = 1

	// MaxCheckInterval is the longest time that may pass between two calls of Check while awake.
	MaxCheckInterval = 30 * time.Second
	// maxLateness separates an occurrence that runs as scheduled from one that was missed.
	maxLateness = time.Minute
)

// Runs is the part of runs.Service that the scheduler uses. Both methods journal the id before they
// return, and ignore an id that the journal already holds.
type Runs interface {
	Start(request runs.Request) *runs.Run
	Record(report protocol.RunReport)
}

type state struct {
	CursorsByScriptKey map[string]*cursor `json:"cursors"`
	// Unconfirmed is a write-ahead log: the reports to record if the agent dies after it has moved
	// the cursors, and before the journal holds the same ids.
	Unconfirmed []protocol.RunReport `json:"unconfirmed"`
}

// Scheduler is not safe for concurrent use.
type Scheduler struct {
	statePath string
	runs      Runs
	logger    *slog.Logger

	state state
	// isDirty is true while state differs from the file.
	isDirty       bool
	hasSaveFailed bool
	// lastCheckAt is zero before the first Check.
	lastCheckAt time.Time
}

// Open loads the scheduler's state from dataDirectory.
func Open(dataDirectory string, runs Runs, logger *slog.Logger) (*Scheduler, error) {
	s := &Scheduler{statePath: filepath.Join(dataDirectory, stateFileName), runs: runs, logger: logger}
	err := statefile.Load(s.statePath, stateVersion, &s.state)
	if errors.Is(err, statefile.ErrDamaged) {
		logger.Error("Schedules restart at their next occurrence", "error", err)
	} else if err != nil {
		return nil, err
	}
	if s.state.CursorsByScriptKey == nil {
		s.state.CursorsByScriptKey = map[string]*cursor{}
	}
	maps.DeleteFunc(s.state.CursorsByScriptKey, func(_ string, scriptCursor *cursor) bool { return scriptCursor == nil })
	return s, nil
}

// Check starts or records every occurrence that is due at now, and returns the time until the next
// call is needed. allScripts is the complete list. Calling it earlier has no effect.
func (s *Scheduler) Check(allScripts []scripts.Script, now time.Time, location *time.Location) time.Duration {
	now = now.Round(0) // The monotonic reading does not advance during sleep.
	work := batch{now: now, missedReason: protocol.EndReasonMissedAsleep}
	if s.lastCheckAt.IsZero() {
		work.missedReason = protocol.EndReasonMissedOff
		work.reports = s.state.Unconfirmed
	}

	delay := MaxCheckInterval
	for _, script := range allScripts {
		scriptCursor := s.advanceScript(script, location, &work)
		if !scriptCursor.Pending.IsZero() {
			delay = min(delay, schedule.ResolveWallTime(scriptCursor.Pending, location).Sub(now))
		}
	}
	s.deleteCursorsOfRemovedScripts(allScripts)
	s.lastCheckAt = now
	s.commitBatch(work)
	return delay
}

// advanceScript adds the script's due occurrences to work, and returns its updated cursor.
func (s *Scheduler) advanceScript(script scripts.Script, location *time.Location, work *batch) *cursor {
	scriptCursor, found := s.state.CursorsByScriptKey[script.Key]
	if !found {
		scriptCursor = &cursor{}
		s.state.CursorsByScriptKey[script.Key] = scriptCursor
	}
	// Without a gap since the last check, a past occurrence comes from a time zone change: the wall
	// clock has only now reached it.
	wasAwake := work.now.Sub(s.lastCheckAt).Abs() <= maxLateness
	isOnTime := func(at time.Time) bool { return wasAwake || work.now.Sub(at) <= maxLateness }
	previousPending := scriptCursor.Pending
	due := scriptCursor.advance(work.now, location, isOnTime)

	timeOfDay, weekdays := getActiveSchedule(script.Settings)
	isEdited := timeOfDay != scriptCursor.TimeOfDay || !slices.Equal(weekdays, scriptCursor.Weekdays)
	if isEdited {
		scriptCursor.reset(timeOfDay, weekdays, work.now, location)
	}
	s.isDirty = s.isDirty || isEdited || !scriptCursor.Pending.Equal(previousPending)
	if len(due) == 0 {
		return scriptCursor
	}

	missed, newest := due[:len(due)-1], due[len(due)-1]
	switch {
	case isEdited, !isOnTime(newest.At) && script.Settings.MissedRunPolicy == protocol.MissedRunPolicySkip:
		missed = due
	case isOnTime(newest.At):
		scriptCursor.markFired(newest)
		work.addRun(script, newest, protocol.RunSourceSchedule)
	default:
		scriptCursor.markFired(newest)
		work.addRun(script, newest, protocol.RunSourceCatchUp)
	}
	work.addMissed(script, missed)
	return scriptCursor
}

// getActiveSchedule returns empty values unless settings has an enabled time trigger.
func getActiveSchedule(settings protocol.ScriptSettings) (timeOfDay string, weekdays []int) {
	if !settings.Enabled || settings.Trigger != protocol.TriggerTime || settings.TimeOfDay == nil || settings.Weekdays == nil {
		return "", nil
	}
	return *settings.TimeOfDay, *settings.Weekdays
}

func (s *Scheduler) deleteCursorsOfRemovedScripts(allScripts []scripts.Script) {
	if len(s.state.CursorsByScriptKey) == len(allScripts) {
		return
	}
	maps.DeleteFunc(s.state.CursorsByScriptKey, func(key string, _ *cursor) bool {
		return !slices.ContainsFunc(allScripts, func(script scripts.Script) bool { return script.Key == key })
	})
	s.isDirty = true
}
