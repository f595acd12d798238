import {
  listTests,
  type TestReport,
  type TestReportList,
  type TestType,
} from '../../api/generated';
import { zTestReportList } from '../../api/generated/zod.gen';
import { definePagedResource, defineResource } from '../resources/definition';
import { selectNewer, upsertItem } from '../resources/items';
import { isRunActive } from '../runs/runState';

const TEST_PAGE_SIZE = 5;

/** The machine's tests of one type, newest first. */
export const testsResource = definePagedResource<
  TestReportList,
  { machineId: string; type: TestType }
>({
  name: 'tests',
  cacheSchema: zTestReportList,
  async fetchPage(request, { machineId, type }, cursor) {
    const query = { type, cursor, limit: TEST_PAGE_SIZE };
    return (await listTests({ ...request, path: { id: machineId }, query })).data;
  },
  applyEvent: (page, { test }, { machineId, type }) =>
    test?.machineId === machineId && test.type === type
      ? { ...page, items: upsertItem(page.items, test, 'start') }
      : page,
});

/** The machine's newest test of any type. Only that test can be unfinished. */
export const latestTestResource = defineResource<TestReport | null, { machineId: string }>({
  name: 'latestTest',
  async fetch(request, { machineId }) {
    const { data } = await listTests({ ...request, path: { id: machineId }, query: { limit: 1 } });
    return data.items[0] ?? null;
  },
  applyEvent(current, { test }, { machineId }) {
    if (test?.machineId !== machineId) return current;
    if (test.id === current?.id) return selectNewer(current, test);
    return current && Date.parse(test.at) < Date.parse(current.at) ? current : test;
  },
});

export function selectActiveTest(latestTest: TestReport | null | undefined): TestReport | null {
  return latestTest && isRunActive(latestTest) ? latestTest : null;
}
