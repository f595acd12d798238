import { StyleSheet, View } from 'react-native';

import type { Run } from '../../../api/generated';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { isRunActive } from '../../../app/runs/runState';
import { isTimeZoneSupported, readWallClock } from '../../../app/scripts/wallClock';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatClock, formatDayAndClock, joinDetails } from '../../format';
import { space } from '../../theme';
import { explainRun, formatRunDuration } from './describeRun';
import { describeRunStatus } from './runStatus';
import { RunTimeline } from './RunTimeline';
import { useRunClock } from './useRunClock';

function describeOutcome(run: Run, now: Date): string {
  const duration = formatRunDuration(run, now);
  if (isRunActive(run)) return duration ? `For ${duration}` : 'Not started yet';
  if (run.missedCount > 1 && run.scheduledFor)
    return `${run.missedCount} times, the first: ${formatDayAndClock(run.scheduledFor, now)}`;
  if (!duration) return 'Never started';
  return run.exitCode === null
    ? `Ran for ${duration}`
    : joinDetails(`Exit code ${run.exitCode}`, `took ${duration}`);
}

/** Explains why the timeline of a scheduled run differs from the time in the script's settings. */
function describeMachineClock({ scheduledFor }: Run, timeZone: string | undefined): string | null {
  if (!scheduledFor || !timeZone || !isTimeZoneSupported(timeZone)) return null;
  const { timeOfDay } = readWallClock(new Date(scheduledFor), timeZone);
  if (timeOfDay === formatClock(scheduledFor)) return null;
  return `Your time; due at ${timeOfDay} on the computer.`;
}

export function RunSummaryCard({ run, machineName }: { run: Run; machineName: string }) {
  const clockNote = describeMachineClock(
    run,
    useMachineValue(run.machineId, ({ timeZone }) => timeZone),
  );
  const now = useRunClock(run);
  const { label, color, icon } = describeRunStatus(run);
  const explanation = explainRun(run, machineName);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile tinted icon={icon} color={color} />
        <View style={styles.texts}>
          <Text role="heading" aria-live="polite" variant="heading">
            {label}
          </Text>
          <Text variant="caption" color="textMuted" tabular>
            {describeOutcome(run, now)}
          </Text>
        </View>
      </View>
      {explanation !== null && <Text>{explanation}</Text>}
      {run.source === 'catch_up' && run.scheduledFor !== null && (
        <Text>{`Makes up for a missed run: ${formatDayAndClock(run.scheduledFor, now)}.`}</Text>
      )}
      <RunTimeline run={run} />
      {clockNote !== null && (
        <Text variant="caption" color="textMuted" align="center">
          {clockNote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
