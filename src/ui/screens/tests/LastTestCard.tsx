import { StyleSheet, View } from 'react-native';

import type { TestReport, TestType } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { RaisedButton } from '../../components/RaisedButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDayAndClock } from '../../format';
import { space, touchTarget } from '../../theme';
import { StatRow } from '../readings/StatRow';
import { describeTestState, listTestStats, summarizeTest } from './describeTest';
import { TEST_TYPES } from './testLabels';

interface Props {
  type: TestType;
  /** Undefined when no test of this type has ended yet. */
  test: TestReport | undefined;
  now: Date;
  /** Absent for a guest. */
  onStart?: () => Promise<void>;
  onShow: (test: TestReport) => void;
}

export function LastTestCard({ type, test, now, onStart, onShow }: Props) {
  const is24Hour = useIs24Hour();
  const { label, icon, method } = TEST_TYPES[type];
  const hasStats = test?.state === 'succeeded' && type !== 'stress';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {test ? (
          <Touchable
            accessibilityLabel={`Last report: ${summarizeTest(test)}`}
            onPress={() => onShow(test)}
            style={styles.texts}
          >
            <Lines
              title={hasStats ? describeTestState(test) : summarizeTest(test)}
              caption={formatDayAndClock(test.at, now, is24Hour)}
            />
          </Touchable>
        ) : (
          <View style={styles.texts}>
            <Lines title="No report yet" caption={method} />
          </View>
        )}
        {onStart && (
          <RaisedButton
            size="compact"
            variant="secondary"
            label="Start"
            accessibilityLabel={`Start ${label}`}
            icon={icon}
            onPress={onStart}
          />
        )}
      </View>
      {hasStats && (
        <>
          <Divider />
          <StatRow stats={listTestStats(test)} />
          <Text variant="caption" color="textMuted">
            {method}
          </Text>
        </>
      )}
    </Card>
  );
}

function Lines({ title, caption }: { title: string; caption: string }) {
  return (
    <>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, justifyContent: 'center', minHeight: touchTarget },
});
