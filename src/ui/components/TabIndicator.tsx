import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { Animated, StyleSheet, type LayoutRectangle } from 'react-native';
import { colors } from '../theme';

interface Props {
  /** The tab index, fractional during a swipe. */
  position: MaterialTopTabBarProps['position'];
  tabLayouts: LayoutRectangle[];
}

/** The native driver animates only transforms, so a bar of this width is scaled to each tab. */
const BASE_WIDTH = 100;

export function TabIndicator({ position, tabLayouts }: Props) {
  const interpolateTabs = (getValue: (layout: LayoutRectangle) => number) =>
    position.interpolate({
      inputRange: tabLayouts.map((_, index) => index),
      outputRange: tabLayouts.map(getValue),
      extrapolate: 'clamp',
    });
  const translateX = interpolateTabs(({ x, width }) => x + (width - BASE_WIDTH) / 2);
  const scaleX = interpolateTabs(({ width }) => width / BASE_WIDTH);

  return <Animated.View style={[styles.bar, { transform: [{ translateX }, { scaleX }] }]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    width: BASE_WIDTH,
    height: 3,
    backgroundColor: colors.accent,
  },
});
