import { listShares } from '../../api/generated';
import { defineResource } from '../resources/definition';

/** Active shares and pending invites. Not cached, because an invite's code grants access. */
export const sharesResource = defineResource({
  name: 'shares',
  fetch: async (request, { machineId }: { machineId: string }) =>
    (await listShares({ ...request, path: { id: machineId } })).data.items,
  isInvalidatedBy: ({ sharesChanged }, { machineId }) => sharesChanged?.machineId === machineId,
});
