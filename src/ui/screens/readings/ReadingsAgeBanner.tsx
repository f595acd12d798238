import Clock from 'lucide-react-native/icons/clock';

import { useIsOffline, useLastContactAt } from '../../../app/hooks/useConnection';
import { useIsMachineOnline } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { OFFLINE_AFTER_MS } from '../../../app/machines/isMachineOnline';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { Banner } from '../../components/Banner';
import { formatTimeAgo } from '../../format';

/** Says how old the readings are while the machine or the phone is offline. */
export function ReadingsAgeBanner({ machineId }: { machineId: string }) {
  const isMachineOnline = useIsMachineOnline(machineId);
  const isPhoneOffline = useIsOffline();
  if (isMachineOnline && !isPhoneOffline) return null;
  return <AgeBanner machineId={machineId} isPhoneOffline={isPhoneOffline} />;
}

function AgeBanner({ machineId, isPhoneOffline }: { machineId: string; isPhoneOffline: boolean }) {
  const takenAt = useSnapshotValue(machineId, ({ at }) => at);
  const lastContactAt = useLastContactAt() ?? 0;
  const now = useNow();
  if (!takenAt) return null;

  const age = `These readings were taken ${formatTimeAgo(takenAt, now)}.`;
  if (!isPhoneOffline) return <Banner rounded icon={Clock} message={`Offline. ${age}`} />;
  // The machine's state is unknown, and the offline banner already dates readings that were current.
  const wasCurrent = lastContactAt - Date.parse(takenAt) <= OFFLINE_AFTER_MS;
  return wasCurrent ? null : <Banner rounded icon={Clock} message={age} />;
}
