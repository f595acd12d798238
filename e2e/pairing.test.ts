import type { Page } from '@playwright/test';

import { buildDesktopProfile } from '../dev/agent/desktopProfile';
import { SimulatedMac } from '../dev/agent/SimulatedMac';
import { getButton, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

async function submitPairingCode(page: Page, code: string) {
  await getButton(page, 'Pair').click();
  await page.getByLabel('Pairing code').fill(code);
  await getButton(page, 'Pair').click();
}

test('a new account sees the empty message and a Pair button', async ({ page, owner }) => {
  await signIn(page, owner);

  await expect(
    page.getByText("Turn on cloud listing in the computer agent's Settings"),
  ).toBeVisible();
  await expect(getButton(page, 'Pair')).toBeVisible();
});

test('a valid code adds the machine with its WAN and LAN addresses', async ({
  page,
  server,
  owner,
}) => {
  const { ticket } = await SimulatedMac.requestPairing(server.url, buildDesktopProfile());
  await signIn(page, owner);

  await submitPairingCode(page, `${ticket.code.slice(0, 4)}-${ticket.code.slice(4)}`.toLowerCase());

  await expect(getButton(page, 'Copy WAN address of Studio, 203.0.113.24')).toBeVisible();
  await expect(getButton(page, 'Copy LAN address of Studio, 192.168.1.20')).toBeVisible();
});

test('a code that is 11 minutes old is refused', async ({ page, server, owner }) => {
  const { ticket } = await SimulatedMac.requestPairing(server.url, buildDesktopProfile());
  await server.control.advanceClock(11 * 60);
  await signIn(page, owner);

  await submitPairingCode(page, ticket.code);

  await expect(page.getByText('Code not found or expired')).toBeVisible();
});

test('the invite code field takes focus when Join opens', async ({ page, owner }) => {
  await signIn(page, owner);

  await getButton(page, 'Add a machine').click();
  await getButton(page, 'Join a shared machine').click();
  await expect(page.getByRole('heading', { name: 'Add a machine' })).toBeHidden();

  await expect(page.getByLabel('Invite code')).toBeFocused();
});
