import { buildDesktopProfile } from '../../dev/agent/desktopProfile';
import { buildScript } from '../../dev/agent/profile';
import { listScripts, updateScript } from '../../src/api/generated';
import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { shareMachine } from '../support/shareMachine';

const LONG_NAME = 'Synchronize the shared design archive with the offsite vault';

test('scripts and the editor', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio', 'Scripts');
  await expect(page.getByText('Back up projects')).toBeVisible();
  await captureScreen(page, 'scripts', [390, 320]);

  await getButton(page, /^Back up projects, /).click();
  await captureScreen(page, 'editor', [390, 320]);
  await getButton(page, /^Advanced/).click();
  await captureScreen(page, 'editor-advanced');
  await getButton(page, /^Advanced/).click();
  await getButton(page, 'Weekends').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await captureScreen(page, 'editor-invalid');
  await getButton(page, /^Trigger, /).click();
  await captureScreen(page, 'editor-triggers');
  await page.getByRole('radio', { name: 'When CPU is high' }).click();
  await captureScreen(page, 'editor-threshold');

  const { client, macs } = sampleAccount;
  const { data: scripts } = await listScripts({ client, path: { id: macs.desktop.machineId } });
  await updateScript({
    client,
    path: { id: scripts.items[0]?.id ?? '' },
    body: { timeOfDay: '07:15' },
  });
  await captureScreen(page, 'editor-conflict');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'editor-discard');
});

test('a daylight saving gap', async ({ page, owner, pairMac }) => {
  await pairMac();
  await page.route('**/schedules/preview', async (route) => {
    const postData = {
      ...route.request().postDataJSON(),
      weekdays: [0],
      after: '2027-03-20T00:00:00Z',
    };
    await route.continue({ postData });
  });
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, /^Back up projects, /).click();
  await page.getByText(/^Clocks go /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-clock-change');
});

test('an active run with a long name', async ({ page, owner, pairMac }) => {
  const script = buildScript({
    name: LONG_NAME,
    durationMs: 600_000,
    outputLines: ['Connecting to the vault'],
    settings: { confirmBeforeRun: true },
  });
  const profile = buildDesktopProfile();
  await pairMac({ ...profile, scripts: [script, ...profile.scripts.slice(0, 2)] });
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, `Run ${LONG_NAME}`).click();
  await captureScreen(page, 'run-confirmation');
  await getButton(page, 'Run').click();
  await captureScreen(page, 'scripts-running', [390, 320]);
  await getButton(page, /^Last run of .*: Running/).click();
  await captureScreen(page, 'run-running');
});

test('an offline machine', async ({ page, sampleAccount, server }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Family room', 'Scripts');
  await getButton(page, /^Tidy Downloads, /).click();
  await captureScreen(page, 'editor-machine-offline');
  await getButton(page, 'Every day').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Run Tidy Downloads').click();
  await captureScreen(page, 'scripts-machine-offline');
  await getButton(page, /^Last run of/).click();
  await captureScreen(page, 'run-queued');
  await server.control.advanceClock(600);
  await captureScreen(page, 'run-expired');
});

test('history and runs', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio', 'History');
  await expect(page.getByText('Backup complete').first()).toBeVisible();
  await captureScreen(page, 'history', [390, 320]);
  await getButton(page, /^Filter by result/).click();
  await captureScreen(page, 'history-result-filter');
  await getButton(page, 'Close').click();
  await getButton(page, /^Back up projects, Succeeded/)
    .first()
    .click();
  await captureScreen(page, 'run-succeeded', [390, 320]);
  await getButton(page, /Failed · exit 23/).click();
  await captureScreen(page, 'run-failed');
  await getButton(page, /Missed/).click();
  await captureScreen(page, 'run-missed');
});

test('empty lists', async ({ page, owner, pairMac }) => {
  await pairMac({ ...buildDesktopProfile(), scripts: [] });
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await captureScreen(page, 'scripts-empty');
  await openTab(page, 'History');
  await captureScreen(page, 'history-empty');
});

test('a guest', async ({ page, owner, createAccount, pairMac }) => {
  const guest = await createAccount('Sam Lee');
  await shareMachine(owner, guest, (await pairMac()).machineId);
  await signIn(page, guest);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, 'Run Back up projects').click();
  await captureScreen(page, 'scripts-guest-refused');
  await getButton(page, /^Back up projects, /).click();
  await captureScreen(page, 'script-guest');
});
