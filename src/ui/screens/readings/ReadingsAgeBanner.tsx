import Clock from 'lucide-react-native/icons/clock';

import { useIsOffline } from '../../../app/hooks/useConnection';
import { useIsMachineOnline } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { Banner } from '../../components/Banner';
import { formatTimeAgo } from '../../format';

/** Says how old the readings of an offline machine are. */
export function ReadingsAgeBanner({ machineId }: { machineId: string }) {
  const isMachineOnline = useIsMachineOnline(machineId);
  const isPhoneOffline = useIsOffline();
  // Without a connection the machine's state is unknown, and the offline banner gives the age.
  return isMachineOnline || isPhoneOffline ? null : <AgeBanner machineId={machineId} />;
}

function AgeBanner({ machineId }: { machineId: string }) {
  const takenAt = useSnapshotValue(machineId, ({ at }) => at);
  const now = useNow();
  if (!takenAt) return null;
  const message = `Offline. These readings were taken ${formatTimeAgo(takenAt, now)}.`;
  return <Banner rounded icon={Clock} message={message} />;
}
