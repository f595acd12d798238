import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

export interface WallClock {
  /** Noon of the same calendar date in the phone's zone, for date formatting. */
  day: Date;
  /** HH:mm */
  timeOfDay: string;
  /** Positive east of UTC. */
  offsetMinutes: number;
}

// Numeric fields only: Hermes lacks the `longOffset` zone name that time zone libraries read.
const FIELD_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
} as const;

/** False for a zone that is newer than the phone's time zone database. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const fields = [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour];
  return fields.map((field) => String(field).padStart(2, '0')).join(':');
}

/** What a clock in `timeZone` reads at `instant`. An undefined `timeZone` is the phone's. */
export function readWallClock(instant: Date, timeZone: string | undefined): WallClock {
  const text = new Intl.DateTimeFormat('en-US', { ...FIELD_OPTIONS, timeZone }).format(instant);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
    text.match(/\d+/g)?.map(Number) ?? [];
  // With hour12 false, en-US writes the first hour of a day as 24.
  const minuteOfDay = (hour % 24) * minutesInHour + minute;
  const wallMinutes = Date.UTC(year, month - 1, day) / millisecondsInMinute + minuteOfDay;
  return {
    day: new Date(year, month - 1, day, 12),
    timeOfDay: formatMinuteOfDay(minuteOfDay),
    offsetMinutes: wallMinutes - Math.floor(instant.getTime() / millisecondsInMinute),
  };
}

/** Converts `timeOfDay` between zones with their offsets at `instant`. Null when the offsets are equal. */
export function convertTimeOfDay(
  timeOfDay: string,
  zones: { from: string | undefined; to: string | undefined },
  instant: Date,
): { timeOfDay: string; dayOffset: number } | null {
  const differenceMinutes =
    readWallClock(instant, zones.to).offsetMinutes -
    readWallClock(instant, zones.from).offsetMinutes;
  if (differenceMinutes === 0) return null;
  const [hour = 0, minute = 0] = timeOfDay.split(':').map(Number);
  const minuteCount = hour * minutesInHour + minute + differenceMinutes;
  const dayOffset = Math.floor(minuteCount / minutesInDay);
  return { timeOfDay: formatMinuteOfDay(minuteCount - dayOffset * minutesInDay), dayOffset };
}
