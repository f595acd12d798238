import type { MachineSummary, Snapshot } from '../../api/generated';
import { readMetric } from '../readings/metrics';

export function summarizeSnapshot(snapshot: Snapshot): MachineSummary {
  return {
    at: snapshot.at,
    cpuPct: snapshot.cpuPct,
    memUsedPct: readMetric(snapshot, 'memory'),
    storageUsedPct: readMetric(snapshot, 'storage'),
    batteryPct: snapshot.battery?.pct ?? null,
    charging: snapshot.battery?.charging ?? false,
    uptimeSec: snapshot.uptimeSec,
  };
}
