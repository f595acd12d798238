package outbox

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

const (
	// PollInterval is how often DeliverDue should run for each channel.
	PollInterval = time.Second
	// FirstRetryDelay doubles with each attempt, up to MaxRetryDelay.
	FirstRetryDelay = 15 * time.Second
	// MaxRetryDelay bounds the backoff. A service can ask for a longer delay.
	MaxRetryDelay = 15 * time.Minute
	// MaxAge is the age after which a failure counts as permanent.
	MaxAge = 24 * time.Hour

	batchSize = 16
	// leaseDuration hides a claimed row from other replicas. It exceeds batchTimeout.
	leaseDuration = 2 * time.Minute
	batchTimeout  = 30 * time.Second
)

type delivery struct {
	recipient
	notify.Message
	ID           int64
	AttemptCount int
	CreatedAt    time.Time
	// IsCurrent is false once the user has signed out on that phone or changed the address.
	IsCurrent bool
}

// DeliverDue sends the due messages of one channel until none is left or ctx ends.
func (s *Service) DeliverDue(ctx context.Context, channel protocol.Channel) error {
	s.deliveryMutexes[channel].Lock()
	defer s.deliveryMutexes[channel].Unlock()

	for ctx.Err() == nil {
		count, err := s.deliverBatch(ctx, channel)
		if err != nil || count == 0 {
			return err
		}
	}
	return nil
}

// deliverBatch outlasts a shutdown, so that a sent message is recorded and not sent again.
func (s *Service) deliverBatch(ctx context.Context, channel protocol.Channel) (int, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), batchTimeout)
	defer cancel()

	batch, err := s.claimBatch(ctx, channel)
	if err != nil {
		return 0, err
	}
	var group errgroup.Group
	for _, claimed := range batch {
		group.Go(func() error { return s.attemptDelivery(ctx, claimed) })
	}
	return len(batch), group.Wait()
}

// claimBatch leases due rows, so that no connection is held while sending. It takes only the oldest
// row of each destination: messages keep their order, and a retry delay holds back the later ones.
func (s *Service) claimBatch(ctx context.Context, channel protocol.Channel) ([]delivery, error) {
	now := s.clock.Now()
	batch, err := postgres.QueryRows(ctx, s.db, pgx.RowToStructByName[delivery], `
		UPDATE alert_deliveries AS claimed SET attempt_count = attempt_count + 1, next_attempt_at = $3
		WHERE id = ANY(ARRAY(
			SELECT id FROM alert_deliveries AS due
			WHERE channel = $1 AND next_attempt_at <= $2 AND NOT EXISTS (
				SELECT FROM alert_deliveries
				WHERE (user_id, channel, address) = (due.user_id, due.channel, due.address) AND id < due.id)
			ORDER BY next_attempt_at LIMIT $4 FOR UPDATE SKIP LOCKED))
		RETURNING id, user_id, channel, address, platform, title, body, push_data AS data, attempt_count, created_at,
			EXISTS (SELECT FROM alert_destinations
				WHERE (user_id, channel, address) = (claimed.user_id, claimed.channel, claimed.address)) AS is_current`,
		channel, now, now.Add(leaseDuration), batchSize)
	if err != nil {
		return nil, fmt.Errorf("claim %s deliveries: %w", channel, err)
	}
	return batch, nil
}

func (s *Service) attemptDelivery(ctx context.Context, claimed delivery) error {
	if !claimed.IsCurrent {
		return s.deleteDelivery(ctx, claimed.ID)
	}
	failure, err := s.sendMessage(ctx, &claimed.recipient, claimed.Message)
	if err != nil {
		return err
	}
	if failure != nil && !failure.Permanent && s.clock.Since(claimed.CreatedAt) < MaxAge {
		delay := max(computeRetryDelay(claimed.AttemptCount), min(failure.RetryAfter, MaxAge))
		_, err := s.db.Exec(ctx, `UPDATE alert_deliveries SET next_attempt_at = $2 WHERE id = $1`, claimed.ID, s.clock.Now().Add(delay))
		return err
	}
	if err := s.deleteDelivery(ctx, claimed.ID); err != nil {
		return err
	}
	return s.recordStatus(ctx, claimed.recipient, failure)
}

func (s *Service) deleteDelivery(ctx context.Context, id int64) error {
	_, err := s.db.Exec(ctx, `DELETE FROM alert_deliveries WHERE id = $1`, id)
	return err
}

func computeRetryDelay(attemptCount int) time.Duration {
	const maxExponent = 10 // Prevents an overflow.
	return min(FirstRetryDelay<<min(attemptCount-1, maxExponent), MaxRetryDelay)
}
