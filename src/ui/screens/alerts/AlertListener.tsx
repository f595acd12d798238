import { useEffect, useState } from 'react';

import { useIncomingAlerts } from '../../../app/alerts/useIncomingAlerts';
import { usePlatform } from '../../../app/hooks/useRuntime';
import type { PushMessage } from '../../../platform/types';
import { InAppAlert } from './InAppAlert';
import { openAlertTarget } from './openAlertTarget';

/**
 * Shows the newest incoming alert and handles taps on system notifications. It must follow the
 * navigator in the tree, so that the tap that launched the app finds the navigator mounted.
 */
export function AlertListener() {
  const { push } = usePlatform();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useIncomingAlerts(setMessage);
  useEffect(() => push.onOpen(openAlertTarget), [push]);

  if (!message) return null;
  return (
    <InAppAlert key={message.data.alertId} message={message} onHide={() => setMessage(null)} />
  );
}
