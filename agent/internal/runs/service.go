// Package runs starts scripts, whoever asked, and reports each run through the journal.
package runs

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/journal"
	"hostdeck/agent/internal/runner"
	"hostdeck/agent/internal/scripts"
	"hostdeck/server/protocol"
)

var errScriptRemoved = errors.New("it was removed from the computer")

// Request asks for one run.
type Request struct {
	// ID is generated when empty.
	ID        string
	ScriptKey string
	Source    protocol.RunSource
	// Trigger is set when Source is trigger.
	Trigger      *protocol.Trigger
	ScheduledFor *time.Time
	// Environment holds further KEY=VALUE pairs for the script.
	Environment []string
}

// Options are the dependencies of a Service.
type Options struct {
	Clock   clockwork.Clock
	Scripts *scripts.Store
	Journal *journal.Journal
	// Send takes the state of a running run. It must not block.
	Send func(protocol.AgentMessage)
	// OnChange is called when a run starts or ends. It must not block.
	OnChange  func()
	KillDelay time.Duration
}

// Service runs each script at most once at a time.
type Service struct {
	options    Options
	ctx        context.Context
	cancel     context.CancelFunc
	executions sync.WaitGroup

	mutex  sync.Mutex      // guards active, and orders Start before Close
	active map[string]*Run // by script key
}

// NewService returns a service with no run.
func NewService(options Options) *Service {
	ctx, cancel := context.WithCancel(context.Background())
	return &Service{options: options, ctx: ctx, cancel: cancel, active: map[string]*Run{}}
}

// Start journals a run and starts its script in the background. A run that cannot start is
// finished when Start returns. The result is nil if the journal already holds request.ID.
func (s *Service) Start(request Request) *Run {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.options.Journal.Has(request.ID) {
		return nil
	}

	script, found := s.options.Scripts.Get(request.ScriptKey)
	report := s.newReport(request, script)
	run := &Run{id: report.ID, report: report}
	switch {
	case !found:
		s.finishRun(run, s.failStart(report, errScriptRemoved))
	case s.active[script.Key] != nil:
		s.finishRun(run, endUnstartedReport(report, protocol.EndReasonSkippedOverlap, "", s.options.Clock.Now()))
	case s.ctx.Err() != nil:
		s.finishRun(run, endUnstartedReport(report, protocol.EndReasonInterrupted, "", s.options.Clock.Now()))
	default:
		s.beginRun(run, script, request.Environment)
	}
	return run
}

// Record reports a run that is final from the start, such as a missed occurrence. It ignores an
// id that the journal already holds.
func (s *Service) Record(report protocol.RunReport) {
	if !s.options.Journal.Has(report.ID) {
		s.options.Journal.Finish(report.ID, protocol.AgentMessage{Run: &report})
	}
}

// RecordUnstarted reports a requested run that has ended for reason before its start.
func (s *Service) RecordUnstarted(request Request, reason protocol.EndReason) {
	script, _ := s.options.Scripts.Get(request.ScriptKey)
	s.Record(endUnstartedReport(s.newReport(request, script), reason, "", s.options.Clock.Now()))
}

// Stop terminates the run with id, if it is running.
func (s *Service) Stop(id string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, run := range s.active {
		if run.id == id {
			run.cancel(errStopped)
		}
	}
}

// FindActive returns the id of the running run of a script.
func (s *Service) FindActive(scriptKey string) (string, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	run, found := s.active[scriptKey]
	if !found {
		return "", false
	}
	return run.id, true
}

// ResendActive sends the state of each running run.
func (s *Service) ResendActive() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, run := range s.active {
		s.options.Send(protocol.AgentMessage{Run: new(run.GetReport())})
	}
}

// Close terminates the running scripts and waits until each is journaled as interrupted.
func (s *Service) Close() {
	s.mutex.Lock()
	s.cancel()
	s.mutex.Unlock()
	s.executions.Wait()
}

func (s *Service) newReport(request Request, script scripts.Script) protocol.RunReport {
	if request.ID == "" {
		request.ID = uuid.NewString()
	}
	return protocol.RunReport{
		ID:           request.ID,
		ScriptKey:    request.ScriptKey,
		ScriptName:   cmp.Or(script.Name, "Removed script"),
		Source:       request.Source,
		Trigger:      request.Trigger,
		ScheduledFor: request.ScheduledFor,
		State:        protocol.RunStateRunning,
		StartedAt:    new(s.options.Clock.Now().UTC()),
	}
}

// beginRun needs s.mutex.
func (s *Service) beginRun(run *Run, script scripts.Script, environment []string) {
	report := run.GetReport()
	if err := s.options.Journal.Begin(run.id, s.buildInterruptedMessage(report)); err != nil {
		s.finishRun(run, s.failStart(report, err))
		return
	}
	ctx, cancel := context.WithCancelCause(s.ctx)
	run.cancel = cancel
	s.active[script.Key] = run
	s.options.OnChange()
	// The server has marked a run from a phone as running when it granted the claim.
	if report.Source != protocol.RunSourcePhone {
		s.options.Send(protocol.AgentMessage{Run: &report})
	}

	s.executions.Go(func() {
		defer cancel(nil)
		finalReport := s.executeScript(ctx, run, script, environment)
		s.mutex.Lock()
		defer s.mutex.Unlock()
		delete(s.active, script.Key)
		s.finishRun(run, finalReport)
		s.options.OnChange()
	})
}

func (s *Service) executeScript(ctx context.Context, run *Run, script scripts.Script, environment []string) protocol.RunReport {
	report := run.GetReport()
	// The server has its own record of a run from a phone; a local run has only the journal.
	if report.Source != protocol.RunSourcePhone {
		s.options.Journal.Flush(run.id)
	}
	arguments, err := runner.BuildArguments(ctx, script, s.options.Scripts.GetContentPath(script))
	if err != nil {
		return s.failStart(report, err)
	}
	process, err := runner.Start(arguments, append(buildEnvironment(report), environment...))
	if err != nil {
		return s.failStart(report, err)
	}
	s.options.Journal.RecordProgress(run.id, s.buildInterruptedMessage(report), process.Group)

	timeLimit := time.Duration(script.Settings.TimeLimitSec) * time.Second
	defer s.options.Clock.AfterFunc(timeLimit, func() { run.cancel(errTimedOut) }).Stop()
	result := process.Wait(ctx, s.options.KillDelay, func(output runner.Output) {
		progress := setOutput(report, output)
		s.options.Journal.RecordProgress(run.id, s.buildInterruptedMessage(progress), process.Group)
		run.setReport(progress)
		s.options.Send(protocol.AgentMessage{Run: &progress})
	})

	finalReport := setOutput(report, result.Output)
	if result.ExitCode == nil {
		return endReport(finalReport, getEndReason(context.Cause(ctx)), s.options.Clock.Now())
	}
	finalReport.ExitCode = result.ExitCode
	return endReport(finalReport, protocol.EndReasonExited, s.options.Clock.Now())
}

func (s *Service) failStart(report protocol.RunReport, err error) protocol.RunReport {
	return endUnstartedReport(report, protocol.EndReasonStartFailed, explainStartFailure(err), s.options.Clock.Now())
}

// buildInterruptedMessage ends the run at the last time that it is known to have been running.
func (s *Service) buildInterruptedMessage(report protocol.RunReport) protocol.AgentMessage {
	return protocol.AgentMessage{Run: new(endReport(report, protocol.EndReasonInterrupted, s.options.Clock.Now()))}
}

func (s *Service) finishRun(run *Run, report protocol.RunReport) {
	s.options.Journal.Finish(report.ID, protocol.AgentMessage{Run: &report})
	// A run that was started at the computer shows its result there.
	if report.Source != protocol.RunSourceComputer {
		slog.Info("Run ended", "script", report.ScriptName, "source", report.Source, "state", report.State, "reason", *report.EndReason)
	}
	run.setReport(report)
}
