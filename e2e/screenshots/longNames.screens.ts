import { buildDesktopProfile } from '../../dev/agent/desktopProfile';
import { buildScript } from '../../dev/agent/profile';
import { addFavorite, listScripts } from '../../src/api/generated';
import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { shareMachine } from '../support/shareMachine';

const MACHINE_NAME = 'Mac Studio of the post-production team in the editing suites';
const SCRIPT_NAME = 'Synchronize the shared design archive with the offsite vault';
const PERSON_NAME = 'Maximiliane Alexandra Featherstonehaugh-Oyelaran de la Rocha';
const IPV6_ADDRESS = '2001:db8:85a3:8d3f:1319:8a2e:3701:7348';

function buildLongNameProfile() {
  const profile = buildDesktopProfile();
  profile.info.name = MACHINE_NAME;
  Object.assign(profile.info.addresses, { wanIp: null, wanIpv6: IPV6_ADDRESS });
  profile.scripts = [
    buildScript({
      name: SCRIPT_NAME,
      exitCode: 255,
      outputLines: [`ssh: connect to host ${IPV6_ADDRESS} port 22: Operation timed out`],
      settings: { trigger: 'time', timeOfDay: '23:45', weekdays: [1, 2, 4, 6] },
    }),
  ];
  return profile;
}

test('script screens', async ({ page, owner, pairMac }) => {
  const { machineId, agent } = await pairMac(buildLongNameProfile());
  const { client } = owner;
  const { data: scripts } = await listScripts({ client, path: { id: machineId } });
  const scriptId = scripts.items[0]?.id;
  await addFavorite({ client, body: { kind: 'script', machineId, scriptId } });
  await signIn(page, owner);
  await openMachine(page, MACHINE_NAME, 'Scripts');
  await getButton(page, `Run ${SCRIPT_NAME}`).click();
  agent.raiseAlert('ip_changed', `The public IP changed to ${IPV6_ADDRESS}.`);
  await getButton(page, 'Dismiss alert').waitFor();
  await captureScreen(page, 'long-in-app-alert', [320]);
  await getButton(page, 'Dismiss alert').click();
  await getButton(page, /^Last run of .*: Failed/).click();
  await captureScreen(page, 'long-run', [320]);
  await getButton(page, 'Back').click();
  await getButton(page, new RegExp(`^${SCRIPT_NAME}, `)).click();
  await captureScreen(page, 'long-editor', [320]);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'long-scripts', [320]);
  await openTab(page, 'History');
  await captureScreen(page, 'long-history', [320]);
  await getButton(page, 'Back').click();
  await openTab(page, 'Favorites');
  await captureScreen(page, 'long-favorites', [320]);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'long-alerts', [320]);
});

test('machine screens', async ({ page, owner, createAccount, pairMac }) => {
  const { machineId } = await pairMac(buildLongNameProfile());
  const guest = await createAccount(PERSON_NAME);
  await shareMachine(owner, guest, machineId, { canRun: true, canPhoto: true });
  await signIn(page, owner);
  await openMachine(page, MACHINE_NAME);
  await captureScreen(page, 'long-dashboard', [320]);
  await getButton(page, /^Network/).click();
  await captureScreen(page, 'long-detail', [320]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Stress test').click();
  await captureScreen(page, 'long-test', [320]);
  await getButton(page, 'Close').click();
  await getButton(page, 'Machine menu').click();
  await captureScreen(page, 'long-machine-menu', [320]);
  await getButton(page, 'Sharing').click();
  await captureScreen(page, 'long-sharing', [320]);
  await getButton(page, new RegExp(`^${PERSON_NAME}`)).click();
  await captureScreen(page, 'long-sharing-edit', [320]);
  await getButton(page, 'Revoke access').click();
  await captureScreen(page, 'long-sharing-revoke', [320]);
});

test('account screens', async ({ page, createAccount }) => {
  await signIn(page, await createAccount(PERSON_NAME));
  await openTab(page, 'Settings');
  await captureScreen(page, 'long-settings', [320]);
  await getButton(page, 'Account').click();
  await captureScreen(page, 'long-account', [320]);
});
