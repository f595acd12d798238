import type { Page } from '@playwright/test';

import { buildLaptopProfile } from '../dev/agent/laptopProfile';
import { getButton, openMachine, signIn } from './support/appActions';
import { expect, test, type Account } from './support/fixtures';

async function openEditor(
  page: Page,
  account: Account,
  machineName = 'Studio',
  scriptName = 'Back up projects',
) {
  await signIn(page, account);
  await openMachine(page, machineName, 'Scripts');
  await getButton(page, new RegExp(`^${scriptName}, `)).click();
}

test('a time trigger without weekdays cannot be saved', async ({ page, owner, pairMac }) => {
  await pairMac();
  await openEditor(page, owner);

  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }

  await expect(page.getByText('Choose at least one day')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a desktop offers no charger triggers', async ({ page, owner, pairMac }) => {
  await pairMac();
  await openEditor(page, owner);

  await getButton(page, /^Trigger, /).click();

  await expect(page.getByRole('radio', { name: 'When it wakes' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /plugged/ })).toHaveCount(0);
});

test('a laptop saves a charger trigger', async ({ page, owner, pairMac }) => {
  await pairMac(buildLaptopProfile());
  await openEditor(page, owner, 'Work laptop', 'Log busy processes');

  await getButton(page, /^Trigger, /).click();
  await page.getByRole('radio', { name: 'When plugged in' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Shell · When plugged in')).toBeVisible();
});

test('the preview follows the draft in the machine’s and the phone’s time', async ({
  page,
  owner,
  pairMac,
}) => {
  await pairMac();
  await openEditor(page, owner);

  await getButton(page, /^Change time/).click();
  await page.getByLabel('Time', { exact: true }).fill('18:45');

  await expect(page.getByText('Studio’s time (Berlin) · 17:45 for you')).toBeVisible();
  await expect(page.getByText(/, 18:45$/)).toHaveCount(3);
});

test('a schedule saved for an offline machine waits until the agent has it', async ({
  page,
  owner,
  pairMac,
}) => {
  const mac = await pairMac();
  await mac.disconnect();
  await openEditor(page, owner);
  await getButton(page, 'Weekends').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Waiting for Studio')).toBeVisible();

  await mac.connect();

  await expect(page.getByText('Waiting for Studio')).toBeHidden();
  expect(mac.agent.profile.scripts[0]?.settings.weekdays).toEqual([0, 6]);
});

test('an edit from another phone is reported and not overwritten', async ({
  page,
  secondPage,
  owner,
  pairMac,
}) => {
  await pairMac();
  await openEditor(page, owner);
  await getButton(page, 'Weekends').click();
  await openEditor(secondPage, owner);

  await getButton(secondPage, 'Every day').click();
  await getButton(secondPage, 'Save').click();

  await expect(page.getByText(/^Now: Every day at 02:30/)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a tap outside the sheet asks before it discards the draft', async ({
  page,
  owner,
  pairMac,
}) => {
  await pairMac();
  await openEditor(page, owner);
  await getButton(page, 'Weekends').click();

  await page.mouse.click(195, 8);

  await expect(page.getByText('Discard changes?')).toBeVisible();
});
