import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Machine } from '../../../api/generated';
import { useSession } from '../../../app/hooks/useSession';
import { openPanel } from '../../../app/machines/machineActions';
import { Divider } from '../../components/Divider';
import { useFeedback } from '../../components/feedback';
import { LinkRow } from '../../components/rows/LinkRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { useErrorToast } from '../../components/useErrorToast';

const PANELS = [
  { panel: 'activity_monitor', label: 'Activity Monitor', icon: Activity },
  { panel: 'storage_settings', label: 'Storage settings', icon: HardDrive },
  { panel: 'system_settings', label: 'System Settings', icon: Settings },
] as const;

interface Props {
  machine: Machine;
  isOnline: boolean;
  /** Must replace this menu. */
  onRename: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MachineMenu({ machine, isOnline, onRename, onRemove, onClose }: Props) {
  const navigation = useNavigation();
  const session = useSession();
  const { showToast } = useFeedback();
  const runWithErrorToast = useErrorToast();
  const isOwner = machine.role === 'owner';

  async function openOnComputer({ panel, label }: (typeof PANELS)[number]) {
    await openPanel(session, machine.id, panel);
    showToast(`Opening ${label} on ${machine.name}`);
    onClose();
  }

  return (
    <Sheet
      title={machine.name}
      subtitle={
        isOwner
          ? `${machine.osName} · Hostdeck ${machine.agentVersion}`
          : `Shared by ${machine.ownerName}`
      }
      onClose={onClose}
    >
      {isOwner && (
        <>
          <View>
            <LinkRow
              icon={Users}
              label="Sharing"
              onPress={() => {
                onClose();
                navigation.navigate('Sharing', { machineId: machine.id });
              }}
            />
            <LinkRow icon={Pencil} label="Rename" onPress={onRename} />
          </View>
          <Divider />
          <View>
            <SectionTitle
              title="Open on the computer"
              detail={isOnline ? undefined : 'Needs it online'}
            />
            {PANELS.map((item) => (
              <LinkRow
                key={item.panel}
                icon={item.icon}
                label={item.label}
                trailingIcon={null}
                disabled={!isOnline}
                onPress={() => runWithErrorToast(() => openOnComputer(item))}
              />
            ))}
          </View>
          <Divider />
        </>
      )}
      <LinkRow
        destructive
        icon={isOwner ? Trash : LogOut}
        label={isOwner ? 'Delete machine' : 'Leave machine'}
        trailingIcon={null}
        onPress={() => {
          onClose();
          onRemove();
        }}
      />
    </Sheet>
  );
}
