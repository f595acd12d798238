import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { createApiClient } from '../../dev/stack/apiClient';
import { waitUntil } from '../../dev/stack/waitUntil';
import { listScripts, pairMachine, signUp, type Script } from '../../src/api/generated';
import type { AcceptedRun, Evidence } from './checker';
import { Deployment } from './Deployment';
import { buildPlan, describeRound } from './plan';
import { RetryingClient } from './RetryingClient';
import { executeRound, type RoundContext } from './round';
import { importScripts, readSideEffects, SCRIPTS } from './scripts';
import { SeededRandom } from './SeededRandom';

export interface HarnessOptions {
  seed: number;
  runCount: number;
  binaryDirectory: string;
  /** An empty directory for the agent's files, the scripts' side effects and `processes.log`. */
  outputDirectory: string;
  abortSignal?: AbortSignal;
  onProgress?: (line: string) => void;
}

/** Drives `runCount` runs through the outages that `seed` selects. */
export async function collectEvidence(options: HarnessOptions): Promise<Evidence> {
  const { seed, runCount, binaryDirectory, outputDirectory } = options;
  const deployment = new Deployment(binaryDirectory, outputDirectory, new SeededRandom(seed));
  try {
    await deployment.start();
    const { machineId, ...context } = await prepareMachine(deployment, options.abortSignal);

    const plan = buildPlan(seed, runCount);
    const acceptedRuns: AcceptedRun[] = [];
    for (const [index, round] of plan.entries()) {
      const progress = `round ${index + 1} of ${plan.length}: ${describeRound(round)}`;
      deployment.writeLog('harness', progress);
      options.onProgress?.(progress);
      acceptedRuns.push(...(await executeRound(context, round)));
      await waitUntilAgentIsIdle(deployment);
    }

    const storedRuns = await context.client.listAllRuns(machineId);
    return { acceptedRuns, storedRuns, ...(await readSideEffects(deployment.agent)) };
  } finally {
    await deployment.stop();
  }
}

/** Pairs the agent with a new account and imports the scripts. */
async function prepareMachine(
  deployment: Deployment,
  abortSignal?: AbortSignal,
): Promise<RoundContext & { machineId: string }> {
  const { agent, proxy } = deployment;
  const { data: session } = await signUp({
    client: createApiClient(proxy.url),
    body: { email: 'owner@example.com', password: randomUUID(), displayName: 'Owner' },
  });
  const client = createApiClient(proxy.url, session.token);
  const code = await agent.waitForPairingCode();
  const { data: machine } = await pairMachine({ client, body: { code } });

  await importScripts(agent);
  let listed: Script[] = [];
  await waitUntil('the server lists every script', async () => {
    listed = (await listScripts({ client, path: { id: machine.id } })).data.items;
    return listed.length === SCRIPTS.length;
  });
  const scripts = SCRIPTS.flatMap(({ name, exitCode }) =>
    listed.filter((script) => script.name === name).map(({ id }) => ({ id, exitCode })),
  );
  const retryingClient = new RetryingClient(proxy.url, session.token, abortSignal);
  return { deployment, client: retryingClient, scripts, machineId: machine.id };
}

/** An idle agent is connected, and the server has acknowledged its whole journal. */
async function waitUntilAgentIsIdle({ agent }: Deployment): Promise<void> {
  await waitUntil('the agent is connected and its journal is empty', async () => {
    const journalFiles = await readdir(path.join(agent.dataDirectory, 'journal'));
    return (await agent.isConnected()) && journalFiles.length === 0;
  });
}
