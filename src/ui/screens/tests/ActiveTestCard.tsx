import { StyleSheet, View } from 'react-native';

import type { TestReport } from '../../../api/generated';
import { useResourceValue } from '../../../app/hooks/useResource';
import { latestTestResource, selectActiveTest } from '../../../app/tests/testResources';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import { formatPercent } from '../../format';
import { space } from '../../theme';
import { describeTestState } from './describeTest';
import { TEST_TYPES } from './testLabels';

interface Props {
  machineId: string;
  onPress: (test: TestReport) => void;
}

/** The machine's unfinished test, whoever started it. Renders nothing when there is none. */
export function ActiveTestCard({ machineId, onPress }: Props) {
  const test = useResourceValue(latestTestResource, { machineId }, selectActiveTest);
  if (!test) return null;

  const { label, icon, color } = TEST_TYPES[test.type];
  const title = `${label} in progress`;
  const state = describeTestState(test);
  return (
    <Card
      accessibilityLabel={`${title}: ${state}`}
      onPress={() => onPress(test)}
      style={styles.card}
    >
      <View style={styles.row}>
        <IconTile tinted icon={icon} color={color} />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {state}
          </Text>
        </View>
        <Text weight="bold" tabular>
          {formatPercent(test.progressPct)}
        </Text>
      </View>
      <MeterBar percent={test.progressPct} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
