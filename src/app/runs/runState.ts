import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { Run, RunState } from '../../api/generated';

const ACTIVE_STATES: readonly RunState[] = ['queued', 'sent', 'running'];

/** How long the server keeps a command for a machine that is offline. */
export const COMMAND_EXPIRY_MINUTES = 10;

/** Also applies to installs, which share the states of a run. */
export function isRunActive({ state }: { state: RunState }): boolean {
  return ACTIVE_STATES.includes(state);
}

/** Null for a run that never started. An unfinished run is measured up to `now`. */
export function getRunDurationSeconds(run: Run, now: Date): number | null {
  if (run.startedAt === null) return null;
  return Math.max(0, differenceInMilliseconds(run.finishedAt ?? now, run.startedAt) / 1000);
}

export function isCreatedBefore(run: Run, other: Run): boolean {
  return Date.parse(run.createdAt) < Date.parse(other.createdAt);
}
