import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, space, type ColorName } from '../../theme';

interface Props {
  percent: number;
  color: ColorName;
  accessibilityLabel: string;
  children: ReactNode;
}

const WIDTH = 232;
const STROKE_WIDTH = 12;
const CENTER = WIDTH / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
/** Clockwise from the top. The dial is open at the bottom. */
const END_ANGLE = (2 * Math.PI) / 3;
const HEIGHT = CENTER - RADIUS * Math.cos(END_ANGLE) + STROKE_WIDTH / 2;

function formatDialPoint(angle: number): string {
  return `${CENTER + RADIUS * Math.sin(angle)},${CENTER - RADIUS * Math.cos(angle)}`;
}

function buildArcPath(percent: number): string {
  const sweep = (2 * END_ANGLE * Math.min(percent, 100)) / 100;
  const largeArcFlag = sweep > Math.PI ? 1 : 0;
  const end = formatDialPoint(sweep - END_ANGLE);
  return `M${formatDialPoint(-END_ANGLE)}A${RADIUS},${RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

const ARC_PROPS = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;

export function ProgressDial({ percent, color, accessibilityLabel, children }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.dial}
    >
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path {...ARC_PROPS} d={buildArcPath(100)} stroke={colors.track} />
        {percent > 0 && <Path {...ARC_PROPS} d={buildArcPath(percent)} stroke={colors[color]} />}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: WIDTH,
    minHeight: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginTop: space.sm,
  },
});
