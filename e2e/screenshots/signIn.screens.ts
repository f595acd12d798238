import { changePassword } from '../../src/api/generated';
import { getButton, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in', async ({ page, owner }) => {
  await page.goto('');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'sign-in', [390, 320]);

  await getButton(page, /^Server, /).click();
  await page.getByLabel('E-mail').fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await getButton(page, 'Sign in').click();
  await page.getByText('Wrong e-mail or password').waitFor();
  await captureScreen(page, 'sign-in-error');

  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'reset-password');
  await getButton(page, 'Send code').click();
  await page.getByLabel('Code from the e-mail').fill('K7M2Q');
  await captureScreen(page, 'reset-password-code', [390, 320]);
});

test('create account', async ({ page }) => {
  await page.goto('');
  await getButton(page, 'Create account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alex Morgan');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('alex.example.com');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'create-account-errors');
});

test('sign-up closed', async ({ page }) => {
  const json = { version: '1.0.0', signupEnabled: false, passwordResetAvailable: true };
  await page.route('**/server-info', (route) => route.fulfill({ json }));
  await page.goto('');
  await getButton(page, 'Create account').click();
  await page.getByText('Sign-up is closed').waitFor();
  await captureScreen(page, 'create-account-closed');
});

test('session ended', async ({ page, owner }) => {
  await signIn(page, owner);
  const body = { currentPassword: owner.password, newPassword: 'changed elsewhere' };
  await changePassword({ client: owner.client, body });
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'sign-in-session-ended');
});

test('failed start', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unreadable');
    };
  });
  await page.goto('');
  await page.getByText('Hostdeck could not start').waitFor();
  await captureScreen(page, 'failed-start');
});
