import { useState } from 'react';

import type { Machine } from '../../../api/generated';
import { useSession } from '../../../app/hooks/useSession';
import { removeMachine } from '../../../app/machines/machineActions';
import { useFeedback, type Confirmation } from '../../components/feedback';
import { useErrorToast } from '../../components/useErrorToast';

function buildConfirmation({ role, name, ownerName }: Machine): Confirmation {
  if (role === 'guest') {
    return {
      title: `Leave ${name}?`,
      message: `It disappears from your list. To get it back, you need a new invite from ${ownerName}.`,
      confirmLabel: 'Leave',
      destructive: true,
    };
  }
  return {
    title: `Delete ${name}?`,
    message:
      'Its history, photos and shares are deleted for good. The scripts stay on the computer, which shows a new pairing code.',
    confirmLabel: 'Delete',
    destructive: true,
  };
}

/** Deletes or leaves a machine after a confirmation. Its routes then close by themselves. */
export function useRemoveMachine() {
  const session = useSession();
  const { confirm } = useFeedback();
  const runWithErrorToast = useErrorToast();
  const [isRemoving, setIsRemoving] = useState(false);

  async function confirmAndRemove(machine: Machine) {
    if (!(await confirm(buildConfirmation(machine)))) return;
    setIsRemoving(true);
    await runWithErrorToast(() => removeMachine(session, machine));
    setIsRemoving(false);
  }

  return { removeMachine: confirmAndRemove, isRemoving };
}
