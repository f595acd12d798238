import type { Run } from '../../../api/generated';
import { useNow } from '../../../app/hooks/useNow';

/** The server's time, ticking every second while `run` shows its elapsed time. */
export function useRunClock(run: Run | null): Date {
  return useNow(run?.state === 'running' ? 1000 : undefined);
}
