import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import {
  createScriptFixture,
  OFFLINE_MACHINE,
  WEEKDAY_SCHEDULE,
} from '../../../support/createScriptFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const LIST_ROUTE = 'GET /machines/{id}/scripts';

describe('a card', () => {
  test('shows the kind and the schedule in words', async () => {
    await createScriptFixture({ script: WEEKDAY_SCHEDULE }).openTab('Scripts');

    expect(screen.getByText('Shell · Weekdays at 02:30')).toBeOnTheScreen();
  });

  test('shows the time to the next run', async () => {
    const nextRunAt = addMinutes(new Date(), 150).toISOString();
    await createScriptFixture({ script: { ...WEEKDAY_SCHEDULE, nextRunAt } }).openTab('Scripts');

    expect(screen.getByText(/^Next in 2 h \d+ min$/)).toBeOnTheScreen();
  });

  test('shows the last result with its exit code', async () => {
    const { relay, script, openTab } = createScriptFixture();
    relay.runs.add(script, { state: 'failed', exitCode: 2 });
    await openTab('Scripts');

    expect(screen.getByText(/^Failed · exit 2 · /)).toBeOnTheScreen();
  });

  test('says that a disabled schedule is off', async () => {
    await createScriptFixture({ script: { ...WEEKDAY_SCHEDULE, enabled: false } }).openTab(
      'Scripts',
    );

    expect(screen.getByText('Schedule off')).toBeOnTheScreen();
  });

  test('waits for the machine until the agent acknowledges the settings', async () => {
    const { relay, script, openTab } = createScriptFixture({ script: { revision: 2 } });
    await openTab('Scripts');
    expect(screen.getByText('Waiting for Studio')).toBeOnTheScreen();

    await actAndFlush(() => relay.scripts.update(script.id, { appliedRevision: 2 }));

    expect(screen.queryByText('Waiting for Studio')).not.toBeOnTheScreen();
  });
});

test.each([
  ['Scheduled', 'Back up projects'],
  ['Triggered', 'Update DNS'],
])('the %s filter lists only "%s"', async (filterName, expectedName) => {
  const { relay, machine, openTab } = createScriptFixture({ script: WEEKDAY_SCHEDULE });
  relay.scripts.add(machine.id, { name: 'Update DNS', trigger: 'ip_changed' });
  relay.scripts.add(machine.id, { name: 'Mute' });
  await openTab('Scripts');

  await pressControl(filterName, 'tab');

  const runButtons = screen.getAllByRole('button', { name: /^Run / });
  expect(runButtons.map(({ props }) => props.accessibilityLabel)).toEqual([`Run ${expectedName}`]);
});

test('a script that is imported on the computer appears at once', async () => {
  const { relay, machine, openTab } = createScriptFixture();
  await openTab('Scripts');

  await actAndFlush(() => relay.scripts.add(machine.id, { name: 'Deploy site' }));

  expect(screen.getByText('Deploy site')).toBeOnTheScreen();
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    const { relay, openTab } = createScriptFixture();
    relay.hold(LIST_ROUTE);
    await openTab('Scripts');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('leads from an empty list to the example library', async () => {
    const { relay, script, openTab } = createScriptFixture();
    relay.scripts.remove(script.id);
    await openTab('Scripts');
    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();

    await pressControl('Example library');

    expect(screen.getByText('Pause the music')).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const { relay, openTab } = createScriptFixture();
    relay.fail(LIST_ROUTE, 500, 'internal');
    await openTab('Scripts');
    relay.restore(LIST_ROUTE);

    await pressControl('Retry');

    expect(screen.getByText('Back up projects')).toBeOnTheScreen();
  });

  test('shows the cached scripts after a cold start without network', async () => {
    const { machine, openTab } = createScriptFixture();
    const app = await openTab('Scripts');
    await app.setForeground(false);
    await app.goOffline();
    await app.restart();
    await app.setForeground(true);

    await app.navigate('Machine', { machineId: machine.id, screen: 'Scripts' });

    expect(screen.getByText('Back up projects')).toBeOnTheScreen();
  });

  test('says that runs wait while the machine is offline', async () => {
    await createScriptFixture({ machine: OFFLINE_MACHINE }).openTab('Scripts');

    expect(
      screen.getByText('Studio is offline. A run waits up to 10 minutes for it.'),
    ).toBeOnTheScreen();
  });
});

describe('a guest', () => {
  test('has no example library', async () => {
    await createScriptFixture({ isGuest: true }).openTab('Scripts');

    expect(screen.getByText('Back up projects')).toBeOnTheScreen();
    expect(screen.queryByText('Example library')).not.toBeOnTheScreen();
  });

  test('gets a summary in place of the editor', async () => {
    await createScriptFixture({ isGuest: true }).openTab('Scripts');

    await pressControl(/^Back up projects, /);

    expect(screen.getByText('Only the owner can change these settings.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('who may only take photos is told why there is no list', async () => {
    const permissions = { canView: false, canRun: false, canPhoto: true };
    await createScriptFixture({ isGuest: true, machine: { permissions } }).openTab('Scripts');

    expect(screen.getByText(/^Ask .+ to let you see this machine’s scripts/)).toBeOnTheScreen();
  });
});
