// Package metrics stores 30 days of each machine's readings and serves them as charts.
package metrics

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

const (
	// FlushInterval is the most history that a crash can lose.
	FlushInterval = time.Minute
	// Retention is the longest chart range.
	Retention = 30 * 24 * time.Hour
	// CleanupInterval is long, because DeleteOldBuckets reads the whole table.
	CleanupInterval = 6 * time.Hour
	// maxSnapshotInterval is the period of an unwatched agent. A longer pause is a gap.
	maxSnapshotInterval = 30 * time.Second
	minSnapshotInterval = time.Second
	machinesPerWrite    = 100
)

// Service sums snapshots in memory and adds the sums to the database in batches. The sums of
// several replicas add up, so an agent can move between them.
type Service struct {
	db    *postgres.DB
	clock clockwork.Clock

	mutex          sync.Mutex // guards pending and lastSnapshotAt, both keyed by machine id
	pending        map[string]bucketSet
	lastSnapshotAt map[string]time.Time
}

// Sample holds readings of one instant, for Import.
type Sample struct {
	At     time.Time                   `json:"at"`
	Values map[protocol.Metric]float64 `json:"values"`
}

// NewService returns a Service.
func NewService(db *postgres.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock, pending: map[string]bucketSet{}, lastSnapshotAt: map[string]time.Time{}}
}

// Record counts a snapshot. It does not touch the database.
func (s *Service) Record(snapshot protocol.Snapshot) {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	machineID := snapshot.MachineID
	interval := minSnapshotInterval
	if previousAt, ok := s.lastSnapshotAt[machineID]; ok {
		interval = min(max(snapshot.At.Sub(previousAt), minSnapshotInterval), maxSnapshotInterval)
	}
	s.lastSnapshotAt[machineID] = snapshot.At
	if s.pending[machineID] == nil {
		s.pending[machineID] = bucketSet{}
	}
	s.pending[machineID].add(machineID, snapshot.At, extractReadings(&snapshot, interval), interval)
}

// Import adds past samples to a machine's history.
func (s *Service) Import(ctx context.Context, machineID string, samples []Sample) error {
	buckets := bucketSet{}
	for _, sample := range samples {
		values := readings{}
		for metric, value := range sample.Values {
			values.set(metric, &value)
		}
		buckets.add(machineID, sample.At, values, maxSnapshotInterval)
	}
	return s.writeBuckets(ctx, slices.Collect(maps.Values(buckets)))
}

// Flush writes the pending sums of all machines. After an error, the failed batch is a gap in the
// history and the later batches stay pending.
func (s *Service) Flush(ctx context.Context) error {
	now := s.clock.Now()
	s.mutex.Lock()
	machineIDs := slices.Collect(maps.Keys(s.pending))
	maps.DeleteFunc(s.lastSnapshotAt, func(_ string, at time.Time) bool { return now.Sub(at) > FlushInterval })
	s.mutex.Unlock()

	for batch := range slices.Chunk(machineIDs, machinesPerWrite) {
		if err := s.writeBuckets(ctx, s.takePending(batch...)); err != nil {
			return err
		}
	}
	return nil
}

// DeleteOldBuckets enforces Retention for the slots that an offline machine does not overwrite.
func (s *Service) DeleteOldBuckets(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `
		DELETE FROM metric_buckets WHERE ctid = ANY(ARRAY(
			SELECT ctid FROM metric_buckets WHERE start_at < $1 FOR UPDATE SKIP LOCKED))`, s.clock.Now().Add(-Retention))
	return err
}

func (s *Service) takePending(machineIDs ...string) []*bucket {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	var buckets []*bucket
	for _, machineID := range machineIDs {
		buckets = slices.AppendSeq(buckets, maps.Values(s.pending[machineID]))
		delete(s.pending, machineID)
	}
	return buckets
}

// writeBuckets adds each bucket to its row, or replaces the row's older bucket. The join skips deleted
// machines, and the order keeps concurrent writers from deadlocking.
func (s *Service) writeBuckets(ctx context.Context, buckets []*bucket) error {
	if len(buckets) == 0 {
		return nil
	}
	_, err := s.db.Exec(ctx, `
		INSERT INTO metric_buckets AS stored
		SELECT added.*
		FROM json_populate_recordset(NULL::metric_buckets, $1) AS added,
			LATERAL (SELECT FROM machines WHERE id = added.machine_id FOR KEY SHARE) AS machine
		WHERE `+postgres.AsynchronousCommit+`
		ORDER BY machine_id, step_sec, slot
		ON CONFLICT (machine_id, step_sec, slot) DO UPDATE SET
			start_at = excluded.start_at,
			(sums, weights, peaks) = (
				SELECT array_agg(added_sum + coalesce(sum, 0)),
					array_agg(added_weight + coalesce(weight, 0)),
					array_agg(greatest(added_peak, peak))
				FROM unnest(excluded.sums, excluded.weights, excluded.peaks,
					CASE WHEN stored.start_at = excluded.start_at THEN stored.sums END,
					CASE WHEN stored.start_at = excluded.start_at THEN stored.weights END,
					CASE WHEN stored.start_at = excluded.start_at THEN stored.peaks END)
					AS element(added_sum, added_weight, added_peak, sum, weight, peak))
		WHERE stored.start_at <= excluded.start_at`, buckets)
	if err != nil {
		return fmt.Errorf("write %d metric buckets: %w", len(buckets), err)
	}
	return nil
}
