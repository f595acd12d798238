import { expect, test } from '@playwright/test';

import { findViolations, type AcceptedRun, type Evidence, type RunResult } from './checker';

const SUCCEEDED: RunResult = {
  id: 'run-1',
  state: 'succeeded',
  endReason: 'exited',
  exitCode: 0,
  output: 'run-1\n',
  startedAt: '2027-01-01T10:00:01Z',
  expiresAt: '2027-01-01T10:10:00Z',
};
const UNSTARTED = { ...SUCCEEDED, exitCode: null, output: '', startedAt: null };
const EXPIRED: RunResult = { ...UNSTARTED, state: 'expired', endReason: 'not_delivered' };
const CANCELLED: RunResult = { ...UNSTARTED, state: 'failed', endReason: 'cancelled' };
const INTERRUPTED: RunResult = { ...UNSTARTED, state: 'failed', endReason: 'interrupted' };
const LOST: RunResult = { ...UNSTARTED, state: 'failed', endReason: 'lost' };
const NO_SIDE_EFFECTS = { startedIds: [], completedIds: [] };

/** Returns the evidence of one run whose script started and completed once. */
function buildEvidence(run: RunResult, accepted: Partial<AcceptedRun> = {}): Evidence {
  return {
    acceptedRuns: [
      {
        lastSeen: run,
        expectedExitCode: 0,
        wasStopRequested: false,
        wasAgentRestarted: false,
        wasClockAdvanced: false,
        ...accepted,
      },
    ],
    storedRuns: [run],
    startedIds: [run.id],
    completedIds: [run.id],
  };
}

const VALID_CASES: Record<string, Evidence> = {
  'a run that started once and succeeded': buildEvidence(SUCCEEDED),
  'a script that exited with its own error code': buildEvidence(
    { ...SUCCEEDED, state: 'failed', exitCode: 3 },
    { expectedExitCode: 3 },
  ),
  'a run that expired unstarted after a clock jump': {
    ...buildEvidence(EXPIRED, { wasClockAdvanced: true }),
    ...NO_SIDE_EFFECTS,
  },
  'a run that an agent restart interrupted': buildEvidence(INTERRUPTED, {
    wasAgentRestarted: true,
  }),
  'a true result that replaced lost': buildEvidence(SUCCEEDED, { lastSeen: LOST }),
};

for (const [description, evidence] of Object.entries(VALID_CASES)) {
  test(`the checker accepts ${description}`, () => {
    expect(findViolations(evidence)).toEqual([]);
  });
}

const INVALID_CASES: [description: string, expectedRule: string, evidence: Evidence][] = [
  [
    'an accepted run that the server no longer has',
    'is missing from the history',
    { ...buildEvidence(SUCCEEDED), storedRuns: [] },
  ],
  [
    'a second start',
    'started twice',
    { ...buildEvidence(SUCCEEDED), startedIds: ['run-1', 'run-1'] },
  ],
  [
    'a start of a run that is shown as expired',
    'started although expired',
    buildEvidence(EXPIRED, { wasClockAdvanced: true }),
  ],
  [
    'a start on a grant from after the expiry',
    'started although expired',
    buildEvidence({ ...SUCCEEDED, startedAt: '2027-01-01T10:10:01Z' }),
  ],
  [
    'a start of a run that is shown as cancelled',
    'started although cancelled',
    buildEvidence(CANCELLED, { wasStopRequested: true }),
  ],
  [
    'a run that stays running',
    'has no final state',
    buildEvidence({ ...SUCCEEDED, state: 'running', endReason: null }),
  ],
  [
    'a final state that changes later',
    'changed its final state',
    buildEvidence(SUCCEEDED, { lastSeen: INTERRUPTED }),
  ],
  [
    'an expiry without a clock jump',
    'ended without a cause',
    { ...buildEvidence(EXPIRED), ...NO_SIDE_EFFECTS },
  ],
  ['an interruption without an agent restart', 'ended without a cause', buildEvidence(INTERRUPTED)],
  [
    'a lost result of an agent that kept running',
    'ended without a cause',
    buildEvidence(LOST, { wasClockAdvanced: true }),
  ],
  [
    'a success without side effects',
    'has a false result',
    { ...buildEvidence(SUCCEEDED), ...NO_SIDE_EFFECTS },
  ],
  ['a wrong exit code', 'has a false result', buildEvidence({ ...SUCCEEDED, exitCode: 3 })],
  ['the output of another run', 'has a false result', buildEvidence({ ...SUCCEEDED, output: 'x' })],
  [
    'a stored run that no request was answered with',
    'was never accepted',
    { ...buildEvidence(SUCCEEDED), acceptedRuns: [], ...NO_SIDE_EFFECTS },
  ],
  [
    'a start that the server has no record of',
    'was never accepted',
    { ...buildEvidence(SUCCEEDED), acceptedRuns: [], storedRuns: [] },
  ],
];

for (const [description, expectedRule, evidence] of INVALID_CASES) {
  test(`the checker reports ${description}`, () => {
    expect(findViolations(evidence)).toEqual([{ runId: 'run-1', rule: expectedRule }]);
  });
}
