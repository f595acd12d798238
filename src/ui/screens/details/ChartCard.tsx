import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Metric } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useIsMachineOnline } from '../../../app/hooks/useMachine';
import { readMetric } from '../../../app/readings/metrics';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { roundUpAxisMaximum } from '../../charts/geometry';
import type { ChartMarker } from '../../charts/RunMarkers';
import { findNearest, summarizePoints, type ChartSeries } from '../../charts/series';
import { TimeChart, type ChartSelection } from '../../charts/TimeChart';
import { buildTimeTicks, type ChartRange } from '../../charts/timeTicks';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { formatReading } from '../../format';
import { space } from '../../theme';
import { StatRow } from '../readings/StatRow';
import { ChartHeadline } from './ChartHeadline';
import { describeSelection, summarizeChart } from './describeChart';
import { METRICS, RANGE_PHRASES } from './metricLabels';

interface Props {
  machineId: string;
  metric: Metric;
  range: ChartRange;
  series: ChartSeries;
  markers: ChartMarker[];
}

/** How near, as a share of the chart's width, a drag must come to a run to offer it. */
const MARKER_TOLERANCE = 0.025;

/** Snaps `time` to the nearest point. A time that has scrolled out of the chart selects nothing. */
function resolveSelection(series: ChartSeries, time: number | null): ChartSelection | undefined {
  if (time === null || time < series.from) return undefined;
  const point = findNearest(series.points, time, series.maxGapMs);
  return { time: point?.time ?? time, point };
}

export function ChartCard({ machineId, metric, range, series, markers }: Props) {
  const is24Hour = useIs24Hour();
  const chart = { metric, range, series, is24Hour };
  const navigation = useNavigation();
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  const latestValue = useSnapshotValue(machineId, (snapshot) => readMetric(snapshot, metric));
  const latestLabel = useIsMachineOnline(machineId) ? 'Now' : 'Last reading';

  const { label, color, toQuantity, maxValue } = METRICS[metric];
  const { average, peak } = summarizePoints(series.points);
  const selection = resolveSelection(series, selectedTime);
  const shownValue = (selection ? selection.point?.mean : latestValue) ?? null;
  const markerToleranceMs = (series.to - series.from) * MARKER_TOLERANCE;
  const formatValue = (value: number | null) => formatReading(value, toQuantity);
  const openRun = ({ runId }: ChartMarker) => navigation.navigate('Run', { machineId, runId });

  return (
    <Card style={styles.card}>
      <ChartHeadline
        quantity={shownValue === null ? null : toQuantity(shownValue)}
        caption={selection ? describeSelection(chart, selection) : `${label} · ${latestLabel}`}
        marker={selection && findNearest(markers, selection.time, markerToleranceMs)}
        onPressMarker={openRun}
      />
      <View>
        <TimeChart
          summary={summarizeChart(chart, markers.length)}
          series={series}
          markers={markers}
          ticks={buildTimeTicks(range, series, is24Hour)}
          color={color}
          maxValue={maxValue ?? roundUpAxisMaximum(peak ?? 0)}
          formatAxisValue={(value) => (value === 0 ? '0' : formatValue(value))}
          selection={selection}
          onSelectTime={setSelectedTime}
          onPressMarker={openRun}
        />
        {series.points.length === 0 && (
          <Text color="textMuted" align="center" style={styles.emptyMessage}>
            No readings {RANGE_PHRASES[range]}
          </Text>
        )}
      </View>
      <Divider />
      <StatRow
        stats={[
          { label: 'Average', value: formatValue(average) },
          { label: 'Peak', value: formatValue(peak) },
          { label: latestLabel, value: formatValue(latestValue ?? null) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  emptyMessage: { position: 'absolute', top: '16%', left: 0, right: 2 * space.xl },
});
