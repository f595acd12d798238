import { StyleSheet, View } from 'react-native';

import type { Run } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { isRunActive } from '../../../app/runs/runState';
import { isTimeZoneSupported, readWallClock } from '../../../app/scripts/wallClock';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatClock, formatDayAndClock, formatTimeOfDay, joinDetails } from '../../format';
import { space } from '../../theme';
import { explainRun, formatRunDuration } from './describeRun';
import { describeRunStatus } from './runStatus';
import { RunTimeline } from './RunTimeline';
import { useRunClock } from './useRunClock';

function describeOutcome(run: Run, now: Date, is24Hour: boolean): string {
  const duration = formatRunDuration(run, now);
  if (isRunActive(run)) return duration ? `For ${duration}` : 'Not started yet';
  if (run.missedCount > 1 && run.scheduledFor)
    return `${run.missedCount} times, the first: ${formatDayAndClock(run.scheduledFor, now, is24Hour)}`;
  if (!duration) return 'Never started';
  return run.exitCode === null
    ? `Ran for ${duration}`
    : joinDetails(`Exit code ${run.exitCode}`, `took ${duration}`);
}

/** Explains why the timeline of a scheduled run differs from the time in the script's settings. */
function describeMachineClock(
  { scheduledFor }: Run,
  timeZone: string | undefined,
  is24Hour: boolean,
): string | null {
  if (!scheduledFor || !timeZone || !isTimeZoneSupported(timeZone)) return null;
  const { timeOfDay } = readWallClock(new Date(scheduledFor), timeZone);
  const machineClock = formatTimeOfDay(timeOfDay, is24Hour);
  if (machineClock === formatClock(scheduledFor, is24Hour)) return null;
  return `Shown in your time. It was due at ${machineClock} on the computer.`;
}

export function RunSummaryCard({ run, machineName }: { run: Run; machineName: string }) {
  const is24Hour = useIs24Hour();
  const timeZone = useMachineValue(run.machineId, (machine) => machine.timeZone);
  const clockNote = describeMachineClock(run, timeZone, is24Hour);
  const now = useRunClock(run);
  const { label, color, icon } = describeRunStatus(run);
  useAnnouncement(label);
  const explanation = explainRun(run, machineName, is24Hour);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile tinted icon={icon} color={color} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {label}
          </Text>
          <Text variant="caption" color="textMuted" tabular>
            {describeOutcome(run, now, is24Hour)}
          </Text>
        </View>
      </View>
      {explanation !== null && <Text>{explanation}</Text>}
      {run.source === 'catch_up' && run.scheduledFor !== null && (
        <Text>{`Makes up for a missed run: ${formatDayAndClock(run.scheduledFor, now, is24Hour)}.`}</Text>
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
