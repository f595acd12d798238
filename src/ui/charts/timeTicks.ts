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
  pattern: string;
}

const TICK_RULES: Record<MetricRange, TickRule> = {
  hour: {
    listDates: (interval) =>
      eachMinuteOfInterval(interval).filter((date) => date.getMinutes() % 15 === 0),
    pattern: 'HH:mm',
  },
  day: {
    listDates: (interval) =>
      eachHourOfInterval(interval).filter((date) => date.getHours() % 6 === 0),
    pattern: 'HH:mm',
  },
  week: { listDates: (interval) => eachDayOfInterval(interval), pattern: 'EEE' },
  month: {
    listDates: (interval) => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
    pattern: 'd MMM',
  },
};

/** Labels at round local times, newest first, starting with "Now". */
export function buildTimeTicks(range: ChartRange, from: number, to: number): TimeTick[] {
  const nowTick = { time: to, label: 'Now' };
  if (range === 'live') return [nowTick, { time: from, label: formatTimeAgo(from, to) }];

  const { listDates, pattern } = TICK_RULES[range];
  const ticks = listDates({ start: from, end: to })
    .map((date) => ({ time: date.getTime(), label: format(date, pattern) }))
    .filter(({ time }) => time >= from);
  return [nowTick, ...ticks.reverse()];
}
