// Package shares gives guests access to a machine and takes it away again.
package shares

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/commands"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/favorites"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// EventChanged announces a change in the shares of MachineID.
const EventChanged events.Kind = "shares_changed"

const (
	columns = ` id, machine_id, guest_id, (SELECT display_name FROM users WHERE users.id = guest_id) AS guest_name,
		can_view, can_run, can_photo, state, code, expires_at, created_at `
	// isCurrent matches active shares, and invites that are valid at the time $2.
	isCurrent = ` (state = 'active' OR (state = 'pending' AND expires_at > $2)) `
)

// Service stores shares.
type Service struct {
	db       *postgres.DB
	bus      *events.Bus
	clock    clockwork.Clock
	commands *commands.Service
}

// NewService returns a Service.
func NewService(db *postgres.DB, bus *events.Bus, clock clockwork.Clock, commands *commands.Service) *Service {
	return &Service{db: db, bus: bus, clock: clock, commands: commands}
}

// List returns a machine's active shares and unexpired invites, oldest first.
func (s *Service) List(ctx context.Context, machineID string) ([]protocol.Share, error) {
	return queryShares(ctx, s.db,
		`SELECT`+columns+`FROM shares WHERE machine_id = $1 AND`+isCurrent+`ORDER BY created_at, id`, machineID, s.clock.Now())
}

// Get returns an active share or an unexpired invite without authorizing the caller.
func (s *Service) Get(ctx context.Context, id string) (protocol.Share, error) {
	return queryShare(ctx, s.db, `SELECT`+columns+`FROM shares WHERE id = $1 AND`+isCurrent, id, s.clock.Now())
}

// UpdatePermissions also cancels the guest's waiting commands that are no longer allowed.
func (s *Service) UpdatePermissions(ctx context.Context, id string, permissions protocol.Permissions) (share protocol.Share, err error) {
	if err := validatePermissions(permissions); err != nil {
		return protocol.Share{}, err
	}
	err = s.db.InTx(ctx, func(tx *postgres.Tx) error {
		share, err = queryShare(ctx, tx,
			`UPDATE shares SET can_view = $2, can_run = $3, can_photo = $4 WHERE id = $1 RETURNING`+columns,
			id, permissions.CanView, permissions.CanRun, permissions.CanPhoto)
		if err != nil {
			return fmt.Errorf("update share %s: %w", id, err)
		}
		return s.applyChange(ctx, tx, share, permissions, events.Event{Kind: events.KindMachine, MachineID: share.MachineID})
	})
	return share, err
}

// Revoke deletes a share or invite. The guest loses the machine, their favorites on it and their
// waiting commands.
func (s *Service) Revoke(ctx context.Context, id string) error {
	return s.db.InTx(ctx, func(tx *postgres.Tx) error {
		return s.revokeWhere(ctx, tx, `id = $1`, id)
	})
}

// LeaveAll revokes every share that the user is the guest of.
func (s *Service) LeaveAll(ctx context.Context, tx *postgres.Tx, userID string) error {
	return s.revokeWhere(ctx, tx, `guest_id = $1`, userID)
}

// RenderChanged tells the owner's phones to refetch the shares.
func RenderChanged(_ context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	if !grant.Allows(access.Owner) {
		return nil, problem.ErrForbidden
	}
	return &protocol.PhoneEvent{SharesChanged: &protocol.MachineReference{MachineID: event.MachineID}}, nil
}

func (s *Service) revokeWhere(ctx context.Context, tx *postgres.Tx, condition string, args ...any) error {
	revoked, err := queryShares(ctx, tx, `DELETE FROM shares WHERE `+condition+` RETURNING`+columns, args...)
	if err != nil {
		return fmt.Errorf("delete shares: %w", err)
	}
	for _, share := range revoked {
		removal := events.Event{Kind: events.KindMachineRemoved, MachineID: share.MachineID}
		if share.GuestID != nil {
			removal.UserID = *share.GuestID
		}
		if err := s.applyChange(ctx, tx, share, protocol.Permissions{}, removal); err != nil {
			return err
		}
	}
	return nil
}

// applyChange informs the owner. If share has a guest, it also publishes guestEvent and cancels the
// guest's waiting commands that the remaining permissions do not allow.
func (s *Service) applyChange(ctx context.Context, tx *postgres.Tx, share protocol.Share, remaining protocol.Permissions, guestEvent events.Event) error {
	s.bus.PublishAfterCommit(tx, events.Event{Kind: EventChanged, MachineID: share.MachineID})
	if share.GuestID == nil {
		return nil
	}
	s.bus.PublishAfterCommit(tx, guestEvent)
	s.bus.PublishAfterCommit(tx, favorites.NewChangedEvent(*share.GuestID))

	grant := access.Grant{UserID: *share.GuestID, MachineID: share.MachineID, ShareID: &share.ID, Permissions: remaining}
	return s.commands.CancelForbidden(ctx, tx, grant)
}

func validatePermissions(permissions protocol.Permissions) error {
	if permissions == (protocol.Permissions{}) {
		return problem.Field("canView", "Choose at least one permission.")
	}
	return nil
}

func queryShares(ctx context.Context, q postgres.Querier, sql string, args ...any) ([]protocol.Share, error) {
	return postgres.QueryRows(ctx, q, pgx.RowToStructByName[protocol.Share], sql, args...)
}

func queryShare(ctx context.Context, q postgres.Querier, sql string, args ...any) (protocol.Share, error) {
	return postgres.QueryOne(ctx, q, pgx.RowToStructByName[protocol.Share], sql, args...)
}
