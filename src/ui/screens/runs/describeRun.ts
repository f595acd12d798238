import type { EndReason, Run } from '../../../api/generated';
import {
  COMMAND_EXPIRY_MINUTES,
  getRunDurationSeconds,
  isRunActive,
} from '../../../app/runs/runState';
import { formatClock, formatDuration, formatTimeAgo, joinDetails } from '../../format';
import { TRIGGERS } from '../scripts/scriptLabels';
import { describeRunStatus } from './runStatus';

const END_EXPLANATIONS: Record<EndReason, (machineName: string) => string | null> = {
  exited: () => null,
  stopped: () => 'It was stopped before it finished.',
  cancelled: () => 'It was cancelled before it started.',
  timed_out: () => 'It reached its time limit and was ended.',
  interrupted: (name) => `Hostdeck on ${name} restarted while it was running.`,
  lost: (name) =>
    `${name} went offline before reporting a result. If one arrives, it will show here.`,
  start_failed: (name) => `${name} could not start the script.`,
  not_delivered: (name) =>
    `${name} stayed offline for ${COMMAND_EXPIRY_MINUTES} minutes, so it never started.`,
  missed_asleep: (name) => `${name} was asleep at the scheduled time.`,
  missed_off: (name) => `${name} was off, or Hostdeck was not running, at the scheduled time.`,
  skipped_overlap: () => 'The previous run had not finished yet.',
};

/** Why the run waits, or why it ended without an exit code of its own. */
export function explainRun(run: Run, machineName: string, is24Hour: boolean): string | null {
  if (run.stopRequested && isRunActive(run)) return `Waiting for ${machineName} to end it.`;
  if (run.state === 'queued' && run.expiresAt) {
    return `Waiting for ${machineName} until ${formatClock(run.expiresAt, is24Hour)}. After that it will not start.`;
  }
  return run.endReason && END_EXPLANATIONS[run.endReason](machineName);
}

/** What started the run. */
export function describeRunSource(run: Run, userId: string | undefined): string {
  switch (run.source) {
    case 'phone':
      return run.requestedBy === userId
        ? 'By you'
        : `By ${run.requestedByName ?? 'a former guest'}`;
    case 'computer':
      return 'At the computer';
    case 'schedule':
      return 'Scheduled';
    case 'catch_up':
      return 'Caught up';
    case 'trigger':
      return run.trigger ? TRIGGERS[run.trigger].eventName : 'Triggered';
  }
}

/** "4 min 12 s", "0.4 s"; null for a run that never started. */
export function formatRunDuration(run: Run, now: Date): string | null {
  const seconds = getRunDurationSeconds(run, now);
  if (seconds === null) return null;
  return seconds < 1 && !isRunActive(run)
    ? `${Math.max(seconds, 0.1).toFixed(1)} s`
    : formatDuration(seconds);
}

/** "Succeeded", "Failed · exit 1", "Missed 22 times" */
export function describeRunResult(run: Run): string {
  const { label } = describeRunStatus(run);
  if (run.missedCount > 1) return `${label} ${run.missedCount} times`;
  return joinDetails(
    label,
    run.state === 'failed' &&
      run.endReason === 'exited' &&
      run.exitCode !== null &&
      `exit ${run.exitCode}`,
  );
}

/** "Running · 4 s", "Failed · exit 1 · yesterday" */
export function summarizeRun(run: Run, now: Date): string {
  const time = isRunActive(run)
    ? formatRunDuration(run, now)
    : formatTimeAgo(run.finishedAt ?? run.createdAt, now);
  return joinDetails(describeRunResult(run), time);
}

const MISSED_CAUSES: Partial<Record<EndReason, string>> = {
  missed_asleep: 'Computer asleep',
  missed_off: 'Computer off',
  skipped_overlap: 'Still running',
  not_delivered: 'Computer offline',
};

/** The short reason why an expired run never started. */
export function describeMissedCause(run: Run): string | undefined {
  return run.endReason ? MISSED_CAUSES[run.endReason] : undefined;
}
