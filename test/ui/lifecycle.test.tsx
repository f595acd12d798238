import { screen } from '@testing-library/react-native';

import { createRelay } from '../../dev/relay/createRelay';
import { saveCredentials } from '../../src/storage/credentials';
import { SERVER_ADDRESS } from '../support/createTestDependencies';
import { actAndFlush, renderApp } from '../support/renderApp';

const OFFLINE_BANNER = /^offline, as of \d\d:\d\d/;

async function renderWithMachine() {
  const relay = createRelay();
  const machine = relay.machines.add();
  return { ...(await renderApp({ relay })), machine };
}

const getCacheKeys = (app) =>
  [...app.plainStorage.values.keys()].filter((key) => key.startsWith('hostdeck:cache:'));

describe('cold start', () => {
  test('stays signed in and shows the cache without a network', async () => {
    const app = await renderWithMachine();
    await app.goOffline();

    await app.restart();

    expect(screen.getByText('Studio')).toBeVisible();
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  test('fetches again after dropping a damaged cache entry', async () => {
    const app = await renderWithMachine();

    await app.restart(() => {
      for (const key of getCacheKeys(app)) app.plainStorage.values.set(key, '[{"id":');
    });

    expect(screen.getByText('Studio')).toBeVisible();
  });

  test('shows nothing of another account’s cache', async () => {
    const app = await renderWithMachine();
    await app.goOffline();
    const credentials = { serverAddress: SERVER_ADDRESS, userId: 'other', token: 'other-token' };
    await saveCredentials(app.secureStorage, credentials);

    await app.restart();

    expect(screen.queryByText('Studio')).toBeNull();
  });
});

describe('offline banner', () => {
  test('shows while the network is down', async () => {
    const app = await renderWithMachine();

    await app.goOffline();

    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  test('shows when the server goes away', async () => {
    const { relay } = await renderWithMachine();

    await actAndFlush(() => relay.setReachable(false));

    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  test('gives way to fresh data when the network returns', async () => {
    const app = await renderWithMachine();
    await app.goOffline();
    app.relay.machines.update(app.machine.id, { name: 'Edit suite' });

    await app.goOnline();

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    expect(screen.getByText('Edit suite')).toBeVisible();
  });
});

describe('background', () => {
  test('closes the socket', async () => {
    const app = await renderWithMachine();

    await app.setForeground(false);

    expect(app.relay.socketCount).toBe(0);
  });

  test('refetches on return', async () => {
    const app = await renderWithMachine();
    await app.setForeground(false);
    app.relay.machines.update(app.machine.id, { name: 'Edit suite' });

    await app.setForeground(true);

    expect(screen.getByText('Edit suite')).toBeVisible();
  });

  test('registers the push token once permission was granted in the settings', async () => {
    const app = await renderApp({
      prepare: ({ platform }) => platform.push.setPermission('denied'),
    });
    await app.setForeground(false);
    app.platform.push.setPermission('granted');

    await app.setForeground(true);

    expect(app.relay.getRequests('PUT /me')).toHaveLength(1);
  });
});

test('a guest’s cached readings go when the view permission is withdrawn', async () => {
  const relay = createRelay();
  const { id: machineId } = relay.machines.addShared();
  relay.readings.publish(machineId);
  const app = await renderApp({ relay });
  await app.navigate('Machine', { machineId });
  await app.restart();
  const getMachineKeys = () => getCacheKeys(app).filter((key) => key.includes(machineId));
  expect(getMachineKeys()).not.toEqual([]);

  const permissions = { canView: false, canRun: true, canPhoto: false };
  await actAndFlush(() => relay.machines.update(machineId, { permissions }));

  expect(getMachineKeys()).toEqual([]);
});

test('a late response does not undo a newer event', async () => {
  const { relay, machine, emit } = await renderWithMachine();
  const releaseResponse = relay.hold('GET /machines');
  await emit({ resync: true });
  await actAndFlush(() => relay.machines.update(machine.id, { name: 'Edit suite' }));

  await actAndFlush(releaseResponse);

  expect(screen.getByText('Edit suite')).toBeVisible();
});

describe('a 401', () => {
  async function expireSession() {
    const app = await renderWithMachine();
    await app.restart();
    app.relay.fail('GET /machines', 401, 'unauthorized');
    await app.emit({ resync: true });
    return app;
  }

  test('returns to Sign-in with an explanation', async () => {
    await expireSession();

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeVisible();
  });

  test('deletes the token and the cache', async () => {
    const app = await expireSession();

    expect(app.secureStorage.values.size).toBe(0);
    expect(getCacheKeys(app)).toEqual([]);
    expect(app.platform.imageCache.clearCount).toBe(1);
  });
});
