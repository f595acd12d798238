import type { Machine } from '../../api/generated';

export const OFFLINE_AFTER_MS = 90_000;

/** `machine.online` was true when it was fetched; this also ages it to `now`. */
export function isMachineOnline(machine: Machine, now: Date): boolean {
  return machine.online && now.getTime() - Date.parse(machine.lastSeenAt) <= OFFLINE_AFTER_MS;
}
