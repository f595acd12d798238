import type { Clock } from './Clock';

/** Simulated work that can be ended early. */
export interface Task {
  stop(): void;
}

interface TaskOptions {
  durationMs: number;
  stepMs: number;
  onProgress(fraction: number): void;
  onEnd(end: { fraction: number; stopped: boolean }): void;
}

/** Reports progress every `stepMs` until `durationMs` has passed or the task is stopped. */
export function startTask(clock: Clock, options: TaskOptions): Task {
  const { durationMs, stepMs, onProgress, onEnd } = options;
  const startedAtMs = clock.now().getTime();
  const cancelProgress = clock.setInterval(() => onProgress(getFraction()), stepMs);
  const cancelEnd = clock.setTimeout(() => endTask(false), durationMs);

  function getFraction() {
    return Math.min(1, (clock.now().getTime() - startedAtMs) / durationMs);
  }

  function endTask(stopped: boolean) {
    cancelProgress();
    cancelEnd();
    onEnd({ fraction: stopped ? getFraction() : 1, stopped });
  }

  return { stop: () => endTask(true) };
}
