import { buildDesktopProfile } from '../dev/agent/desktopProfile';
import { buildScript } from '../dev/agent/profile';
import { getButton, openMachine, openTab, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';
import { shareMachine } from './support/shareMachine';

const RUN_BUTTON = 'Run Back up projects';
const TEN_MINUTES_SEC = 600;

test('a run that exits 0 succeeds and its output appears in the history', async ({
  page,
  owner,
  pairMac,
}) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');

  await getButton(page, RUN_BUTTON).click();
  await expect(getButton(page, /^Last run of Back up projects: Succeeded/)).toBeVisible();
  await openTab(page, 'History');

  await expect(getButton(page, /^Back up projects, Succeeded · By you/)).toContainText(
    'Backup complete',
  );
});

test('a run for an offline machine expires after 10 minutes', async ({
  page,
  owner,
  pairMac,
  server,
}) => {
  const mac = await pairMac();
  await mac.disconnect();
  await server.control.advanceClock(120);
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, RUN_BUTTON).click();
  await getButton(page, /^Last run of Back up projects: Queued/).click();
  await expect(page.getByRole('heading', { name: 'Queued' })).toBeVisible();

  await server.control.advanceClock(TEN_MINUTES_SEC);

  await expect(page.getByRole('heading', { name: 'Expired' })).toBeVisible();
});

test('output streams until Stop ends the run', async ({ page, owner, pairMac }) => {
  const script = buildScript({
    name: 'Render video',
    durationMs: 600_000,
    outputLines: ['Frame 1'],
  });
  await pairMac({ ...buildDesktopProfile(), scripts: [script] });
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, 'Run Render video').click();
  await getButton(page, /^Last run of Render video: Running/).click();
  await expect(page.getByText('Frame 1')).toBeVisible();

  await getButton(page, 'Stop Render video').click();

  await expect(page.getByRole('heading', { name: 'Stopped' })).toBeVisible();
});

test('the history filters by result', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio', 'History');

  await getButton(page, /^Filter by result/).click();
  await page.getByRole('radio', { name: 'Did not run' }).click();

  await expect(getButton(page, /^Back up projects, /)).toHaveText([/Missed · Computer asleep/]);
});

test('deleted history stays deleted after a restart of the app', async ({
  page,
  sampleAccount,
}) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio', 'History');

  await getButton(page, 'Delete history').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('History deleted')).toBeVisible();
  await page.reload();
  await openMachine(page, 'Studio', 'History');

  await expect(page.getByText('No runs yet')).toBeVisible();
});

test('a guest without the run permission is refused while the owner can run', async ({
  page,
  secondPage: guestPage,
  owner,
  createAccount,
  pairMac,
}) => {
  const mac = await pairMac();
  const guest = await createAccount('Sam Lee');
  await shareMachine(owner, guest, mac.machineId, { canRun: false });
  await signIn(page, owner);
  await signIn(guestPage, guest);
  await openMachine(page, 'Studio', 'Scripts');
  await openMachine(guestPage, 'Studio', 'Scripts');

  await getButton(guestPage, RUN_BUTTON).click();
  await expect(guestPage.getByText('Not allowed by owner')).toBeVisible();
  await getButton(page, RUN_BUTTON).click();
  await openTab(page, 'History');

  await expect(getButton(page, /^Back up projects, .* · By /)).toHaveText([/Succeeded · By you/]);
});

test('the owner’s history names the guest who started a run', async ({
  page,
  secondPage: guestPage,
  owner,
  createAccount,
  pairMac,
}) => {
  const mac = await pairMac();
  const guest = await createAccount('Sam Lee');
  await shareMachine(owner, guest, mac.machineId, { canRun: true });
  await signIn(page, owner);
  await signIn(guestPage, guest);
  await openMachine(page, 'Studio', 'History');
  await openMachine(guestPage, 'Studio', 'Scripts');

  await getButton(guestPage, RUN_BUTTON).click();

  await expect(getButton(page, /^Back up projects, Succeeded · By Sam Lee/)).toBeVisible();
});
