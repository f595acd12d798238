import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { hasErrorCode } from '../../../api/errors';
import { requestInstall } from '../../../app/examples/exampleResources';
import { useInstallStatus } from '../../../app/examples/useInstallStatus';
import { useSession, useSessionEvent } from '../../../app/hooks/useSession';
import { Card } from '../../components/Card';
import { useFeedback } from '../../components/feedback';
import { Pill } from '../../components/Pill';
import { RaisedButton } from '../../components/RaisedButton';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { describeInstallStatus } from './exampleLabels';

interface Props {
  machineId: string;
  machineName: string;
  exampleId: string;
}

export function InstallFooter({ machineId, machineName, exampleId }: Props) {
  const navigation = useNavigation();
  const session = useSession();
  const { showToast } = useFeedback();
  // The server refuses such a request without creating an install.
  const [isRefusedAsTooOld, setIsRefusedAsTooOld] = useState(false);
  const storedStatus = useInstallStatus(machineId, exampleId);
  const status = isRefusedAsTooOld ? 'agentTooOld' : storedStatus;
  const installText = describeInstallStatus(status, machineName);

  useSessionEvent(({ install }) => {
    const isOwnInstall = install?.machineId === machineId && install.exampleId === exampleId;
    if (isOwnInstall && install.state === 'succeeded') showToast(`Added to ${machineName}`);
  });

  async function installExample() {
    setIsRefusedAsTooOld(false);
    try {
      await requestInstall(session, machineId, exampleId);
    } catch (error) {
      if (hasErrorCode(error, 'agent_too_old')) setIsRefusedAsTooOld(true);
      else showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <>
      {installText && (
        <Card style={styles.status}>
          <View style={styles.pillRow}>
            <Pill {...installText.pill} />
          </View>
          <Text aria-live="polite" variant="caption" color="textMuted">
            {installText.explanation}
          </Text>
        </Card>
      )}
      {status === 'installed' ? (
        <RaisedButton
          label="Open Scripts"
          variant="secondary"
          onPress={() =>
            navigation.navigate('Machine', { machineId, screen: 'Scripts' }, { pop: true })
          }
        />
      ) : (
        <RaisedButton
          label="Install"
          icon={Download}
          busy={status === 'installing'}
          disabled={status === 'waiting'}
          onPress={installExample}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.xs + 2, padding: space.md, marginBottom: space.xs },
  pillRow: { flexDirection: 'row' },
});
