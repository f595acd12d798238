import Copy from 'lucide-react-native/icons/copy';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import type { Machine } from '../../../api/generated';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { space } from '../../theme';

const PROBLEMS = {
  other_network: {
    icon: WifiOff,
    title: 'You’re on another network',
    message: 'Join the computer’s Wi-Fi, or connect to its network over a VPN and open anyway.',
  },
  machine_offline: {
    icon: MonitorOff,
    title: 'This machine is offline',
    message: 'It may be asleep or shut down, so it will probably not answer.',
  },
  sharing_off: {
    icon: ScreenShareOff,
    title: 'Screen sharing is off',
    message: 'Turn it on at the computer, in System Settings under General, Sharing.',
  },
  no_app: {
    icon: Smartphone,
    title: 'No VNC app on this phone',
    message: 'Install a VNC viewer and try again, or copy the address and paste it into one.',
  },
} as const;

export type VncProblem = keyof typeof PROBLEMS;

interface Props {
  machine: Machine;
  problem: VncProblem;
  onOpenAnyway: () => Promise<void>;
  onCopyAddress: () => void;
  onClose: () => void;
}

/** Says why a VNC connection did not open. */
export function VncSheet({ machine, problem, onOpenAnyway, onCopyAddress, onClose }: Props) {
  const { icon, title, message } = PROBLEMS[problem];
  const canOpenAnyway = problem !== 'no_app';

  return (
    <Sheet title={title} subtitle={`VNC to ${machine.name}`} onClose={onClose}>
      <View style={styles.explanation}>
        <IconTile icon={icon} color="warning" tinted />
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      </View>
      <Card tone="inset">
        <Text variant="micro" color="textMuted">
          LAN
        </Text>
        <Text mono selectable variant="subheading" weight="regular">
          {machine.lanIp}
        </Text>
      </Card>
      {canOpenAnyway && (
        <RaisedButton
          variant="utility"
          icon={ScreenShare}
          label="Open anyway"
          onPress={onOpenAnyway}
        />
      )}
      <RaisedButton
        variant={canOpenAnyway ? 'secondary' : 'primary'}
        icon={Copy}
        label="Copy address"
        onPress={onCopyAddress}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  message: { flex: 1 },
});
