import { hasErrorCode } from '../../api/errors';
import { getSnapshot, type Snapshot } from '../../api/generated';
import { zSnapshot } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';

function keepIfEqual<Value>(current: Value, incoming: Value): Value {
  return JSON.stringify(current) === JSON.stringify(incoming) ? current : incoming;
}

/** Unchanged lists of objects keep their identity, so that shallow selectors skip them. */
function mergeSnapshot(current: Snapshot | null, incoming: Snapshot): Snapshot {
  if (!current) return incoming;
  if (Date.parse(incoming.at) < Date.parse(current.at)) return current;
  return {
    ...incoming,
    topApps: keepIfEqual(current.topApps, incoming.topApps),
    topCpuApps: keepIfEqual(current.topCpuApps, incoming.topCpuApps),
    volumes: keepIfEqual(current.volumes, incoming.volumes),
  };
}

/** The latest readings of a machine, or null before its first snapshot. */
export const snapshotResource = defineResource<Snapshot | null, { machineId: string }>({
  name: 'snapshot',
  cacheSchema: zSnapshot.nullable(),
  async fetch(request, { machineId }, current) {
    try {
      const { data } = await getSnapshot({ ...request, path: { id: machineId } });
      return mergeSnapshot(current ?? null, data);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  },
  applyEvent: (current, { snapshot }, { machineId }) =>
    snapshot?.machineId === machineId ? mergeSnapshot(current, snapshot) : current,
});
