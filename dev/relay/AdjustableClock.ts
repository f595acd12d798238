import type { Clock } from '../agent/Clock';

interface Timer {
  /** The clock's offset at which the timer is due. */
  dueOffsetMs: number;
  intervalMs?: number;
  callback(): void;
}

/** System time plus an offset. Its timers fire only during `advance`. */
export class AdjustableClock implements Clock {
  private readonly timers = new Set<Timer>();
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTimeout(callback: () => void, delayMs: number): () => void {
    return this.addTimer({ dueOffsetMs: this.offsetMs + delayMs, callback });
  }

  setInterval(callback: () => void, intervalMs: number): () => void {
    return this.addTimer({ dueOffsetMs: this.offsetMs + intervalMs, intervalMs, callback });
  }

  /** Fires the timers that become due, in order, each at its own time. */
  advance(durationMs: number): void {
    const endOffsetMs = this.offsetMs + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((a, b) => a.dueOffsetMs - b.dueOffsetMs);
      if (!timer || timer.dueOffsetMs > endOffsetMs) break;
      this.offsetMs = timer.dueOffsetMs;
      if (timer.intervalMs === undefined) this.timers.delete(timer);
      else timer.dueOffsetMs += timer.intervalMs;
      timer.callback();
    }
    this.offsetMs = endOffsetMs;
  }

  private addTimer(timer: Timer): () => void {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }
}
