import { useEffect, useState } from 'react';

import type { PushPermission } from '../../platform/types';
import { usePlatform } from './useRuntime';

/** Undefined until the system has answered. Read again when the user returns to the app. */
export function usePushPermission(): PushPermission | undefined {
  const { push, appState } = usePlatform();
  const [permission, setPermission] = useState<PushPermission>();

  useEffect(() => {
    const readPermission = () => void push.permission().then(setPermission);
    readPermission();
    return appState.subscribe(readPermission);
  }, [push, appState]);

  return permission;
}
