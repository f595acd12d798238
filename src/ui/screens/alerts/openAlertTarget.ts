import { StackActions } from '@react-navigation/native';

import { navigationRef } from '../../navigation/navigationRef';

interface AlertTarget {
  machineId?: string;
  runId?: string | null;
}

/** Opens the alert's run or machine above the current screen. A test message has neither. */
export function openAlertTarget({ machineId, runId }: AlertTarget): void {
  if (machineId === undefined) return;
  const [name, params] = runId ? ['Run', { machineId, runId }] : ['Machine', { machineId }];
  const topRoute = navigationRef.getRootState()?.routes.at(-1);
  const topTarget: AlertTarget = topRoute?.params ?? {};
  const isOpen =
    topRoute?.name === name &&
    topTarget.machineId === machineId &&
    topTarget.runId === params.runId;
  // `navigate` would reuse a top route of the same name, with the state of another machine.
  if (!isOpen) navigationRef.dispatch(StackActions.push(name, params));
}
