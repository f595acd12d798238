import Activity from 'lucide-react-native/icons/activity';
import Cpu from 'lucide-react-native/icons/cpu';
import Database from 'lucide-react-native/icons/database';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useResourceStatus, useResourceValue } from '../../../app/hooks/useResource';
import { snapshotResource } from '../../../app/readings/snapshotResource';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { NoViewPermission } from '../machine/NoViewPermission';

interface Props {
  machineId: string;
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the machine has a snapshot, and otherwise says why it has none. */
export function ReadingsGate({ machineId, ...props }: Props) {
  const canView = useMachineValue(machineId, ({ permissions }) => permissions.canView);
  if (canView === undefined) return null;
  if (!canView) return <NoViewPermission machineId={machineId} subject="readings" />;
  return <SnapshotGate machineId={machineId} {...props} />;
}

function SnapshotGate({ machineId, skeleton, children }: Props) {
  const { error, refresh } = useResourceStatus(snapshotResource, { machineId });
  const hasSnapshot = useResourceValue(snapshotResource, { machineId }, (snapshot) =>
    snapshot === undefined ? undefined : snapshot !== null,
  );

  if (hasSnapshot) return children;
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refresh} />;
  if (hasSnapshot === undefined) return skeleton;
  return (
    <EmptyState
      title="No readings yet"
      message="They appear as soon as Hostdeck on the computer connects."
      icons={[Activity, Cpu, MemoryStick, Database]}
      action={{ label: 'Check again', icon: RotateCw, onPress: refresh }}
    />
  );
}
