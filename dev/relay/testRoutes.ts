import type {
  ListTestsData,
  StartTestData,
  StopTestData,
  TestReport,
  TestReportList,
  TestType,
} from '../../src/api/generated';
import { paginate } from './paginate';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

export function addTestRoutes(core: RelayCore) {
  const tests = new Map<string, TestReport>();
  const list = () => [...tests.values()].reverse();

  function save(test: TestReport): TestReport {
    tests.set(test.id, test);
    core.emit({ test });
    return test;
  }

  /** Adds a queued test, unless `values` gives another state. */
  function add(machineId: string, type: TestType, values: Partial<TestReport> = {}): TestReport {
    return save({
      id: core.createId(),
      version: 1,
      machineId,
      type,
      state: 'queued',
      failure: null,
      stopRequested: false,
      plannedDurationSec: null,
      downMbps: null,
      upMbps: null,
      pingMs: null,
      readMBs: null,
      writeMBs: null,
      peakTempLevel: null,
      durationSec: 0,
      phase: null,
      progressPct: 0,
      endedBy: null,
      at: core.now().toISOString(),
      ...values,
    });
  }

  function update(test: TestReport | undefined, values: Partial<TestReport>): TestReport {
    if (!test) throw new RelayProblem(404, 'not_found');
    return save({ ...test, ...values, version: test.version + 1 });
  }

  core.route<ListTestsData, TestReportList>('GET /machines/{id}/tests', ({ path, query }) =>
    paginate(
      list().filter(
        ({ machineId, type }) => machineId === path.id && type === (query.type ?? type),
      ),
      query,
    ),
  );
  core.route<StartTestData, TestReport>('POST /machines/{id}/tests', ({ path, body }) => {
    if (list().some(({ state }) => state === 'queued' || state === 'running')) {
      throw new RelayProblem(409, 'test_already_running');
    }
    const { type, durationSec = null } = body;
    const test = add(path.id, type, { plannedDurationSec: durationSec });
    core.sendToAgent(path.id, { command: { id: test.id, test: { type, durationSec } } });
    return test;
  });
  core.route<StopTestData, TestReport>('POST /tests/{id}/stop', ({ path }) => {
    const test = tests.get(path.id);
    if (test) core.sendToAgent(test.machineId, { stop: { id: test.id } });
    return test?.state === 'queued'
      ? update(test, { state: 'failed', failure: 'cancelled' })
      : update(test, { stopRequested: true });
  });

  return {
    find: (id: string) => tests.get(id),
    add,
    update,
    updateLatest: (values: Partial<TestReport>) => update(list()[0], values),
  };
}
