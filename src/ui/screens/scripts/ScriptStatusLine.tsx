import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import type { Script } from '../../../api/generated';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { isRunActive } from '../../../app/runs/runState';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeUntil, joinDetails } from '../../format';
import { cardPadding, space, touchTarget } from '../../theme';
import { summarizeRun } from '../runs/describeRun';
import { RunStatusPill } from '../runs/RunStatusPill';
import { useRunClock } from '../runs/useRunClock';

/** The settings state that matters more than the next run, if there is one. */
function getSettingsNotice(script: Script, machineName: string | undefined) {
  if (script.appliedRevision < script.revision) {
    return { label: `Waiting for ${machineName}`, icon: Hourglass, color: 'accent' } as const;
  }
  if (script.enabled || script.trigger === 'manual') return null;
  return {
    label: script.trigger === 'time' ? 'Schedule off' : 'Trigger off',
    icon: Pause,
    color: 'textMuted',
  } as const;
}

function describeOutlook({ lastRun, nextRunAt }: Script, now: Date): string | null {
  if (lastRun && isRunActive(lastRun))
    return lastRun.state === 'running' ? 'View output' : 'View run';
  if (!nextRunAt) return null;
  return new Date(nextRunAt) > now ? `Next ${formatTimeUntil(nextRunAt, now)}` : 'Due now';
}

/** The lower line of a script's card: its last run, which it opens, and what comes next. */
export function ScriptStatusLine({ script }: { script: Script }) {
  const { lastRun, machineId } = script;
  const navigation = useNavigation();
  const now = useRunClock(lastRun);
  const machineName = useMachineValue(machineId, ({ name }) => name);
  const notice = getSettingsNotice(script, machineName);
  const outlook = notice ? null : describeOutlook(script, now);
  const summary = lastRun ? summarizeRun(lastRun, now) : 'Never run';

  const content = (
    <>
      {lastRun && <RunStatusPill run={lastRun} label={summary} />}
      {notice && <Pill {...notice} />}
      {!lastRun && (
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      )}
      {outlook !== null && (
        <Text variant="caption" color="textMuted" tabular>
          {outlook}
        </Text>
      )}
    </>
  );

  if (!lastRun) {
    return (
      <View accessible style={styles.line}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={`Last run of ${script.name}: ${joinDetails(summary, notice?.label, outlook)}`}
      onPress={() => navigation.navigate('Run', { machineId, runId: lastRun.id })}
      style={styles.line}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs + 2,
    minHeight: touchTarget - space.xs,
    paddingHorizontal: cardPadding,
    paddingVertical: space.sm + 2,
  },
});
