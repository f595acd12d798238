package metrics

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"hostdeck/server/internal/postgres"
	"hostdeck/server/protocol"
)

// GetHistory returns the chart of one metric, ending with the current bucket. It reads at most one
// row and one run for each bucket, however long the machine's history is.
func (s *Service) GetHistory(ctx context.Context, machineID string, metric protocol.Metric, chartRange protocol.MetricRange) (protocol.MetricHistory, error) {
	if err := s.writeBuckets(ctx, s.takePending(machineID)); err != nil {
		return protocol.MetricHistory{}, err
	}
	resolution := resolutions[chartRange]
	now := s.clock.Now().UTC()
	history := protocol.MetricHistory{
		From:    now.Truncate(resolution.step).Add(-time.Duration(resolution.bucketCount-1) * resolution.step),
		To:      now,
		StepSec: int(resolution.step.Seconds()),
	}

	var err error
	history.Points, err = postgres.QueryRows(ctx, s.db, scanPoint, `
		SELECT start_at, sums[$5] / weights[$5], peaks[$5] FROM metric_buckets
		WHERE machine_id = $1 AND step_sec = $2 AND start_at BETWEEN $3 AND $4 AND weights[$5] > 0
		ORDER BY start_at`,
		machineID, history.StepSec, history.From, history.To, slices.Index(storedMetrics[:], metric)+1)
	if err != nil {
		return protocol.MetricHistory{}, fmt.Errorf("read history of metric %s: %w", metric, err)
	}

	// Runs are indexed by creation time. A run that was queued can start in a later bucket, hence
	// the DISTINCT ON.
	history.Runs, err = postgres.QueryRows(ctx, s.db, pgx.RowToStructByName[protocol.RunMarker], `
		SELECT DISTINCT ON (date_bin($4, run.at, $2)) run.*
		FROM generate_series($2::timestamptz, $3::timestamptz, $4::interval) AS bucket(start_at),
			LATERAL (
				SELECT id AS run_id, detail->>'scriptName' AS script_name, started_at AS at, state
				FROM commands
				WHERE machine_id = $1 AND kind = 'run' AND started_at <= $3
					AND created_at >= bucket.start_at AND created_at < bucket.start_at + $4
				ORDER BY created_at DESC LIMIT 1) AS run
		WHERE run.at >= $2
		ORDER BY date_bin($4, run.at, $2), run.at DESC`,
		machineID, history.From, history.To, resolution.step)
	if err != nil {
		return protocol.MetricHistory{}, fmt.Errorf("read run markers: %w", err)
	}
	return history, nil
}

func scanPoint(row pgx.CollectableRow) (protocol.MetricPoint, error) {
	var point protocol.MetricPoint
	err := row.Scan(&point.At, &point.Mean, &point.Peak)
	point.Mean, point.Peak = roundToHundredths(point.Mean), roundToHundredths(point.Peak)
	return point, err
}

func roundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}
