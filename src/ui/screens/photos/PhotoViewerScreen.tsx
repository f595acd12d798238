import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { usePagedResource } from '../../../app/hooks/usePagedResource';
import { useSession } from '../../../app/hooks/useSession';
import { removePhoto } from '../../../app/photos/photoActions';
import { photosResource } from '../../../app/photos/photosResource';
import { useFeedback } from '../../components/feedback';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useErrorToast } from '../../components/useErrorToast';
import { formatDayAndClock } from '../../format';
import type { StackScreenProps } from '../../navigation/routes';
import { touchTarget } from '../../theme';
import { isStoredPhoto, type StoredPhoto } from './groupPhotos';
import { PhotoPager } from './PhotoPager';

/** The index of the shown photo. When that photo is deleted, its neighbor takes the index. */
function useShownIndex(photos: StoredPhoto[], initialId: string) {
  const [shown, setShown] = useState({ id: initialId, index: 0 });
  const foundIndex = photos.findIndex(({ id }) => id === shown.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(shown.index, photos.length - 1);
  const id = photos[index]?.id;
  if (id !== undefined && (id !== shown.id || index !== shown.index)) setShown({ id, index });
  return { index, showPhoto: (photo: StoredPhoto) => setShown({ id: photo.id, index }) };
}

export function PhotoViewerScreen({ route, navigation }: StackScreenProps<'PhotoViewer'>) {
  const { machineId, photoId } = route.params;
  const { data, loadMore } = usePagedResource(photosResource, { machineId });
  const isOwner = useMachineValue(machineId, ({ role }) => role === 'owner');
  const now = useNow();
  const is24Hour = useIs24Hour();
  const photos = data?.items.filter(isStoredPhoto) ?? [];
  const { index, showPhoto } = useShownIndex(photos, photoId);

  const isEmpty = data !== undefined && photos.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  const photo = photos[index];
  if (!photo) return <Screen header={<ScreenHeader title="Photo" />}>{null}</Screen>;

  const takenAt = formatDayAndClock(photo.at, now, is24Hour);
  const [newerPhoto, olderPhoto] = [photos[index - 1], photos[index + 1]];
  const header = (
    <ScreenHeader
      title={takenAt}
      subtitle={`Requested by ${photo.requestedByName}`}
      actions={isOwner && <DeletePhotoButton photoId={photo.id} takenAt={takenAt} />}
    />
  );
  const footer = (
    <View style={styles.footer}>
      <View style={styles.step}>
        {newerPhoto && (
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Newer photo"
            onPress={() => showPhoto(newerPhoto)}
          />
        )}
      </View>
      <Text weight="medium" color="textMuted" tabular>
        {index + 1} of {photos.length}
        {data?.nextCursor ? '+' : ''}
      </Text>
      <View style={styles.step}>
        {olderPhoto && (
          <IconButton
            icon={ChevronRight}
            accessibilityLabel="Older photo"
            onPress={() => showPhoto(olderPhoto)}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen scroll={false} header={header} banner={<OfflineBanner />} footer={footer}>
      <PhotoPager photos={photos} index={index} onSwipe={showPhoto} onEndReached={loadMore} />
    </Screen>
  );
}

function DeletePhotoButton({ photoId, takenAt }: { photoId: string; takenAt: string }) {
  const session = useSession();
  const { confirm, showToast } = useFeedback();
  const runWithErrorToast = useErrorToast();

  async function deleteIfConfirmed() {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: `The photo (${takenAt}) is removed from the server for good.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await removePhoto(session, photoId);
    showToast('Photo deleted');
  }

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel="Delete photo"
      onPress={() => runWithErrorToast(deleteIfConfirmed)}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  step: { width: touchTarget, height: touchTarget },
});
