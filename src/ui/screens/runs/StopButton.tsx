import Square from 'lucide-react-native/icons/square';

import type { Run } from '../../../api/generated';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useSession } from '../../../app/hooks/useSession';
import { useUser } from '../../../app/hooks/useUser';
import { requestRunStop } from '../../../app/runs/runActions';
import { RaisedButton } from '../../components/RaisedButton';
import { useErrorToast } from '../../components/useErrorToast';

/** Disabled for a guest on another person's run. */
export function StopButton({ run, size }: { run: Run; size?: 'compact' }) {
  const session = useSession();
  const runWithErrorToast = useErrorToast();
  const user = useUser();
  const isOwner = useMachineValue(run.machineId, ({ role }) => role === 'owner');

  return (
    <RaisedButton
      label="Stop"
      accessibilityLabel={`Stop ${run.scriptName}`}
      icon={Square}
      variant="secondary"
      size={size}
      busy={run.stopRequested}
      disabled={!isOwner && run.requestedBy !== user?.id}
      onPress={() => runWithErrorToast(() => requestRunStop(session, run.id))}
    />
  );
}
