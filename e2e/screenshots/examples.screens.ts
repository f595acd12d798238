import { getButton, openMachine, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('the library and the install states', async ({ page, owner, pairMac, server }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, 'Example library').click();
  await getButton(page, 'Play internet radio').click();
  await captureScreen(page, 'example', [390, 320]);
  await getButton(page, 'Install').click();
  await expect(getButton(page, 'Open Scripts')).toBeVisible();
  await captureScreen(page, 'example-installed');

  mac.agent.updateInfo({ exampleIds: ['mute'] });
  await getButton(page, 'Back').click();
  await getButton(page, 'Pause the music').click();
  await getButton(page, 'Install').click();
  await captureScreen(page, 'example-agent-too-old');

  await mac.disconnect();
  await server.control.advanceClock(120);
  await getButton(page, 'Back').click();
  await getButton(page, 'Mute the sound').click();
  await getButton(page, 'Install').click();
  await captureScreen(page, 'example-waiting');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'example-library', [390, 320]);
});
