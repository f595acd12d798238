import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '../theme';

export function StatusDot({ color }: { color: ColorName }) {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
