import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Users from 'lucide-react-native/icons/users';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function NoViewPermission({ subject }: { subject: string }) {
  return (
    <Screen>
      <EmptyState
        icons={[Lock, SquareTerminal, EyeOff, Users]}
        title="Not allowed by owner"
        message={`Ask the owner to let you see this machine’s ${subject}.`}
      />
    </Screen>
  );
}
