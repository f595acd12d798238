import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Metric, Snapshot } from '../../../api/generated';
import { useNow } from '../../../app/hooks/useNow';
import { useRecentSnapshots } from '../../../app/readings/useRecentSnapshots';
import type { ChartRange } from '../../charts/timeTicks';
import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { space } from '../../theme';
import { buildLiveSeries } from './buildSeries';
import { ChartCard } from './ChartCard';
import { HistoryChart } from './HistoryChart';
import { METRICS, RANGE_OPTIONS } from './metricLabels';

interface Props {
  machineId: string;
  metrics: Metric[];
  initialMetric: Metric | undefined;
}

/** The range and metric pickers with the chart that they select. */
export function MetricCharts({ machineId, metrics, initialMetric }: Props) {
  const [range, setRange] = useState<ChartRange>('hour');
  const [chosenMetric, setChosenMetric] = useState(initialMetric);
  // Collected in every range, so that Live has a line as soon as it is chosen.
  const snapshots = useRecentSnapshots(machineId);
  const metric = metrics.find((candidate) => candidate === chosenMetric) ?? metrics[0];
  if (!metric) return null;

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Time range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      {range === 'live' ? (
        <LiveChart key={metric} machineId={machineId} metric={metric} snapshots={snapshots} />
      ) : (
        <HistoryChart key={metric + range} machineId={machineId} metric={metric} range={range} />
      )}
      {metrics.length > 1 && (
        <View style={styles.chips}>
          {metrics.map((option) => (
            <Chip
              key={option}
              label={METRICS[option].label}
              selected={option === metric}
              onPress={() => setChosenMetric(option)}
            />
          ))}
        </View>
      )}
    </>
  );
}

interface LiveChartProps {
  machineId: string;
  metric: Metric;
  snapshots: Snapshot[];
}

function LiveChart({ machineId, metric, snapshots }: LiveChartProps) {
  const series = buildLiveSeries(snapshots, metric, useNow());
  return (
    <ChartCard machineId={machineId} metric={metric} range="live" series={series} markers={[]} />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
