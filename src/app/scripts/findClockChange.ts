import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { readWallClock, type WallClock } from './wallClock';

export interface ClockChange {
  /**
   * gap: the time does not exist on that day. repeat: it occurs twice.
   * forward, back: the clocks change before the run, at another time of day.
   */
  kind: 'gap' | 'repeat' | 'forward' | 'back';
  run: WallClock;
}

/** No zone moves its clocks by more than this. */
const MAX_SHIFT_HOURS = 2;

function occursTwice(instant: Date, run: WallClock, timeZone: string): boolean {
  const laterClock = readWallClock(addHours(instant, MAX_SHIFT_HOURS), timeZone);
  const shiftMinutes = run.offsetMinutes - laterClock.offsetMinutes;
  return (
    shiftMinutes > 0 &&
    readWallClock(addMinutes(instant, shiftMinutes), timeZone).timeOfDay === run.timeOfDay
  );
}

/** Returns the first daylight saving change that affects one of `runs`, which are in order. */
export function findClockChange(
  runs: readonly Date[],
  timeOfDay: string,
  timeZone: string,
  now: Date,
): ClockChange | null {
  const currentOffsetMinutes = readWallClock(now, timeZone).offsetMinutes;
  for (const instant of runs) {
    const run = readWallClock(instant, timeZone);
    if (run.timeOfDay !== timeOfDay) return { kind: 'gap', run };
    if (occursTwice(instant, run, timeZone)) return { kind: 'repeat', run };
    if (run.offsetMinutes !== currentOffsetMinutes) {
      return { kind: run.offsetMinutes > currentOffsetMinutes ? 'forward' : 'back', run };
    }
  }
  return null;
}
