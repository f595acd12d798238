import { useRef } from 'react';

import { useSessionEvent } from '../../../app/hooks/useSession';
import { useUser } from '../../../app/hooks/useUser';
import { isRunActive } from '../../../app/runs/runState';
import { useFeedback } from '../../components/feedback';
import { describeRunResult } from './describeRun';

/** Announces the end of each run that the user started, on whichever screen is open. */
export function RunResultListener() {
  const user = useUser();
  const { showToast } = useFeedback();
  // A result can arrive both as a response and as a socket event.
  const announcedRunIds = useRef(new Set<string>());

  useSessionEvent(({ run }) => {
    if (
      !run ||
      run.requestedBy !== user?.id ||
      isRunActive(run) ||
      announcedRunIds.current.has(run.id)
    )
      return;
    announcedRunIds.current.add(run.id);
    const message = `${run.scriptName}: ${describeRunResult(run).toLowerCase()}`;
    if (run.state === 'succeeded') showToast(message);
    else
      showToast(
        message,
        run.endReason === 'stopped' || run.endReason === 'cancelled' ? 'info' : 'error',
      );
  });

  return null;
}
