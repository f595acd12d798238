import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { addSeconds, set, subDays, subHours } from 'date-fns';

import type { RunReport } from '../../src/api/generated';
import type { SimulatedScript } from '../agent/profile';
import { getVariation } from '../agent/readings';
import { buildRunReport } from '../agent/simulateRun';

const HISTORY_DAYS = 21;
const TRIGGERED_RUN_AGES_HOURS = [26, 130, 300];
const FAILED_RUN_INDEX = 9;
const MISSED_RUN_INDEX = 4;

/** Returns the past runs of an enabled script, newest first. */
export function buildRunHistory(script: SimulatedScript, timeZone: string): RunReport[] {
  const { enabled, trigger } = script.settings;
  if (!enabled) return [];
  if (trigger === 'time') return buildScheduledRuns(script, timeZone);
  return TRIGGERED_RUN_AGES_HOURS.map((ageHours) =>
    buildPastRun(script, subHours(new Date(), ageHours), 2, { source: 'trigger', trigger }),
  );
}

function buildScheduledRuns(script: SimulatedScript, timeZone: string): RunReport[] {
  const [hours, minutes] = (script.settings.timeOfDay ?? '').split(':').map(Number);
  const today = set(TZDate.tz(timeZone), { hours, minutes, seconds: 0, milliseconds: 0 });
  return Array.from({ length: HISTORY_DAYS }, (_, dayCount) => subDays(today, dayCount))
    .filter((day) => day < subHours(new Date(), 1))
    .filter((day) => script.settings.weekdays?.includes(day.getDay()))
    .map((day, index) => {
      const startedAt = new Date(day.getTime());
      const durationSec = index === FAILED_RUN_INDEX ? 41 : 250 * getVariation(day.getTime());
      return buildPastRun(script, startedAt, durationSec, {
        source: 'schedule',
        scheduledFor: startedAt.toISOString(),
        ...(index === FAILED_RUN_INDEX && {
          state: 'failed',
          exitCode: 23,
          output: 'The volume "Backup" is not mounted\n',
        }),
        ...(index === MISSED_RUN_INDEX && {
          state: 'expired',
          endReason: 'missed_asleep',
          missedCount: 1,
          exitCode: null,
          output: '',
          startedAt: null,
        }),
      });
    });
}

function buildPastRun(
  script: SimulatedScript,
  startedAt: Date,
  durationSec: number,
  overrides: Partial<RunReport>,
): RunReport {
  return buildRunReport(script, {
    id: randomUUID(),
    startedAt: startedAt.toISOString(),
    finishedAt: addSeconds(startedAt, durationSec).toISOString(),
    ...overrides,
  });
}
