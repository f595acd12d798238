import type { Metric } from '../../../api/generated';
import { useMachine, useMachineValue } from '../../../app/hooks/useMachine';
import { useSession } from '../../../app/hooks/useSession';
import { useCapabilities } from '../../../app/readings/useCapabilities';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { joinDetails } from '../../format';
import type { StackScreenProps } from '../../navigation/routes';
import { CurrentReadings } from '../readings/CurrentReadings';
import { ReadingsAgeBanner } from '../readings/ReadingsAgeBanner';
import { ReadingsGate } from '../readings/ReadingsGate';
import { TestSection } from '../tests/TestSection';
import { DETAIL_TOPICS, listAvailableMetrics, type DetailTopic } from './detailTopics';
import { ChartSkeleton } from './HistoryChart';
import { MetricCharts } from './MetricCharts';

export function DetailScreen({ route }: StackScreenProps<'Detail'>) {
  const { machineId, metric } = route.params;
  const topic = DETAIL_TOPICS[route.params.topic];
  const session = useSession();
  const subtitle = useMachineValue(machineId, (machine) =>
    joinDetails(machine.name, topic.describeHardware?.(machine)),
  );

  return (
    <Screen
      header={<ScreenHeader title={topic.title} subtitle={subtitle} />}
      banner={<OfflineBanner />}
      onRefresh={() => session.refreshMachine(machineId)}
    >
      <ReadingsGate machineId={machineId} skeleton={<ChartSkeleton />}>
        <ReadingsAgeBanner machineId={machineId} />
        <TopicCharts machineId={machineId} topic={topic} initialMetric={metric} />
        <TopicReadings machineId={machineId} topic={topic} />
        {topic.testType && <TestSection machineId={machineId} type={topic.testType} />}
      </ReadingsGate>
    </Screen>
  );
}

interface TopicProps {
  machineId: string;
  topic: DetailTopic;
}

function TopicCharts({ topic, ...props }: TopicProps & { initialMetric: Metric | undefined }) {
  const metrics = listAvailableMetrics(topic, useCapabilities(props.machineId));
  return <MetricCharts {...props} metrics={metrics} />;
}

function TopicReadings({ machineId, topic }: TopicProps) {
  const machine = useMachine(machineId);
  const snapshot = useSnapshotValue(machineId, (latest) => latest);
  if (!machine || !snapshot) return null;
  return (
    <CurrentReadings machineId={machineId}>
      <topic.Readings machine={machine} snapshot={snapshot} />
    </CurrentReadings>
  );
}
