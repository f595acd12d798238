import { createRelay } from '../../../dev/relay/createRelay';
import type { Run, RunList } from '../../../src/api/generated';
import { applyRunToList } from '../../../src/app/runs/applyRunToList';

const relay = createRelay();
const script = relay.scripts.add('machine');
const filter = { machineId: 'machine' };

const buildRun = (day: number, values?: Partial<Run>) =>
  relay.runs.add(script, { id: `day ${day}`, createdAt: `2027-01-0${day}T12:00:00Z`, ...values });
const listIds = ({ items }: RunList) => items.map(({ id }) => id);

const list: RunList = { items: [buildRun(5), buildRun(3)], nextCursor: null };

test.each([
  [7, ['day 7', 'day 5', 'day 3']],
  [4, ['day 5', 'day 4', 'day 3']],
  [1, ['day 5', 'day 3', 'day 1']],
])('inserts the run of day %i in order of creation', (day, expectedIds) => {
  expect(listIds(applyRunToList(list, buildRun(day), filter))).toEqual(expectedIds);
});

test('leaves a run that belongs to a later page to that page', () => {
  const firstPage = { ...list, nextCursor: 'next' };

  expect(applyRunToList(firstPage, buildRun(1), filter)).toBe(firstPage);
});

test.each([
  { machineId: 'other' },
  { ...filter, scriptId: 'other' },
  { ...filter, state: 'failed' } as const,
])('ignores a run outside the filter %j', (otherFilter) => {
  expect(applyRunToList(list, buildRun(7), otherFilter)).toBe(list);
});

test('ignores an older version of a listed run', () => {
  expect(applyRunToList(list, buildRun(5, { version: 0, state: 'running' }), filter)).toBe(list);
});

test('removes a lost run from the failures when its true result arrives', () => {
  const failures = {
    items: [buildRun(5, { state: 'failed', endReason: 'lost' })],
    nextCursor: null,
  };

  const result = applyRunToList(failures, buildRun(5, { version: 2 }), {
    ...filter,
    state: 'failed',
  });

  expect(result.items).toEqual([]);
});
