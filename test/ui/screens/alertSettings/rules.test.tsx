import { fireEvent, screen } from '@testing-library/react-native';

import { createRelay } from '../../../../dev/relay/createRelay';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';

async function openSettings(relay = createRelay()) {
  relay.account.user.botChatId = '42';
  const app = await renderApp({ relay });
  await app.navigate('AlertSettings');
  return relay;
}

const getSwitch = (name) => screen.getByRole('switch', { name });

test('shows a skeleton until the first response', async () => {
  const relay = createRelay();
  relay.hold('GET /alert-rules');

  await openSettings(relay);

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('loads the rules when Retry follows an error', async () => {
  const relay = createRelay();
  relay.fail('GET /alert-rules', 500, 'internal');
  await openSettings(relay);
  relay.restore('GET /alert-rules');

  await pressControl('Retry');

  expect(getSwitch('Storage nearly full')).toBeChecked();
});

test('a switch saves its rule', async () => {
  const relay = await openSettings();

  await pressControl('Low battery', 'switch');

  expect(relay.alertSettings.rules.get('low_battery').enabled).toBe(false);
});

test('a chip adds its channel', async () => {
  const relay = await openSettings();

  await pressControl('IP address changed by Chat bot');

  expect(relay.alertSettings.rules.get('ip_changed').channels).toEqual(['push', 'bot']);
});

test('a channel without a destination says why it cannot be chosen', async () => {
  await openSettings();

  await pressControl('IP address changed by E-mail');

  expect(screen.getByText(/^E-mail is not set up yet/)).toBeOnTheScreen();
});

test('a rule whose channels cannot deliver says where its alerts appear', async () => {
  const relay = createRelay();
  relay.alertSettings.rules.get('low_battery').channels = ['email'];

  await openSettings(relay);

  expect(screen.getByText('Appears only in the Alerts tab.')).toBeVisible();
});

test('changes made during a slow save are all kept', async () => {
  const relay = await openSettings();
  const release = relay.hold('PUT /alert-rules');
  await pressControl('Script failed by Chat bot');
  await pressControl('Script failed by Push');

  await actAndFlush(release);

  expect(relay.alertSettings.rules.get('script_failed').channels).toEqual(['bot']);
});

test('a failed save restores the switch and says so', async () => {
  const relay = await openSettings();
  relay.fail('PUT /alert-rules', 500, 'internal');

  await pressControl('Low battery', 'switch');

  expect(getSwitch('Low battery')).toBeChecked();
  expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
});

test('the CPU threshold is saved when the slider is released', async () => {
  const relay = await openSettings();

  await actAndFlush(() =>
    fireEvent(screen.getByTestId('CPU threshold slider'), 'slidingComplete', 75),
  );

  expect(relay.alertSettings.rules.get('cpu_high').threshold).toBe(75);
});

test('saves the grace period of the offline alert', async () => {
  const relay = await openSettings();

  await pressControl('15 min', 'tab');

  expect(relay.alertSettings.rules.get('machine_offline').graceMinutes).toBe(15);
});

test('includes laptops in the offline alert', async () => {
  const relay = await openSettings();

  await pressControl('Include laptops', 'switch');

  expect(relay.alertSettings.rules.get('machine_offline').includeLaptops).toBe(true);
});
