import { AlertSettingsScreen } from '../screens/alertSettings/AlertSettingsScreen';
import { DetailScreen } from '../screens/details/DetailScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { SharingScreen } from '../screens/sharing/SharingScreen';
import { Stack } from './Stack';

/** From iOS 26 a swipe anywhere goes back, which would take drags from charts, photos and sliders. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const readingScreens = (
  <Stack.Group>
    <Stack.Screen name="Detail" component={DetailScreen} options={EDGE_SWIPE_ONLY} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={EDGE_SWIPE_ONLY} />
    <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} options={EDGE_SWIPE_ONLY} />
    <Stack.Screen name="Sharing" component={SharingScreen} />
  </Stack.Group>
);
