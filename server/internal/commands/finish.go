package commands

import (
	"context"
	"fmt"
	"time"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// isTarget matches a Target passed as $1, $2 and $3.
const isTarget = ` id = $1 AND machine_id = $2 AND kind = $3 `

// Target names a command that an agent reports on. MachineID comes from the agent's credential,
// which confines the agent to its own machine.
type Target struct {
	Kind      Kind
	MachineID string
	ID        string
}

// Outcome is the result that an agent reports.
type Outcome struct {
	State    protocol.RunState
	Reason   *string
	Detail   any            // Keys to merge into the command's detail.
	Duration *time.Duration // Time from start to end. If nil, the command ends now.
}

// Started describes a command that an agent started without a request.
type Started struct {
	Target
	ConnectionID string // The agent connection that reported it.
	ScriptID     *string
	Detail       any
	StartedAt    time.Time // By the agent's clock. A time in the future is stored as now.
	TimeLimit    time.Duration
}

// RecordStarted stores a command as running, unless its id exists.
func (s *Service) RecordStarted(ctx context.Context, tx *postgres.Tx, started Started) error {
	inserted, err := Query(ctx, tx, `
		INSERT INTO commands (id, machine_id, kind, script_id, state, detail, time_limit, created_at, started_at,
			connection_id)
		VALUES ($1, $2, $3, (SELECT id FROM scripts WHERE id = $4 FOR KEY SHARE), 'running', $5, $6,
			least($7::timestamptz, $8), least($7, $8), $9)
		ON CONFLICT (id) DO NOTHING
		RETURNING`+Columns,
		started.ID, started.MachineID, started.Kind, started.ScriptID, started.Detail, started.TimeLimit,
		started.StartedAt, s.clock.Now(), started.ConnectionID)
	if err != nil {
		return fmt.Errorf("insert started command %s: %w", started.ID, err)
	}
	for _, command := range inserted {
		s.bus.PublishAfterCommit(tx, command.newChangeEvent())
	}
	return nil
}

// Finish is FinishInTx in a transaction of its own.
func (s *Service) Finish(ctx context.Context, target Target, outcome Outcome) error {
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		_, err := s.FinishInTx(ctx, tx, target, outcome)
		return err
	})
}

// FinishInTx stores the outcome of a running or lost command, and ignores any other target.
func (s *Service) FinishInTx(ctx context.Context, tx *postgres.Tx, target Target, outcome Outcome) (bool, error) {
	count, err := s.applyFinalState(ctx, tx, `
		UPDATE commands
		SET state = $4, reason = $5, detail = detail || coalesce($6::jsonb, '{}'), version = version + 1,
			started_at = CASE WHEN $4 <> 'expired' THEN started_at END,
			finished_at = greatest(started_at, least(started_at + $7, $8))
		WHERE`+isTarget+`AND (state = 'running' OR reason = 'lost')`,
		target.ID, target.MachineID, target.Kind, outcome.State, outcome.Reason, outcome.Detail,
		outcome.Duration, s.clock.Now())
	return count > 0, err
}

// InterruptUnlisted fails the machine's running commands that are not in openIDs: the agent has
// restarted and no longer knows them. It spares those of a connection newer than connectionID,
// which a hello that was delayed on another replica cannot list.
func (s *Service) InterruptUnlisted(ctx context.Context, machineID, connectionID string, openIDs []string) error {
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		return s.failWhere(ctx, tx, protocol.EndReasonInterrupted,
			`machine_id = $3 AND finished_at IS NULL AND state = 'running' AND connection_id < $4
			AND id::text <> ALL(SELECT lower(unnest($5::text[])))`, machineID, connectionID, openIDs)
	})
}

// failWhere fails the commands that match condition, whose parameters start at $3.
func (s *Service) failWhere(ctx context.Context, tx *postgres.Tx, reason protocol.EndReason, condition string, args ...any) error {
	_, err := s.applyFinalState(ctx, tx,
		`UPDATE commands SET state = 'failed', reason = $1, finished_at = $2, version = version + 1 WHERE `+condition,
		append([]any{reason, s.clock.Now()}, args...)...)
	return err
}

// applyFinalState runs an UPDATE that ends commands, then their hooks, and returns the row count.
func (s *Service) applyFinalState(ctx context.Context, tx *postgres.Tx, update string, args ...any) (int, error) {
	finished, err := Query(ctx, tx, update+` RETURNING`+Columns, args...)
	if err != nil {
		return 0, fmt.Errorf("finish commands: %w", err)
	}
	for _, command := range finished {
		for _, hook := range s.finishHooks {
			if err := hook(ctx, tx, command); err != nil {
				return 0, fmt.Errorf("run finish hook for command %s: %w", command.ID, err)
			}
		}
		s.bus.PublishAfterCommit(tx, command.newChangeEvent())
	}
	return len(finished), nil
}
