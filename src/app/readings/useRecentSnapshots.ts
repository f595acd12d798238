import { useEffect, useState } from 'react';

import type { Snapshot } from '../../api/generated';
import { useSession } from '../hooks/useSession';
import { snapshotResource } from './snapshotResource';

/** One minute at the rate of a watched machine. */
const MAX_SNAPSHOT_COUNT = 61;

/** The snapshots that the app has held since the component mounted, oldest first. */
export function useRecentSnapshots(machineId: string): Snapshot[] {
  const { store } = useSession().getResource(snapshotResource, { machineId });
  const [snapshots, setSnapshots] = useState(() => {
    const { data } = store.getState();
    return data ? [data] : [];
  });

  useEffect(
    () =>
      store.subscribe(({ data }, previous) => {
        if (!data || data.at === previous.data?.at) return;
        setSnapshots((current) => [...current, data].slice(-MAX_SNAPSHOT_COUNT));
      }),
    [store],
  );

  return snapshots;
}
