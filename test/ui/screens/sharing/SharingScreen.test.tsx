import { screen } from '@testing-library/react-native';

import { INVITE_CODE } from '../../../../dev/relay/machineRoutes';
import { extractCode } from '../../../../src/app/auth/fields';
import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

function openSharing(prepare) {
  const { relay, machineId, openScreen } = createReadingsFixture();
  prepare?.(relay, machineId);
  return openScreen('Sharing', { machineId });
}

const openWithInvite = () => openSharing((relay, machineId) => relay.shares.invite(machineId));
const openWithGuest = () =>
  openSharing((relay, machineId) => relay.shares.accept(relay.shares.invite(machineId).id, 'Sam'));

async function openInviteSheet() {
  const app = await openSharing();
  await pressControl('Invite a friend');
  return app;
}

test('shows a skeleton until the first response', async () => {
  await openSharing((relay) => relay.hold('GET /machines/{id}/shares'));

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('loads the list when Retry follows an error', async () => {
  const app = await openSharing((relay) =>
    relay.fail('GET /machines/{id}/shares', 500, 'internal'),
  );
  app.relay.restore('GET /machines/{id}/shares');

  await pressControl('Retry');

  expect(screen.getByText('Only you have access')).toBeVisible();
});

describe('a new invite', () => {
  test('allows viewing alone by default', async () => {
    const { relay } = await openInviteSheet();

    await pressControl('Create invite');

    expect(relay.shares.list()).toMatchObject([{ canView: true, canRun: false, canPhoto: false }]);
  });

  test('has the checked permissions', async () => {
    const { relay } = await openInviteSheet();
    await pressControl('Take photos', 'checkbox');

    await pressControl('Create invite');

    expect(relay.shares.list()).toMatchObject([{ canView: true, canRun: false, canPhoto: true }]);
  });

  test('needs at least one permission', async () => {
    await openInviteSheet();

    await pressControl('View', 'checkbox');

    expect(screen.getByText('Choose at least one')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create invite' })).toBeDisabled();
  });

  test('goes to the share sheet as a message that the friend can paste whole', async () => {
    const { platform } = await openInviteSheet();

    await pressControl('Create invite');

    expect(platform.shareSheet.texts.map(extractCode)).toEqual([INVITE_CODE]);
  });

  test('keeps its draft when the request fails', async () => {
    const { relay } = await openInviteSheet();
    relay.fail('POST /shares', 409, 'limit_exceeded');
    await pressControl('Run scripts', 'checkbox');

    await pressControl('Create invite');

    expect(screen.getByText(/^The limit is reached/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Run scripts' })).toBeChecked();
  });
});

describe('a pending invite', () => {
  test('has a code to copy', async () => {
    const { platform } = await openWithInvite();

    await pressControl('Copy code');

    expect(platform.clipboard.texts).toEqual(['W4HT-8RNC']);
  });

  test('can be sent again', async () => {
    const { platform } = await openWithInvite();

    await pressControl('Send invite');

    expect(platform.shareSheet.texts).toEqual([expect.stringContaining('W4HT-8RNC')]);
  });

  test('turns into the guest when it is accepted', async () => {
    const { relay } = await openWithInvite();

    await actAndFlush(() => relay.shares.accept(relay.shares.list()[0].id, 'Sam'));

    expect(screen.getByText('Sam')).toBeVisible();
    expect(screen.queryByText('W4HT-8RNC')).toBeNull();
  });

  test('disappears when it expires', async () => {
    const app = await openWithInvite();

    await app.advanceClock(49 * 3_600_000);

    expect(screen.getByText('Only you have access')).toBeVisible();
  });

  test('can be revoked', async () => {
    const { relay } = await openWithInvite();
    await pressControl(/^Not accepted yet/);
    await pressControl('Revoke invite');

    await pressControl('Revoke');

    expect(relay.shares.list()).toEqual([]);
  });
});

describe('an active share', () => {
  test('shows changed permissions after Save', async () => {
    await openWithGuest();
    await pressControl(/^Sam/);
    await pressControl('Run scripts', 'checkbox');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Sam, View, Run scripts/ })).toBeVisible();
  });

  test('is named in the dialog that confirms a revocation', async () => {
    await openWithGuest();
    await pressControl(/^Sam/);

    await pressControl('Revoke access');

    expect(screen.getByText('Revoke access for Sam?')).toBeOnTheScreen();
  });

  test('is revoked after the confirmation', async () => {
    await openWithGuest();
    await pressControl(/^Sam/);
    await pressControl('Revoke access');

    await pressControl('Revoke');

    expect(screen.getByText('Only you have access')).toBeVisible();
  });
});
