package alerts

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// Limits for one machine and type within an hour.
const (
	// MaxSentPerHour is the count beyond which alerts go to the inbox only.
	MaxSentPerHour = 10
	// maxStoredPerHour is the count beyond which alerts are dropped.
	maxStoredPerHour = 100
)

type machineRow struct {
	ID       string
	OwnerID  string
	Name     string
	Kind     protocol.MachineKind
	TimeZone string
}

// occurrence is a condition that may become an alert.
type occurrence struct {
	// id makes a repeated report of the same occurrence a no-op.
	id       string
	scriptID *string
	// cooldown suppresses the occurrence if one with the same type and scriptID is nearer in time.
	cooldown time.Duration
	// alert needs Type, At, Title and Body, and RunID where there is a run.
	alert protocol.Alert
}

// disposition is what became of an occurrence.
type disposition int

const (
	suppressed disposition = iota
	muted                  // Stored in the inbox, but sent to no channel.
	sent
)

func loadMachine(ctx context.Context, q postgres.Querier, machineID string) (machineRow, error) {
	machine, err := postgres.QueryOne(ctx, q, pgx.RowToStructByName[machineRow],
		`SELECT id, owner_id, name, info->>'kind' AS kind, info->>'timeZone' AS time_zone FROM machines WHERE id = $1`, machineID)
	if err != nil {
		return machineRow{}, fmt.Errorf("read machine %s: %w", machineID, err)
	}
	return machine, nil
}

// raiseAlert applies the owner's rule, the cooldown and the hourly limits to an occurrence, and stores
// the alert that remains.
func (s *Service) raiseAlert(ctx context.Context, tx *postgres.Tx, machine machineRow, occurrence occurrence) (disposition, error) {
	alert := occurrence.alert
	rules, err := loadRules(ctx, tx, machine.OwnerID)
	if err != nil || !rules[alert.Type].Enabled {
		return suppressed, err
	}
	hourlyCount, err := s.recordOccurrence(ctx, tx, machine.ID, occurrence)
	if err != nil || hourlyCount == 0 {
		return suppressed, err
	}

	if hourlyCount > MaxSentPerHour {
		return muted, s.storeAlert(ctx, tx, machine, alert, nil)
	}
	if hourlyCount == MaxSentPerHour {
		alert.Body += " While this keeps happening, further alerts like it appear in the app only."
	}
	return sent, s.storeAlert(ctx, tx, machine, alert, rules[alert.Type].Channels)
}

// recordOccurrence returns how many occurrences of its type the machine had in the last hour,
// itself included, or 0 if it is a repetition, within the cooldown or beyond maxStoredPerHour.
func (s *Service) recordOccurrence(ctx context.Context, tx *postgres.Tx, machineID string, occurrence occurrence) (int, error) {
	var hourlyCount int
	err := tx.QueryRow(ctx, `
		WITH earlier AS (
			SELECT count(*) FILTER (WHERE received_at > $6::timestamptz - interval '1 hour') AS hourly_count,
				count(*) FILTER (WHERE script_id IS NOT DISTINCT FROM $4::uuid
					AND at > $5::timestamptz - $7::interval AND at < $5::timestamptz + $7::interval) AS cooldown_count
			FROM alert_occurrences
			WHERE machine_id = $1 AND type = $3 AND received_at > $5::timestamptz - interval '1 hour'),
		inserted AS (
			INSERT INTO alert_occurrences (machine_id, id, type, script_id, at, received_at)
			SELECT $1, $2, $3, $4, $5, $6 FROM earlier WHERE cooldown_count = 0 AND hourly_count < $8
			ON CONFLICT DO NOTHING
			RETURNING id)
		SELECT CASE WHEN EXISTS (SELECT FROM inserted) THEN hourly_count + 1 ELSE 0 END FROM earlier`,
		machineID, occurrence.id, occurrence.alert.Type, occurrence.scriptID, occurrence.alert.At, s.clock.Now(),
		occurrence.cooldown, maxStoredPerHour).Scan(&hourlyCount)
	if err != nil {
		return 0, fmt.Errorf("record occurrence of %s: %w", occurrence.alert.Type, err)
	}
	return hourlyCount, nil
}

// storeAlert writes the alert and its outbox rows in tx.
func (s *Service) storeAlert(ctx context.Context, tx *postgres.Tx, machine machineRow, alert protocol.Alert, channels []protocol.Channel) error {
	alert.ID = ids.New()
	queuedChannels, err := s.outbox.Enqueue(ctx, tx, machine.OwnerID, machine.ID, channels, notify.Message{
		Title: alert.Title,
		Body:  formatMessageBody(alert, s.clock.Now(), machine.TimeZone),
		Data:  protocol.PushData{AlertID: alert.ID, MachineID: &machine.ID, RunID: alert.RunID},
	})
	if err != nil {
		return err
	}
	alert.Channels = []protocol.Channel{}
	for _, channel := range channels {
		// Push counts without a gateway too, because an open app shows the socket's event instead.
		if channel == protocol.ChannelPush || slices.Contains(queuedChannels, channel) {
			alert.Channels = append(alert.Channels, channel)
		}
	}

	_, err = tx.Exec(ctx, `
		INSERT INTO alerts (id, user_id, machine_id, run_id, type, is_recovery, title, body, channels, at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		alert.ID, machine.OwnerID, machine.ID, alert.RunID, alert.Type, alert.IsRecovery, alert.Title, alert.Body,
		alert.Channels, alert.At)
	if err != nil {
		return fmt.Errorf("insert alert: %w", err)
	}
	s.bus.PublishAfterCommit(tx, events.Event{Kind: EventRaised, UserID: machine.OwnerID, ID: alert.ID})
	return nil
}
