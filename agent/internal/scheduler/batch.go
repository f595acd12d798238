package scheduler

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"hostdeck/agent/internal/runs"
	"hostdeck/agent/internal/scripts"
	"hostdeck/agent/internal/statefile"
	"hostdeck/server/protocol"
	"hostdeck/server/schedule"
)

// batch is the outcome of one Check.
type batch struct {
	now          time.Time
	missedReason protocol.EndReason
	// reports are recorded without a run.
	reports []protocol.RunReport
	// starts are the runs to start, each as the report to record if the agent dies first.
	starts []protocol.RunReport
}

func (b *batch) addRun(script scripts.Script, occurrence schedule.Occurrence, source protocol.RunSource) {
	report := b.newReport(script, occurrence, protocol.RunStateFailed, protocol.EndReasonInterrupted)
	report.Source = source
	b.starts = append(b.starts, report)
}

// addMissed adds one report for any number of occurrences.
func (b *batch) addMissed(script scripts.Script, occurrences []schedule.Occurrence) {
	if len(occurrences) == 0 {
		return
	}
	report := b.newReport(script, occurrences[0], protocol.RunStateExpired, b.missedReason)
	report.MissedCount = len(occurrences)
	b.reports = append(b.reports, report)
}

func (b *batch) newReport(script scripts.Script, occurrence schedule.Occurrence, state protocol.RunState, reason protocol.EndReason) protocol.RunReport {
	return protocol.RunReport{
		ID:           uuid.NewString(),
		ScriptKey:    script.Key,
		ScriptName:   script.Name,
		Source:       protocol.RunSourceSchedule,
		State:        state,
		EndReason:    &reason,
		ScheduledFor: &occurrence.At,
		FinishedAt:   new(b.now.UTC()),
	}
}

// commitBatch saves the cursors before any run starts, so that no restart can repeat an occurrence.
func (s *Scheduler) commitBatch(work batch) {
	s.state.Unconfirmed = slices.Concat(work.reports, work.starts)
	saveErr := s.saveIfDirty()
	if len(s.state.Unconfirmed) == 0 {
		return
	}

	for _, report := range work.reports {
		s.runs.Record(report)
	}
	if saveErr == nil {
		s.startRuns(work.starts)
	} else {
		s.recordStartFailures(work.starts, saveErr)
	}

	s.state.Unconfirmed, s.isDirty = nil, true
	_ = s.saveIfDirty() // The next Check tries again.
}

func (s *Scheduler) startRuns(starts []protocol.RunReport) {
	for _, start := range starts {
		s.runs.Start(runs.Request{ID: start.ID, ScriptKey: start.ScriptKey, Source: start.Source, ScheduledFor: start.ScheduledFor})
	}
}

func (s *Scheduler) recordStartFailures(starts []protocol.RunReport, cause error) {
	for _, report := range starts {
		report.EndReason = new(protocol.EndReasonStartFailed)
		report.Output = "The script was not started because Hostdeck could not write to the disk: " + cause.Error()
		s.runs.Record(report)
	}
}

// saveIfDirty logs the first of consecutive failures.
func (s *Scheduler) saveIfDirty() error {
	if !s.isDirty {
		return nil
	}
	err := statefile.Save(s.statePath, stateVersion, s.state)
	if err != nil && !s.hasSaveFailed {
		s.logger.Error("Scheduled scripts cannot start until the state is saved", "error", err)
	}
	s.isDirty, s.hasSaveFailed = err != nil, err != nil
	return err
}
