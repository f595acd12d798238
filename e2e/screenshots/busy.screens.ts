import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/holdRequests';

test('controls that wait for the server', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Photos');
  await holdRequests(page, /\/(photo|run)$/);
  await getButton(page, 'Take photo').last().click();
  await captureScreen(page, 'photos-busy');
  await openTab(page, 'Scripts');
  await getButton(page, 'Run Back up projects').click();
  await captureScreen(page, 'scripts-busy');
});

test('a save that waits and fails', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Scripts');
  await getButton(page, /^Back up projects, /).click();
  await getButton(page, 'Every day').click();
  const requests = await holdRequests(page, /\/scripts\/[\w-]+$/);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor-busy');
  requests.fail();
  await captureScreen(page, 'editor-error');
});
