import type {
  AddressChange,
  AddressChangeList,
  DeleteMachineData,
  JoinShareData,
  ListAddressChangesData,
  ListMachinesData,
  Machine,
  MachineList,
  OpenPanelData,
  RenameMachineData,
  Snapshot,
  User,
} from '../../src/api/generated';
import { summarizeSnapshot } from '../../src/app/machines/summarizeSnapshot';
import { buildDesktopProfile } from '../agent/desktopProfile';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

export const INVITE_CODE = 'W4HT8RNC';

export function addMachineRoutes(core: RelayCore, user: User) {
  const machines = new Map<string, Machine>();
  const addressChanges = new Map<string, AddressChange[]>();

  function get(id: string): Machine {
    const machine = machines.get(id);
    if (!machine) throw new RelayProblem(404, 'not_found');
    return machine;
  }

  function save(machine: Machine): Machine {
    machines.set(machine.id, machine);
    core.emit({ machine });
    return machine;
  }

  /** Adds an online desktop with the values of the desktop profile, and no agent. */
  function add(values: Partial<Machine> = {}): Machine {
    const { addresses, ...info } = buildDesktopProfile().info;
    return save({
      ...info,
      ...addresses,
      id: core.createId(),
      ownerId: user.id,
      ownerName: user.displayName,
      role: 'owner',
      shareId: null,
      permissions: { canView: true, canRun: true, canPhoto: true },
      online: true,
      lastSeenAt: core.now().toISOString(),
      summary: null,
      ...values,
    });
  }

  /** Adds another account's machine, which the user may only view by default. */
  function addShared(values: Partial<Machine> = {}): Machine {
    return add({
      name: 'Family room',
      ownerId: core.createId(),
      ownerName: 'Sam',
      role: 'guest',
      shareId: core.createId(),
      permissions: { canView: true, canRun: false, canPhoto: false },
      vncAvailable: false,
      ...values,
    });
  }

  const update = (id: string, values: Partial<Machine>) => save({ ...get(id), ...values });

  /** Raises no event, since the phone derives the same values from the snapshot. */
  function recordSnapshot(snapshot: Snapshot): void {
    const { machineId } = snapshot;
    machines.set(machineId, { ...get(machineId), summary: summarizeSnapshot(snapshot) });
    if (core.agentSockets.has(machineId)) get(machineId).lastSeenAt = snapshot.at;
  }

  function remove(machineId: string): void {
    machines.delete(machineId);
    core.emit({ machineRemoved: { machineId } });
  }

  core.route<ListMachinesData, MachineList>('GET /machines', () => ({
    items: [...machines.values()],
    nextCursor: null,
  }));
  core.route<RenameMachineData, Machine>('PATCH /machines/{id}', ({ path, body }) =>
    update(path.id, body),
  );
  core.route<DeleteMachineData, void>('DELETE /machines/{id}', ({ path }) => remove(path.id));
  core.route<ListAddressChangesData, AddressChangeList>(
    'GET /machines/{id}/addresses',
    ({ path }) => ({ items: addressChanges.get(path.id) ?? [], nextCursor: null }),
  );
  core.route<OpenPanelData, void>('POST /machines/{id}/open', ({ path, body }) => {
    if (!get(path.id).online) throw new RelayProblem(409, 'machine_offline');
    core.sendToAgent(path.id, { openPanel: body.panel });
  });
  core.route<JoinShareData, Machine>('POST /shares/join', ({ body }) => {
    if (body.code !== INVITE_CODE) throw new RelayProblem(404, 'code_not_found');
    return addShared();
  });

  return {
    get,
    list: () => [...machines.values()],
    add,
    addShared,
    update,
    recordSnapshot,
    remove,
    addressChanges,
  };
}
