// Package commands is the agent's side of the claim protocol, which starts each run, test, photo
// and install from the server at most once and never after it has expired.
package commands

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"hostdeck/agent/internal/journal"
	"hostdeck/agent/internal/runs"
	"hostdeck/server/protocol"
)

// maxGrantDelay is the age of a claim past which its grant may have waited in the socket buffer of
// a sleeping computer.
const maxGrantDelay = 30 * time.Second

var errStopped = errors.New("command was stopped")

// Options are the dependencies of a Dispatcher.
type Options struct {
	Clock   clockwork.Clock
	Journal *journal.Journal
	Runs    *runs.Service
	// Send must not block.
	Send func(protocol.AgentMessage)
	// Execute performs a test, photo or install, and stops it when ctx ends.
	Execute func(ctx context.Context, command protocol.Command) protocol.CommandResult
}

type claim struct {
	command       protocol.Command
	sentAt        time.Time
	stopRequested bool
}

// Dispatcher takes commands from the offer to the result.
type Dispatcher struct {
	options    Options
	ctx        context.Context
	cancel     context.CancelFunc
	executions sync.WaitGroup

	mutex   sync.Mutex // guards the fields below, and orders a start before Close
	claims  map[string]*claim
	running map[string]context.CancelCauseFunc
}

// NewDispatcher returns a dispatcher that holds no command.
func NewDispatcher(options Options) *Dispatcher {
	ctx, cancel := context.WithCancel(context.Background())
	return &Dispatcher{
		options: options,
		ctx:     ctx,
		cancel:  cancel,
		claims:  map[string]*claim{},
		running: map[string]context.CancelCauseFunc{},
	}
}

// HandleOffer claims command unless the agent already holds it. While the agent shuts down, the
// command stays with the server for the next agent process.
func (d *Dispatcher) HandleOffer(command protocol.Command) {
	// The id reaches the script as HOSTDECK_RUN_ID, so the server must not choose its text freely.
	if parsed, err := uuid.Parse(command.ID); command.Run != nil && (err != nil || parsed.String() != command.ID) {
		return
	}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.ctx.Err() != nil || d.claims[command.ID] != nil || d.options.Journal.Has(command.ID) {
		return
	}
	d.claims[command.ID] = &claim{command: command}
	d.sendClaim(d.claims[command.ID])
}

// HandleClaimAnswer starts a granted command and reports a refused one as not delivered.
func (d *Dispatcher) HandleClaimAnswer(answer protocol.ClaimAnswer) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	pending := d.claims[answer.ID]
	if pending == nil || d.ctx.Err() != nil {
		return
	}
	if answer.Granted && d.isStale(pending) {
		d.sendClaim(pending)
		return
	}
	delete(d.claims, answer.ID)
	switch {
	case pending.stopRequested:
		d.reportUnstarted(pending.command, protocol.EndReasonCancelled, protocol.CommandFailureCancelled)
	case !answer.Granted:
		// The server shows the command as running or lost if the grant of an earlier claim never
		// arrived. It ignores this report for a command that it has ended in any other way.
		d.reportUnstarted(pending.command, protocol.EndReasonNotDelivered, protocol.CommandFailureNotDelivered)
	case pending.command.Run != nil:
		d.options.Runs.Start(buildRunRequest(pending.command))
	default:
		d.startExecution(pending.command)
	}
}

// HandleStop ends the command or local run with id. A command that is still being claimed does not start.
func (d *Dispatcher) HandleStop(id string) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if pending := d.claims[id]; pending != nil {
		pending.stopRequested = true
	}
	if cancel := d.running[id]; cancel != nil {
		cancel(errStopped)
	}
	d.options.Runs.Stop(id)
}

// ListOpenIDs returns hello's openIds.
func (d *Dispatcher) ListOpenIDs() []string {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	ids := []string{}
	for id := range d.claims {
		ids = append(ids, id)
	}
	for _, entry := range d.options.Journal.List() {
		if entry.Report.Alert == nil {
			ids = append(ids, entry.ID)
		}
	}
	return ids
}

// ResendClaims repeats the unanswered claims on a new connection.
func (d *Dispatcher) ResendClaims() {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	for _, pending := range d.claims {
		d.sendClaim(pending)
	}
}

// Close ends the running tests, photos and installs, and waits until each is journaled.
func (d *Dispatcher) Close() {
	d.mutex.Lock()
	d.cancel()
	d.mutex.Unlock()
	d.executions.Wait()
}

func (d *Dispatcher) sendClaim(pending *claim) {
	pending.sentAt = d.options.Clock.Now()
	d.options.Send(protocol.AgentMessage{Claim: &protocol.ResourceReference{ID: pending.command.ID}})
}

// isStale reads both clocks: the monotonic one pauses during sleep, and the wall clock can be set back.
func (d *Dispatcher) isStale(pending *claim) bool {
	now := d.options.Clock.Now()
	return max(now.Sub(pending.sentAt), now.Round(0).Sub(pending.sentAt.Round(0))) > maxGrantDelay
}

// reportUnstarted ends a run with reason, and any other command with failure.
func (d *Dispatcher) reportUnstarted(command protocol.Command, reason protocol.EndReason, failure protocol.CommandFailure) {
	if command.Run != nil {
		d.options.Runs.RecordUnstarted(buildRunRequest(command), reason)
		return
	}
	d.options.Journal.Finish(command.ID, buildFailure(command.ID, failure))
}

func (d *Dispatcher) startExecution(command protocol.Command) {
	interrupted := buildFailure(command.ID, protocol.CommandFailureInterrupted)
	if err := d.options.Journal.Begin(command.ID, interrupted); err != nil {
		d.options.Journal.Finish(command.ID, buildFailure(command.ID, GetFailure(err)))
		return
	}

	ctx, cancel := context.WithCancelCause(d.ctx)
	d.running[command.ID] = cancel
	d.executions.Go(func() {
		defer cancel(nil)
		result := d.options.Execute(ctx, command)
		result.ID = command.ID
		report := protocol.AgentMessage{Result: &result}
		if errors.Is(context.Cause(ctx), context.Canceled) {
			report = interrupted
		}

		d.mutex.Lock()
		defer d.mutex.Unlock()
		delete(d.running, command.ID)
		d.options.Journal.Finish(command.ID, report)
	})
}

func buildRunRequest(command protocol.Command) runs.Request {
	return runs.Request{ID: command.ID, ScriptKey: command.Run.ScriptKey, Source: protocol.RunSourcePhone}
}

func buildFailure(id string, failure protocol.CommandFailure) protocol.AgentMessage {
	return protocol.AgentMessage{Result: &protocol.CommandResult{ID: id, Failure: &failure}}
}
