package commands

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// QueueLifetime is the time after which an unclaimed command expires.
	QueueLifetime = 10 * time.Minute
	// MaxWaiting is the number of unclaimed commands that one machine can have.
	MaxWaiting = 100

	// isWaiting names finished_at so that the planner can use the commands_unfinished index.
	isWaiting = ` finished_at IS NULL AND state <> 'running' `
)

// ErrBusy means that an unfinished command has the request's ExclusiveKey or ScriptID.
var ErrBusy = errors.New("an unfinished command has the same exclusive key")

// guestPermissionByKind lists the kinds that a guest can request. Any other maps to access.Owner.
var guestPermissionByKind = map[Kind]access.Permission{KindRun: access.Run, KindPhoto: access.Photo}

// Request describes a command to queue.
type Request struct {
	Kind           Kind
	Grant          access.Grant // The requester and the machine.
	ScriptID       *string
	IdempotencyKey *string // Unique for each requester.
	ExclusiveKey   *string // Unique among the machine's unfinished commands.
	Message        protocol.Command
	Detail         any
	TimeLimit      time.Duration // Running time after which a missing result counts as lost.
}

// Enqueue stores a command and has it offered to the agent. For a repeated IdempotencyKey it
// returns the command of the first request.
func (s *Service) Enqueue(ctx context.Context, request Request) (Command, error) {
	request.Message.ID = ids.New()
	command, err := s.insertAuthorized(ctx, request)
	if errors.Is(err, pgx.ErrNoRows) {
		return s.resolveConflict(ctx, request)
	}
	if err != nil {
		return Command{}, fmt.Errorf("insert %s: %w", request.Kind, err)
	}
	s.bus.Publish(newPendingEvent(command.MachineID))
	s.bus.Publish(command.newChangeEvent())
	return command, nil
}

// insertAuthorized checks a guest's share again under a lock, so that a concurrent revocation
// either refuses the request or finds the command and cancels it.
func (s *Service) insertAuthorized(ctx context.Context, request Request) (command Command, err error) {
	if request.Grant.IsOwner() {
		return s.insertQueued(ctx, s.db, request)
	}
	err = s.db.InTx(ctx, func(tx *postgres.Tx) error {
		// The insert goes first: a deletion also locks the machine or the user before the share.
		if command, err = s.insertQueued(ctx, tx, request); err != nil {
			return err
		}
		return access.LockShare(ctx, tx, request.Grant, guestPermissionByKind[request.Kind])
	})
	return command, err
}

// insertQueued returns pgx.ErrNoRows after a conflict.
func (s *Service) insertQueued(ctx context.Context, q postgres.Querier, request Request) (Command, error) {
	now := s.clock.Now()
	return queryOne(ctx, q, `
		INSERT INTO commands (id, machine_id, kind, script_id, state, requested_by, idempotency_key,
			exclusive_key, message, detail, time_limit, created_at, expires_at)
		SELECT $1, $2, $3, $4, 'queued', $5, $6, $7, $8, coalesce($9::jsonb, '{}'), $10, $11, $12
		FROM (SELECT count(*) FILTER (WHERE state <> 'running') AS waiting_count,
				count(*) FILTER (WHERE script_id = $4) AS same_script_count
			FROM commands WHERE machine_id = $2 AND finished_at IS NULL) AS unfinished
		WHERE waiting_count < $13 AND same_script_count = 0
		ON CONFLICT DO NOTHING
		RETURNING`+Columns,
		request.Message.ID, request.Grant.MachineID, request.Kind, request.ScriptID, request.Grant.UserID,
		request.IdempotencyKey, request.ExclusiveKey, request.Message, request.Detail, request.TimeLimit,
		now, now.Add(QueueLifetime), MaxWaiting)
}

// resolveConflict finds out why Enqueue inserted no row.
func (s *Service) resolveConflict(ctx context.Context, request Request) (Command, error) {
	first, err := queryOne(ctx, s.db,
		`SELECT`+Columns+`FROM commands WHERE requested_by = $1 AND idempotency_key = $2`,
		request.Grant.UserID, request.IdempotencyKey)
	if err == nil {
		if !first.isSameTarget(request) {
			return Command{}, problem.New(protocol.ProblemCodeInvalidRequest, "Idempotency-Key was used for another request")
		}
		return first, nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return Command{}, fmt.Errorf("find command by idempotency key: %w", err)
	}

	var waitingCount int
	err = s.db.QueryRow(ctx, `SELECT count(*) FROM commands WHERE machine_id = $1 AND`+isWaiting, request.Grant.MachineID).
		Scan(&waitingCount)
	if err != nil {
		return Command{}, fmt.Errorf("count waiting commands: %w", err)
	}
	if waitingCount < MaxWaiting && request.ExclusiveKey != nil {
		return Command{}, ErrBusy
	}
	return Command{}, problem.Newf(protocol.ProblemCodeLimitExceeded, "a machine can have %d waiting commands", MaxWaiting)
}

func (c Command) isSameTarget(request Request) bool {
	isSameScript := c.ScriptID == nil || request.ScriptID == nil || *c.ScriptID == *request.ScriptID
	return c.Kind == request.Kind && c.MachineID == request.Grant.MachineID && isSameScript
}

// Stop cancels a waiting command, or asks the agent to stop a running one. It returns the
// command's new state; a finished command is unchanged.
func (s *Service) Stop(ctx context.Context, id string) (command Command, err error) {
	err = s.db.InTx(ctx, func(tx *postgres.Tx) error {
		if err := s.failWhere(ctx, tx, protocol.EndReasonCancelled, `id = $3 AND`+isWaiting, id); err != nil {
			return err
		}
		stopping, err := Query(ctx, tx, `
			UPDATE commands SET stop_requested = true, version = version + 1
			WHERE id = $1 AND state = 'running' AND NOT stop_requested
			RETURNING`+Columns, id)
		if err != nil {
			return err
		}
		for _, changed := range stopping {
			s.bus.PublishAfterCommit(tx, newPendingEvent(changed.MachineID))
			s.bus.PublishAfterCommit(tx, changed.newChangeEvent())
		}
		command, err = queryOne(ctx, tx, `SELECT`+Columns+`FROM commands WHERE id = $1`, id)
		return err
	})
	if err != nil {
		return Command{}, fmt.Errorf("stop command %s: %w", id, err)
	}
	return command, nil
}

// CancelForbidden cancels a guest's unclaimed commands that grant no longer allows.
func (s *Service) CancelForbidden(ctx context.Context, tx *postgres.Tx, grant access.Grant) error {
	var kinds []Kind
	for kind, permission := range guestPermissionByKind {
		if !grant.Allows(permission) {
			kinds = append(kinds, kind)
		}
	}
	return s.failWhere(ctx, tx, protocol.EndReasonCancelled,
		`machine_id = $3 AND requested_by = $4 AND kind = ANY($5) AND`+isWaiting, grant.MachineID, grant.UserID, kinds)
}
