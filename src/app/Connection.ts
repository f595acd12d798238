import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, isUnreachableError, type ApiError } from '../api/errors';
import type { AccountCache } from '../storage/AccountCache';

const CACHE_KEY = 'connection';
const cacheSchema = z.object({ clockOffsetMs: z.number(), lastContactAt: z.number().nullable() });

/** The server counts as unreachable when nothing arrives for this long during a request. */
const SLOW_RESPONSE_MS = 4_000;
/** Smaller differences are network latency. */
const CLOCK_TOLERANCE_MS = 1_000;

interface ConnectionState {
  isOffline: boolean;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** Server time, in epoch milliseconds, of the last response or event. */
  lastContactAt: number | null;
}

/** Whether the server is reachable, when it last answered, and what its clock reads. */
export class Connection {
  readonly store: StoreApi<ConnectionState>;
  private contactCount = 0;

  constructor(private readonly cache: AccountCache) {
    const cached = cache.read(CACHE_KEY, cacheSchema) ?? { clockOffsetMs: 0, lastContactAt: null };
    this.store = createStore<ConnectionState>(() => ({ ...cached, isOffline: false }));
  }

  /** The current time on the server's clock. */
  now(): Date {
    return new Date(Date.now() + this.store.getState().clockOffsetMs);
  }

  synchronizeClock(serverTime: string): void {
    const errorMs = Date.parse(serverTime) - this.now().getTime();
    if (Math.abs(errorMs) < CLOCK_TOLERANCE_MS) return;
    this.store.setState((state) => ({ clockOffsetMs: state.clockOffsetMs + errorMs }));
  }

  recordContact(): void {
    this.contactCount += 1;
    this.store.setState({ isOffline: false, lastContactAt: this.now().getTime() });
    const { clockOffsetMs, lastContactAt } = this.store.getState();
    this.cache.write(CACHE_KEY, { clockOffsetMs, lastContactAt });
  }

  recordOffline(): void {
    this.store.setState({ isOffline: true });
  }

  /** Call when a request starts, and call the returned function when it ends. */
  observeRequest(): (error?: ApiError) => void {
    const initialContactCount = this.contactCount;
    const slowTimer = setTimeout(() => {
      if (this.contactCount === initialContactCount) this.recordOffline();
    }, SLOW_RESPONSE_MS);

    return (error) => {
      clearTimeout(slowTimer);
      if (isUnreachableError(error)) this.recordOffline();
      else if (!hasErrorCode(error, 'aborted', 'invalid_response')) this.recordContact();
    };
  }
}
