import { screen } from '@testing-library/react-native';

import { SERVER_ADDRESS } from '../../../support/createTestDependencies';
import { fillField } from '../../../support/fillField';
import { pressControl } from '../../../support/pressControl';
import { renderApp } from '../../../support/renderApp';

async function openSettings() {
  const app = await renderApp();
  await app.navigate('Home', { screen: 'Settings' });
  return app;
}

async function openAccountSheet(label: string) {
  const app = await openSettings();
  await pressControl('Account');
  await pressControl(label);
  return app;
}

test.each(['Robin', SERVER_ADDRESS, '1.0.0'])('Settings shows %s', async (expectedText) => {
  await openSettings();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Sign out revokes the session', async () => {
  const { relay } = await openSettings();

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(relay.getRequests('POST /auth/signout')).toHaveLength(1);
});

describe('the display name', () => {
  test('is saved without surrounding spaces', async () => {
    const { relay } = await openAccountSheet('Change name');

    await fillField('Your name', '  Robin Park ');
    await pressControl('Save');

    expect(relay.account.user.displayName).toBe('Robin Park');
    expect(screen.getByText('Robin Park')).toBeOnTheScreen();
  });

  test('cannot be blank', async () => {
    await openAccountSheet('Change name');

    await fillField('Your name', '  ');
    await pressControl('Save');

    expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  });

  test('is kept in the field when the save fails', async () => {
    const app = await openAccountSheet('Change name');
    await fillField('Your name', 'Robin Park');
    await app.goOffline();

    await pressControl('Save');

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Robin Park');
  });
});

describe('a password change', () => {
  async function submitPasswords(currentPassword: string, newPassword: string) {
    const app = await openAccountSheet('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressControl('Save');
    return app;
  }

  test('stores the new password', async () => {
    const { relay } = await submitPasswords('correct horse', 'battery staple');

    expect(relay.account.password).toBe('battery staple');
  });

  test('shows a wrong current password at its field', async () => {
    await submitPasswords('wrong horse', 'battery staple');

    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  });

  test('refuses a short new password', async () => {
    await submitPasswords('correct horse', 'short');

    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  test('can reveal what was typed', async () => {
    await openAccountSheet('Change password');

    await pressControl('Show new password');

    expect(screen.getByLabelText('New password')).toHaveProp('secureTextEntry', false);
  });
});

describe('account deletion', () => {
  async function submitDeletion(password: string, answer: string) {
    const app = await openAccountSheet('Delete account');
    await fillField('Password', password);
    await pressControl('Delete my account');
    await pressControl(answer);
    return app;
  }

  test('returns to Sign-in', async () => {
    await submitDeletion('correct horse', 'Delete for good');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('is not reported as an expired session', async () => {
    await submitDeletion('correct horse', 'Delete for good');

    expect(screen.queryByText(/^Your session has ended/)).not.toBeOnTheScreen();
  });

  test('needs the right password', async () => {
    await submitDeletion('wrong horse', 'Delete for good');

    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const { relay } = await submitDeletion('correct horse', 'Cancel');

    expect(relay.getRequests('POST /me/deletion')).toEqual([]);
  });
});
