import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const PAGE_SIZE = { width: 390, height: 600 };

/** `requesterNames` are in the order of the viewer, newest first. */
async function openViewer(requesterNames, shownName, options) {
  const { relay, machineId, openTab } = createReadingsFixture(options);
  for (const requestedByName of [...requesterNames].reverse()) {
    relay.photos.add(machineId, { requestedByName });
  }
  await openTab('Photos');
  await pressControl(new RegExp(`requested by ${shownName}$`));
  fireEvent(screen.getByTestId('photo-pager'), 'layout', { nativeEvent: { layout: PAGE_SIZE } });
  return { relay, machineId };
}

async function deleteShownPhoto() {
  await pressControl('Delete photo');
  await pressControl('Delete');
}

test('opens at the tapped photo', async () => {
  await openViewer(['Ana', 'Ben', 'Cy'], 'Ben');

  expect(screen.getByText('Requested by Ben')).toBeVisible();
  expect(screen.getByText('2 of 3')).toBeVisible();
});

test('a swipe shows the next photo', async () => {
  await openViewer(['Ana', 'Ben'], 'Ana');

  fireEvent.scroll(screen.getByTestId('photo-pages'), {
    nativeEvent: {
      contentOffset: { x: PAGE_SIZE.width, y: 0 },
      contentSize: { ...PAGE_SIZE, width: 2 * PAGE_SIZE.width },
      layoutMeasurement: PAGE_SIZE,
    },
  });

  expect(screen.getByText('Requested by Ben')).toBeVisible();
});

test('a button shows the next photo without a gesture', async () => {
  await openViewer(['Ana', 'Ben'], 'Ana');

  await pressControl('Older photo');

  expect(screen.getByText('Requested by Ben')).toBeVisible();
});

test('a zoomed photo cannot be swiped away', async () => {
  await openViewer(['Ana'], 'Ana');

  await actAndFlush(() =>
    fireGestureHandler(getByGestureTestId('photo-double-tap'), [{ x: 100, y: 100 }]),
  );

  expect(screen.getByTestId('photo-pages')).toHaveProp('scrollEnabled', false);
});

test('a new photo does not replace the one being viewed', async () => {
  const { relay, machineId } = await openViewer(['Ana'], 'Ana');

  await actAndFlush(() => relay.photos.add(machineId, { requestedByName: 'Ben' }));

  expect(screen.getByText('Requested by Ana')).toBeVisible();
});

test('deleting shows the next older photo', async () => {
  await openViewer(['Ana', 'Ben', 'Cy'], 'Ben');

  await deleteShownPhoto();

  expect(screen.getByText('Requested by Cy')).toBeVisible();
});

test('deleting the only photo closes the viewer', async () => {
  await openViewer(['Ana'], 'Ana');

  await deleteShownPhoto();

  expect(screen.getByText('No photos yet')).toBeVisible();
});

test('cancelling the dialog keeps the photo', async () => {
  const { relay } = await openViewer(['Ana'], 'Ana');
  await pressControl('Delete photo');

  await pressControl('Cancel');

  expect(relay.photos.list()).toHaveLength(1);
});

test('a guest cannot delete', async () => {
  await openViewer(['Ana'], 'Ana', { isGuest: true });

  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});
