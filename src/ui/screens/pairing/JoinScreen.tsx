import { useSession } from '../../../app/hooks/useSession';
import { joinMachine } from '../../../app/machines/machineActions';
import { CodeEntryScreen } from './CodeEntryScreen';

const STEPS = [
  {
    title: 'Ask the owner for an invite',
    detail: 'They open the machine’s menu, then Sharing. You both need to use the same server.',
  },
  {
    title: 'Enter the code they send you',
    detail: 'A code works once, for 48 hours.',
  },
];

export function JoinScreen() {
  const session = useSession();

  async function redeemCode(code: string) {
    const { name, ownerName } = await joinMachine(session, code);
    return `${ownerName} shared ${name} with you`;
  }

  return (
    <CodeEntryScreen
      title="Join a shared machine"
      fieldLabel="Invite code"
      submitLabel="Join"
      steps={STEPS}
      redeemCode={redeemCode}
    />
  );
}
