import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { getTint, radius, screenMargin, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  notice: { color: 'accent', icon: Info },
  danger: { color: 'danger', icon: CircleAlert },
  info: { color: 'running', icon: Info },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
  /** Inside content; otherwise the banner spans the screen. */
  rounded?: boolean;
}

export function Banner({ message, tone = 'notice', icon, action, rounded }: Props) {
  const { color, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, rounded && styles.rounded, { backgroundColor: getTint(color) }]}>
      <Icon icon={icon ?? toneIcon} color={color} size={16} />
      <Text role="alert" variant="caption" weight="semibold" color={color} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} color="text" onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: screenMargin,
  },
  rounded: { paddingHorizontal: space.md, borderRadius: radius.button },
  message: { flex: 1, paddingVertical: space.sm + 2 },
});
