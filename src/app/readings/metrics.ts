import type { Metric, Snapshot } from '../../api/generated';

export const CPU_HISTORY_LENGTH = 60;
export const CPU_HISTORY_STEP_MS = 5_000;

export function getPercentage(part: number | null, total: number | null): number | null {
  return part === null || !total ? null : (part / total) * 100;
}

export function getUsedPercentage(free: number | null, total: number | null): number | null {
  const freePct = getPercentage(free, total);
  return freePct === null ? null : 100 - freePct;
}

const METRIC_READERS: Record<Metric, (snapshot: Snapshot) => number | null> = {
  cpu: (snapshot) => snapshot.cpuPct,
  gpu: (snapshot) => snapshot.gpuPct,
  memory: (snapshot) => getPercentage(snapshot.memUsedGb, snapshot.memTotalGb),
  storage: (snapshot) => getUsedPercentage(snapshot.storageFreeGb, snapshot.storageTotalGb),
  disk_read: (snapshot) => snapshot.diskReadMBs,
  disk_write: (snapshot) => snapshot.diskWriteMBs,
  net_down: (snapshot) => snapshot.netDownKbps,
  net_up: (snapshot) => snapshot.netUpKbps,
  power: (snapshot) => snapshot.powerW,
  battery: (snapshot) => snapshot.battery?.pct ?? null,
};

/** The value of `metric` in `snapshot`, in the unit of the metric's history. */
export function readMetric(snapshot: Snapshot, metric: Metric): number | null {
  return METRIC_READERS[metric](snapshot);
}

/** In epoch milliseconds. `at` is the time of the snapshot that reported `uptimeSec`. */
export function getBootTime(at: string, uptimeSec: number): number {
  return Date.parse(at) - uptimeSec * 1000;
}
