import { screen } from '@testing-library/react-native';

import { STALE_OPACITY } from '../../../../src/ui/screens/readings/CurrentReadings';
import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const queryButton = (name) => screen.queryByRole('button', { name });

test('shows a skeleton until the first response', async () => {
  const { relay, openTab } = createReadingsFixture();
  relay.hold('GET /machines/{id}/snapshot');

  await openTab('Dashboard');

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('loads the readings when Retry follows an error', async () => {
  const { relay, openTab } = createReadingsFixture();
  relay.fail('GET /machines/{id}/snapshot', 500, 'internal');
  await openTab('Dashboard');
  relay.restore('GET /machines/{id}/snapshot');

  await pressControl('Retry');

  expect(queryButton(/^CPU/)).toBeVisible();
});

test('says so before the first snapshot', async () => {
  await createReadingsFixture({ readings: null }).openTab('Dashboard');

  expect(screen.getByText('No readings yet')).toBeVisible();
});

test('shows the first snapshot when it arrives', async () => {
  const { relay, machineId, openTab } = createReadingsFixture({ readings: null });
  await openTab('Dashboard');

  await actAndFlush(() => relay.readings.publish(machineId, { cpuPct: 41 }));

  expect(queryButton(/^CPU: 41%/)).toBeVisible();
});

test('ignores a snapshot that is older than the one shown', async () => {
  const { relay, machineId, openTab } = createReadingsFixture({ readings: { cpuPct: 41 } });
  await openTab('Dashboard');

  await actAndFlush(() =>
    relay.readings.publish(machineId, { cpuPct: 5, at: '2020-01-01T00:00:00Z' }),
  );

  expect(queryButton(/^CPU: 41%/)).toBeVisible();
});

test('a cold start without a network shows the cached readings', async () => {
  const { machineId, openTab } = createReadingsFixture({ readings: { cpuPct: 41 } });
  const app = await openTab('Dashboard');
  await app.goOffline();

  await app.restart();
  await app.navigate('Machine', { machineId });

  expect(queryButton(/^CPU: 41%/)).toBeVisible();
  expect(screen.getByText(/^offline, as of/)).toBeVisible();
});

test('the readings of an offline machine are dimmed and show their age', async () => {
  const app = await createReadingsFixture().openTab('Dashboard');

  await app.advanceClock(2.5 * 3_600_000);

  expect(screen.getByText('Offline. These readings were taken 2 h ago.')).toBeVisible();
  expect(screen.getByTestId('current-readings')).toHaveStyle({ opacity: STALE_OPACITY });
});

test('Copy IP opens the addresses', async () => {
  await createReadingsFixture().openTab('Dashboard');

  await pressControl('Copy IP');

  expect(screen.getByText('Studio.local')).toBeOnTheScreen();
});

describe('guest', () => {
  test('has no test buttons', async () => {
    await createReadingsFixture({ isGuest: true }).openTab('Dashboard');

    expect(queryButton(/ test$/)).toBeNull();
  });

  test('is refused a photo without the permission', async () => {
    await createReadingsFixture({ isGuest: true }).openTab('Dashboard');

    await pressControl('Take photo');

    expect(screen.getByText('Not allowed by owner')).toBeOnTheScreen();
  });

  test('without the view permission sees why and requests no readings', async () => {
    const machine = { permissions: { canView: false, canRun: true, canPhoto: false } };
    const { relay, openTab } = createReadingsFixture({ isGuest: true, machine });

    await openTab('Dashboard');

    expect(screen.getByText(/to let you see this machine’s readings/)).toBeVisible();
    expect(relay.getRequests('GET /machines/{id}/snapshot')).toEqual([]);
  });
});
