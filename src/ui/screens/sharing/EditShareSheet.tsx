import type { Permissions, Share } from '../../../api/generated';
import { useSession } from '../../../app/hooks/useSession';
import { removeShare, savePermissions } from '../../../app/shares/shareActions';
import { useFeedback } from '../../components/feedback';
import { TextButton } from '../../components/TextButton';
import { useErrorToast } from '../../components/useErrorToast';
import { PermissionsSheet } from './PermissionsSheet';

interface Props {
  share: Share;
  machineName: string;
  onClose: () => void;
}

function describeRevocation({ guestName }: Share, machineName: string) {
  if (guestName === null) {
    return {
      label: 'Revoke invite',
      title: 'Revoke this invite?',
      message: 'Its code stops working.',
      result: 'Invite revoked',
    };
  }
  return {
    label: 'Revoke access',
    title: `Revoke access for ${guestName}?`,
    message: `${machineName} disappears from their app at once, and their waiting requests are cancelled.`,
    result: `${guestName} no longer has access`,
  };
}

export function EditShareSheet({ share, machineName, onClose }: Props) {
  const session = useSession();
  const { confirm, showToast } = useFeedback();
  const runWithErrorToast = useErrorToast();
  const { canView, canRun, canPhoto } = share;
  const { label, title, message, result } = describeRevocation(share, machineName);

  async function saveShare(permissions: Permissions) {
    await savePermissions(session, share, permissions);
    showToast('Permissions saved');
  }

  async function revokeIfConfirmed() {
    if (!(await confirm({ title, message, confirmLabel: 'Revoke', destructive: true }))) return;
    await removeShare(session, share);
    showToast(result);
    onClose();
  }

  return (
    <PermissionsSheet
      title={share.guestName ?? 'Pending invite'}
      subtitle={`Access to ${machineName}`}
      initialPermissions={{ canView, canRun, canPhoto }}
      submitLabel="Save"
      onSubmit={saveShare}
      onClose={onClose}
    >
      <TextButton
        label={label}
        color="danger"
        onPress={() => runWithErrorToast(revokeIfConfirmed)}
      />
    </PermissionsSheet>
  );
}
