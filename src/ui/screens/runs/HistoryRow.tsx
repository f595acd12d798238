import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Run } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useSession } from '../../../app/hooks/useSession';
import { useUser } from '../../../app/hooks/useUser';
import { preloadRun } from '../../../app/runs/runActions';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatClock, formatDay, joinDetails } from '../../format';
import { colors, space } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import {
  describeMissedCause,
  describeRunResult,
  describeRunSource,
  formatRunDuration,
} from './describeRun';
import { describeRunStatus } from './runStatus';
import { useRunClock } from './useRunClock';

/** A script's conclusion or error is usually the last thing it prints. */
function getLastLine(output: string): string {
  const text = output.trimEnd();
  return text.slice(text.lastIndexOf('\n') + 1).trim();
}

interface Props {
  run: Run;
  isFirstOfDay: boolean;
}

export const HistoryRow = memo(function HistoryRow({ run, isFirstOfDay }: Props) {
  const navigation = useNavigation();
  const session = useSession();
  const user = useUser();
  const now = useRunClock(run);
  const is24Hour = useIs24Hour();
  const isNarrow = useIsNarrow('listRow');
  const { color, icon } = describeRunStatus(run);
  const result = describeRunResult(run);
  const details = joinDetails(describeMissedCause(run), describeRunSource(run, user?.id));
  const duration = formatRunDuration(run, now);
  const clock = formatClock(run.createdAt, is24Hour);
  const lastLine = getLastLine(run.output);

  function openRun() {
    preloadRun(session, run);
    navigation.navigate('Run', { machineId: run.machineId, runId: run.id });
  }

  return (
    <View style={styles.container}>
      {isFirstOfDay && <SectionTitle title={formatDay(run.createdAt, now)} />}
      <Card
        accessibilityLabel={`${run.scriptName}, ${joinDetails(result, details, duration, clock)}`}
        onPress={openRun}
        style={styles.card}
      >
        {!isNarrow && <IconTile tinted icon={icon} color={color} size={36} />}
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text weight="semibold" numberOfLines={2} style={styles.leading}>
              {run.scriptName}
            </Text>
            <Text variant="caption" color="textMuted" tabular>
              {clock}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="textMuted" style={styles.leading}>
              <Text variant="caption" weight="semibold" color={color}>
                {result}
              </Text>
              {` · ${details}`}
            </Text>
            <Text variant="caption" color="textMuted" tabular>
              {duration}
            </Text>
          </View>
          {lastLine !== '' && (
            <Text
              mono
              variant="micro"
              weight="regular"
              color="textMuted"
              numberOfLines={1}
              style={styles.output}
            >
              {lastLine}
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: space.sm },
  card: { flexDirection: 'row', gap: space.md, padding: space.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  leading: { flex: 1 },
  output: {
    overflow: 'hidden',
    marginTop: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs + 1,
    borderRadius: 6,
    backgroundColor: colors.background,
  },
});
