import type { ClockChange } from '../../../app/scripts/findClockChange';
import { convertTimeOfDay, isTimeZoneSupported } from '../../../app/scripts/wallClock';
import { formatDate, formatTimeOfDay } from '../../format';
import type { ScriptMachine } from './types';

/** "New York" for America/New_York. */
function getZoneName(timeZone: string): string {
  // The sign of an Etc/GMT+N zone is the opposite of its offset, so its short form would mislead.
  if (/^Etc\/GMT[+-]/.test(timeZone)) return timeZone;
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function describeDayOffset(dayOffset: number): string {
  if (dayOffset === 0) return '';
  return dayOffset < 0 ? ', the day before' : ', the day after';
}

/** "Studio’s time (Berlin) · 01:30 for you". The second part is absent when the clocks agree. */
export function describeMachineTime(
  machine: ScriptMachine,
  timeOfDay: string | null,
  instant: Date,
  is24Hour: boolean,
): string {
  const zoneText = `${machine.name}’s time (${getZoneName(machine.timeZone)})`;
  if (timeOfDay === null || !isTimeZoneSupported(machine.timeZone)) return zoneText;
  const phoneTime = convertTimeOfDay(timeOfDay, { from: machine.timeZone, to: undefined }, instant);
  if (!phoneTime) return zoneText;
  return `${zoneText} · ${formatTimeOfDay(phoneTime.timeOfDay, is24Hour)} for you${describeDayOffset(phoneTime.dayOffset)}`;
}

export function explainClockChange(
  { kind, run }: ClockChange,
  timeOfDay: string,
  now: Date,
  is24Hour: boolean,
): string {
  const date = formatDate(run.day, now);
  const time = formatTimeOfDay(timeOfDay, is24Hour);
  switch (kind) {
    case 'gap':
      return `Clocks go forward on ${date} and skip ${time}, so it runs at ${formatTimeOfDay(run.timeOfDay, is24Hour)} that day.`;
    case 'repeat':
      return `Clocks go back on ${date} and pass ${time} twice. It runs only the first time.`;
    case 'forward':
    case 'back':
      return `Clocks go ${kind} before the run on ${date}. It stays at ${time} on the computer’s clock.`;
  }
}
