import type { Permissions } from '../../../api/generated';
import { useSession } from '../../../app/hooks/useSession';
import { createInvite } from '../../../app/shares/shareActions';
import { PermissionsSheet } from './PermissionsSheet';
import { useSendInvite } from './useSendInvite';

const VIEW_ONLY: Permissions = { canView: true, canRun: false, canPhoto: false };

export function InviteSheet({ machineId, onClose }: { machineId: string; onClose: () => void }) {
  const session = useSession();
  const sendInvite = useSendInvite(machineId);

  async function createAndSendInvite(permissions: Permissions) {
    const { code } = await createInvite(session, machineId, permissions);
    // The system's sheet resolves only when it is dismissed; this sheet closes under it.
    if (code !== null) void sendInvite(code);
  }

  return (
    <PermissionsSheet
      title="Invite a friend"
      subtitle="The code works once, for 48 hours"
      initialPermissions={VIEW_ONLY}
      submitLabel="Create invite"
      onSubmit={createAndSendInvite}
      onClose={onClose}
    />
  );
}
