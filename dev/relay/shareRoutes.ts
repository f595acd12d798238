import type {
  CreateShareData,
  ListSharesData,
  RevokeShareData,
  Share,
  ShareList,
  UpdateShareData,
} from '../../src/api/generated';
import { INVITE_CODE, type addMachineRoutes } from './machineRoutes';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

const INVITE_LIFETIME_MS = 48 * 3_600_000;

export function addShareRoutes(core: RelayCore, machines: ReturnType<typeof addMachineRoutes>) {
  const shares = new Map<string, Share>();

  function get(id: string): Share {
    const share = shares.get(id);
    if (!share) throw new RelayProblem(404, 'not_found');
    return share;
  }

  function save(share: Share): Share {
    shares.set(share.id, share);
    core.emit({ sharesChanged: { machineId: share.machineId } });
    return share;
  }

  /** Adds a pending invite that allows viewing only, unless `values` says otherwise. */
  function invite(machineId: string, values: Partial<Share> = {}): Share {
    return save({
      id: core.createId(),
      machineId,
      guestId: null,
      guestName: null,
      canView: true,
      canRun: false,
      canPhoto: false,
      state: 'pending',
      code: INVITE_CODE,
      expiresAt: new Date(core.now().getTime() + INVITE_LIFETIME_MS).toISOString(),
      createdAt: core.now().toISOString(),
      ...values,
    });
  }

  function accept(id: string, guestName: string): Share {
    const guestId = core.createId();
    return save({ ...get(id), state: 'active', guestId, guestName, code: null, expiresAt: null });
  }

  core.route<ListSharesData, ShareList>('GET /machines/{id}/shares', ({ path }) => ({
    items: [...shares.values()].filter(({ machineId }) => machineId === path.id),
    nextCursor: null,
  }));
  core.route<CreateShareData, Share>('POST /shares', ({ body }) => invite(body.machineId, body));
  core.route<UpdateShareData, Share>('PUT /shares/{id}', ({ path, body }) =>
    save({ ...get(path.id), ...body }),
  );
  core.route<RevokeShareData, void>('DELETE /shares/{id}', ({ path }) => {
    shares.delete(path.id);
    const leftMachine = machines.list().find(({ shareId }) => shareId === path.id);
    if (leftMachine) machines.remove(leftMachine.id);
  });

  return { invite, accept, list: () => [...shares.values()] };
}
