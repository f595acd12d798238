import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform, useRuntime } from '../../../app/hooks/useRuntime';
import { ErrorState } from '../../components/ErrorState';
import { OverlayProvider } from '../../components/OverlayProvider';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';

export function FailedStartScreen() {
  const { start, resetAndStart } = useRuntime();
  const { haptics } = usePlatform();
  const insets = useSafeAreaInsets();
  return (
    <OverlayProvider haptics={haptics}>
      <Screen
        header={<View style={{ height: insets.top }} />}
        footer={<TextButton label="Sign in again instead" onPress={resetAndStart} />}
      >
        <ErrorState
          title="Hostdeck could not start"
          message="Your saved sign-in could not be read from this phone. Your machines and scripts are not affected."
          onRetry={start}
        />
      </Screen>
    </OverlayProvider>
  );
}
