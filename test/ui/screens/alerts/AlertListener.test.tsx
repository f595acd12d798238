import { screen } from '@testing-library/react-native';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';

const queryInAppAlert = () => screen.queryByRole('button', { name: /^New alert: / });

async function launchApp(prepare) {
  const { relay, machineId } = createReadingsFixture();
  const app = await renderApp({
    relay,
    prepare: ({ platform }) => prepare?.(platform.push, machineId),
  });

  async function raiseAlert(values) {
    let alert;
    await actAndFlush(() => (alert = relay.alerts.raise(machineId, values)));
    return alert;
  }

  function emitPush(alertId) {
    const message = { title: 'Title', body: 'Body', data: { alertId, machineId } };
    return actAndFlush(() => app.platform.push.emit(message));
  }

  const tapNotification = (data) => actAndFlush(() => app.platform.push.open(data));
  return { ...app, machineId, raiseAlert, emitPush, tapNotification };
}

test('shows an alert from the socket', async () => {
  const app = await launchApp();

  await app.raiseAlert({ title: 'Studio is offline', body: 'Last seen at 09:00.' });

  expect(queryInAppAlert()).toHaveAccessibleName(
    'New alert: Studio is offline, Last seen at 09:00.',
  );
});

test('shows an alert that arrives by push alone', async () => {
  const app = await launchApp();

  await app.emitPush('alert-1');

  expect(queryInAppAlert()).toBeOnTheScreen();
});

test('does not show an alert again when its push follows', async () => {
  const app = await launchApp();
  const alert = await app.raiseAlert();
  await pressControl('Dismiss alert');

  await app.emitPush(alert.id);

  expect(queryInAppAlert()).toBeNull();
});

test('does not interrupt for a rule without the push channel', async () => {
  const app = await launchApp();

  await app.raiseAlert({ channels: ['email'] });

  expect(queryInAppAlert()).toBeNull();
});

test('does not interrupt when push permission is denied', async () => {
  const app = await launchApp((push) => push.setPermission('denied'));

  await app.raiseAlert();

  expect(queryInAppAlert()).toBeNull();
});

test('a tap on the in-app alert opens its machine', async () => {
  const app = await launchApp();
  await app.raiseAlert();

  await pressControl(/^New alert: /);

  expect(screen.getByRole('heading', { name: 'Studio' })).toBeVisible();
});

test('a notification tap that launches the app opens its machine', async () => {
  await launchApp((push, machineId) => push.setLaunchData({ alertId: 'alert-1', machineId }));

  expect(await screen.findByRole('heading', { name: 'Studio' })).toBeVisible();
});

test('a notification tap opens its machine above another machine', async () => {
  const app = await launchApp();
  let laptop;
  await actAndFlush(() => (laptop = app.relay.machines.add({ name: 'Work laptop' })));
  await app.navigate('Machine', { machineId: laptop.id });

  await app.tapNotification({ alertId: 'alert-1', machineId: app.machineId });

  expect(screen.getByRole('button', { name: /^Storage: 289 GB/ })).toBeVisible();
});

test('a notification tap does not open the machine on screen a second time', async () => {
  const app = await launchApp();
  await app.navigate('Machine', { machineId: app.machineId });

  await app.tapNotification({ alertId: 'alert-1', machineId: app.machineId });
  await app.goBack();

  expect(screen.getByRole('heading', { name: 'Hostdeck' })).toBeVisible();
});

test('a tap on a test notification opens nothing', async () => {
  const app = await launchApp();

  await app.tapNotification({ alertId: 'test' });

  expect(screen.getByRole('heading', { name: 'Hostdeck' })).toBeVisible();
});
