import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { colors, type ColorName } from '../theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** A decorative icon; the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 20, filled }: Props) {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={filled ? colors[color] : 'none'} size={size} />
    </View>
  );
}
