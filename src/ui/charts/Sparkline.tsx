import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { ColorName } from '../theme';
import { createPlotScale } from './geometry';
import { buildSampledPoints } from './series';
import { SeriesPaths } from './SeriesPaths';
import { useMeasuredWidth } from './useMeasuredWidth';

interface Props {
  /** Oldest first. */
  percents: number[];
  /** The sample count that fills the width. A shorter list is drawn at the right edge. */
  capacity: number;
  color: ColorName;
}

const HEIGHT = 62;

export function Sparkline({ percents, capacity, color }: Props) {
  const { width, onLayout } = useMeasuredWidth();
  const bounds = { from: 1, to: capacity };
  const series = { ...bounds, maxGapMs: 1, points: buildSampledPoints(percents, capacity, 1) };
  const scale = createPlotScale({ ...bounds, width, height: HEIGHT, maxValue: 100 });
  return (
    <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <SeriesPaths series={series} scale={scale} color={color} />
        </Svg>
      )}
    </View>
  );
}
