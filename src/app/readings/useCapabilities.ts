import { useMachineValue } from '../hooks/useMachine';
import { useSnapshotValue } from './useSnapshotValue';

export interface Capabilities {
  hasGpu: boolean;
  hasBattery: boolean;
  /** The helper adds degrees Celsius and watts. */
  hasHelper: boolean;
}

/** Which of the optional readings the app shows for a machine. */
export function useCapabilities(machineId: string): Capabilities {
  const machine = useMachineValue(machineId, ({ chip, kind, helperInstalled }) => ({
    chip,
    kind,
    helperInstalled,
  }));
  const reportsGpu = useSnapshotValue(machineId, ({ gpuPct }) => gpuPct !== null);
  return {
    hasGpu: machine?.chip === 'apple' && reportsGpu === true,
    hasBattery: machine?.kind === 'laptop',
    hasHelper: machine?.helperInstalled === true,
  };
}
