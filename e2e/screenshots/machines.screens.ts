import { buildDesktopProfile } from '../../dev/agent/desktopProfile';
import { buildLaptopProfile } from '../../dev/agent/laptopProfile';
import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { shareMachine } from '../support/shareMachine';

const LONG_NAME = 'Alexandra’s MacBook Pro (16-inch, 2026) in the editing suite';

test('first run', async ({ page, owner }) => {
  await signIn(page, owner);
  await captureScreen(page, 'machines-empty');
  await openTab(page, 'Favorites');
  await captureScreen(page, 'favorites-empty');

  await getButton(page, 'Add a machine').click();
  await captureScreen(page, 'add-machine');
  await getButton(page, 'Pair a machine').click();
  await page.getByLabel('Pairing code').fill('K7M2Q');
  await captureScreen(page, 'pair', [390, 320]);
  await page.getByLabel('Pairing code').fill('K7M2QX9P');
  await getButton(page, 'Pair').click();
  await page.getByText('Code not found or expired').waitFor();
  await captureScreen(page, 'pair-error');

  await getButton(page, 'Back').click();
  await getButton(page, 'Add a machine').click();
  await getButton(page, 'Join a shared machine').click();
  await captureScreen(page, 'join');
});

test('loading and error', async ({ page, owner }) => {
  await page.route('**/machines', () => {});
  await signIn(page, owner);
  await captureScreen(page, 'machines-loading');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'machines-error');
});

test('machines and their menu', async ({ page, context, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await page.getByText('Work laptop').waitFor();
  await captureScreen(page, 'machines', [390, 320, 430]);

  await openMachine(page, 'Studio');
  await getButton(page, 'Machine menu').click();
  await captureScreen(page, 'machine-menu', [390, 320]);
  await getButton(page, 'Delete machine').click();
  await captureScreen(page, 'machine-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Machine menu').click();
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'machine-rename');

  await page.reload();
  await page.getByText('Work laptop').waitFor();
  await context.setOffline(true);
  await page.getByText(/^offline, as of/).waitFor();
  await getButton(page, /^Copy LAN address of Studio/).click();
  await captureScreen(page, 'machines-offline-copied');
});

test('long names, IPv6, unknown WAN and search', async ({ page, owner, pairMac }) => {
  const laptop = buildLaptopProfile();
  Object.assign(laptop.info, { name: LONG_NAME, vncAvailable: true });
  Object.assign(laptop.info.addresses, {
    wanIp: null,
    wanIpv6: '2001:db8:85a3:8d3:1319:8a2e:370:7348',
    lanIp: '192.168.178.120',
  });
  await pairMac(laptop);
  for (let index = 1; index <= 8; index += 1) {
    const profile = buildDesktopProfile();
    profile.info.name = `Build server ${index}`;
    Object.assign(profile.info.addresses, { wanIp: null, wanIsPrivate: true });
    await pairMac(profile);
  }
  await signIn(page, owner);
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen(page, 'machines-search', [390, 320]);

  await getButton(page, 'WAN address of Build server 1 is unknown').click();
  await captureScreen(page, 'copy-ip-unknown-wan');
  await page.reload();
  await getButton(page, /^Copy WAN address of Alexandra/).click({ delay: 800 });
  await captureScreen(page, 'copy-ip-ipv6', [320]);
  await page.reload();
  await page.getByLabel('Search machines').fill('garage');
  await captureScreen(page, 'machines-no-matches');
});

test('guest', async ({ page, owner, createAccount, pairMac }) => {
  const guest = await createAccount('Sam');
  const viewed = await pairMac();
  const runnable = await pairMac(buildLaptopProfile());
  await shareMachine(owner, guest, viewed.machineId);
  await shareMachine(owner, guest, runnable.machineId, { canView: false, canRun: true });
  await signIn(page, guest);
  await page.getByText('Shared with me').waitFor();
  await captureScreen(page, 'machines-guest', [390, 320]);

  await openMachine(page, 'Studio');
  await getButton(page, 'Machine menu').click();
  await captureScreen(page, 'machine-menu-guest');
});
