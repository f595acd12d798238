import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, getTint, radius, type ColorName } from '../theme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  tinted?: boolean;
  size?: number;
}

export function IconTile({ icon, color = 'accent', tinted, size = 42 }: Props) {
  const backgroundColor = tinted ? getTint(color) : colors.surfaceRaised;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
});
