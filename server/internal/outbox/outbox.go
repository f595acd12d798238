// Package outbox delivers stored messages to a user's push tokens, e-mail address and chat, with
// retries. Delivery is at least once: a server that dies while sending repeats that message.
package outbox

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/notify"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// Service queues and delivers messages.
type Service struct {
	db      *postgres.DB
	clock   clockwork.Clock
	logger  *slog.Logger
	senders notify.Senders
	// deliveryMutexes serializes DeliverDue for each channel within this replica.
	deliveryMutexes map[protocol.Channel]*sync.Mutex
}

// NewService returns a Service. A channel without a sender is unavailable.
func NewService(db *postgres.DB, clock clockwork.Clock, logger *slog.Logger, senders notify.Senders) *Service {
	mutexes := map[protocol.Channel]*sync.Mutex{}
	for channel := range senders {
		mutexes[channel] = &sync.Mutex{}
	}
	return &Service{db: db, clock: clock, logger: logger, senders: senders, deliveryMutexes: mutexes}
}

// ListChannels returns every channel, in display order.
func ListChannels() []protocol.Channel {
	return []protocol.Channel{protocol.ChannelPush, protocol.ChannelEmail, protocol.ChannelBot}
}

// Enqueue adds one row for each of the user's destinations on the available channels, and returns
// the channel of each row.
func (s *Service) Enqueue(ctx context.Context, tx *postgres.Tx, userID, machineID string, channels []protocol.Channel, message notify.Message) ([]protocol.Channel, error) {
	isUnavailable := func(channel protocol.Channel) bool { return s.senders[channel] == nil }
	queuedChannels, err := postgres.QueryRows(ctx, tx, pgx.RowTo[protocol.Channel], `
		INSERT INTO alert_deliveries (user_id, machine_id, channel, address, platform, title, body, push_data,
			next_attempt_at, created_at)
		SELECT user_id, $2, channel, address, platform, $4, $5, $6, $7, $7
		FROM alert_destinations WHERE user_id = $1 AND channel = ANY($3)
		RETURNING channel`,
		userID, machineID, slices.DeleteFunc(slices.Clone(channels), isUnavailable),
		message.Title, message.Body, message.Data, s.clock.Now())
	if err != nil {
		return nil, fmt.Errorf("insert deliveries: %w", err)
	}
	return queuedChannels, nil
}
