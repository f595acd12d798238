import { StyleSheet, View } from 'react-native';

import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatDayAndClock } from '../../format';
import { colors, radius, space } from '../../theme';
import type { StoredPhoto } from './groupPhotos';
import { PhotoImage } from './PhotoImage';

interface Props {
  photo: StoredPhoto;
  now: Date;
  onPress: () => void;
}

export function PhotoCell({ photo, now, onPress }: Props) {
  const is24Hour = useIs24Hour();
  const takenAt = formatDayAndClock(photo.at, now, is24Hour);
  return (
    <Card
      accessibilityLabel={`Photo, ${takenAt}, requested by ${photo.requestedByName}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.image}>
        <PhotoImage key={photo.id} photo={photo} contentFit="cover" />
      </View>
      <View style={styles.texts}>
        <Text variant="caption" weight="semibold" tabular>
          {takenAt}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {photo.requestedByName}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  image: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { paddingHorizontal: space.sm + 2, paddingVertical: space.sm },
});
