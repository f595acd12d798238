import {
  createShare,
  revokeShare,
  updateShare,
  type Permissions,
  type Share,
} from '../../api/generated';
import { removeItem, upsertItem } from '../resources/items';
import type { Session } from '../session';
import { sharesResource } from './sharesResource';

function updateShares(session: Session, machineId: string, update: (shares: Share[]) => Share[]) {
  session.getResource(sharesResource, { machineId }).update(update);
}

export async function createInvite(
  session: Session,
  machineId: string,
  permissions: Permissions,
): Promise<Share> {
  const body = { machineId, ...permissions };
  const { data: invite } = await createShare({ client: session.client, body });
  updateShares(session, machineId, (shares) => upsertItem(shares, invite));
  return invite;
}

export async function savePermissions(
  session: Session,
  { id, machineId }: Share,
  permissions: Permissions,
): Promise<void> {
  const { data } = await updateShare({ client: session.client, path: { id }, body: permissions });
  updateShares(session, machineId, (shares) => upsertItem(shares, data));
}

export async function removeShare(session: Session, { id, machineId }: Share): Promise<void> {
  await revokeShare({ client: session.client, path: { id } });
  updateShares(session, machineId, (shares) => removeItem(shares, id));
}
