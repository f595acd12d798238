import { listPhotos } from '../src/api/generated';
import { getButton, openMachine, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

test('a requested photo opens in the viewer', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');

  await getButton(page, 'Take photo').click();
  await getButton(page, /^Photo, /).click();

  const image = page.getByTestId('photo-pager').getByRole('img', { name: /Alex Morgan/ });
  await expect(image).toHaveJSProperty('complete', true);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('deleting a photo removes it from the server', async ({ page, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await getButton(page, 'Take photo').click();
  await getButton(page, /^Photo, /).click();

  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No photos yet')).toBeVisible();
  const { data } = await listPhotos({ client: owner.client, path: { id: mac.machineId } });
  expect(data.items).toEqual([]);
});

test('the Photos tab follows the setting on the computer', async ({ page, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio', 'Photos');
  await page.getByText('No photos yet').waitFor();

  mac.agent.updateInfo({ photosEnabled: false });

  await expect(page.getByText('Remote photos are off')).toBeVisible();
});
