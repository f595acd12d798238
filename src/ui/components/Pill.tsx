import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { getTint, radius, space, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
  busy?: boolean;
}

const ICON_SIZE = 13;

export function Pill({ label, color = 'textMuted', icon, busy }: Props) {
  return (
    <View style={[styles.pill, { backgroundColor: getTint(color) }]}>
      {busy && <Spinner color={color} size={ICON_SIZE} />}
      {!busy && icon && <Icon icon={icon} color={color} size={ICON_SIZE} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        tabular
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: space.xs + 1,
    paddingHorizontal: space.sm + 1,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
