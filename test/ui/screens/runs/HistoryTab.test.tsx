import { fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';

import type { Run } from '../../../../src/api/generated';
import { createScriptFixture } from '../../../support/createScriptFixture';
import { fillField } from '../../../support/fillField';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const LIST_ROUTE = 'GET /runs';

function createHistory(runCount: number, options?: Parameters<typeof createScriptFixture>[0]) {
  const fixture = createScriptFixture(options);
  for (let index = 0; index < runCount; index += 1) fixture.relay.runs.add(fixture.script);
  return fixture;
}

/** The machine list stays mounted under the machine's tabs. */
function getHistoryList() {
  const [, historyList] = screen.UNSAFE_getAllByType(FlashList);
  if (!historyList) throw new Error('The history list is not mounted');
  return historyList;
}

const scrollToEnd = () => actAndFlush(() => fireEvent(getHistoryList(), 'endReached'));

test('a row shows the result and the last line of output', async () => {
  const { relay, script, openTab } = createScriptFixture();
  relay.runs.add(script, { state: 'failed', exitCode: 3, output: 'Copying\nDisk full\n' });
  await openTab('History');

  expect(screen.getByText('Failed · exit 3')).toBeOnTheScreen();
  expect(screen.getByText('Disk full')).toBeOnTheScreen();
});

test.each<[Partial<Run>, RegExp]>([
  [{ source: 'schedule' }, /Scheduled/],
  [{ source: 'catch_up' }, /Caught up/],
  [{ source: 'computer' }, /At the computer/],
  [{ source: 'trigger', trigger: 'ip_changed' }, /IP changed/],
  [{ source: 'phone', requestedBy: 'guest', requestedByName: 'Sam' }, /By Sam/],
])('a row says what started %j', async (values, expectedText) => {
  const { relay, script, openTab } = createScriptFixture();
  relay.runs.add(script, values);
  await openTab('History');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a month of missed occurrences is one row with its reason', async () => {
  const { relay, script, openTab } = createScriptFixture();
  relay.runs.add(script, {
    state: 'expired',
    endReason: 'missed_off',
    missedCount: 30,
    startedAt: null,
  });
  await openTab('History');

  expect(screen.getByText('Missed 30 times · Computer off · Scheduled')).toBeOnTheScreen();
});

test('a listed run opens without network', async () => {
  const app = await createHistory(1).openTab('History');
  await app.goOffline();

  await pressControl(/^Back up projects, Succeeded/);

  expect(screen.getByText(/^Exit code 0/)).toBeOnTheScreen();
});

test('a failed refresh is reported under the loaded runs', async () => {
  const app = await createHistory(1).openTab('History');
  app.relay.fail(LIST_ROUTE, 500, 'internal');

  await app.emit({ resync: true });

  expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
});

describe('filters', () => {
  async function openMixedHistory() {
    const { relay, machine, openTab } = createHistory(1);
    relay.runs.add(relay.scripts.add(machine.id, { name: 'Update DNS' }), {
      state: 'failed',
      exitCode: 1,
    });
    await openTab('History');
  }

  test('by result', async () => {
    await openMixedHistory();

    await pressControl(/^Filter by result/);
    await pressControl('Failed', 'radio');

    expect(screen.getByText('Update DNS')).toBeOnTheScreen();
    expect(screen.queryByText('Back up projects')).not.toBeOnTheScreen();
  });

  test('by script', async () => {
    await openMixedHistory();

    await pressControl(/^Filter by script/);
    await pressControl('Back up projects', 'radio');

    expect(screen.getByText('Succeeded')).toBeOnTheScreen();
    expect(screen.queryByText('Update DNS')).not.toBeOnTheScreen();
  });

  test('can be cleared when nothing matches', async () => {
    await openMixedHistory();
    await pressControl(/^Filter by result/);
    await pressControl('Did not run', 'radio');

    await pressControl('Clear filters');

    expect(screen.getByText('Update DNS')).toBeOnTheScreen();
  });

  test('find a script among many by name', async () => {
    const { relay, machine, openTab } = createHistory(1);
    for (let index = 0; index < 500; index += 1)
      relay.scripts.add(machine.id, { name: `Job ${index}` });
    await openTab('History');
    await pressControl(/^Filter by script/);

    await fillField('Search', ' job 499 ');

    expect(screen.getByRole('radio', { name: 'Job 499' })).toBeOnTheScreen();
  });
});

describe('paging', () => {
  test('the end of the list loads the next page', async () => {
    await createHistory(70).openTab('History');

    await scrollToEnd();

    expect(getHistoryList().props.data).toHaveLength(70);
  });

  test('a failed page loads on Retry', async () => {
    const { relay } = await createHistory(70).openTab('History');
    relay.fail(LIST_ROUTE, 500, 'internal');
    await scrollToEnd();
    relay.restore(LIST_ROUTE);

    await pressControl('Retry');

    expect(getHistoryList().props.data).toHaveLength(70);
  });

  test('a failed page is not reported under another filter', async () => {
    const { relay } = await createHistory(70).openTab('History');
    relay.fail(LIST_ROUTE, 500, 'internal');
    await scrollToEnd();
    relay.restore(LIST_ROUTE);

    await pressControl(/^Filter by result/);
    await pressControl('Succeeded', 'radio');

    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('a new run reaches the cache after several pages were loaded', async () => {
    const { relay, machine, script, openTab } = createHistory(170);
    const app = await openTab('History');
    await scrollToEnd();
    await scrollToEnd();
    await actAndFlush(() => relay.runs.add(script, { output: 'Newest output' }));
    await app.goOffline();

    await app.restart();
    await app.navigate('Machine', { machineId: machine.id, screen: 'History' });

    expect(screen.getByText('Newest output')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('empties the history after confirmation', async () => {
    await createHistory(3).openTab('History');

    await pressControl('Delete history');
    await pressControl('Delete');

    expect(screen.getByText('No runs yet')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const { relay } = await createHistory(3).openTab('History');

    await pressControl('Delete history');
    await pressControl('Cancel');

    expect(relay.runs.list()).toHaveLength(3);
  });

  test('on another phone also empties the history that is not on screen', async () => {
    const { machine, openTab } = createHistory(3);
    const app = await openTab('History');
    await app.goBack();
    await app.emit({ runsDeleted: { machineId: machine.id } });
    await app.goOffline();

    await app.navigate('Machine', { machineId: machine.id, screen: 'History' });

    expect(screen.getByText('No runs yet')).toBeOnTheScreen();
  });

  test('is absent for a guest', async () => {
    await createHistory(1, { isGuest: true }).openTab('History');

    expect(screen.getByText('Back up projects')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete history')).not.toBeOnTheScreen();
  });
});

test('shows a skeleton while loading', async () => {
  const { relay, openTab } = createHistory(1);
  relay.hold(LIST_ROUTE);
  await openTab('History');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('reports a failed load', async () => {
  const { relay, openTab } = createHistory(1);
  relay.fail(LIST_ROUTE, 500, 'internal');
  await openTab('History');

  expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
});
