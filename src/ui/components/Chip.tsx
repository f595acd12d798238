import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radius, space, touchTarget } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

const CHIP_HEIGHT = 34;
const VERTICAL_HIT_SLOP = (touchTarget - CHIP_HEIGHT) / 2;

export function Chip({ label, selected, onPress, icon, accessibilityLabel }: Props) {
  const color = selected ? 'accent' : 'textMuted';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-selected={selected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={15} />}
      <Text
        variant="caption"
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs + 2,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.accent },
  label: { flexShrink: 1 },
});
