import { getButton, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('settings and the account', async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings', [390, 320]);
  await getButton(page, 'Account').click();
  await captureScreen(page, 'account');

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-deletion');
  await getButton(page, 'Close').click();
  await getButton(page, 'Change password').click();
  await page.getByLabel('Current password', { exact: true }).fill('not my password');
  await page.getByLabel('New password', { exact: true }).fill('battery staple');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'account-wrong-password');
});
