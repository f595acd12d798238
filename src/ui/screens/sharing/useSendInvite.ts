import { useMachineValue } from '../../../app/hooks/useMachine';
import { usePlatform } from '../../../app/hooks/useRuntime';
import { useSession } from '../../../app/hooks/useSession';
import { useErrorToast } from '../../components/useErrorToast';
import { buildInviteMessage } from './inviteText';

/** Returns a function that opens the system's share sheet with an invite code. */
export function useSendInvite(machineId: string): (code: string) => Promise<void> {
  const { shareSheet } = usePlatform();
  const { serverAddress } = useSession().credentials;
  const runWithErrorToast = useErrorToast();
  const machineName = useMachineValue(machineId, ({ name }) => name) ?? 'a computer';
  return (code) =>
    runWithErrorToast(() =>
      shareSheet.shareText(buildInviteMessage({ machineName, serverAddress, code })),
    );
}
