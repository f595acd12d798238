package alerts

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/machines"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/internal/problem"
	"hostdeck/server/protocol"
)

// CheckOffline raises "back online" for machines that have returned, and machine_offline for those
// that were silent for their owner's whole grace period while this replica was able to receive from them.
func (s *Service) CheckOffline(ctx context.Context) error {
	s.offlineMutex.Lock()
	defer s.offlineMutex.Unlock()

	err := s.endOfflineEpisodes(ctx)
	if err == nil {
		err = s.startOfflineEpisodes(ctx)
	}
	if err != nil {
		s.observingSince = s.clock.Now()
	}
	return err
}

func (s *Service) startOfflineEpisodes(ctx context.Context) error {
	machineIDs, err := postgres.QueryRows(ctx, s.db, pgx.RowTo[string], `
		SELECT machines.id
		FROM machine_statuses AS status
		JOIN machines ON machines.id = status.machine_id
		LEFT JOIN alert_rules AS rule ON rule.user_id = machines.owner_id AND rule.type = 'machine_offline'
		WHERE greatest(status.last_seen_at, $2) + make_interval(mins => coalesce(rule.grace_minutes, $3)) <= $1
			AND coalesce(rule.enabled, true)
			AND (rule.include_laptops OR machines.info->>'kind' = 'desktop')
			AND NOT EXISTS (SELECT FROM offline_episodes WHERE machine_id = machines.id)`,
		s.clock.Now(), s.observingSince, defaultGraceMinutes)
	if err != nil {
		return fmt.Errorf("find offline machines: %w", err)
	}
	return s.forEachMachine(ctx, machineIDs, s.startOfflineEpisode)
}

func (s *Service) startOfflineEpisode(ctx context.Context, tx *postgres.Tx, machine machineRow) error {
	// No row is returned if the machine has come back meanwhile or another replica was first.
	now := s.clock.Now()
	var lastSeenAt time.Time
	err := tx.QueryRow(ctx, `
		INSERT INTO offline_episodes (machine_id, last_seen_at)
		SELECT machine_id, last_seen_at FROM machine_statuses WHERE machine_id = $1 AND last_seen_at < $2
		ON CONFLICT DO NOTHING
		RETURNING last_seen_at`, machine.ID, now.Add(-machines.OfflineAfter)).Scan(&lastSeenAt)
	if err != nil {
		return fmt.Errorf("start offline episode: %w", err)
	}
	result, err := s.raiseAlert(ctx, tx, machine, occurrence{id: ids.New(), alert: protocol.Alert{
		Type:  protocol.AlertTypeMachineOffline,
		At:    now,
		Title: machine.Name + " is offline",
		Body:  fmt.Sprintf("Last seen %s ago, on %s.", formatDuration(now.Sub(lastSeenAt)), formatTime(lastSeenAt, machine.TimeZone)),
	}})
	if err != nil || result == sent {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE offline_episodes SET is_muted = true WHERE machine_id = $1`, machine.ID)
	return err
}

func (s *Service) endOfflineEpisodes(ctx context.Context) error {
	machineIDs, err := postgres.QueryRows(ctx, s.db, pgx.RowTo[string], `
		SELECT machine_id FROM offline_episodes AS episode JOIN machine_statuses AS status USING (machine_id)
		WHERE status.last_seen_at > episode.last_seen_at`)
	if err != nil {
		return fmt.Errorf("find returned machines: %w", err)
	}
	return s.forEachMachine(ctx, machineIDs, s.endOfflineEpisode)
}

func (s *Service) endOfflineEpisode(ctx context.Context, tx *postgres.Tx, machine machineRow) error {
	var offlineSince, returnedAt time.Time
	var isMuted bool
	err := tx.QueryRow(ctx, `
		DELETE FROM offline_episodes AS episode USING machine_statuses AS status
		WHERE episode.machine_id = $1 AND status.machine_id = $1 AND status.last_seen_at > episode.last_seen_at
		RETURNING episode.last_seen_at, status.last_seen_at, episode.is_muted`, machine.ID).Scan(&offlineSince, &returnedAt, &isMuted)
	if err != nil {
		return fmt.Errorf("end offline episode: %w", err)
	}
	rules, err := loadRules(ctx, tx, machine.OwnerID)
	rule := rules[protocol.AlertTypeMachineOffline]
	if err != nil || !rule.Enabled {
		return err
	}
	if isMuted {
		rule.Channels = nil
	}
	return s.storeAlert(ctx, tx, machine, protocol.Alert{
		Type:       protocol.AlertTypeMachineOffline,
		IsRecovery: true,
		At:         s.clock.Now(),
		Title:      machine.Name + " is back online",
		Body:       fmt.Sprintf("It was offline for %s.", formatDuration(returnedAt.Sub(offlineSince))),
	}, rule.Channels)
}

// forEachMachine runs operation in one transaction for each machine. A row that is missing by then
// skips that machine.
func (s *Service) forEachMachine(ctx context.Context, machineIDs []string, operation func(context.Context, *postgres.Tx, machineRow) error) error {
	for _, machineID := range machineIDs {
		err := s.db.InTx(ctx, func(tx *postgres.Tx) error {
			machine, err := loadMachine(ctx, tx, machineID)
			if err != nil {
				return err
			}
			return operation(ctx, tx, machine)
		})
		if err != nil && !problem.HasCode(err, protocol.ProblemCodeNotFound) {
			return err
		}
	}
	return nil
}
