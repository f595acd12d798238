import { useNavigation } from '@react-navigation/native';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Machine } from '../../../api/generated';
import { useMachine } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { isMachineOnline } from '../../../app/machines/isMachineOnline';
import { canUseVnc } from '../../../app/shortcuts/vnc';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { RaisedButton } from '../../components/RaisedButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeAgo } from '../../format';
import { pressedOpacity, space, touchTarget } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import type { Shortcuts } from '../shortcuts/useShortcuts';
import { AddressChips } from './AddressChips';
import { BatteryPill, GuestPill } from './MachinePills';
import { MachineStatus } from './MachineStatus';
import { SummaryMeters } from './SummaryMeters';

const KINDS = {
  desktop: { label: 'Desktop', icon: Monitor },
  laptop: { label: 'Laptop', icon: Laptop },
} as const;

interface Props {
  machineId: string;
  shortcuts: Shortcuts;
}

function Accessory({ machine, shortcuts }: { machine: Machine; shortcuts: Shortcuts }) {
  if (machine.role === 'guest') return <GuestPill permissions={machine.permissions} />;
  if (!canUseVnc(machine)) return null;
  return (
    <RaisedButton
      size="compact"
      variant="utility"
      icon={ScreenShare}
      label="VNC"
      accessibilityLabel={`Open VNC to ${machine.name}`}
      onPress={() => shortcuts.openVnc(machine)}
    />
  );
}

export function MachineCard({ machineId, shortcuts }: Props) {
  const navigation = useNavigation();
  const machine = useMachine(machineId);
  const now = useNow();
  const isNarrow = useIsNarrow('machineCard');
  if (!machine) return null;

  const { name, summary, role, permissions } = machine;
  const kind = KINDS[machine.kind];
  const isOnline = isMachineOnline(machine, now);
  const presence = isOnline ? 'Online now' : `Seen ${formatTimeAgo(machine.lastSeenAt, now)}`;
  const hasAccessory = role === 'guest' || canUseVnc(machine);
  const battery = isOnline && summary && <BatteryPill summary={summary} />;
  const openMachine = () => navigation.navigate('Machine', { machineId });

  return (
    // The whole card opens the machine. Screen readers use the heading, so that they can still
    // reach the buttons inside the card.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openMachine}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Touchable
            accessibilityLabel={`${name}, ${kind.label}, ${presence}`}
            onPress={openMachine}
            style={styles.heading}
          >
            {!isNarrow && <IconTile icon={kind.icon} color={isOnline ? 'accent' : 'textMuted'} />}
            <View style={styles.titles}>
              <Text variant="subheading" numberOfLines={2}>
                {name}
              </Text>
              <MachineStatus isOnline={isOnline} text={`${kind.label} · ${presence}`} />
            </View>
          </Touchable>
          <View>
            {hasAccessory ? <Accessory machine={machine} shortcuts={shortcuts} /> : battery}
          </View>
        </View>
        {permissions.canView ? (
          <AddressChips machine={machine} isDimmed={!isOnline} shortcuts={shortcuts} />
        ) : (
          <Text variant="caption" color="textMuted">
            {machine.ownerName} has not shared its addresses or readings.
          </Text>
        )}
        {isOnline && summary && <SummaryMeters summary={summary} showsBattery={hasAccessory} />}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: pressedOpacity },
  card: { gap: space.sm + 2, paddingTop: space.sm + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
  },
  titles: { flex: 1 },
});
