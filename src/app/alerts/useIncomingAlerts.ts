import { useEffect, useEffectEvent, useState } from 'react';

import type { PushMessage } from '../../platform/types';
import { usePushPermission } from '../hooks/usePushPermission';
import { usePlatform } from '../hooks/useRuntime';
import { useSession, useSessionEvent } from '../hooks/useSession';
import { alertsResource } from './alertsResource';

/** Calls `onAlert` once for each alert id, although both the socket and push deliver it. */
export function useIncomingAlerts(onAlert: (message: PushMessage) => void): void {
  const session = useSession();
  const { push } = usePlatform();
  const permission = usePushPermission();
  const [receivedIds] = useState(() => new Set<string>());

  function receiveMessage(message: PushMessage) {
    if (receivedIds.has(message.data.alertId)) return;
    receivedIds.add(message.data.alertId);
    onAlert(message);
  }

  useSessionEvent(({ alert }) => {
    if (!alert?.channels.includes('push') || permission === 'denied') return;
    const { id, machineId, runId, title, body } = alert;
    receiveMessage({ title, body, data: { alertId: id, machineId, runId: runId ?? undefined } });
  });

  const handlePushMessage = useEffectEvent((message: PushMessage) => {
    // A message that the socket has not delivered is missing from the inbox too.
    if (!receivedIds.has(message.data.alertId)) {
      void session.getResource(alertsResource, {}).refresh();
    }
    receiveMessage(message);
  });
  useEffect(() => push.onMessage((message) => handlePushMessage(message)), [push]);
}
