import { getButton, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

test('a created account stays signed in after a restart', async ({ page }) => {
  await page.goto('');
  await getButton(page, 'Create account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kim');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(' Kim@Example.com ');
  await page.getByRole('textbox', { name: 'Password' }).fill('long enough');
  await getButton(page, 'Create account').click();
  await page.getByText('No machines yet').waitFor();

  await page.reload();

  await expect(page.getByText('No machines yet')).toBeVisible();
});

test('the e-mailed code sets a new password', async ({ page, server, owner }) => {
  const getMailText = async () => (await server.control.getMessages()).mail[0]?.text ?? '';
  await page.goto('');
  await page.getByLabel('E-mail').fill(owner.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect.poll(getMailText).not.toBe('');

  await page.getByLabel('Code from the e-mail').fill(await getMailText());
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await getButton(page, 'Set password and sign in').click();

  await expect(page.getByText('No machines yet')).toBeVisible();
});

test('a session that has expired returns to Sign-in', async ({ page, server, owner }) => {
  await signIn(page, owner);
  await page.goto('about:blank');
  await server.control.advanceClock(61 * 24 * 3600);

  await page.goto('');

  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
});
