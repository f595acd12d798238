import type { Page } from '@playwright/test';

import { getButton, openMachine, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

async function createInvite(ownerPage: Page): Promise<string> {
  await openMachine(ownerPage, 'Studio');
  await getButton(ownerPage, 'Machine menu').click();
  await getButton(ownerPage, 'Sharing').click();
  await getButton(ownerPage, 'Invite a friend').click();
  await getButton(ownerPage, 'Create invite').click();
  await getButton(ownerPage, 'Send invite').waitFor();
  return ownerPage.evaluate(() => globalThis.hostdeckPlatform.shareSheet.texts.join(''));
}

async function joinMachine(guestPage: Page, inviteMessage: string): Promise<void> {
  await getButton(guestPage, 'Add a machine').click();
  await getButton(guestPage, 'Join a shared machine').click();
  await guestPage.getByLabel('Invite code').fill(inviteMessage);
  await getButton(guestPage, 'Join').click();
}

test.beforeEach(async ({ page, secondPage: guestPage, owner, pairMac, createAccount }) => {
  await pairMac();
  await signIn(page, owner);
  await signIn(guestPage, await createAccount('Sam Okafor'));
  await joinMachine(guestPage, await createInvite(page));
  await openMachine(guestPage, 'Studio');
  await getButton(guestPage, /^CPU/).waitFor();
});

test('revoking removes the machine from the guest’s open app', async ({
  page,
  secondPage: guestPage,
}) => {
  await getButton(page, /^Sam Okafor/).click();
  await getButton(page, 'Revoke access').click();

  await getButton(page, 'Revoke').click();

  await expect(guestPage.getByText('No machines yet')).toBeVisible();
});

test('a guest can take a photo once the owner allows it', async ({
  page,
  secondPage: guestPage,
}) => {
  await getButton(guestPage, 'Take photo').click();
  await expect(guestPage.getByText('Not allowed by owner')).toBeVisible();

  await getButton(page, /^Sam Okafor/).click();
  await page.getByRole('checkbox', { name: 'Take photos' }).click();
  await getButton(page, 'Save').click();
  await page.getByText('Permissions saved').waitFor();
  await getButton(guestPage, 'Take photo').click();

  await expect(getButton(guestPage, /requested by Sam Okafor$/)).toBeVisible();
});
