import { requestPhoto } from '../../src/api/generated';
import { getButton, openMachine, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('photos', async ({ page, owner, pairMac, server }) => {
  const mac = await pairMac();
  const photos = getButton(page, /^Photo, /);
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Photos');
  await captureScreen(page, 'photos-empty');
  mac.agent.updateInfo({ photosEnabled: false });
  await captureScreen(page, 'photos-off');
  mac.agent.updateInfo({ photosEnabled: true });
  await page.getByText('No photos yet').waitFor();

  for (const index of [0, 1, 2]) {
    await requestPhoto({ client: owner.client, path: { id: mac.machineId } });
    await photos.nth(index).waitFor();
  }
  await captureScreen(page, 'photos', [390, 320]);
  await photos.nth(1).click();
  await captureScreen(page, 'photo-viewer');
  await page.getByTestId('photo-pager').dblclick({ delay: 40 });
  await captureScreen(page, 'photo-viewer-zoomed');
  await getButton(page, 'Delete photo').click();
  await captureScreen(page, 'photo-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await mac.disconnect();
  await server.control.advanceClock(120);
  await getButton(page, 'Take photo').last().click();
  await captureScreen(page, 'photos-waiting');
  await server.control.advanceClock(660);
  await getButton(page, 'Dismiss alert').click();
  await captureScreen(page, 'photos-failed', [390, 320]);
});
