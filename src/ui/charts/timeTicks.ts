import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { format } from 'date-fns/format';

import type { MetricRange } from '../../api/generated';
import { formatTimeAgo } from '../format';

export type ChartRange = 'live' | MetricRange;

export interface TimeTick {
  time: number;
  label: string;
}

interface TickRule {
  listDates(interval: { start: number; end: number }): Date[];
  formatLabel(date: Date, is24Hour: boolean): string;
}

const TICK_RULES: Record<MetricRange, TickRule> = {
  hour: {
    listDates: (interval) =>
      eachMinuteOfInterval(interval).filter((date) => date.getMinutes() % 15 === 0),
    // AM and PM would not fit between labels that are 15 minutes apart.
    formatLabel: (date, is24Hour) => format(date, is24Hour ? 'HH:mm' : 'h:mm'),
  },
  day: {
    listDates: (interval) =>
      eachHourOfInterval(interval).filter((date) => date.getHours() % 6 === 0),
    formatLabel: (date, is24Hour) => format(date, is24Hour ? 'HH:mm' : 'h a'),
  },
  week: {
    listDates: (interval) => eachDayOfInterval(interval),
    formatLabel: (date) => format(date, 'EEE'),
  },
  month: {
    listDates: (interval) => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
    formatLabel: (date) => format(date, 'd MMM'),
  },
};

/** Labels at round local times, newest first, starting with "Now". */
export function buildTimeTicks(
  range: ChartRange,
  { from, to }: { from: number; to: number },
  is24Hour: boolean,
): TimeTick[] {
  const nowTick = { time: to, label: 'Now' };
  if (range === 'live') return [nowTick, { time: from, label: formatTimeAgo(from, to) }];

  const { listDates, formatLabel } = TICK_RULES[range];
  const ticks = listDates({ start: from, end: to })
    .map((date) => ({ time: date.getTime(), label: formatLabel(date, is24Hour) }))
    .filter(({ time }) => time >= from);
  return [nowTick, ...ticks.reverse()];
}
