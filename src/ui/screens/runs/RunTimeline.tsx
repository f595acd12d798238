import { StyleSheet, View } from 'react-native';

import type { Run } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import { formatClockWithSeconds, MISSING_VALUE } from '../../format';
import { maxControlFontScale, space } from '../../theme';
import { describeRunStatus } from './runStatus';

/** Only a run requested from a phone passes through the server's queue. */
function listSteps(run: Run): { label: string; at: string | null }[] {
  const queueSteps = [
    { label: 'Queued', at: run.createdAt },
    { label: 'Sent', at: run.sentAt },
  ];
  const scheduleSteps = run.scheduledFor ? [{ label: 'Due', at: run.scheduledFor }] : [];
  return [
    ...(run.source === 'phone' ? queueSteps : scheduleSteps),
    { label: 'Started', at: run.startedAt },
    { label: run.state === 'succeeded' || !run.finishedAt ? 'Done' : 'Ended', at: run.finishedAt },
  ];
}

export function RunTimeline({ run }: { run: Run }) {
  const is24Hour = useIs24Hour();
  const { color } = describeRunStatus(run);
  return (
    <View style={styles.steps}>
      {listSteps(run).map(({ label, at }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${at ? formatClockWithSeconds(at, is24Hour) : 'not reached'}`}
          style={styles.step}
        >
          <MeterBar percent={at ? 100 : 0} color={color} height={4} />
          <View>
            <Text
              variant="caption"
              weight="semibold"
              color={at ? 'text' : 'textMuted'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={maxControlFontScale}
            >
              {label}
            </Text>
            <Text
              variant="micro"
              weight="regular"
              color="textMuted"
              align="center"
              tabular
              maxFontSizeMultiplier={maxControlFontScale}
              style={styles.time}
            >
              {at ? formatClockWithSeconds(at, is24Hour) : MISSING_VALUE}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, gap: space.xs + 2 },
  // On a narrow phone, AM or PM wraps before it touches the next step's time.
  time: { paddingHorizontal: space.xs / 2 },
});
