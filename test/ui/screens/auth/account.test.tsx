import { screen } from '@testing-library/react-native';

import { RESET_CODE } from '../../../../dev/relay/accountRoutes';
import { createRelay } from '../../../../dev/relay/createRelay';
import { fillField } from '../../../support/fillField';
import { pressControl } from '../../../support/pressControl';
import { renderApp } from '../../../support/renderApp';

describe('Create account', () => {
  async function submitAccount({ email = 'kim@example.com', password = 'long enough' } = {}) {
    await pressControl('Create account');
    await fillField('Name', ' Kim ');
    await fillField('E-mail', email);
    await fillField('Password', password);
    await pressControl('Create account');
  }

  test('signs the new account in', async () => {
    const { relay } = await renderApp({ signedIn: false });

    await submitAccount();

    expect(await screen.findByText('No machines yet')).toBeVisible();
    expect(relay.account.user.displayName).toBe('Kim');
  });

  test.each([
    ['a short password', { password: 'short' }, 'Use at least 8 characters'],
    ['a password over 72 bytes', { password: 'é'.repeat(37) }, 'This password is too long'],
    ['a taken address', { email: 'robin@example.com' }, /already exists/],
  ])('refuses %s', async (_description, values, message) => {
    await renderApp({ signedIn: false });

    await submitAccount(values);

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('explains that the server has closed sign-up', async () => {
    const relay = createRelay();
    relay.account.serverInfo.signupEnabled = false;
    await renderApp({ relay, signedIn: false });

    await pressControl('Create account');

    expect(await screen.findByText('Sign-up is closed')).toBeVisible();
  });
});

describe('Reset password', () => {
  async function submitReset(code) {
    await fillField('E-mail', 'robin@example.com');
    await pressControl('Forgot password?');
    await pressControl('Send code');
    await fillField('Code from the e-mail', code);
    await fillField('New password', 'a new password');
    await pressControl('Set password and sign in');
  }

  test('sets the password and signs in', async () => {
    const { relay } = await renderApp({ signedIn: false });

    await submitReset(RESET_CODE.toLowerCase());

    expect(await screen.findByText('No machines yet')).toBeVisible();
    expect(relay.account.password).toBe('a new password');
  });

  test('reports a wrong code', async () => {
    await renderApp({ signedIn: false });

    await submitReset('AAAABBBB');

    expect(await screen.findByText('Code not found or expired')).toBeVisible();
  });

  test('explains that the server sends no e-mail', async () => {
    const relay = createRelay();
    relay.account.serverInfo.passwordResetAvailable = false;
    await renderApp({ relay, signedIn: false });

    await pressControl('Forgot password?');

    expect(await screen.findByText('No e-mail on this server')).toBeVisible();
  });
});

describe('failed start', () => {
  function failFirstRead({ secureStorage }) {
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  }

  test('hides the splash screen to show the error', async () => {
    const { platform } = await renderApp({ prepare: failFirstRead });

    expect(screen.getByText('Hostdeck could not start')).toBeVisible();
    expect(platform.splashScreen.isVisible).toBe(false);
  });

  test('restores the session on Retry', async () => {
    await renderApp({ prepare: failFirstRead });

    await pressControl('Retry');

    expect(await screen.findByText('No machines yet')).toBeVisible();
  });

  test('can discard the unreadable session', async () => {
    await renderApp({ prepare: failFirstRead });

    await pressControl('Sign in again instead');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
