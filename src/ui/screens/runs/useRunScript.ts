import { getErrorMessage } from '../../../api/errorMessages';
import type { Run, Script } from '../../../api/generated';
import { useSession } from '../../../app/hooks/useSession';
import { isMachineOnline } from '../../../app/machines/isMachineOnline';
import { machinesResource } from '../../../app/machines/machinesResource';
import { startRun } from '../../../app/runs/runActions';
import { COMMAND_EXPIRY_MINUTES } from '../../../app/runs/runState';
import { useFeedback } from '../../components/feedback';

/** Returns the action of every Run button. It resolves to undefined when no run was queued. */
export function useRunScript(): (script: Script) => Promise<Run | undefined> {
  const session = useSession();
  const { confirm, showToast } = useFeedback();

  return async (script) => {
    const machines = session.getResource(machinesResource, {}).store.getState().data;
    const machine = machines?.find(({ id }) => id === script.machineId);
    if (!machine) return undefined;
    const offlineNotice = isMachineOnline(machine, session.clock.now())
      ? null
      : `${machine.name} is offline. The run will wait ${COMMAND_EXPIRY_MINUTES} minutes.`;

    if (script.confirmBeforeRun) {
      const message = offlineNotice ?? `It starts on ${machine.name} right away.`;
      const isConfirmed = await confirm({
        title: `Run “${script.name}”?`,
        message,
        confirmLabel: 'Run',
      });
      if (!isConfirmed) return undefined;
    }

    try {
      const run = await startRun(session, script.id);
      if (offlineNotice) showToast(offlineNotice, 'info');
      return run;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return undefined;
    }
  };
}
