import { fireEvent, screen } from '@testing-library/react-native';

import { EMAIL_CODE } from '../../../../dev/relay/alertSettingsRoutes';
import { createRelay } from '../../../../dev/relay/createRelay';
import { pressControl } from '../../../support/pressControl';
import { renderApp } from '../../../support/renderApp';

async function openSettings({ user, channels, prepare } = {}) {
  const relay = createRelay();
  Object.assign(relay.account.user, user);
  Object.assign(relay.alertSettings.channelOverrides, channels);
  const app = await renderApp({ relay, prepare });
  await app.navigate('AlertSettings');
  return relay;
}

async function submitField(label, text, buttonName) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl(buttonName);
}

test('a channel that the server lacks is shown as unavailable', async () => {
  await openSettings({ channels: { bot: { available: false } } });

  expect(screen.getByText('Unavailable')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Set up Chat bot' })).toBeNull();
});

test('a permanent failure is shown with its reason', async () => {
  const lastFailure = { at: new Date().toISOString(), reason: 'The bot was blocked.' };

  await openSettings({ user: { botChatId: '42' }, channels: { bot: { lastFailure } } });

  expect(screen.getByText('Not delivered just now: The bot was blocked.')).toBeVisible();
});

test('with push denied, a banner says where alerts go', async () => {
  await openSettings({ prepare: ({ platform }) => platform.push.setPermission('denied') });

  expect(screen.getByText(/Alerts go by e-mail or chat bot only/)).toBeVisible();
});

describe('Send a test', () => {
  test('names its channel', async () => {
    const relay = await openSettings({ user: { botChatId: '42' } });

    await pressControl('Send a test by Chat bot');

    expect(relay.getRequests('POST /alert-rules/test')).toMatchObject([
      { body: { channel: 'bot' } },
    ]);
  });

  test('shows the reason of a failed delivery', async () => {
    const lastFailure = { at: new Date().toISOString(), reason: 'The chat was not found.' };
    await openSettings({ user: { botChatId: '42' }, channels: { bot: { lastFailure } } });

    await pressControl('Send a test by Chat bot');

    expect(screen.getByText('The chat was not found.')).toBeOnTheScreen();
  });

  test('reports the rate limit', async () => {
    const relay = await openSettings();
    relay.fail('POST /alert-rules/test', 429, 'rate_limited');

    await pressControl('Send a test by Push');

    expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
  });
});

describe('chat id', () => {
  test('is saved without surrounding spaces', async () => {
    const relay = await openSettings();
    await pressControl('Set up Chat bot');

    await submitField('Chat id', ' -1001234 ', 'Save');

    expect(relay.account.user.botChatId).toBe('-1001234');
  });

  test('is refused at its field when it is malformed', async () => {
    await openSettings();
    await pressControl('Set up Chat bot');

    await submitField('Chat id', 'my chat', 'Save');

    expect(screen.getByText(/^Enter a number like/)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const relay = await openSettings({ user: { botChatId: '42' } });
    await pressControl('Change Chat bot');
    await pressControl('Remove chat');

    await pressControl('Remove');

    expect(relay.account.user.botChatId).toBeNull();
  });
});

describe('e-mail address', () => {
  const PENDING = { user: { pendingAlertEmail: 'ops@example.com' } };

  test('is followed by the question for its code', async () => {
    await openSettings();
    await pressControl('Set up E-mail');

    await submitField('E-mail address', 'ops@example.com', 'Send code');

    expect(screen.getByText('A code was sent to ops@example.com')).toBeOnTheScreen();
  });

  test('is confirmed by its code in any letter case', async () => {
    await openSettings(PENDING);
    await pressControl('Confirm E-mail');

    await submitField('Code', ` ${EMAIL_CODE.toLowerCase()}`, 'Confirm address');

    expect(screen.getByRole('button', { name: 'Send a test by E-mail' })).toBeVisible();
  });

  test('stays unconfirmed after a wrong code, which is kept', async () => {
    await openSettings(PENDING);
    await pressControl('Confirm E-mail');

    await submitField('Code', 'AAAAAAAA', 'Confirm address');

    expect(screen.getByText('Code not found or expired')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('AAAAAAAA');
  });

  test('can be removed', async () => {
    const relay = await openSettings({ user: { alertEmail: 'ops@example.com' } });
    await pressControl('Change E-mail');
    await pressControl('Remove address');

    await pressControl('Remove');

    expect(relay.account.user.alertEmail).toBeNull();
  });
});
