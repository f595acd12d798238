package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// maxBatchSize keeps a payload under NOTIFY's 8,000 bytes; an event has at most 200.
	maxBatchSize = 32
	// probeInterval bounds the time until a silently dropped LISTEN connection is noticed.
	probeInterval = 15 * time.Second
	// channelName includes the schema, since installations in one database share its channels.
	channelName = `'hostdeck_' || md5(current_schema())`
)

type notification struct {
	Origin string  `json:"origin"`
	Events []Event `json:"events"`
}

func (b *Bus) runNotifier(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			b.flushOutbox(ctx)
			return
		case event := <-b.outbox:
			batch := b.fillBatch([]Event{event})
			for b.sendNotification(ctx, batch) != nil && ctx.Err() == nil {
				sleep(ctx, retryInterval)
			}
		}
	}
}

// flushOutbox sends the events that remain at shutdown.
func (b *Bus) flushOutbox(ctx context.Context) {
	for len(b.outbox) > 0 {
		if b.sendNotification(ctx, b.fillBatch(nil)) != nil {
			return
		}
	}
}

func (b *Bus) fillBatch(batch []Event) []Event {
	for len(batch) < maxBatchSize && len(b.outbox) > 0 {
		batch = append(batch, <-b.outbox)
	}
	if b.outboxOverflowed.Swap(false) {
		batch = append(batch, Event{Kind: KindResync})
	}
	return batch
}

func (b *Bus) sendNotification(ctx context.Context, batch []Event) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), handlerTimeout)
	defer cancel()
	payload, err := json.Marshal(notification{Origin: b.replicaID, Events: batch})
	if err == nil {
		_, err = b.db.Exec(ctx, `SELECT pg_notify(`+channelName+`, $1)`, string(payload))
	}
	if err != nil {
		b.logger.Warn("NOTIFY failed", "event_count", len(batch), "error", err)
	}
	return err
}

func (b *Bus) runListener(ctx context.Context) {
	for isReconnect := false; ctx.Err() == nil; isReconnect = true {
		err := b.listenForNotifications(ctx, isReconnect)
		b.isListening.Store(false)
		if ctx.Err() == nil {
			b.logger.Warn("LISTEN connection failed", "error", err)
			sleep(ctx, retryInterval)
		}
	}
}

func (b *Bus) listenForNotifications(ctx context.Context, isReconnect bool) error {
	setupCtx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	conn, err := pgx.ConnectConfig(setupCtx, b.db.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer func() { _ = conn.Close(ctx) }()

	var listenStatement string
	if err := conn.QueryRow(setupCtx, `SELECT 'LISTEN ' || `+channelName).Scan(&listenStatement); err != nil {
		return err
	}
	if _, err := conn.Exec(setupCtx, listenStatement); err != nil {
		return err
	}
	b.isListening.Store(true)
	if isReconnect {
		b.dispatchEvent(Event{Kind: KindResync})
	}
	for {
		if err := b.receiveNotification(ctx, conn, listenStatement); err != nil {
			return err
		}
	}
}

func (b *Bus) receiveNotification(ctx context.Context, conn *pgx.Conn, listenStatement string) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, probeInterval)
	defer cancelWait()
	received, err := conn.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		probeCtx, cancelProbe := context.WithTimeout(ctx, handlerTimeout)
		defer cancelProbe()
		_, err = conn.Exec(probeCtx, listenStatement) // A repeated LISTEN has no effect.
		return err
	}
	if err != nil {
		return err
	}

	var decoded notification
	if err := json.Unmarshal([]byte(received.Payload), &decoded); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	if decoded.Origin == b.replicaID {
		return nil
	}
	for _, event := range decoded.Events {
		event.Origin = decoded.Origin
		b.dispatchEvent(event)
	}
	return nil
}
