import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOffline, useLastContactAt } from '../../app/hooks/useConnection';
import { useNow } from '../../app/hooks/useNow';
import { formatAsOf } from '../format';
import { Banner } from './Banner';

function LastContactBanner() {
  const lastContactAt = useLastContactAt();
  const now = useNow();
  const message = lastContactAt === null ? 'offline' : `offline, ${formatAsOf(lastContactAt, now)}`;
  return <Banner icon={WifiOff} message={message} />;
}

/** Shown while the network is down, or the server is unreachable or slow. */
export function OfflineBanner() {
  return useIsOffline() ? <LastContactBanner /> : null;
}
