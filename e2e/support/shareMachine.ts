import { createShare, joinShare, type Permissions } from '../../src/api/generated';
import type { Account } from './fixtures';

/** Gives `guest` access through an invite. The default is to view only. */
export async function shareMachine(
  owner: Account,
  guest: Account,
  machineId: string,
  permissions: Partial<Permissions> = {},
): Promise<void> {
  const { data: share } = await createShare({
    client: owner.client,
    body: { machineId, canView: true, canRun: false, canPhoto: false, ...permissions },
  });
  await joinShare({ client: guest.client, body: { code: share.code ?? '' } });
}
