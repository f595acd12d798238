import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMachineValue } from '../../../app/hooks/useMachine';
import { RaisedButton } from '../../components/RaisedButton';
import { space } from '../../theme';
import { useTakePhoto } from '../photos/useTakePhoto';
import { CopyIpSheet } from '../shortcuts/CopyIpSheet';
import { TEST_TYPE_ORDER, TEST_TYPES } from '../tests/testLabels';
import type { TestLauncher } from '../tests/useTestLauncher';

interface Props {
  machineId: string;
  launchTest: TestLauncher['launchTest'];
  onPhotoRequested: () => void;
}

export function ActionKeys({ machineId, launchTest, onPhotoRequested }: Props) {
  const [isCopyIpOpen, setIsCopyIpOpen] = useState(false);
  const takePhoto = useTakePhoto(machineId, onPhotoRequested);
  const isOwner = useMachineValue(machineId, ({ role }) => role === 'owner');
  const canView = useMachineValue(machineId, ({ permissions }) => permissions.canView);
  const keyProps = { size: 'tile', variant: 'secondary', style: styles.key } as const;

  return (
    <View style={styles.row}>
      {canView && (
        <RaisedButton
          {...keyProps}
          variant="primary"
          label="Copy IP"
          icon={Copy}
          onPress={() => setIsCopyIpOpen(true)}
        />
      )}
      {isOwner &&
        TEST_TYPE_ORDER.map((type) => (
          <RaisedButton
            {...keyProps}
            key={type}
            label={TEST_TYPES[type].label}
            icon={TEST_TYPES[type].icon}
            onPress={() => launchTest(type)}
          />
        ))}
      <RaisedButton {...keyProps} label="Take photo" icon={Camera} onPress={takePhoto} />
      {isCopyIpOpen && <CopyIpSheet machineId={machineId} onClose={() => setIsCopyIpOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs + 2 },
  key: { flex: 1 },
});
