import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

const SIGN_OUT_ROUTE = 'POST /auth/signout';

async function signOutOffline() {
  const app = await renderApp();
  await app.navigate('Home', { screen: 'Settings' });
  await app.goOffline();
  await pressControl('Sign out');
  await pressControl('Sign out');
  return app;
}

describe('a sign-out without a network', () => {
  test('returns to Sign-in at once', async () => {
    await signOutOffline();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('removes the push token from the server when the network returns', async () => {
    const app = await signOutOffline();
    expect(app.relay.account.user.pushToken).not.toBeNull();

    await app.goOnline();

    expect(app.relay.account.user.pushToken).toBeNull();
  });

  test('is sent by the next launch', async () => {
    const app = await signOutOffline();

    await app.restart(() => app.relay.setReachable(true));

    expect(app.relay.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
  });

  test('is sent again on resume after a server error', async () => {
    const app = await signOutOffline();
    app.relay.fail(SIGN_OUT_ROUTE, 500, 'internal');
    await app.goOnline();
    app.relay.restore(SIGN_OUT_ROUTE);

    await app.setForeground(true);

    expect(app.relay.account.user.pushToken).toBeNull();
  });

  test('deletes the token when the server has already ended the session', async () => {
    const app = await signOutOffline();
    app.relay.fail(SIGN_OUT_ROUTE, 401, 'unauthorized');

    await app.goOnline();

    expect(app.secureStorage.values.size).toBe(0);
  });
});
