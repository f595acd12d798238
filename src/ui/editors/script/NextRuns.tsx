import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ScriptSettings } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useNow } from '../../../app/hooks/useNow';
import { useResource } from '../../../app/hooks/useResource';
import { findClockChange } from '../../../app/scripts/findClockChange';
import { schedulePreviewResource } from '../../../app/scripts/schedulePreviewResource';
import { isTimeOfDay } from '../../../app/scripts/scriptDraft';
import { isTimeZoneSupported, readWallClock } from '../../../app/scripts/wallClock';
import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatDay, formatTimeOfDay, formatTimeUntil, joinDetails } from '../../format';
import { space, typography } from '../../theme';
import { explainClockChange } from './describeTimeZone';
import type { ScriptMachine } from './types';

const SKELETON_WIDTHS = ['55%', '70%', '62%'] as const;

/** Absent while the draft's time or weekdays are invalid. */
export function NextRuns({
  settings,
  machine,
}: {
  settings: ScriptSettings;
  machine: ScriptMachine;
}) {
  const { timeOfDay, weekdays, enabled } = settings;
  if (timeOfDay === null || !isTimeOfDay(timeOfDay) || !weekdays?.length) return null;
  const isPhoneTime = !isTimeZoneSupported(machine.timeZone);
  return (
    <View style={styles.section}>
      <SectionTitle
        title="Next runs"
        detail={joinDetails(!enabled && 'Once enabled', isPhoneTime && 'In your time')}
      />
      <RunPreview
        timeOfDay={timeOfDay}
        weekdays={weekdays.join(',')}
        timeZone={machine.timeZone}
        isPhoneTime={isPhoneTime}
      />
    </View>
  );
}

interface RunPreviewProps {
  timeOfDay: string;
  weekdays: string;
  timeZone: string;
  isPhoneTime: boolean;
}

function RunPreview({ isPhoneTime, ...schedule }: RunPreviewProps) {
  const { data, error, refresh } = useResource(schedulePreviewResource, schedule);
  const now = useNow();
  const is24Hour = useIs24Hour();

  if (!data && error) {
    return (
      <Banner
        rounded
        tone="danger"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refresh }}
      />
    );
  }
  if (!data) {
    // As tall as the rows, so that the sheet keeps its height while the draft changes.
    return SKELETON_WIDTHS.map((width) => (
      <Skeleton key={width} width={width} height={typography.body.lineHeight} />
    ));
  }

  const runs = data.map((instant) => new Date(instant));
  const displayZone = isPhoneTime ? undefined : schedule.timeZone;
  const today = readWallClock(now, displayZone).day;
  const clockChange = displayZone && findClockChange(runs, schedule.timeOfDay, displayZone, now);

  return (
    <>
      {runs.map((run) => {
        const { day, timeOfDay } = readWallClock(run, displayZone);
        return (
          <View key={run.getTime()} accessible style={styles.row}>
            <Text
              tabular
            >{`${formatDay(day, today)}, ${formatTimeOfDay(timeOfDay, is24Hour)}`}</Text>
            <Text tabular color="textMuted">
              {formatTimeUntil(run, now)}
            </Text>
          </View>
        );
      })}
      {clockChange ? (
        <Banner
          rounded
          tone="info"
          icon={ClockAlert}
          message={explainClockChange(clockChange, schedule.timeOfDay, now, is24Hour)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs + 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
