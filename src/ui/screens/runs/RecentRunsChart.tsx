import { StyleSheet, View } from 'react-native';

import type { Run } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useNow } from '../../../app/hooks/useNow';
import { useResource } from '../../../app/hooks/useResource';
import { RECENT_RUN_COUNT, recentRunsResource } from '../../../app/runs/runResources';
import { getRunDurationSeconds } from '../../../app/runs/runState';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { formatDayAndClock, joinDetails } from '../../format';
import { colors, space } from '../../theme';
import { describeRunResult, formatRunDuration } from './describeRun';
import { describeRunStatus } from './runStatus';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 8;
/** Successes recede, so that the selected run and the exceptions stand out. */
const SUCCESS_OPACITY = 0.55;

interface Props {
  machineId: string;
  scriptId: string;
  selectedRunId: string;
  onSelect: (run: Run) => void;
}

/** One bar a run, oldest first: its height is the duration and its color the result. */
export function RecentRunsChart({ machineId, scriptId, selectedRunId, onSelect }: Props) {
  const { data } = useResource(recentRunsResource, { machineId, scriptId });
  const now = useNow();
  const is24Hour = useIs24Hour();
  const runs = data?.items.slice(0, RECENT_RUN_COUNT).reverse() ?? [];
  if (runs.length < 2) return null;

  const getSeconds = (run: Run) => getRunDurationSeconds(run, now) ?? 0;
  const longestSeconds = Math.max(...runs.map(getSeconds), Number.EPSILON);
  const successCount = runs.filter(({ state }) => state === 'succeeded').length;

  return (
    <>
      <SectionTitle title={`Last ${runs.length} runs`} detail={`${successCount} succeeded`} />
      <Card style={styles.chart}>
        {runs.map((run) => (
          <Touchable
            key={run.id}
            accessibilityLabel={joinDetails(
              formatDayAndClock(run.createdAt, now, is24Hour),
              describeRunResult(run),
              formatRunDuration(run, now),
            )}
            aria-selected={run.id === selectedRunId}
            onPress={() => onSelect(run)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (CHART_HEIGHT * getSeconds(run)) / longestSeconds,
                  ),
                  backgroundColor: colors[describeRunStatus(run).color],
                  opacity:
                    run.state === 'succeeded' && run.id !== selectedRunId ? SUCCESS_OPACITY : 1,
                },
              ]}
            />
            <View style={[styles.marker, run.id === selectedRunId && styles.selectedMarker]} />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', paddingHorizontal: space.md - 1, paddingBottom: space.sm },
  column: {
    width: `${100 / RECENT_RUN_COUNT}%`,
    height: CHART_HEIGHT + space.sm,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: 3,
  },
  bar: { borderRadius: space.xs },
  marker: { alignSelf: 'center', width: space.xs, height: space.xs, borderRadius: space.xs },
  selectedMarker: { backgroundColor: colors.text },
});
