import type { Install } from '../../api/generated';
import { useIsMachineOnline } from '../hooks/useMachine';
import { useResourceValue } from '../hooks/useResource';
import { isRunActive } from '../runs/runState';
import { scriptsResource } from '../scripts/scriptsResource';
import { installsResource } from './exampleResources';

export type InstallStatus =
  | 'available'
  | 'installing'
  | 'waiting'
  | 'installed'
  | 'agentTooOld'
  | 'scriptLimit'
  | 'expired'
  | 'failed';

function getPendingStatus(install: Install | undefined, isMachineOnline: boolean): InstallStatus {
  // A script that was installed and then removed on the computer can be installed again.
  if (!install || install.state === 'succeeded') return 'available';
  if (isRunActive(install)) return isMachineOnline ? 'installing' : 'waiting';
  if (install.failure === 'agent_too_old') return 'agentTooOld';
  if (install.failure === 'limit_exceeded') return 'scriptLimit';
  return install.state === 'expired' ? 'expired' : 'failed';
}

export function useInstallStatus(machineId: string, exampleId: string): InstallStatus {
  const isMachineOnline = useIsMachineOnline(machineId);
  const isInstalled = useResourceValue(scriptsResource, { machineId }, (scripts) =>
    scripts?.some((script) => script.exampleId === exampleId),
  );
  const install = useResourceValue(installsResource, { machineId }, (installs) =>
    installs?.find((item) => item.exampleId === exampleId),
  );
  return isInstalled ? 'installed' : getPendingStatus(install, isMachineOnline);
}
