import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { hasErrorCode } from '../../../api/errors';
import { requestInstall } from '../../../app/examples/exampleResources';
import { useInstallStatus, type InstallStatus } from '../../../app/examples/useInstallStatus';
import { useSession, useSessionEvent } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';

export function useExampleInstall(machineId: string, exampleId: string) {
  const session = useSession();
  const { showToast } = useFeedback();
  // The server refuses such a request without creating an install.
  const [isRefusedAsTooOld, setIsRefusedAsTooOld] = useState(false);
  const storedStatus = useInstallStatus(machineId, exampleId);
  const status: InstallStatus = isRefusedAsTooOld ? 'agentTooOld' : storedStatus;

  useSessionEvent(({ install }) => {
    const isOwnInstall = install?.machineId === machineId && install.exampleId === exampleId;
    if (isOwnInstall && install.state === 'succeeded') showToast('Added to Scripts');
  });

  async function installExample() {
    setIsRefusedAsTooOld(false);
    try {
      await requestInstall(session, machineId, exampleId);
    } catch (error) {
      if (hasErrorCode(error, 'agent_too_old')) setIsRefusedAsTooOld(true);
      else showToast(getErrorMessage(error), 'error');
    }
  }

  return { status, installExample };
}
