import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parse } from 'date-fns/parse';

import { formatDuration } from './duration';

/** An ISO string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const NAMED_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** A day without a DST change, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2024, 0, 15);

/** "14:30" or "2:30 PM" */
export function formatClock(instant: Instant, is24Hour: boolean): string {
  return format(instant, is24Hour ? 'HH:mm' : 'h:mm a');
}

/** "14:34:12" or "2:34:12 PM" */
export function formatClockWithSeconds(instant: Instant, is24Hour: boolean): string {
  return format(instant, is24Hour ? 'HH:mm:ss' : 'h:mm:ss a');
}

/** `formatClock` for a time in the API's HH:mm form. */
export function formatTimeOfDay(timeOfDay: string, is24Hour: boolean): string {
  return is24Hour ? timeOfDay : formatClock(parse(timeOfDay, 'HH:mm', REFERENCE_DATE), false);
}

/** "13 Jan", with the year when it is not the year of `now`. */
export function formatDate(instant: Instant, now: Instant): string {
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow", "Friday" for the past six days, otherwise "Wed 13 Jan". */
export function formatDay(instant: Instant, now: Instant): string {
  const dayOffset = differenceInCalendarDays(instant, now);
  const namedDay = NAMED_DAYS[dayOffset];
  if (namedDay) return namedDay;
  if (dayOffset < 0 && dayOffset > -7) return format(instant, 'EEEE');
  return `${format(instant, 'EEE')} ${formatDate(instant, now)}`;
}

/** "Today at 02:34", "Friday at 14:12" */
export function formatDayAndClock(instant: Instant, now: Instant, is24Hour: boolean): string {
  return `${formatDay(instant, now)} at ${formatClock(instant, is24Hour)}`;
}

/** "as of 09:32", always in 24-hour form, with the date when it is not today: "as of 09:32, 8 Jan". */
export function formatAsOf(instant: Instant, now: Instant): string {
  const text = `as of ${formatClock(instant, true)}`;
  return isSameDay(instant, now) ? text : `${text}, ${formatDate(instant, now)}`;
}

/** "just now", "5 min ago", "7 h ago", "yesterday", "3 days ago", "on 13 Jan" */
export function formatTimeAgo(instant: Instant, now: Instant): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const hourCount = differenceInHours(now, instant);
  const dayCount = differenceInCalendarDays(now, instant);
  // The day on which DST ends has 25 hours.
  if (hourCount < 24 || dayCount === 0) return `${hourCount} h ago`;
  if (dayCount === 1) return 'yesterday';
  return dayCount <= 30 ? `${dayCount} days ago` : `on ${formatDate(instant, now)}`;
}

/** "now", "in 5 min", "in 16 h 49 min", "in 1 d 3 h", "in 2 days". Minutes are rounded up. */
export function formatTimeUntil(instant: Instant, now: Instant): string {
  const minuteCount = differenceInMinutes(instant, now, { roundingMethod: 'ceil' });
  if (minuteCount < 1) return 'now';
  const dayCount = differenceInCalendarDays(instant, now);
  return dayCount < 2
    ? `in ${formatDuration(minuteCount * secondsInMinute)}`
    : `in ${dayCount} days`;
}
