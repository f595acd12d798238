import { ExampleLibraryScreen } from '../screens/examples/ExampleLibraryScreen';
import { ExampleScreen } from '../screens/examples/ExampleScreen';
import { RunScreen } from '../screens/runs/RunScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { Stack } from './Stack';

export const scriptScreens = (
  <Stack.Group>
    <Stack.Screen name="Run" component={RunScreen} />
    <Stack.Screen name="ExampleLibrary" component={ExampleLibraryScreen} />
    <Stack.Screen name="Example" component={ExampleScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
  </Stack.Group>
);
