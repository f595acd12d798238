package commands

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/postgres"
)

const (
	// ResultGracePeriod is how long after its time limit a running command counts as lost.
	ResultGracePeriod = 2 * time.Minute
	sweepBatchSize    = 200
)

// ExpireOverdue ends the commands that were not claimed in time.
func (s *Service) ExpireOverdue(ctx context.Context) error {
	return s.finishInBatches(ctx, `state = 'expired', reason = 'not_delivered', finished_at = expires_at`,
		isWaiting+`AND expires_at <= $1`, s.clock.Now())
}

// FailLost ends the running commands whose result is overdue.
func (s *Service) FailLost(ctx context.Context) error {
	return s.finishInBatches(ctx, `state = 'failed', reason = 'lost', finished_at = $1`,
		`finished_at IS NULL AND state = 'running' AND started_at + time_limit + $2 <= $1`,
		s.clock.Now(), ResultGracePeriod)
}

// RepublishPending covers a replica that stopped between committing a command and announcing it.
func (s *Service) RepublishPending(ctx context.Context) error {
	machineIDs, err := postgres.QueryRows(ctx, s.db, pgx.RowTo[string], `
		SELECT DISTINCT machine_id FROM commands WHERE finished_at IS NULL AND (state <> 'running' OR stop_requested)`)
	if err != nil {
		return fmt.Errorf("list machines with pending commands: %w", err)
	}
	for _, machineID := range machineIDs {
		s.bus.PublishLocally(newPendingEvent(machineID))
	}
	return nil
}

// finishInBatches applies assignments, in batches, to the matching rows that no other replica has locked.
func (s *Service) finishInBatches(ctx context.Context, assignments, condition string, args ...any) error {
	sql := fmt.Sprintf(`
		UPDATE commands SET %s, version = version + 1
		WHERE id = ANY(ARRAY(SELECT id FROM commands WHERE %s LIMIT %d FOR UPDATE SKIP LOCKED))`,
		assignments, condition, sweepBatchSize)
	for count := sweepBatchSize; count == sweepBatchSize; {
		err := s.db.InTx(ctx, func(tx *postgres.Tx) (err error) {
			count, err = s.applyFinalState(ctx, tx, sql, args...)
			return err
		})
		if err != nil {
			return err
		}
	}
	return nil
}
