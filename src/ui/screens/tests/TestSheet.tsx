import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import type { TestReport } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useIsMachineOnline, useMachineValue } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { useResourceValue } from '../../../app/hooks/useResource';
import { useSession } from '../../../app/hooks/useSession';
import { isRunActive } from '../../../app/runs/runState';
import { requestTestStop } from '../../../app/tests/testActions';
import { testsResource } from '../../../app/tests/testResources';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useErrorToast } from '../../components/useErrorToast';
import { formatDayAndClock } from '../../format';
import { space } from '../../theme';
import { describeFailure, WAITING_MESSAGE } from '../readings/describeFailure';
import { describeTestState } from './describeTest';
import { TEST_TYPES } from './testLabels';
import { TestProgress } from './TestProgress';

interface Props {
  /** Shown until the list of tests has a newer version of it. */
  initialTest: TestReport;
  onRunAgain: () => unknown;
  onClose: () => void;
}

/** The progress of a test, and then its report. Closing the sheet does not stop the test. */
export function TestSheet({ initialTest, onRunAgain, onClose }: Props) {
  const { id, machineId, type } = initialTest;
  const test =
    useResourceValue(testsResource, { machineId, type }, (page) =>
      page?.items.find((item) => item.id === id),
    ) ?? initialTest;
  const machine = useMachineValue(machineId, ({ name, role }) => ({ name, role }));
  const isOnline = useIsMachineOnline(machineId);
  const now = useNow();
  const is24Hour = useIs24Hour();
  if (!machine) return null;

  const hasFailed = test.state === 'failed' || test.state === 'expired';
  const footer = isRunActive(test) ? (
    <StopTestButton test={test} />
  ) : (
    <RaisedButton label="Run again" icon={RotateCw} onPress={onRunAgain} />
  );
  return (
    <Sheet
      title={TEST_TYPES[type].label}
      subtitle={`${machine.name} · ${formatDayAndClock(test.at, now, is24Hour)}`}
      footer={machine.role === 'owner' ? footer : undefined}
      onClose={onClose}
    >
      {test.state === 'queued' && !isOnline && <Banner rounded message={WAITING_MESSAGE} />}
      {hasFailed ? <TestFailure test={test} /> : <TestProgress test={test} />}
      <Text variant="caption" color="textMuted" align="center">
        {TEST_TYPES[type].method}
      </Text>
    </Sheet>
  );
}

function StopTestButton({ test }: { test: TestReport }) {
  const session = useSession();
  const runWithErrorToast = useErrorToast();
  return (
    <RaisedButton
      variant="secondary"
      label={test.state === 'running' ? 'Stop' : 'Cancel test'}
      icon={Square}
      busy={test.stopRequested}
      onPress={() => runWithErrorToast(() => requestTestStop(session, test.id))}
    />
  );
}

function TestFailure({ test }: { test: TestReport }) {
  const color = test.failure === 'cancelled' ? 'textMuted' : 'danger';
  return (
    <Card tone="inset" style={styles.failure}>
      <IconTile tinted icon={TriangleAlert} color={color} />
      <Text variant="subheading">{describeTestState(test)}</Text>
      <Text role="alert" color="textMuted" align="center">
        {describeFailure(test.failure)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
});
