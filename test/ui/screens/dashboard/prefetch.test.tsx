import { screen } from '@testing-library/react-native';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { actAndFlush, renderApp } from '../../../support/renderApp';

const SNAPSHOT_ROUTE = 'GET /machines/{id}/snapshot';
const MINUTE_MS = 60_000;

/** Stays on Machines, so no Dashboard requests a snapshot. */
async function renderMachineList(fixture = createReadingsFixture({ readings: { cpuPct: 41 } })) {
  const { relay, machineId } = fixture;
  const app = await renderApp({ relay });

  /** The machine reports after `durationMs` while the app is in the background. */
  async function resumeAfter(durationMs: number) {
    await app.setForeground(false);
    await actAndFlush(() => {
      relay.advanceClock(durationMs);
      relay.readings.publish(machineId);
    });
    await app.setForeground(true);
  }
  return { ...app, machineId, resumeAfter };
}

test('a cold start without a network paints a Dashboard that was never opened', async () => {
  const app = await renderMachineList();
  await app.goOffline();
  await app.restart();

  await app.navigate('Machine', { machineId: app.machineId });

  expect(screen.getByRole('button', { name: /^CPU: 41%/ })).toBeVisible();
});

test.each([
  [5, 1],
  [11, 2],
])('a snapshot that lags by %i minutes makes %i requests in all', async (minuteCount, expected) => {
  const app = await renderMachineList();

  await app.resumeAfter(minuteCount * MINUTE_MS);

  expect(app.relay.getRequests(SNAPSHOT_ROUTE)).toHaveLength(expected);
});

test('readings that are older than the offline banner show their own age', async () => {
  const app = await renderMachineList();
  await app.resumeAfter(5.5 * MINUTE_MS);
  await app.goOffline();

  await app.navigate('Machine', { machineId: app.machineId });

  expect(screen.getByText('These readings were taken 5 min ago.')).toBeVisible();
});

test('a refused snapshot is not requested with every machine list', async () => {
  const fixture = createReadingsFixture();
  fixture.relay.fail(SNAPSHOT_ROUTE, 500, 'internal');
  const app = await renderMachineList(fixture);

  await app.emit({ resync: true });

  expect(app.relay.getRequests(SNAPSHOT_ROUTE)).toHaveLength(1);
});

test('the snapshot of a machine without the view permission is not requested', async () => {
  const machine = { permissions: { canView: false, canRun: true, canPhoto: false } };

  const app = await renderMachineList(createReadingsFixture({ isGuest: true, machine }));

  expect(app.relay.getRequests(SNAPSHOT_ROUTE)).toEqual([]);
});
