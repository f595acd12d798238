import type { RunReport } from '../../src/api/generated';
import type { Clock } from './Clock';
import type { SimulatedScript } from './profile';
import { startTask, type Task } from './task';

/** Returns the report of a completed run of `script`, with `overrides` applied. */
export function buildRunReport(
  script: SimulatedScript,
  overrides: Partial<RunReport> & { id: string },
): RunReport {
  return {
    scriptKey: script.key,
    scriptName: script.name,
    source: 'phone',
    trigger: null,
    state: script.exitCode === 0 ? 'succeeded' : 'failed',
    endReason: 'exited',
    exitCode: script.exitCode,
    output: getOutput(script, 1),
    outputTruncated: false,
    scheduledFor: null,
    missedCount: 0,
    startedAt: null,
    finishedAt: null,
    ...overrides,
  };
}

export function simulateRun(
  clock: Clock,
  id: string,
  script: SimulatedScript,
  onReport: (report: RunReport) => void,
): Task {
  const startedAt = clock.now().toISOString();
  const sendReport = (fraction: number, overrides: Partial<RunReport>) =>
    onReport(
      buildRunReport(script, { id, startedAt, output: getOutput(script, fraction), ...overrides }),
    );

  return startTask(clock, {
    durationMs: script.durationMs,
    stepMs: 250,
    onProgress: (fraction) =>
      sendReport(fraction, { state: 'running', endReason: null, exitCode: null }),
    onEnd: ({ fraction, stopped }) =>
      sendReport(fraction, {
        finishedAt: clock.now().toISOString(),
        ...(stopped && { state: 'failed', endReason: 'stopped', exitCode: null }),
      }),
  });
}

function getOutput({ outputLines }: SimulatedScript, fraction: number): string {
  return outputLines
    .slice(0, Math.ceil(outputLines.length * fraction))
    .map((line) => `${line}\n`)
    .join('');
}
