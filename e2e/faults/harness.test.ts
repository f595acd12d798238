import { mkdir } from 'node:fs/promises';
import { expect, test } from '@playwright/test';

import { findViolations } from './checker';
import { FAULT_NAMES } from './faults';
import { collectEvidence } from './harness';
import { RUNS_PER_ROUND } from './plan';

const SEED = 1;
const RUN_COUNT = FAULT_NAMES.length * RUNS_PER_ROUND;

test('every run keeps its guarantees through one outage of each kind', async () => {
  test.slow();
  const { outputDir: outputDirectory } = test.info();
  await mkdir(outputDirectory, { recursive: true });

  const evidence = await collectEvidence({
    seed: SEED,
    runCount: RUN_COUNT,
    binaryDirectory: process.env.E2E_BINARY_DIRECTORY ?? '',
    outputDirectory,
  });

  expect(evidence.acceptedRuns).toHaveLength(RUN_COUNT);
  expect(findViolations(evidence)).toEqual([]);
});
