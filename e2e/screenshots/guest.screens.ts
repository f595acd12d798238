import { deleteMachine } from '../../src/api/generated';
import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { shareMachine } from '../support/shareMachine';

test('allowed to view', async ({ page, owner, createAccount, pairMac }) => {
  const guest = await createAccount('Sam Okafor');
  await shareMachine(owner, guest, (await pairMac()).machineId);
  await signIn(page, guest);
  await openMachine(page, 'Studio', 'History');
  await captureScreen(page, 'history-guest');
  await openTab(page, 'Photos');
  await captureScreen(page, 'photos-guest');
  await openTab(page, 'Dashboard');
  await getButton(page, /^Storage/).click();
  await captureScreen(page, 'detail-guest');
});

test('allowed only to take photos', async ({ page, owner, createAccount, pairMac }) => {
  const guest = await createAccount('Sam Okafor');
  await shareMachine(owner, guest, (await pairMac()).machineId, { canView: false, canPhoto: true });
  await signIn(page, guest);
  await openMachine(page, 'Studio', 'Scripts');
  await captureScreen(page, 'scripts-guest-without-view');
  await openTab(page, 'History');
  await captureScreen(page, 'history-guest-without-view');
});

test('an alert of a deleted machine', async ({ page, owner, pairMac }) => {
  const { machineId } = await pairMac();
  await deleteMachine({ client: owner.client, path: { id: machineId } });
  await signIn(page, owner);
  const target = { alertId: 'alert', machineId };
  await page.evaluate((data) => hostdeckPlatform.push.open(data), target);
  await page.getByText('Machine not available').waitFor();
  await captureScreen(page, 'machine-not-available');
});
