import { createShare, joinShare, updateShare } from '../../src/api/generated';
import { getButton, openMachine, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const ALL_PERMISSIONS = { canView: true, canRun: true, canPhoto: true };

test.describe('sharing', () => {
  test('owner', async ({ page, owner, pairMac, createAccount }) => {
    const { machineId } = await pairMac();
    await signIn(page, owner);
    await openMachine(page, 'Studio');
    await getButton(page, 'Machine menu').click();
    await getButton(page, 'Sharing').click();
    await captureScreen(page, 'sharing-empty');
    await getButton(page, 'Invite a friend').click();
    await captureScreen(page, 'sharing-invite', [390, 320]);
    await getButton(page, 'Create invite').click();

    const guest = await createAccount('Sam Okafor');
    const body = { machineId, ...ALL_PERMISSIONS };
    const { data: invite } = await createShare({ client: owner.client, body });
    await joinShare({ client: guest.client, body: { code: invite.code ?? '' } });
    await captureScreen(page, 'sharing', [390, 320]);
    await getButton(page, /^Sam Okafor/).click();
    await captureScreen(page, 'sharing-edit');
    await getButton(page, 'Revoke access').click();
    await captureScreen(page, 'sharing-revoke');
  });

  test('guest', async ({ page, owner, pairMac, createAccount }) => {
    const { machineId } = await pairMac();
    const guest = await createAccount('Sam Okafor');
    const body = { machineId, ...ALL_PERMISSIONS, canPhoto: false };
    const { data: invite } = await createShare({ client: owner.client, body });
    await joinShare({ client: guest.client, body: { code: invite.code ?? '' } });
    await signIn(page, guest);
    await openMachine(page, 'Studio');
    await getButton(page, 'Take photo').click();
    await captureScreen(page, 'dashboard-guest');

    await page.getByText('Not allowed by owner').waitFor({ state: 'hidden' });
    const permissions = { ...ALL_PERMISSIONS, canView: false };
    await updateShare({ client: owner.client, path: { id: invite.id }, body: permissions });
    await page.getByText(/to let you see/).waitFor();
    await captureScreen(page, 'dashboard-guest-without-view');
  });
});
