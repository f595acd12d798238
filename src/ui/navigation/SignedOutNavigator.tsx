import { NavigationContainer } from '@react-navigation/native';

import { usePlatform } from '../../app/hooks/useRuntime';
import { OverlayProvider } from '../components/OverlayProvider';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { navigationTheme } from '../theme';
import type { StackParams } from './routes';
import { Stack } from './Stack';

export function SignedOutNavigator(signInParams: StackParams['SignIn']) {
  const { haptics } = usePlatform();
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider haptics={haptics}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} initialParams={signInParams} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
