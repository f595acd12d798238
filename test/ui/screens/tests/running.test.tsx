import { fireEvent, screen } from '@testing-library/react-native';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const START_ROUTE = 'POST /machines/{id}/tests';
const DOWNLOADING = { state: 'running', phase: 'download', downMbps: 482.6, progressPct: 40 };

const listRequestBodies = (relay) => relay.getRequests(START_ROUTE).map(({ body }) => body);

async function pressTestButton(name, options) {
  const app = await createReadingsFixture(options).openTab('Dashboard');
  await pressControl(name);
  return app;
}

test.each([
  ['Speed test', 'speed'],
  ['SSD test', 'ssd'],
])('%s starts without a confirmation', async (name, type) => {
  const { relay } = await pressTestButton(name);

  expect(listRequestBodies(relay)).toEqual([{ type }]);
});

test('the sheet shows the progress', async () => {
  const { relay } = await pressTestButton('Speed test');

  await actAndFlush(() => relay.tests.updateLatest(DOWNLOADING));

  expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('the sheet shows the report when the test ends', async () => {
  const { relay } = await pressTestButton('SSD test');

  await actAndFlush(() =>
    relay.tests.updateLatest({ state: 'succeeded', endedBy: 'completed', readMBs: 3140 }),
  );

  expect(screen.getByLabelText('Read: 3.1 GB/s')).toBeOnTheScreen();
});

test.each([
  ['failed', 'low_disk_space', 'The disk has too little free space for the test file.'],
  ['expired', 'not_delivered', 'The computer did not come online within 10 minutes.'],
])('a test that %s with %s says why', async (state, failure, expected) => {
  const { relay } = await pressTestButton('SSD test');

  await actAndFlush(() => relay.tests.updateLatest({ state, failure }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Stop asks the server to stop the test', async () => {
  const { relay } = await pressTestButton('Speed test');
  await actAndFlush(() => relay.tests.updateLatest(DOWNLOADING));

  await pressControl('Stop');

  expect(screen.getByText('Stopping')).toBeOnTheScreen();
});

test('a test on an offline machine says how long it waits', async () => {
  await pressTestButton('Speed test', { machine: { online: false } });

  expect(screen.getByText(/waits for up to 10 minutes/)).toBeOnTheScreen();
});

test('a waiting test can be cancelled', async () => {
  await pressTestButton('Speed test');

  await pressControl('Cancel test');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

describe('stress test', () => {
  test('does not start before the confirmation', async () => {
    const { relay } = await pressTestButton('Stress test');

    expect(listRequestBodies(relay)).toEqual([]);
  });

  test('runs for 60 s by default', async () => {
    const { relay } = await pressTestButton('Stress test');

    await pressControl('Start stress test');

    expect(listRequestBodies(relay)).toEqual([{ type: 'stress', durationSec: 60 }]);
  });

  test('runs for the chosen duration', async () => {
    const { relay } = await pressTestButton('Stress test');
    fireEvent(screen.getByTestId('Duration slider'), 'valueChange', 300);

    await pressControl('Start stress test');

    expect(listRequestBodies(relay)).toEqual([{ type: 'stress', durationSec: 300 }]);
  });

  test('reports an end at a critical temperature', async () => {
    const { relay } = await pressTestButton('Stress test');
    await pressControl('Start stress test');

    await actAndFlush(() =>
      relay.tests.updateLatest({ state: 'succeeded', endedBy: 'overheated' }),
    );

    expect(screen.getByText('Stopped: too hot')).toBeOnTheScreen();
  });
});

describe('with a test already running', () => {
  async function openDashboard() {
    const { relay, machineId, openTab } = createReadingsFixture();
    relay.tests.add(machineId, 'speed', DOWNLOADING);
    return openTab('Dashboard');
  }

  test('the Dashboard leads back to it', async () => {
    await openDashboard();

    await pressControl('Speed test in progress: Downloading');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('its button shows it in place of starting another', async () => {
    const { relay } = await openDashboard();

    await pressControl('Speed test');

    expect(screen.getByRole('progressbar', { name: 'Downloading' })).toBeOnTheScreen();
    expect(listRequestBodies(relay)).toEqual([]);
  });

  test('a test of another type is refused', async () => {
    await openDashboard();

    await pressControl('SSD test');

    expect(screen.getByText('Another test is already running on this machine.')).toBeOnTheScreen();
  });

  test('the Dashboard drops it when it ends', async () => {
    const { relay } = await openDashboard();

    await actAndFlush(() => relay.tests.updateLatest({ state: 'succeeded' }));

    expect(screen.queryByLabelText(/in progress/)).toBeNull();
  });
});
