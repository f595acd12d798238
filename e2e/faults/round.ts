import { setTimeout as sleep } from 'node:timers/promises';

import { waitUntil } from '../../dev/stack/waitUntil';
import { isFinal, type AcceptedRun } from './checker';
import type { Deployment } from './Deployment';
import { getFault } from './faults';
import type { PlannedRun, Round } from './plan';
import type { RetryingClient } from './RetryingClient';

interface ImportedScript {
  id: string;
  exitCode: number;
}

export interface RoundContext {
  deployment: Deployment;
  client: RetryingClient;
  scripts: ImportedScript[];
}

/** Returns when the outage is over and every run of the round has ended. */
export async function executeRound(context: RoundContext, round: Round): Promise<AcceptedRun[]> {
  const acceptedRuns: AcceptedRun[] = [];
  let outage: Promise<PromiseSettledResult<void>[]> = Promise.resolve([]);

  // The workers share the iterator. Each has one script, since a script never overlaps itself.
  const plannedRuns = round.runs.entries();
  const workers = context.scripts.map(async (script) => {
    for (const [index, planned] of plannedRuns) {
      if (index === round.triggerRunIndex) {
        outage = Promise.allSettled([executeOutage(context.deployment, round)]);
      }
      acceptedRuns.push(await executeRun(context.client, round, script, planned));
    }
  });

  // Everything settles first, so that no recovery starts a process during the clean-up.
  const workerResults = await Promise.allSettled(workers);
  for (const result of [...(await outage), ...workerResults]) {
    if (result.status === 'rejected') throw result.reason;
  }
  context.deployment.assertRunning();
  return acceptedRuns;
}

async function executeOutage(deployment: Deployment, round: Round): Promise<void> {
  const faults = round.faultNames.map(getFault);
  await sleep(round.triggerDelayMs);
  deployment.writeLog('harness', `injecting ${round.faultNames.join(' + ')}`);
  await Promise.all(faults.map((fault) => fault.inject(deployment)));
  await sleep(round.outageMs);
  if (round.clockJumpSeconds > 0) await deployment.advanceClock(round.clockJumpSeconds);
  deployment.writeLog('harness', 'recovering');
  for (const fault of faults) await fault.recover(deployment);
}

async function executeRun(
  client: RetryingClient,
  round: Round,
  script: ImportedScript,
  { stopDelayMs }: PlannedRun,
): Promise<AcceptedRun> {
  const wasAgentRestarted = round.faultNames.some((name) => getFault(name).restartsAgent);
  let run = await client.requestRun(script.id);
  if (stopDelayMs !== undefined) {
    await sleep(stopDelayMs);
    await client.stopRun(run.id);
  }
  await waitUntil(`run ${run.id} has a final state`, async () => {
    run = await client.getRun(run.id);
    // An agent that was not restarted knows the true result, which must replace `lost`.
    return isFinal(run) && (run.endReason !== 'lost' || wasAgentRestarted);
  }).catch((error: Error) => {
    throw new Error(`${error.message}; its last state was ${run.state} (${run.endReason})`);
  });
  return {
    lastSeen: run,
    expectedExitCode: script.exitCode,
    wasStopRequested: stopDelayMs !== undefined,
    wasAgentRestarted,
    wasClockAdvanced: round.clockJumpSeconds > 0,
  };
}
