import type { Snapshot } from '../../api/generated';
import { useResourceValue } from '../hooks/useResource';
import { snapshotResource } from './snapshotResource';

/** Renders only when the result of `select` changes. Undefined while there is no snapshot. */
export function useSnapshotValue<Value>(
  machineId: string,
  select: (snapshot: Snapshot) => Value,
): Value | undefined {
  return useResourceValue(snapshotResource, { machineId }, (snapshot) =>
    snapshot ? select(snapshot) : undefined,
  );
}
