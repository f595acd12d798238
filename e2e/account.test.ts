import type { Page } from '@playwright/test';

import { getUser } from '../src/api/generated';
import { getButton, openTab, signIn } from './support/appActions';
import { expect, test, type Account } from './support/fixtures';

async function openAccountSheet(page: Page, account: Account, label: string) {
  await signIn(page, account);
  await openTab(page, 'Settings');
  await getButton(page, 'Account').click();
  await getButton(page, label).click();
}

test('a password change signs out the other phone only', async ({ page, secondPage, owner }) => {
  await signIn(secondPage, owner);
  await openAccountSheet(page, owner, 'Change password');

  await page.getByLabel('Current password', { exact: true }).fill(owner.password);
  await page.getByLabel('New password', { exact: true }).fill('battery staple');
  await getButton(page, 'Save').click();

  await expect(getButton(secondPage, 'Sign in')).toBeVisible();
  await expect(getButton(page, 'Change password')).toBeVisible();
});

test('a deleted account has no session left', async ({ page, owner }) => {
  await openAccountSheet(page, owner, 'Delete account');

  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  const { status } = await getUser({ client: owner.client, throwOnError: false });
  expect(status).toBe(401);
});

test('a sign-out without a network is sent when the network returns', async ({ page, owner }) => {
  await signIn(page, owner);
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out').last().click();
  await getButton(page, 'Sign in').waitFor();
  const response = page.waitForResponse('**/auth/signout');

  await page.context().setOffline(false);

  expect((await response).status()).toBe(204);
});
