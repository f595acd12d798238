import type { EndReason, Run } from '../../src/api/generated';
import type { SideEffects } from './scripts';

export type RunResult = Pick<
  Run,
  'id' | 'state' | 'endReason' | 'exitCode' | 'output' | 'startedAt' | 'expiresAt'
>;

/** What the client did and saw for a request that the server answered with 201. */
export interface AcceptedRun {
  /** The run when the client stopped polling it. */
  lastSeen: RunResult;
  expectedExitCode: number;
  wasStopRequested: boolean;
  wasAgentRestarted: boolean;
  wasClockAdvanced: boolean;
}

export interface Evidence extends SideEffects {
  acceptedRuns: AcceptedRun[];
  /** The server's history after the last round. */
  storedRuns: RunResult[];
}

export interface Violation {
  runId: string;
  rule: string;
}

interface RunEvidence extends AcceptedRun {
  stored: RunResult;
  startCount: number;
  hasCompleted: boolean;
}

export function isFinal({ state }: RunResult): boolean {
  return state === 'succeeded' || state === 'failed' || state === 'expired';
}

/** Lists the end reasons that the faults and requests of a run can explain. */
function listExplainedReasons(run: AcceptedRun): EndReason[] {
  const reasons: EndReason[] = ['exited'];
  if (run.wasStopRequested) reasons.push('cancelled', 'stopped');
  if (run.wasAgentRestarted) reasons.push('interrupted');
  if (run.wasClockAdvanced) reasons.push('not_delivered');
  if (run.wasAgentRestarted && run.wasClockAdvanced) reasons.push('lost');
  return reasons;
}

function hasTrueResult({ stored, hasCompleted, expectedExitCode }: RunEvidence): boolean {
  return (
    hasCompleted &&
    stored.exitCode === expectedExitCode &&
    stored.state === (expectedExitCode === 0 ? 'succeeded' : 'failed') &&
    stored.output === `${stored.id}\n`
  );
}

/** Both times are the server's, and `startedAt` is the time of the last grant. */
function isGrantedAfterExpiry({ startedAt, expiresAt }: RunResult): boolean {
  return Date.parse(startedAt ?? '') > Date.parse(expiresAt ?? '');
}

/** Each function returns true for a run that violates its rule. */
const RULES: Record<string, (run: RunEvidence) => boolean> = {
  'started twice': ({ startCount }) => startCount > 1,
  'started although expired': ({ stored, startCount }) =>
    startCount > 0 && (stored.state === 'expired' || isGrantedAfterExpiry(stored)),
  'started although cancelled': ({ stored, startCount }) =>
    startCount > 0 && stored.endReason === 'cancelled',
  'has no final state': ({ stored }) => !isFinal(stored),
  'changed its final state': ({ stored, lastSeen }) =>
    isFinal(lastSeen) &&
    lastSeen.endReason !== 'lost' &&
    (stored.state !== lastSeen.state || stored.endReason !== lastSeen.endReason),
  'ended without a cause': (run) =>
    isFinal(run.stored) &&
    !listExplainedReasons(run).some((reason) => reason === run.stored.endReason),
  'has a false result': (run) => run.stored.endReason === 'exited' && !hasTrueResult(run),
};

/** Compares what the client was told, what the server stores and what the scripts did. */
export function findViolations(evidence: Evidence): Violation[] {
  const { acceptedRuns, storedRuns, startedIds, completedIds } = evidence;
  const violations: Violation[] = [];

  for (const accepted of acceptedRuns) {
    const runId = accepted.lastSeen.id;
    const stored = storedRuns.find(({ id }) => id === runId);
    if (!stored) {
      violations.push({ runId, rule: 'is missing from the history' });
      continue;
    }
    const startCount = startedIds.filter((id) => id === runId).length;
    const run = { ...accepted, stored, startCount, hasCompleted: completedIds.includes(runId) };
    for (const [rule, isViolated] of Object.entries(RULES)) {
      if (isViolated(run)) violations.push({ runId, rule });
    }
  }

  // A retried request that creates a second run shows up here.
  const acceptedIds = new Set(acceptedRuns.map(({ lastSeen }) => lastSeen.id));
  for (const runId of new Set([...storedRuns.map(({ id }) => id), ...startedIds])) {
    if (!acceptedIds.has(runId)) violations.push({ runId, rule: 'was never accepted' });
  }
  return violations;
}
