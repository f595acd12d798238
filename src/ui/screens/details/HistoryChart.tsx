import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { Metric, MetricRange } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useResource } from '../../../app/hooks/useResource';
import { metricHistoryResource } from '../../../app/readings/metricHistoryResource';
import { CHART_HEIGHT } from '../../charts/TimeChart';
import { Card } from '../../components/Card';
import { RaisedButton } from '../../components/RaisedButton';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { buildHistorySeries, buildMarkers } from './buildSeries';
import { ChartCard } from './ChartCard';

interface Props {
  machineId: string;
  metric: Metric;
  range: MetricRange;
}

/** The height of a loaded ChartCard, so that the content under it does not jump. */
const CARD_HEIGHT = 340;

export function HistoryChart({ machineId, metric, range }: Props) {
  const params = { machineId, metric, range };
  const { data, error, refresh } = useResource(metricHistoryResource, params);
  const is24Hour = useIs24Hour();
  const chart = useMemo(
    () => data && { series: buildHistorySeries(data), markers: buildMarkers(data, is24Hour) },
    [data, is24Hour],
  );

  if (chart) return <ChartCard {...params} {...chart} />;
  if (!error) return <ChartSkeleton />;
  return (
    <Card style={[styles.card, styles.error]}>
      <Text variant="subheading">Could not load the chart</Text>
      <Text role="alert" color="textMuted" align="center">
        {getErrorMessage(error)}
      </Text>
      <RaisedButton size="compact" variant="secondary" label="Retry" onPress={refresh} />
    </Card>
  );
}

export function ChartSkeleton() {
  return (
    <Card accessibilityLabel="Loading" style={styles.card}>
      <Skeleton width={110} height={48} />
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton height={40} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, gap: space.lg },
  error: { alignItems: 'center', justifyContent: 'center' },
});
