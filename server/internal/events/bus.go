package events

import (
	"context"
	"hash/maphash"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"hostdeck/server/internal/ids"
	"hostdeck/server/internal/postgres"
)

const (
	shardCount     = 8
	shardCapacity  = 2048
	outboxCapacity = 32768
	handlerTimeout = 10 * time.Second
	resyncTimeout  = 5 * time.Minute
	retryInterval  = time.Second
)

// Handler processes an event. After an error the subscriber receives KindResync.
type Handler func(ctx context.Context, event Event) error

// Bus delivers events to local subscribers directly, and to other replicas by LISTEN/NOTIFY.
// Publishing never blocks: a queue that overflows causes a resync.
type Bus struct {
	db            *postgres.DB
	logger        *slog.Logger
	replicaID     string
	shardSeed     maphash.Seed
	subscriptions []*subscription

	outbox           chan Event
	outboxOverflowed atomic.Bool
	isListening      atomic.Bool
}

// A subscription handles the events of one machine in order, and different machines in parallel.
type subscription struct {
	handler Handler
	shards  [shardCount]chan Event
	resync  chan struct{}
}

// NewBus returns a Bus, which delivers events while Run is running.
func NewBus(db *postgres.DB, logger *slog.Logger) *Bus {
	return &Bus{
		db:        db,
		logger:    logger,
		replicaID: ids.New(),
		shardSeed: maphash.MakeSeed(),
		outbox:    make(chan Event, outboxCapacity),
	}
}

// GetReplicaID returns the Origin of the events that this bus publishes.
func (b *Bus) GetReplicaID() string {
	return b.replicaID
}

// IsListening reports whether events from other replicas arrive.
func (b *Bus) IsListening() bool {
	return b.isListening.Load()
}

// Subscribe registers handler for all events. It must be called before Run.
func (b *Bus) Subscribe(handler Handler) {
	added := &subscription{handler: handler, resync: make(chan struct{}, 1)}
	for index := range added.shards {
		added.shards[index] = make(chan Event, shardCapacity)
	}
	b.subscriptions = append(b.subscriptions, added)
}

// Publish sends event to every replica. The change must already be committed.
func (b *Bus) Publish(event Event) {
	b.PublishLocally(event)
	b.PublishRemotely(event)
}

// PublishAfterCommit publishes event once tx has committed. A NOTIFY inside tx would hold a
// database-wide lock until the commit is on disk.
func (b *Bus) PublishAfterCommit(tx *postgres.Tx, event Event) {
	tx.AfterCommit(func() { b.Publish(event) })
}

// PublishLocally sends event to this replica only.
func (b *Bus) PublishLocally(event Event) {
	event.Origin = b.replicaID
	b.dispatchEvent(event)
}

// PublishRemotely sends event to the other replicas only.
func (b *Bus) PublishRemotely(event Event) {
	select {
	case b.outbox <- event:
	default:
		b.outboxOverflowed.Store(true)
	}
}

// Run delivers events until ctx ends.
func (b *Bus) Run(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { b.runListener(ctx) })
	workers.Go(func() { b.runNotifier(ctx) })
	for _, subscriber := range b.subscriptions {
		workers.Go(func() { b.runResyncs(ctx, subscriber) })
		for _, shard := range subscriber.shards {
			workers.Go(func() { b.runShard(ctx, subscriber, shard) })
		}
	}
	workers.Wait()
}

func (b *Bus) dispatchEvent(event Event) {
	shardKey := event.MachineID
	if shardKey == "" {
		shardKey = event.UserID
	}
	shardIndex := maphash.String(b.shardSeed, shardKey) % shardCount
	for _, subscriber := range b.subscriptions {
		if event.Kind == KindResync {
			subscriber.requestResync()
			continue
		}
		select {
		case subscriber.shards[shardIndex] <- event:
		default:
			subscriber.requestResync()
		}
	}
}

func (b *Bus) runShard(ctx context.Context, subscriber *subscription, shard <-chan Event) {
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-shard:
			b.runHandler(ctx, subscriber, event, handlerTimeout)
		}
	}
}

// runResyncs has a goroutine of its own, because a resync can take seconds.
func (b *Bus) runResyncs(ctx context.Context, subscriber *subscription) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-subscriber.resync:
			b.runHandler(ctx, subscriber, Event{Kind: KindResync}, resyncTimeout)
			sleep(ctx, retryInterval)
		}
	}
}

func (b *Bus) runHandler(ctx context.Context, subscriber *subscription, event Event, timeout time.Duration) {
	handlerCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	if err := subscriber.handler(handlerCtx, event); err != nil && ctx.Err() == nil {
		b.logger.Warn("event handler failed", "kind", event.Kind, "machine_id", event.MachineID, "error", err)
		subscriber.requestResync()
	}
}

func (s *subscription) requestResync() {
	select {
	case s.resync <- struct{}{}:
	default:
	}
}

func sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
