import type {
  GetMetricHistoryData,
  GetSnapshotData,
  Metric,
  MetricHistory,
  Snapshot,
} from '../../src/api/generated';
import { buildDesktopProfile } from '../agent/desktopProfile';
import { buildSnapshot } from '../agent/readings';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

const HOUR_MS = 3_600_000;

export function addReadingRoutes(core: RelayCore, onSnapshot: (snapshot: Snapshot) => void) {
  const snapshots = new Map<string, Snapshot>();
  const histories = new Map<Metric, MetricHistory>();

  /** Changes `values` in the machine's last snapshot, or in the desktop profile's readings. */
  function publish(machineId: string, values: Partial<Snapshot> = {}): Snapshot {
    const previous = snapshots.get(machineId) ?? buildSnapshot(buildDesktopProfile(), core.now());
    const snapshot = { ...previous, machineId, at: core.now().toISOString(), ...values };
    snapshots.set(machineId, snapshot);
    onSnapshot(snapshot);
    core.emit({ snapshot });
    return snapshot;
  }

  function buildEmptyHistory(): MetricHistory {
    const from = new Date(core.now().getTime() - HOUR_MS).toISOString();
    return { from, to: core.now().toISOString(), stepSec: 60, points: [], runs: [] };
  }

  core.route<GetSnapshotData, Snapshot>('GET /machines/{id}/snapshot', ({ path }) => {
    const snapshot = snapshots.get(path.id);
    if (!snapshot) throw new RelayProblem(404, 'not_found');
    return snapshot;
  });
  core.route<GetMetricHistoryData, MetricHistory>(
    'GET /machines/{id}/metrics',
    ({ query }) => histories.get(query.metric) ?? buildEmptyHistory(),
  );

  return { publish, histories };
}
