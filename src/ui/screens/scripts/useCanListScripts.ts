import { useMachineValue } from '../../../app/hooks/useMachine';

/** False for a guest who may only take photos. The same permissions cover the run history. */
export function useCanListScripts(machineId: string): boolean {
  return (
    useMachineValue(machineId, ({ permissions }) => permissions.canView || permissions.canRun) ??
    false
  );
}
