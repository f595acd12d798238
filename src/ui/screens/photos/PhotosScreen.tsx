import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Eye from 'lucide-react-native/icons/eye';
import ImageIcon from 'lucide-react-native/icons/image';
import Monitor from 'lucide-react-native/icons/monitor';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { useMachineValue } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { usePagedResource } from '../../../app/hooks/usePagedResource';
import { photosResource } from '../../../app/photos/photosResource';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { RaisedButton } from '../../components/RaisedButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { MachineTabProps } from '../../navigation/routes';
import { space } from '../../theme';
import { getPagingProps } from '../getPagingProps';
import { isStoredPhoto, listOpenRequests } from './groupPhotos';
import { PhotoCell } from './PhotoCell';
import { PhotoRequestCard } from './PhotoRequestCard';
import { useTakePhoto } from './useTakePhoto';

const HOW_TO_TURN_ON =
  'For privacy, they can only be turned on at the computer, under Settings in its Hostdeck menu.';

export function PhotosScreen({ route, navigation }: MachineTabProps<'Photos'>) {
  const { machineId } = route.params;
  const list = usePagedResource(photosResource, { machineId });
  const isOwner = useMachineValue(machineId, ({ role }) => role === 'owner') ?? false;
  const isEnabled = useMachineValue(machineId, ({ photosEnabled }) => photosEnabled);
  const takePhoto = useTakePhoto(machineId);
  const now = useNow();

  const photos = list.data?.items.filter(isStoredPhoto);
  const requests = listOpenRequests(list.data?.items ?? []);
  const hasPhotos = Boolean(photos?.length);
  const showsOffBanner = hasPhotos && !isEnabled;
  const takePhotoAction = { label: 'Take photo', icon: Camera, onPress: takePhoto };

  const header = (
    <View style={styles.header}>
      {showsOffBanner && (
        <Banner rounded icon={CameraOff} message={`Remote photos are off. ${HOW_TO_TURN_ON}`} />
      )}
      {requests.map((request) => (
        <PhotoRequestCard key={request.id} request={request} canRemove={isOwner} />
      ))}
    </View>
  );
  const empty = isEnabled ? (
    <EmptyState
      title="No photos yet"
      message="Take one with the computer’s camera. It shows a notice on its screen every time."
      icons={[Camera, Monitor, ImageIcon, Eye]}
      action={takePhotoAction}
    />
  ) : (
    <EmptyState
      title="Remote photos are off"
      message={HOW_TO_TURN_ON}
      icons={[CameraOff, Monitor, ImageIcon, ShieldCheck]}
    />
  );

  return (
    <Screen scroll={false} footer={hasPhotos && isEnabled && <RaisedButton {...takePhotoAction} />}>
      <ListView
        items={photos}
        columnCount={2}
        getKey={({ id }) => id}
        renderItem={(photo) => (
          <PhotoCell
            photo={photo}
            now={now}
            onPress={() => navigation.navigate('PhotoViewer', { machineId, photoId: photo.id })}
          />
        )}
        header={showsOffBanner || requests.length > 0 ? header : null}
        skeleton={<PhotoGridSkeleton />}
        empty={empty}
        {...getPagingProps(list)}
      />
    </Screen>
  );
}

function PhotoGridSkeleton() {
  return (
    <View accessible accessibilityLabel="Loading" aria-busy style={styles.skeleton}>
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} width="48%" height={172} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
});
