import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createRelay } from '../../dev/relay/createRelay';
import * as tile from '../../src/ui/screens/dashboard/Tile';
import * as machineCard from '../../src/ui/screens/machines/MachineCard';
import * as historyRow from '../../src/ui/screens/runs/HistoryRow';
import * as scriptCard from '../../src/ui/screens/scripts/ScriptCard';
import { actAndFlush, renderApp } from '../support/renderApp';
import { listRenders, profileComponent } from '../support/renderProfiler';

const MACHINE_COUNT = 200;
const SCRIPT_COUNT = 500;
const RUN_COUNT = 10_000;
const RUN_PAGE_SIZE = 50;
/** The test layout has a viewport of 844 points and rows of 100. */
const ROW_HEIGHT = 100;
const MAX_MOUNTED_ROW_COUNT = 20;

profileComponent(machineCard, 'MachineCard', ({ machineId }) => machineId);
profileComponent(scriptCard, 'ScriptCard', ({ script }) => script.id);
profileComponent(historyRow, 'HistoryRow', ({ run }) => run.id);
profileComponent(tile, 'Tile', ({ title }) => title);

// Relative times render again on a timer, which would add to the counts.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** The first machine has all the scripts and runs. */
async function renderLargeAccount() {
  const relay = createRelay();
  const machines = Array.from({ length: MACHINE_COUNT }, (_, index) =>
    relay.machines.add({ name: `Mac ${index}` }),
  );
  machines.forEach(({ id }) => relay.readings.publish(id));
  const machineId = machines[0].id;
  const scripts = Array.from({ length: SCRIPT_COUNT }, (_, index) =>
    relay.scripts.add(machineId, { name: `Script ${index}` }),
  );
  const runs = Array.from({ length: RUN_COUNT }, (_, index) =>
    relay.runs.add(scripts[index % SCRIPT_COUNT]),
  );
  const app = await renderApp({ relay });

  return {
    ...app,
    machineId,
    scripts,
    newestRun: runs.at(-1),
    openTab: (tab) => app.navigate('Machine', { machineId, screen: tab }),
    publishSnapshot: (values) => actAndFlush(() => relay.readings.publish(machineId, values)),
  };
}

const getTopList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);

async function loadAllRuns() {
  const list = getTopList();
  await act(async () => {
    for (let runCount = RUN_PAGE_SIZE; runCount < RUN_COUNT; runCount += RUN_PAGE_SIZE) {
      await list.props.onEndReached();
    }
  });
  expect(list.props.data).toHaveLength(RUN_COUNT);
}

async function scrollToRow(index) {
  const [scrollView] = within(getTopList()).UNSAFE_getAllByType(ScrollView);
  const nativeEvent = {
    contentOffset: { x: 0, y: index * ROW_HEIGHT },
    contentSize: { width: 390, height: getTopList().props.data.length * ROW_HEIGHT },
    layoutMeasurement: { width: 390, height: 844 },
  };
  await actAndFlush(() => fireEvent.scroll(scrollView, { nativeEvent }));
}

const countRows = (pattern) => within(getTopList()).getAllByText(pattern).length;

describe('a snapshot renders', () => {
  test('1 of 200 machine cards, once', async () => {
    const { machineId, publishSnapshot } = await renderLargeAccount();

    const renders = await listRenders(() => publishSnapshot({ cpuPct: 99 }));

    expect(renders).toEqual([`MachineCard ${machineId}`]);
  });

  test('only the Dashboard tiles whose readings changed, once each', async () => {
    const { machineId, openTab, publishSnapshot } = await renderLargeAccount();
    await openTab('Dashboard');

    const renders = await listRenders(() => publishSnapshot({ cpuPct: 99, netUpKbps: 1 }));

    expect(renders).toEqual([`MachineCard ${machineId}`, 'Tile CPU', 'Tile Network']);
  });

  test.each(['Scripts', 'History'])('no row of %s', async (tab) => {
    const { machineId, openTab, publishSnapshot } = await renderLargeAccount();
    await openTab(tab);

    const renders = await listRenders(() => publishSnapshot({ cpuPct: 99 }));

    expect(renders).toEqual([`MachineCard ${machineId}`]);
  });
});

describe('a run event renders', () => {
  test('1 of 500 script cards, once', async () => {
    const { relay, scripts, openTab } = await renderLargeAccount();
    await openTab('Scripts');

    const renders = await listRenders(() => actAndFlush(() => relay.runs.add(scripts[1])));

    expect(renders).toEqual([`ScriptCard ${scripts[1].id}`]);
  });

  test('1 of 10,000 loaded history rows, once', async () => {
    const { relay, newestRun, openTab } = await renderLargeAccount();
    await openTab('History');
    await loadAllRuns();

    const renders = await listRenders(() =>
      actAndFlush(() => relay.runs.update(newestRun.id, { output: 'Done' })),
    );

    expect(renders).toEqual([`HistoryRow ${newestRun.id}`]);
  });
});

describe('at most 20 rows are mounted in the middle of', () => {
  test('200 machines', async () => {
    await renderLargeAccount();

    await scrollToRow(100);

    expect(screen.getByText('Mac 100')).toBeOnTheScreen();
    expect(countRows(/^Mac \d+$/)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('500 scripts', async () => {
    await (await renderLargeAccount()).openTab('Scripts');

    await scrollToRow(250);

    expect(screen.getByText('Script 250')).toBeOnTheScreen();
    expect(countRows(/^Script \d+$/)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('10,000 loaded runs', async () => {
    await (await renderLargeAccount()).openTab('History');
    await loadAllRuns();

    await scrollToRow(5_250);

    expect(screen.getByText('Script 249')).toBeOnTheScreen();
    expect(countRows(/^Script \d+$/)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });
});

describe('a cold start', () => {
  test('commits the cached machine cards before its first request', async () => {
    const app = await renderLargeAccount();
    const { adapter } = app.transport;
    const visibilityAtRequest = [];
    app.transport.adapter = (config) => {
      visibilityAtRequest.push(screen.queryByText('Mac 0') !== null);
      return adapter(config);
    };

    await app.restart();

    expect(visibilityAtRequest[0]).toBe(true);
  });

  test.each([
    ['Dashboard', 'Top apps'],
    ['Scripts', 'Script 0'],
    ['History', 'Script 499'],
  ])('paints %s without a response', async (tab, expectedText) => {
    const app = await renderLargeAccount();
    await app.openTab(tab);
    await app.goOffline();

    await app.restart();
    await app.openTab(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
