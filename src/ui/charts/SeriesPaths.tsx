import { memo, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, type ColorName } from '../theme';
import { buildAreaPath, buildLinePath, type PlotScale } from './geometry';
import { splitAtGaps, type ChartSeries } from './series';

interface Props {
  series: ChartSeries;
  scale: PlotScale;
  color: ColorName;
}

/** With more points, a thick line would merge into a band. */
const DENSE_POINT_COUNT = 100;

/** The line of the means, the fill under it, and the band that reaches up to the peaks. */
export const SeriesPaths = memo(function SeriesPaths({ series, scale, color }: Props) {
  const gradientId = useId();
  const lastPoint = series.points.at(-1);
  if (!lastPoint) return null;

  const segments = splitAtGaps(series);
  const paint = colors[color];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={paint} stopOpacity={0.35} />
          <Stop offset={1} stopColor={paint} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(segments, scale, 'baseline', 'mean')} fill={`url(#${gradientId})`} />
      <Path d={buildAreaPath(segments, scale, 'mean', 'peak')} fill={paint} fillOpacity={0.3} />
      <Path
        d={buildLinePath(segments, scale)}
        fill="none"
        stroke={paint}
        strokeWidth={series.points.length > DENSE_POINT_COUNT ? 1.25 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={scale.toX(lastPoint.time)} cy={scale.toY(lastPoint.mean)} r={3.5} fill={paint} />
    </>
  );
});
