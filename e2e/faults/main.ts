// `npm run faults -- [--seed N] [--runs N]`: see docs/reliability.md.
import { randomInt } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildBinaries } from '../../dev/stack/buildBinaries';
import { assertGoInstalled } from '../../dev/stack/prerequisites';
import { findViolations, type Evidence } from './checker';
import { collectEvidence } from './harness';

const interruption = new AbortController();

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d{0,14}$/.test(text)) {
    throw new Error(`--${optionName} must be a positive integer, not "${text}"`);
  }
  return Number(text);
}

function printOutcomes({ storedRuns, startedIds }: Evidence): void {
  const outcomes: Record<string, { runs: number; started: number }> = {};
  for (const { id, state, endReason } of storedRuns) {
    const counts = (outcomes[`${state} (${endReason})`] ??= { runs: 0, started: 0 });
    counts.runs++;
    if (startedIds.includes(id)) counts.started++;
  }
  console.table(outcomes);
}

async function checkFaults(): Promise<void> {
  const { values } = parseArgs({ options: { seed: { type: 'string' }, runs: { type: 'string' } } });
  const seed = parsePositiveInteger('seed', values.seed ?? String(randomInt(1, 1_000_000)));
  const runCount = parsePositiveInteger('runs', values.runs ?? '2000');
  assertGoInstalled();
  const binaryDirectory = process.env.E2E_BINARY_DIRECTORY ?? buildBinaries();
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hostdeck-faults-'));
  console.log(
    `Seed ${seed}, ${runCount} runs. After a failure, the logs stay in ${outputDirectory}`,
  );

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => interruption.abort());
  }
  const evidence = await collectEvidence({
    seed,
    runCount,
    binaryDirectory,
    outputDirectory,
    abortSignal: interruption.signal,
    onProgress: console.log,
  });

  printOutcomes(evidence);
  const violations = findViolations(evidence);
  if (violations.length > 0) {
    await writeFile(path.join(outputDirectory, 'evidence.json'), JSON.stringify(evidence, null, 2));
    for (const { runId, rule } of violations) console.error(`Run ${runId} ${rule}`);
    throw new Error(`Seed ${seed}: ${violations.length} violations`);
  }
  console.log(`Seed ${seed}: no violation in ${evidence.acceptedRuns.length} runs`);
  await rm(outputDirectory, { recursive: true });
}

checkFaults().catch((error) => {
  // Ctrl-C ends the child processes too, so the error that follows it is no finding.
  if (interruption.signal.aborted) console.error('Interrupted');
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
