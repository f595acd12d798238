import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import type { PhoneEvent } from '../../api/generated';
import type { Session } from '../session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionEvent(listener: (event: PhoneEvent) => void): void {
  const session = useSession();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => session.onEvent((event) => handleEvent(event)), [session]);
}
