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
export function startTask({ durationMs, stepMs, onProgress, onEnd }: TaskOptions): Task {
  const startedAtMs = Date.now();
  const progressTimer = setInterval(() => onProgress(getFraction()), stepMs);
  const endTimer = setTimeout(() => endTask(false), durationMs);

  function getFraction() {
    return Math.min(1, (Date.now() - startedAtMs) / durationMs);
  }

  function endTask(stopped: boolean) {
    clearInterval(progressTimer);
    clearTimeout(endTimer);
    onEnd({ fraction: stopped ? getFraction() : 1, stopped });
  }

  return { stop: () => endTask(true) };
}
