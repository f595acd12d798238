import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Polls `isDone` until it returns true. `description` names the condition in the timeout error. */
export async function waitUntil(
  description: string,
  isDone: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
