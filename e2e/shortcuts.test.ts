import { getButton, openMachine, openTab, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const OFFLINE_BANNER = /^offline, as of \d\d:\d\d/;

test('one tap copies an address', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);

  await getButton(page, /^Copy WAN address of Studio/).click();

  await expect(page.getByText('Copied WAN address 203.0.113.24')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('203.0.113.24');
});

test('Copy IP follows a change of the WAN address', async ({ page, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await getButton(page, 'Copy IP').click();

  mac.agent.changeWanIp('198.51.100.9');

  await expect(getButton(page, 'Copy WAN address, 198.51.100.9')).toContainText('Changed just now');
  await expect(getButton(page, /^Copy earlier address 203\.0\.113\.24/)).toBeVisible();
});

test('the VNC badge opens the LAN address', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);

  await getButton(page, 'Open VNC to Studio').click();

  await expect
    .poll(() => page.evaluate(() => hostdeckPlatform.linking.urls))
    .toEqual(['vnc://192.168.1.20']);
});

test('the VNC badge goes when screen sharing is switched off', async ({ page, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await getButton(page, 'Open VNC to Studio').waitFor();

  mac.agent.updateInfo({ vncAvailable: false });

  await expect(getButton(page, 'Open VNC to Studio')).toBeHidden();
});

test('the menu opens Activity Monitor on the computer', async ({ page, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');

  await getButton(page, 'Machine menu').click();
  await getButton(page, 'Activity Monitor').click();

  await expect.poll(() => mac.agent.openedPanels).toEqual(['activity_monitor']);
});

test('a starred script runs from its tile', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, /^Back up projects, /).click();
  await getButton(page, 'Add Back up projects to Favorites').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Favorites');

  await getButton(page, 'Back up projects, Studio, Tap to run').click();

  await expect(getButton(page, 'Back up projects, Studio, Succeeded just now')).toBeVisible();
});

test('a renamed machine has its new name in the list', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await getButton(page, 'Machine menu').click();
  await getButton(page, 'Rename').click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Edit suite');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Edit suite, Desktop/)).toBeVisible();
});

test('a deleted machine leaves the list', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await getButton(page, 'Machine menu').click();

  await getButton(page, 'Delete machine').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No machines yet')).toBeVisible();
});

test('a cold start without the server shows the cache', async ({
  page,
  server,
  owner,
  pairMac,
}) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await page.getByText('Final Cut Pro').waitFor();
  await page.evaluate(() => hostdeckPlatform.appState.setForeground(false));
  await server.stop();

  await page.reload();
  await openMachine(page, 'Studio');

  await expect(page.getByText('Final Cut Pro')).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: OFFLINE_BANNER })).toBeVisible();
});

test('the app reconnects when the server returns', async ({ page, server, owner }) => {
  await signIn(page, owner);
  await page.getByText('No machines yet').waitFor();
  await server.stop();
  await page.getByText(OFFLINE_BANNER).waitFor();

  await server.start();

  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});
