import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '../theme';

interface Props {
  /** 0 to 100; null draws the empty track. */
  percent: number | null;
  color: ColorName;
  height?: number;
}

export function MeterBar({ percent, color, height = 6 }: Props) {
  const filledPercent = Math.min(100, Math.max(0, percent ?? 0));
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${filledPercent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.pill },
});
