import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import type { Machine } from '../../../api/generated';
import { useMachine } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { isMachineOnline } from '../../../app/machines/isMachineOnline';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatTimeAgo, formatUptime } from '../../format';
import { MachineStatus } from '../machines/MachineStatus';
import { MachineMenu } from './MachineMenu';
import { RenameSheet } from './RenameSheet';
import { useRemoveMachine } from './useRemoveMachine';

function describeStatus(machine: Machine, now: Date): string {
  if (!isMachineOnline(machine, now)) {
    return `Offline · seen ${formatTimeAgo(machine.lastSeenAt, now)}`;
  }
  const uptimeSec = machine.summary?.uptimeSec ?? null;
  return uptimeSec === null ? 'Online' : `Online · up ${formatUptime(uptimeSec)}`;
}

export function MachineHeader({ machineId }: { machineId: string }) {
  const machine = useMachine(machineId);
  const now = useNow();
  const { removeMachine, isRemoving } = useRemoveMachine();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  if (!machine) return null;

  const isOnline = isMachineOnline(machine, now);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ScreenHeader
        title={machine.name}
        subtitle={<MachineStatus isOnline={isOnline} text={describeStatus(machine, now)} />}
        actions={
          <IconButton
            icon={Ellipsis}
            accessibilityLabel="Machine menu"
            busy={isRemoving}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      {openSheet === 'menu' && (
        <MachineMenu
          machine={machine}
          isOnline={isOnline}
          onRename={() => setOpenSheet('rename')}
          onRemove={() => void removeMachine(machine)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && <RenameSheet machine={machine} onClose={closeSheet} />}
    </>
  );
}
