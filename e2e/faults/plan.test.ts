import { expect, test } from '@playwright/test';

import { FAULT_NAMES } from './faults';
import { buildPlan, RUNS_PER_ROUND } from './plan';

test('a seed always gives the same plan', () => {
  expect(buildPlan(7, 2000)).toEqual(buildPlan(7, 2000));
});

test('another seed gives another plan', () => {
  expect(buildPlan(7, 2000)).not.toEqual(buildPlan(8, 2000));
});

test('a plan has the requested number of runs', () => {
  expect(buildPlan(7, 1005).flatMap(({ runs }) => runs)).toHaveLength(1005);
});

test('the first rounds of a plan use every fault', () => {
  const plan = buildPlan(7, FAULT_NAMES.length * RUNS_PER_ROUND);

  expect(new Set(plan.flatMap(({ faultNames }) => faultNames))).toEqual(new Set(FAULT_NAMES));
});
