package alerts

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/access"
	"hostdeck/server/internal/events"
	"hostdeck/server/internal/paging"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// Retention is the age at which an alert leaves the inbox.
const Retention = 90 * 24 * time.Hour

// selectAlerts yields no run_id once the run has been deleted.
const selectAlerts = `
	SELECT id, machine_id, (SELECT id FROM commands WHERE commands.id = run_id) AS run_id,
		type, is_recovery, title, body, channels, read, at
	FROM alerts `

// List returns one page of the user's inbox, newest first.
func (s *Service) List(ctx context.Context, userID string, page paging.Page) (protocol.AlertList, error) {
	rows, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByName[protocol.Alert],
		selectAlerts+`WHERE user_id = $1 AND (at, id) < ($2, $3) ORDER BY at DESC, id DESC LIMIT $4`,
		userID, page.BeforeTime, page.BeforeID, page.GetFetchLimit())
	if err != nil {
		return protocol.AlertList{}, fmt.Errorf("list alerts: %w", err)
	}
	var list protocol.AlertList
	list.Items, list.NextCursor = paging.Trim(page, rows, func(alert protocol.Alert) (time.Time, string) { return alert.At, alert.ID })
	err = s.db.QueryRow(ctx, `SELECT count(*) FROM alerts WHERE user_id = $1 AND NOT read`, userID).Scan(&list.UnreadCount)
	if err != nil {
		return protocol.AlertList{}, fmt.Errorf("count unread alerts: %w", err)
	}
	return list, nil
}

// MarkRead marks the user's whole inbox as read.
func (s *Service) MarkRead(ctx context.Context, userID string) error {
	return s.changeInbox(ctx, userID, `UPDATE alerts SET read = true WHERE user_id = $1 AND NOT read`)
}

// Clear empties the user's inbox. Pending deliveries continue.
func (s *Service) Clear(ctx context.Context, userID string) error {
	return s.changeInbox(ctx, userID, `DELETE FROM alerts WHERE user_id = $1`)
}

// HandleMachineDeletion tells the owner's phones that the machine's alerts have left the inbox.
func (s *Service) HandleMachineDeletion(ctx context.Context, tx *postgres.Tx, machineID string) error {
	machine, err := loadMachine(ctx, tx, machineID)
	if err != nil {
		return err
	}
	s.bus.PublishAfterCommit(tx, events.Event{Kind: EventInboxChanged, UserID: machine.OwnerID})
	return nil
}

// DeleteOldAlerts enforces Retention.
func (s *Service) DeleteOldAlerts(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `
		WITH occurrences AS (DELETE FROM alert_occurrences WHERE received_at < $1)
		DELETE FROM alerts WHERE at < $1`, s.clock.Now().Add(-Retention))
	return err
}

// RenderRaised converts EventRaised for a phone.
func (s *Service) RenderRaised(ctx context.Context, event events.Event, grant access.Grant) (*protocol.PhoneEvent, error) {
	alert, err := postgres.QueryOne(ctx, s.db, pgx.RowToStructByName[protocol.Alert],
		selectAlerts+`WHERE id = $1 AND user_id = $2`, event.ID, grant.UserID)
	if err != nil {
		return nil, fmt.Errorf("get alert %s: %w", event.ID, err)
	}
	return &protocol.PhoneEvent{Alert: &alert}, nil
}

// RenderInboxChanged converts EventInboxChanged for a phone.
func RenderInboxChanged(context.Context, events.Event, access.Grant) (*protocol.PhoneEvent, error) {
	return &protocol.PhoneEvent{AlertsChanged: new(true)}, nil
}

func (s *Service) changeInbox(ctx context.Context, userID, sql string) error {
	changed, err := s.db.Exec(ctx, sql, userID)
	if err != nil {
		return fmt.Errorf("change inbox: %w", err)
	}
	if changed.RowsAffected() > 0 {
		s.bus.Publish(events.Event{Kind: EventInboxChanged, UserID: userID})
	}
	return nil
}
