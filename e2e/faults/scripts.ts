import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { RealAgent } from '../support/RealAgent';

/** The scripts run concurrently, so a fault meets runs in different steps. */
export const SCRIPTS = [
  { name: 'instant-1', sleepSeconds: 0, exitCode: 0 },
  { name: 'instant-2', sleepSeconds: 0, exitCode: 0 },
  { name: 'instant-3', sleepSeconds: 0, exitCode: 0 },
  { name: 'failing', sleepSeconds: 0.02, exitCode: 3 },
  { name: 'medium', sleepSeconds: 0.1, exitCode: 0 },
  { name: 'slow', sleepSeconds: 0.4, exitCode: 0 },
];

/** The run ids that the scripts have written, once for each time that they got there. */
export interface SideEffects {
  startedIds: string[];
  completedIds: string[];
}

const getLogPath = (agent: RealAgent, name: string) => path.join(agent.directory, `${name}.log`);

export async function importScripts(agent: RealAgent): Promise<void> {
  await writeFile(getLogPath(agent, 'started'), '');
  await writeFile(getLogPath(agent, 'completed'), '');
  for (const { name, sleepSeconds, exitCode } of SCRIPTS) {
    const lines = [
      '#!/bin/sh',
      `echo "$HOSTDECK_RUN_ID" >> '${getLogPath(agent, 'started')}'`,
      'echo "$HOSTDECK_RUN_ID"',
      `sleep ${sleepSeconds}`,
      `echo "$HOSTDECK_RUN_ID" >> '${getLogPath(agent, 'completed')}'`,
      `exit ${exitCode}`,
    ];
    await agent.importScript(`${name}.sh`, lines.join('\n'));
  }
}

export async function readSideEffects(agent: RealAgent): Promise<SideEffects> {
  const readIds = async (name: string) =>
    (await readFile(getLogPath(agent, name), 'utf8')).split('\n').filter(Boolean);
  return { startedIds: await readIds('started'), completedIds: await readIds('completed') };
}
