import type { Script } from '../../api/generated';
import { useResourceValue } from '../hooks/useResource';
import { scriptsResource } from './scriptsResource';

/** Undefined while the scripts load and after the script is removed. */
export function useScript(machineId: string, scriptId: string | null): Script | undefined {
  return useResourceValue(scriptsResource, { machineId }, (scripts) =>
    scripts?.find(({ id }) => id === scriptId),
  );
}
