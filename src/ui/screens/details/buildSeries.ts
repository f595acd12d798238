import type { Metric, MetricHistory, Snapshot } from '../../../api/generated';
import { CPU_HISTORY_LENGTH, CPU_HISTORY_STEP_MS, readMetric } from '../../../app/readings/metrics';
import type { ChartMarker } from '../../charts/RunMarkers';
import { buildSampledPoints, type ChartPoint, type ChartSeries } from '../../charts/series';
import { formatDayAndClock } from '../../format';

const LIVE_WINDOW_MS = 60_000;
const LIVE_MAX_GAP_MS = 10_000;
/** An unwatched machine reports every 30 s, so a single empty bucket of that size is no outage. */
const MIN_HISTORY_GAP_MS = 60_000;

export function buildHistorySeries({ from, to, stepSec, points }: MetricHistory): ChartSeries {
  return {
    from: Date.parse(from),
    to: Date.parse(to),
    maxGapMs: Math.max(stepSec * 1000, MIN_HISTORY_GAP_MS),
    points: points.map(({ at, mean, peak }) => ({ time: Date.parse(at), mean, peak })),
  };
}

export function buildMarkers({ runs, to }: MetricHistory, is24Hour: boolean): ChartMarker[] {
  return runs.map(({ runId, scriptName, at, state }) => {
    const hasFailed = state === 'failed';
    const label = `${scriptName} ${hasFailed ? 'failed' : 'ran'}`;
    const accessibilityLabel = `${label}, ${formatDayAndClock(at, to, is24Hour)}`;
    return { runId, time: Date.parse(at), label, accessibilityLabel, hasFailed };
  });
}

function listLivePoints(snapshots: Snapshot[], metric: Metric): ChartPoint[] {
  const latest = snapshots.at(-1);
  if (metric === 'cpu' && latest) {
    return buildSampledPoints(latest.cpuHistory, Date.parse(latest.at), CPU_HISTORY_STEP_MS);
  }
  return snapshots.flatMap((snapshot) => {
    const value = readMetric(snapshot, metric);
    return value === null ? [] : { time: Date.parse(snapshot.at), mean: value, peak: value };
  });
}

/** CPU has five minutes of history in each snapshot. Other metrics have one value in each. */
export function buildLiveSeries(snapshots: Snapshot[], metric: Metric, now: Date): ChartSeries {
  const to = now.getTime();
  const from = to - (metric === 'cpu' ? CPU_HISTORY_LENGTH * CPU_HISTORY_STEP_MS : LIVE_WINDOW_MS);
  const points = listLivePoints(snapshots, metric).filter(({ time }) => time >= from);
  return { from, to, maxGapMs: LIVE_MAX_GAP_MS, points };
}
