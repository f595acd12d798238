import { StyleSheet, View } from 'react-native';

import { getMarkerAppearance, type ChartMarker } from '../../charts/RunMarkers';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Quantity } from '../../format';
import { space } from '../../theme';
import { ReadingValue } from '../readings/ReadingValue';

interface Props {
  quantity: Quantity | null;
  caption: string;
  /** The run at the selected time. */
  marker: ChartMarker | undefined;
  onPressMarker: (marker: ChartMarker) => void;
}

export function ChartHeadline({ quantity, caption, marker, onPressMarker }: Props) {
  return (
    <View>
      <View style={styles.row}>
        <ReadingValue quantity={quantity} variant="title" />
        {marker && (
          <Touchable
            accessibilityLabel={marker.label}
            hitSlop={space.md}
            onPress={() => onPressMarker(marker)}
            style={styles.marker}
          >
            <Pill label={marker.label} {...getMarkerAppearance(marker)} />
          </Touchable>
        )}
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1} tabular>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  marker: { flexShrink: 1 },
});
