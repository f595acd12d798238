import { startTransition, useActionState, useOptimistic } from 'react';

import type { AlertRule } from '../../../api/generated';
import { saveAlertRule } from '../../../app/alerts/alertSettingsActions';
import { useSession } from '../../../app/hooks/useSession';
import { useErrorToast } from '../../components/useErrorToast';

/** Shows each change at once, and returns to `savedRule` when its save fails. */
export function useAlertRuleEditor(savedRule: AlertRule) {
  const session = useSession();
  const runWithErrorToast = useErrorToast();
  const [rule, showRule] = useOptimistic(savedRule);
  // React runs these actions one after another, so quick changes reach the server in order.
  const [, enqueueSave] = useActionState<void, AlertRule>(
    (_, nextRule) => runWithErrorToast(() => saveAlertRule(session, nextRule)),
    undefined,
  );

  function changeRule(changes: Partial<AlertRule>) {
    const nextRule = { ...rule, ...changes };
    startTransition(() => {
      showRule(nextRule);
      enqueueSave(nextRule);
    });
  }

  return { rule, changeRule };
}
