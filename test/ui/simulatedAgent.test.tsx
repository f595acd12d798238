import { screen } from '@testing-library/react-native';

import { createRelay } from '../../dev/relay/createRelay';
import { pressControl } from '../support/pressControl';
import { actAndFlush, renderApp } from '../support/renderApp';

/** Opens a tab of the machine "Studio", which has the agent stand-in behind it. */
async function openConnectedMachine(tab) {
  const relay = createRelay();
  const connection = relay.agents.connect();
  const app = await renderApp({ relay });
  const openTab = (name) =>
    app.navigate('Machine', { machineId: connection.machineId, screen: name });
  await openTab(tab);
  return { ...app, ...connection, openTab };
}

describe('a run', () => {
  test('that exits with 0 shows its output in History', async () => {
    const app = await openConnectedMachine('Scripts');
    await pressControl('Run Back up projects');

    await app.advanceClock(3_000);
    await app.openTab('History');

    expect(screen.getByText('Backup complete')).toBeOnTheScreen();
  });

  test('that exits with 1 fails', async () => {
    const app = await openConnectedMachine('Scripts');
    await pressControl('Run Morning radio');

    await app.advanceClock(3_000);

    expect(screen.getByText(/^Failed · exit 1 · /)).toBeOnTheScreen();
  });

  test('ends on Stop', async () => {
    const app = await openConnectedMachine('Scripts');
    await pressControl('Run Back up projects');
    await app.advanceClock(500);

    await pressControl('Stop Back up projects');

    expect(screen.getByText(/^Stopped · /)).toBeOnTheScreen();
  });

  test('expires after 10 minutes while the agent is disconnected', async () => {
    const app = await openConnectedMachine('Scripts');
    await actAndFlush(app.disconnect);
    await pressControl('Run Back up projects');

    await app.advanceClock(10 * 60_000);

    expect(screen.getByText(/^Expired · /)).toBeOnTheScreen();
  });
});

test('saved settings reach the agent', async () => {
  const { agent } = await openConnectedMachine('Scripts');
  await pressControl(/^Back up projects, /);
  await pressControl('Weekends');

  await pressControl('Save');

  expect(agent.profile.scripts[0].settings.weekdays).toEqual([0, 6]);
});

test('an installed example appears on the agent', async () => {
  const { agent } = await openConnectedMachine('Scripts');
  await pressControl('Example library');
  await pressControl(/^Keep awake for an hour/);

  await pressControl('Install');

  expect(agent.profile.scripts.at(-1).exampleId).toBe('keep-awake');
});

test('an open Dashboard gets a snapshot every second', async () => {
  const app = await openConnectedMachine('Dashboard');
  app.agent.profile.readings.gpuPct = 77;

  await app.advanceClock(1_000);

  expect(screen.getByRole('button', { name: /^GPU: 77%/ })).toBeOnTheScreen();
});

test('a changed WAN address raises an alert', async () => {
  const { agent } = await openConnectedMachine('Dashboard');

  await actAndFlush(() => agent.changeWanIp('198.51.100.9'));

  expect(screen.getByText(/from 203\.0\.113\.24 to 198\.51\.100\.9/)).toBeOnTheScreen();
});

test('a speed test ends with a report', async () => {
  const app = await openConnectedMachine('Dashboard');
  await pressControl('Speed test');

  await app.advanceClock(3_000);

  expect(screen.getByLabelText(/^Ping: 14/)).toBeOnTheScreen();
});

test('a requested photo appears', async () => {
  await openConnectedMachine('Photos');

  await pressControl('Take photo');

  expect(screen.getByRole('button', { name: /^Photo, / })).toBeOnTheScreen();
});
