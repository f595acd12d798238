import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMachineValue } from '../../../app/hooks/useMachine';
import { RaisedButton } from '../../components/RaisedButton';
import { space } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { useTakePhoto } from '../photos/useTakePhoto';
import { CopyIpSheet } from '../shortcuts/CopyIpSheet';
import { TEST_TYPE_ORDER, TEST_TYPES } from '../tests/testLabels';
import type { TestLauncher } from '../tests/useTestLauncher';

interface Props {
  machineId: string;
  launchTest: TestLauncher['launchTest'];
  onPhotoRequested: () => void;
}

export function ActionButtons({ machineId, launchTest, onPhotoRequested }: Props) {
  const [isCopyIpOpen, setIsCopyIpOpen] = useState(false);
  const takePhoto = useTakePhoto(machineId, onPhotoRequested);
  const isOwner = useMachineValue(machineId, ({ role }) => role === 'owner');
  const canView = useMachineValue(machineId, ({ permissions }) => permissions.canView);

  return (
    <View style={styles.row}>
      {canView && (
        <ActionButton
          variant="primary"
          label="Copy IP"
          icon={Copy}
          onPress={() => setIsCopyIpOpen(true)}
        />
      )}
      {isOwner &&
        TEST_TYPE_ORDER.map((type) => (
          <ActionButton
            key={type}
            label={TEST_TYPES[type].label}
            icon={TEST_TYPES[type].icon}
            onPress={() => launchTest(type)}
          />
        ))}
      <ActionButton label="Take photo" icon={Camera} onPress={takePhoto} />
      {isCopyIpOpen && <CopyIpSheet machineId={machineId} onClose={() => setIsCopyIpOpen(false)} />}
    </View>
  );
}

function ActionButton({ label, ...props }: ComponentProps<typeof RaisedButton>) {
  // When some labels need two lines, all take two, so that the icons stay level.
  const isNarrow = useIsNarrow('dashboard');
  return (
    <RaisedButton
      size="tile"
      variant="secondary"
      label={isNarrow ? label.replace(' ', '\n') : label}
      accessibilityLabel={label}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs + 2 },
  button: { flex: 1 },
});
