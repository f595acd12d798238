import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '../components/Text';
import { colors, maxControlFontScale, space, type ColorName } from '../theme';
import { createScrubGesture } from './createScrubGesture';
import { createPlotScale, type PlotScale } from './geometry';
import { RunMarkers, type ChartMarker } from './RunMarkers';
import type { ChartPoint, ChartSeries } from './series';
import { SeriesPaths } from './SeriesPaths';
import { TimeAxis } from './TimeAxis';
import type { TimeTick } from './timeTicks';
import { useMeasuredWidth } from './useMeasuredWidth';

/** `point` is undefined when `time` lies in a gap. */
export interface ChartSelection {
  time: number;
  point: ChartPoint | undefined;
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  series: ChartSeries;
  markers: ChartMarker[];
  ticks: TimeTick[];
  color: ColorName;
  maxValue: number;
  formatAxisValue: (value: number) => string;
  selection: ChartSelection | undefined;
  onSelectTime: (time: number) => void;
  onPressMarker: (marker: ChartMarker) => void;
}

const PLOT_HEIGHT = 160;
export const CHART_HEIGHT = PLOT_HEIGHT + space.xl;

export function TimeChart({ series, maxValue, selection, ...props }: Props) {
  const { width, onLayout } = useMeasuredWidth();
  const { from, to } = series;
  // A stable scale spares SeriesPaths a render on each frame of a drag.
  const scale = useMemo(
    () => createPlotScale({ width, height: PLOT_HEIGHT, from, to, maxValue }),
    [width, from, to, maxValue],
  );
  const gridValues = [maxValue, maxValue / 2, 0];
  const gesture = createScrubGesture((x) => props.onSelectTime(scale.toTime(x)));

  return (
    <View style={styles.chart}>
      <View style={styles.plotColumn}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {width > 0 && <TimeAxis ticks={props.ticks} scale={scale} />}
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            accessibilityLabel={props.summary}
            onLayout={onLayout}
            style={styles.plot}
          >
            <Svg width={width} height={PLOT_HEIGHT}>
              {gridValues.map((value) => (
                <GridLine key={value} y={scale.toY(value)} width={width} />
              ))}
              <SeriesPaths series={series} scale={scale} color={props.color} />
              {selection && <Cursor selection={selection} scale={scale} />}
            </Svg>
          </View>
        </GestureDetector>
        {width > 0 && (
          <RunMarkers markers={props.markers} scale={scale} onPress={props.onPressMarker} />
        )}
      </View>
      <View aria-hidden style={styles.valueAxis}>
        {gridValues.map((value) => (
          <Text
            key={value}
            variant="micro"
            weight="regular"
            color="textMuted"
            maxFontSizeMultiplier={maxControlFontScale}
            tabular
          >
            {props.formatAxisValue(value)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function GridLine({ y, width }: { y: number; width: number }) {
  return <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} strokeDasharray="2 4" />;
}

function Cursor({ selection, scale }: { selection: ChartSelection; scale: PlotScale }) {
  const x = scale.toX(selection.time);
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={PLOT_HEIGHT} stroke={colors.accent} />
      {selection.point && (
        <Circle cx={x} cy={scale.toY(selection.point.mean)} r={4} fill={colors.accent} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm, height: CHART_HEIGHT },
  plotColumn: { flex: 1, minWidth: 0 },
  plot: { height: PLOT_HEIGHT },
  valueAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
});
