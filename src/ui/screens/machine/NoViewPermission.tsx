import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import Users from 'lucide-react-native/icons/users';

import { useMachineValue } from '../../../app/hooks/useMachine';
import { EmptyState } from '../../components/EmptyState';

interface Props {
  machineId: string;
  subject: 'readings' | 'scripts' | 'history';
}

export function NoViewPermission({ machineId, subject }: Props) {
  const ownerName = useMachineValue(machineId, (machine) => machine.ownerName) ?? 'the owner';
  return (
    <EmptyState
      icons={[Lock, Monitor, EyeOff, Users]}
      title="Not allowed by owner"
      message={`Ask ${ownerName} to let you see this machine’s ${subject}.`}
    />
  );
}
