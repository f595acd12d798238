import { addFavorite, listScripts, runScript } from '../../src/api/generated';
import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Copy IP', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio');
  await getButton(page, 'Copy IP').click();
  await page.getByText('Earlier WAN addresses').waitFor();
  await captureScreen(page, 'copy-ip', [390, 320]);
});

test('VNC', async ({ page, server, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await page.evaluate(() => {
    hostdeckPlatform.network.setState({ isCellular: true });
    hostdeckPlatform.linking.hasHandler = false;
  });
  await getButton(page, 'Open VNC to Studio').click();
  await captureScreen(page, 'vnc-other-network', [390, 320]);
  await getButton(page, 'Open anyway').click();
  await captureScreen(page, 'vnc-no-app');

  await mac.disconnect();
  await server.control.advanceClock(3600);
  await page.reload();
  await page.getByText('Seen 1 h ago').waitFor();
  await getButton(page, 'Open VNC to Studio').click();
  await captureScreen(page, 'vnc-machine-offline');
});

test('VNC favorite with screen sharing off', async ({ page, sampleAccount }) => {
  sampleAccount.macs.desktop.agent.updateInfo({ vncAvailable: false });
  await signIn(page, sampleAccount);
  await openTab(page, 'Favorites');
  await getButton(page, 'VNC, Studio, Screen sharing off').click();
  await captureScreen(page, 'vnc-sharing-off');
});

test('favorites', async ({ page, sampleAccount }) => {
  const { client, macs } = sampleAccount;
  for (const { machineId } of Object.values(macs)) {
    const { data: scripts } = await listScripts({ client, path: { id: machineId } });
    for (const { id } of scripts.items.slice(0, 3)) {
      await addFavorite({ client, body: { kind: 'script', machineId, scriptId: id } });
      if (machineId === macs.offline.machineId) await runScript({ client, path: { id } });
    }
  }
  await signIn(page, sampleAccount);
  await openTab(page, 'Favorites');
  await captureScreen(page, 'favorites', [390, 320]);
  await getButton(page, /^Back up projects, Studio/).click();
  await captureScreen(page, 'favorites-running');
  await getButton(page, 'Back up projects, Studio, Succeeded just now').waitFor();
  await captureScreen(page, 'favorites-succeeded');
});
