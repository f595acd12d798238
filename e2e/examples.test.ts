import { pairMachine } from '../src/api/generated';
import { getButton, openMachine, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

test('an example installed from the app appears on the real agent', async ({
  page,
  owner,
  realAgent,
}) => {
  const code = await realAgent.waitForPairingCode();
  const { data: machine } = await pairMachine({ client: owner.client, body: { code } });
  await signIn(page, owner);
  await openMachine(page, machine.name, 'Scripts');
  await getButton(page, 'Example library').click();
  await getButton(page, 'Play internet radio').click();

  await getButton(page, 'Install').click();
  await getButton(page, 'Open Scripts').click();

  await expect(getButton(page, 'Play internet radio, AppleScript · Only by hand')).toBeVisible();
  expect(await realAgent.runCommand('script', 'list')).toContain('Play internet radio');
});

test('an install waits for an offline machine and completes when it returns', async ({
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
  await getButton(page, 'Example library').click();
  await getButton(page, 'Pause the music').click();
  await getButton(page, 'Install').click();
  await expect(page.getByText(/^It installs if Studio is back online/)).toBeVisible();

  await mac.connect();

  await expect(getButton(page, 'Open Scripts')).toBeVisible();
});
