import { AlertSettingsScreen } from '../screens/alertSettings/AlertSettingsScreen';
import { DetailScreen } from '../screens/details/DetailScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { SharingScreen } from '../screens/sharing/SharingScreen';
import { Stack } from './Stack';

export const readingScreens = (
  <Stack.Group>
    <Stack.Screen name="Detail" component={DetailScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
    <Stack.Screen name="Sharing" component={SharingScreen} />
  </Stack.Group>
);
