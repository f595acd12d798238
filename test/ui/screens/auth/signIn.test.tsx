import { screen } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN } from '../../../../dev/platform/createFakePushService';
import { createRelay } from '../../../../dev/relay/createRelay';
import { fillField } from '../../../support/fillField';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';

async function submitSignIn(email = 'robin@example.com', password = 'correct horse') {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('opens Machines for an address with capitals and spaces', async () => {
  await renderApp({ signedIn: false });

  await submitSignIn(' Robin@Example.com ');

  expect(await screen.findByText('No machines yet')).toBeVisible();
});

test('registers the push token after sign-in', async () => {
  const { relay } = await renderApp({ signedIn: false });

  await submitSignIn();
  await screen.findByText('No machines yet');
  await actAndFlush();

  expect(relay.getRequests('PUT /me')[0].body).toEqual({
    pushToken: FAKE_PUSH_TOKEN,
    pushPlatform: 'ios',
  });
});

test('keeps the token in the secure storage only', async () => {
  const app = await renderApp({ signedIn: false });

  await submitSignIn();
  await screen.findByText('No machines yet');
  await app.setForeground(false);

  expect([...app.secureStorage.values.values()].join()).toContain('relay-session-token');
  expect([...app.plainStorage.values.values()].join()).not.toContain('relay-session-token');
});

test('shows errors at empty fields and sends nothing', async () => {
  const { relay } = await renderApp({ signedIn: false });

  await pressControl('Sign in');

  expect(await screen.findByText('Enter your e-mail address')).toBeVisible();
  expect(screen.getByText('Enter your password')).toBeVisible();
  expect(relay.getRequests('POST /auth/signin')).toEqual([]);
});

test('keeps the input after a wrong password', async () => {
  await renderApp({ signedIn: false });

  await submitSignIn('robin@example.com', 'wrong');

  expect(await screen.findByText('Wrong e-mail or password')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('robin@example.com');
});

test('says that the server is unreachable', async () => {
  const app = await renderApp({ signedIn: false });
  await app.goOffline();

  await submitSignIn();

  expect(await screen.findByText(/Can’t reach the server/)).toBeVisible();
});

test('ignores a second press while the request is pending', async () => {
  const relay = createRelay();
  relay.hold('POST /auth/signin');
  await renderApp({ relay, signedIn: false });

  await submitSignIn();
  await pressControl('Sign in');

  expect(relay.getRequests('POST /auth/signin')).toHaveLength(1);
});

test('asks for the server address when the build has no default', async () => {
  await renderApp({
    signedIn: false,
    prepare: (dependencies) => (dependencies.defaultServerAddress = ''),
  });

  await submitSignIn();

  expect(await screen.findByText('Enter your server’s address')).toBeVisible();
});

test('offers the last server again after the session has ended', async () => {
  const app = await renderApp({ signedIn: false });
  await pressControl('Server, relay.test');
  await fillField('Server address', 'Home.Example.com/');
  await submitSignIn();
  await screen.findByText('No machines yet');
  await actAndFlush();

  await actAndFlush(() => app.relay.closeSockets(4401));
  await app.restart();

  expect(screen.getByRole('button', { name: 'Server, home.example.com' })).toBeVisible();
});

test('refuses a local http:// address in a build that allows no cleartext', async () => {
  await renderApp({
    signedIn: false,
    prepare: ({ platform }) => (platform.allowsCleartext = false),
  });
  await pressControl(/^Server, /);
  await fillField('Server address', 'http://192.168.1.5:8080');

  await submitSignIn();

  expect(screen.getByText(/^Use an https:\/\/ address/)).toBeOnTheScreen();
});
