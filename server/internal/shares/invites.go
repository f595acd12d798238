package shares

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/codes"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

const (
	// InviteLifetime is the time for which an invite's code can be used.
	InviteLifetime = 48 * time.Hour
	// MaxPerMachine limits the guests and unexpired invites of one machine together.
	MaxPerMachine = 50
)

var errAlreadyHasAccess = problem.New(protocol.ProblemCodeAlreadyHasAccess, "the user already has access to the machine")

// CreateInvite stores a pending share with a single-use code.
func (s *Service) CreateInvite(ctx context.Context, machineID string, permissions protocol.Permissions) (protocol.Share, error) {
	if err := validatePermissions(permissions); err != nil {
		return protocol.Share{}, err
	}
	now := s.clock.Now()
	share, err := queryShare(ctx, s.db, `
		INSERT INTO shares (id, machine_id, can_view, can_run, can_photo, state, code, created_at, expires_at)
		SELECT $3, $1, $4, $5, $6, 'pending', $7, $2, $8
		WHERE (SELECT count(*) FROM shares WHERE machine_id = $1 AND`+isCurrent+`) < $9
		RETURNING`+columns,
		machineID, now, ids.New(), permissions.CanView, permissions.CanRun, permissions.CanPhoto,
		codes.Generate(), now.Add(InviteLifetime), MaxPerMachine)
	if errors.Is(err, pgx.ErrNoRows) {
		return protocol.Share{}, problem.Newf(protocol.ProblemCodeLimitExceeded, "a machine can have %d shares and invites", MaxPerMachine)
	}
	if err != nil {
		return protocol.Share{}, fmt.Errorf("insert invite: %w", err)
	}
	s.bus.Publish(events.Event{Kind: EventChanged, MachineID: share.MachineID})
	return share, nil
}

// Join makes the user the guest of the invite with that code. If the user already has access to
// the machine, the code stays unused.
func (s *Service) Join(ctx context.Context, userID, code string) (grant access.Grant, err error) {
	err = s.db.InTx(ctx, func(tx *postgres.Tx) error {
		share, err := queryShare(ctx, tx, `
			UPDATE shares SET state = 'active', guest_id = $3, code = NULL, expires_at = NULL
			WHERE code = $1 AND state = 'pending' AND expires_at > $2
			RETURNING`+columns, codes.Normalize(code), s.clock.Now(), userID)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return problem.ErrCodeNotFound
		case postgres.IsUniqueViolation(err):
			return errAlreadyHasAccess
		case err != nil:
			return fmt.Errorf("activate share: %w", err)
		}

		var isOwner bool
		if err := tx.QueryRow(ctx, `SELECT owner_id = $2 FROM machines WHERE id = $1`, share.MachineID, userID).Scan(&isOwner); err != nil {
			return fmt.Errorf("read owner of machine %s: %w", share.MachineID, err)
		}
		if isOwner {
			return errAlreadyHasAccess
		}
		s.bus.PublishAfterCommit(tx, events.Event{Kind: events.KindMachine, MachineID: share.MachineID})
		s.bus.PublishAfterCommit(tx, events.Event{Kind: EventChanged, MachineID: share.MachineID})
		grant, err = access.Authorize(ctx, tx, userID, share.MachineID, access.Any)
		return err
	})
	return grant, err
}

// DeleteExpiredInvites removes the invites that nobody used in time.
func (s *Service) DeleteExpiredInvites(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `DELETE FROM shares WHERE state = 'pending' AND expires_at <= $1`, s.clock.Now())
	return err
}
