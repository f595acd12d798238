import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../../api/generated';
import { useIsMachineOnline } from '../../../app/hooks/useMachine';
import { useSession } from '../../../app/hooks/useSession';
import { removePhoto } from '../../../app/photos/photoActions';
import { isRunActive } from '../../../app/runs/runState';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useErrorToast } from '../../components/useErrorToast';
import { space } from '../../theme';
import { describeFailure, WAITING_MESSAGE } from '../readings/describeFailure';

function describeRequest(request: Photo, isMachineOnline: boolean) {
  if (!isRunActive(request)) {
    // A request that is cancelled on a phone is deleted, so this failure comes from the computer.
    const isDeclined = request.failure === 'cancelled';
    const message = isDeclined
      ? 'It was declined at the computer.'
      : describeFailure(request.failure);
    return { title: 'No photo was taken', message };
  }
  if (!isMachineOnline) return { title: 'Waiting for the computer', message: WAITING_MESSAGE };
  return { title: 'Taking a photo', message: 'The computer shows a notice first.' };
}

/** A request that is unfinished or has failed. */
export function PhotoRequestCard({ request, canRemove }: { request: Photo; canRemove: boolean }) {
  const session = useSession();
  const runWithErrorToast = useErrorToast();
  const { title, message } = describeRequest(request, useIsMachineOnline(request.machineId));
  const isActive = isRunActive(request);

  return (
    <Card style={styles.card}>
      <IconTile
        tinted
        icon={isActive ? Camera : CameraOff}
        color={isActive ? 'running' : 'danger'}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          {isActive && <Spinner color="running" size={14} />}
        </View>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
      {canRemove && (
        <View style={styles.remove}>
          <IconButton
            icon={X}
            color="textMuted"
            accessibilityLabel={isActive ? 'Cancel request' : 'Dismiss'}
            onPress={() => runWithErrorToast(() => removePhoto(session, request.id))}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  remove: { marginHorizontal: -space.md, marginVertical: -space.xs },
});
