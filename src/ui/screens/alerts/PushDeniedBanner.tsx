import BellOff from 'lucide-react-native/icons/bell-off';

import { usePlatform } from '../../../app/hooks/useRuntime';
import { Banner } from '../../components/Banner';

export function PushDeniedBanner() {
  const { linking } = usePlatform();
  return (
    <Banner
      rounded
      icon={BellOff}
      message="Notifications are off. Alerts go by e-mail or chat bot only."
      action={{ label: 'Turn on', onPress: () => linking.openSettings() }}
    />
  );
}
