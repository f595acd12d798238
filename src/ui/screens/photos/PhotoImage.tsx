import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../../app/hooks/useConnection';
import { useSession } from '../../../app/hooks/useSession';
import { getImageSource } from '../../../app/photos/photoActions';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { animationDurationMs, space } from '../../theme';
import type { StoredPhoto } from './groupPhotos';

interface Props {
  photo: StoredPhoto;
  contentFit: ImageContentFit;
  /** False inside a button, where a second button cannot be reached. */
  canRetry?: boolean;
}

/** Fills its parent. Give it the photo's id as its key, so that a recycled cell starts afresh. */
export function PhotoImage({ photo, contentFit, canRetry }: Props) {
  const session = useSession();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const source = useMemo(() => getImageSource(session, photo.imageUri), [session, photo.imageUri]);

  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (!isOffline && status === 'failed') setStatus('loading');
  }

  if (status === 'failed') {
    return (
      <View style={styles.placeholder}>
        <Icon icon={ImageOff} color="textMuted" size={24} />
        <Text variant="caption" color="textMuted" align="center">
          Could not load the photo
        </Text>
        {canRetry && <TextButton label="Retry" onPress={() => setStatus('loading')} />}
      </View>
    );
  }
  return (
    <View style={styles.placeholder}>
      {status === 'loading' && <Spinner color="textMuted" />}
      <Image
        testID="photo-image"
        source={source}
        // A photo must not outlive a sign-out or a revoked share, so it is never written to disk.
        cachePolicy="memory"
        contentFit={contentFit}
        // Zooming needs the full resolution.
        allowDownscaling={contentFit === 'cover'}
        transition={animationDurationMs}
        accessibilityLabel={`Photo requested by ${photo.requestedByName}`}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
