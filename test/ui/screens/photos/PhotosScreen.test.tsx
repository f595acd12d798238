import { fireEvent, screen } from '@testing-library/react-native';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const queryPhotos = () => screen.queryAllByRole('button', { name: /^Photo, / });

async function requestPhoto(options) {
  const app = await createReadingsFixture(options).openTab('Photos');
  await pressControl('Take photo');
  return app;
}

function openWithPhoto(options) {
  const { relay, machineId, openTab } = createReadingsFixture(options);
  relay.photos.add(machineId);
  return openTab('Photos');
}

test('shows a skeleton until the first response', async () => {
  const { relay, openTab } = createReadingsFixture();
  relay.hold('GET /machines/{id}/photos');

  await openTab('Photos');

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('loads the list when Retry follows an error', async () => {
  const { relay, openTab } = createReadingsFixture();
  relay.fail('GET /machines/{id}/photos', 500, 'internal');
  await openTab('Photos');
  relay.restore('GET /machines/{id}/photos');

  await pressControl('Retry');

  expect(screen.getByText('No photos yet')).toBeVisible();
});

test('explains that photos are turned on at the computer', async () => {
  await createReadingsFixture({ machine: { photosEnabled: false } }).openTab('Photos');

  expect(screen.getByText(/can only be turned on at the computer/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('keeps earlier photos when photos are turned off', async () => {
  await openWithPhoto({ machine: { photosEnabled: false } });

  expect(screen.getByText(/^Remote photos are off/)).toBeVisible();
  expect(queryPhotos()).toHaveLength(1);
});

test('Take photo on the Dashboard leads to the pending request', async () => {
  await createReadingsFixture().openTab('Dashboard');

  await pressControl('Take photo');

  expect(await screen.findByText('Taking a photo')).toBeVisible();
});

test('the photo replaces its request', async () => {
  const { relay } = await requestPhoto();

  await actAndFlush(() => relay.photos.updateLatest({ state: 'succeeded' }));

  expect(queryPhotos()).toHaveLength(1);
  expect(screen.queryByText('Taking a photo')).toBeNull();
});

test('a request to an offline machine says how long it waits', async () => {
  await requestPhoto({ machine: { online: false } });

  expect(screen.getByText(/waits for up to 10 minutes/)).toBeVisible();
});

test('the owner can cancel a request', async () => {
  const { relay } = await requestPhoto();

  await pressControl('Cancel request');

  expect(relay.photos.list()).toEqual([]);
});

test.each([
  ['no_camera', /has no camera/],
  ['no_capture_tool', /needs imagesnap or ffmpeg/],
  ['no_permission', /Privacy & Security › Camera/],
  ['notice_failed', /could not show its on-screen notice/],
  ['photos_disabled', /turned off on the computer/],
  ['cancelled', /declined at the computer/],
])('explains the failure %s', async (failure, expected) => {
  const { relay } = await requestPhoto();

  await actAndFlush(() => relay.photos.updateLatest({ state: 'failed', failure }));

  expect(screen.getByText(expected)).toBeVisible();
});

test('a newer photo hides an earlier failure', async () => {
  const { relay, machineId, openTab } = createReadingsFixture();
  relay.photos.add(machineId, { state: 'failed', failure: 'no_camera' });
  relay.photos.add(machineId);

  await openTab('Photos');

  expect(screen.queryByText('No photo was taken')).toBeNull();
});

test('a guest without the permission is refused', async () => {
  await requestPhoto({ isGuest: true });

  expect(screen.getByText('Not allowed by owner')).toBeOnTheScreen();
});

test('an image is requested with the session token', async () => {
  await openWithPhoto();

  expect(screen.getByTestId('photo-image').props.source).toMatchObject([
    {
      uri: expect.stringMatching(/^https?:.+\/image$/),
      headers: { Authorization: 'Bearer relay-session-token' },
    },
  ]);
});

test('an image is cached in memory only', async () => {
  await openWithPhoto();

  expect(screen.getByTestId('photo-image')).toHaveProp('cachePolicy', 'memory');
});

test('an image that failed offline loads again when the network returns', async () => {
  const app = await openWithPhoto();
  await app.goOffline();
  fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'offline' } });
  expect(screen.getByText('Could not load the photo')).toBeVisible();

  await app.goOnline();

  expect(screen.getByTestId('photo-image')).toBeOnTheScreen();
});
