import { useSession } from '../../../app/hooks/useSession';
import { pairMachine } from '../../../app/machines/machineActions';
import { CodeEntryScreen } from './CodeEntryScreen';

export function PairScreen() {
  const session = useSession();
  return (
    <CodeEntryScreen
      title="Pair a machine"
      fieldLabel="Pairing code"
      submitLabel="Pair"
      steps={[
        {
          title: 'Start Hostdeck on the computer',
          detail: `Set its server address to ${session.credentials.serverAddress}`,
        },
        {
          title: 'Turn on cloud listing',
          detail: 'It is under Settings in the Hostdeck menu.',
        },
        {
          title: 'Enter the code it shows',
          detail: 'A code works once, for 10 minutes.',
        },
      ]}
      redeemCode={async (code) => `${(await pairMachine(session, code)).name} is paired`}
    />
  );
}
