import { z } from 'zod';

import { listMachines, type Machine, type Snapshot } from '../../api/generated';
import { zMachine } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';
import { removeItem, replaceItem, upsertItem } from '../resources/items';
import { summarizeSnapshot } from './summarizeSnapshot';

function applySnapshot(machine: Machine, snapshot: Snapshot): Machine {
  if (Date.parse(snapshot.at) < Date.parse(machine.lastSeenAt)) return machine;
  return {
    ...machine,
    online: true,
    lastSeenAt: snapshot.at,
    summary: summarizeSnapshot(snapshot),
  };
}

export const machinesResource = defineResource({
  name: 'machines',
  cacheSchema: z.array(zMachine),
  // Snapshots of unwatched machines raise no event.
  refetchIntervalMs: 30_000,
  fetch: async (request) => (await listMachines(request)).data.items,
  applyEvent(machines, { machine, machineRemoved, snapshot }) {
    if (machine) return upsertItem(machines, machine);
    if (machineRemoved) return removeItem(machines, machineRemoved.machineId);
    const watchedMachine = snapshot && machines.find(({ id }) => id === snapshot.machineId);
    return watchedMachine
      ? replaceItem(machines, applySnapshot(watchedMachine, snapshot))
      : machines;
  },
});
