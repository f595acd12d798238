import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';

import type { InstallStatus } from '../../../app/examples/useInstallStatus';
import { RaisedButton } from '../../components/RaisedButton';

interface Props {
  machineId: string;
  status: InstallStatus;
  onInstall: () => Promise<void>;
}

/** Leads to the installed script once there is nothing left to install. */
export function InstallButton({ machineId, status, onInstall }: Props) {
  const navigation = useNavigation();
  const openScripts = () =>
    navigation.navigate('Machine', { machineId, screen: 'Scripts' }, { pop: true });

  if (status === 'installed')
    return <RaisedButton label="Open Scripts" variant="secondary" onPress={openScripts} />;
  return (
    <RaisedButton
      label="Install"
      icon={Download}
      busy={status === 'installing'}
      disabled={status === 'waiting'}
      onPress={onInstall}
    />
  );
}
