import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, space } from '../theme';
import { Card } from './Card';

const pulse = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ width, height }: { width?: DimensionValue; height: number }) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[styles.block, { width, height }, !isMotionReduced && pulse]} />;
}

/** Placeholder cards in the shape of a list row: an icon tile and two lines. */
export function SkeletonCards({ count = 4, height }: { count?: number; height?: number }) {
  return (
    <View accessible accessibilityLabel="Loading" aria-busy style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <Skeleton width={42} height={42} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="80%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.button, backgroundColor: colors.surfaceRaised },
  list: { gap: space.md },
  card: { flexDirection: 'row', gap: space.md },
  lines: { flex: 1, gap: space.sm, paddingTop: space.xs },
});
