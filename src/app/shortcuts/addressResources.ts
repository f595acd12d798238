import { z } from 'zod';

import { getClientAddress, listAddressChanges } from '../../api/generated';
import { zAddressChange } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';

/** The phone's address as the server sees it. Not cached, since it is valid on one network only. */
export const phoneAddressResource = defineResource({
  name: 'phoneAddress',
  fetch: async (request) => (await getClientAddress(request)).data,
});

/** A machine's WAN addresses, newest first, the current ones included. */
export const addressChangesResource = defineResource({
  name: 'addressChanges',
  cacheSchema: z.array(zAddressChange),
  fetch: async (request, { machineId }: { machineId: string }) =>
    (await listAddressChanges({ ...request, path: { id: machineId } })).data.items,
  isInvalidatedBy: (event, { machineId }) => event.machine?.id === machineId,
});
