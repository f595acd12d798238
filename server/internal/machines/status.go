package machines

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"hostdeck/server/internal/events"
	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

const (
	// flushSpacing lets updates accumulate under load. An idle writer flushes at once.
	flushSpacing      = 100 * time.Millisecond
	flushRetrySpacing = time.Second
	flushTimeout      = 10 * time.Second
	maxStatusBatch    = 500
)

// StatusUpdate is a sign of life from an agent, with or without readings.
type StatusUpdate struct {
	SeenAt   time.Time
	Snapshot *protocol.Snapshot
	// AnnounceSnapshot tells the other replicas once the snapshot can be read.
	AnnounceSnapshot bool
	// AnnounceMachine tells the phones once the new summary can be read.
	AnnounceMachine bool
}

// StatusWriter stores last-seen times and snapshots in batches, keeping the newest per machine.
type StatusWriter struct {
	db         *postgres.DB
	bus        *events.Bus
	logger     *slog.Logger
	hasPending chan struct{}

	flushMutex sync.Mutex // Keeps batches in order.

	mutex   sync.Mutex // Guards pending.
	pending map[string]StatusUpdate
}

// NewStatusWriter returns a StatusWriter, which writes while Run is running.
func NewStatusWriter(db *postgres.DB, bus *events.Bus, logger *slog.Logger) *StatusWriter {
	return &StatusWriter{db: db, bus: bus, logger: logger, hasPending: make(chan struct{}, 1), pending: map[string]StatusUpdate{}}
}

// Add queues an update without blocking.
func (w *StatusWriter) Add(machineID string, update StatusUpdate) {
	w.mutex.Lock()
	w.pending[machineID] = mergeUpdates(w.pending[machineID], update)
	w.mutex.Unlock()
	select {
	case w.hasPending <- struct{}{}:
	default:
	}
}

// Write stores an update before it returns.
func (w *StatusWriter) Write(ctx context.Context, machineID string, update StatusUpdate) error {
	return w.writeBatch(ctx, []string{machineID}, map[string]StatusUpdate{machineID: update})
}

// Run flushes queued updates until ctx ends, and once more after that.
func (w *StatusWriter) Run(ctx context.Context) {
	defer w.flushAndLog(ctx)
	for {
		select {
		case <-ctx.Done():
			return
		case <-w.hasPending:
			w.flushAndLog(ctx)
			time.Sleep(flushSpacing)
		}
	}
}

func (w *StatusWriter) flushAndLog(ctx context.Context) {
	flushCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), flushTimeout)
	defer cancel()
	if err := w.Flush(flushCtx); err != nil {
		w.logger.Warn("machine status flush failed", "error", err)
		if ctx.Err() == nil {
			time.Sleep(flushRetrySpacing)
		}
	}
}

// Flush stores the queued updates. After an error they remain queued.
func (w *StatusWriter) Flush(ctx context.Context) error {
	w.flushMutex.Lock()
	defer w.flushMutex.Unlock()
	w.mutex.Lock()
	updates := w.pending
	w.pending = map[string]StatusUpdate{}
	w.mutex.Unlock()

	// Sorting makes replicas lock rows in the same order.
	for machineIDs := range slices.Chunk(slices.Sorted(maps.Keys(updates)), maxStatusBatch) {
		if err := w.writeBatch(ctx, machineIDs, updates); err != nil {
			for machineID, update := range updates {
				w.Add(machineID, update)
			}
			return err
		}
	}
	return nil
}

func (w *StatusWriter) writeBatch(ctx context.Context, machineIDs []string, updates map[string]StatusUpdate) error {
	seenTimes := make([]time.Time, len(machineIDs))
	summaries := make([][]byte, len(machineIDs))
	snapshots := make([][]byte, len(machineIDs))
	for index, machineID := range machineIDs {
		update := updates[machineID]
		seenTimes[index] = update.SeenAt
		if update.Snapshot != nil {
			// Values that were decoded from JSON always encode.
			summaries[index], _ = json.Marshal(summarizeSnapshot(update.Snapshot))
			snapshots[index], _ = json.Marshal(update.Snapshot)
		}
	}
	_, err := w.db.Exec(ctx, `
		UPDATE machine_statuses AS stored
		SET last_seen_at = greatest(stored.last_seen_at, batch.seen_at),
			summary = coalesce(batch.summary, stored.summary),
			snapshot = coalesce(batch.snapshot, stored.snapshot)
		FROM unnest($1::uuid[], $2::timestamptz[], $3::json[], $4::json[]) AS batch (machine_id, seen_at, summary, snapshot)
		WHERE stored.machine_id = batch.machine_id AND `+postgres.AsynchronousCommit,
		machineIDs, seenTimes, summaries, snapshots)
	if err != nil {
		return fmt.Errorf("update %d machine statuses: %w", len(machineIDs), err)
	}
	for _, machineID := range machineIDs {
		if updates[machineID].AnnounceSnapshot {
			w.bus.PublishRemotely(events.Event{Kind: events.KindSnapshot, MachineID: machineID})
		}
		if updates[machineID].AnnounceMachine {
			w.bus.Publish(events.Event{Kind: events.KindMachine, MachineID: machineID})
		}
	}
	return nil
}

// mergeUpdates keeps the newest values. The order of the arguments only breaks ties.
func mergeUpdates(first, second StatusUpdate) StatusUpdate {
	if first.SeenAt.After(second.SeenAt) {
		first, second = second, first
	}
	if second.Snapshot == nil {
		second.Snapshot = first.Snapshot
	}
	second.AnnounceSnapshot = second.AnnounceSnapshot || first.AnnounceSnapshot
	second.AnnounceMachine = second.AnnounceMachine || first.AnnounceMachine
	return second
}
