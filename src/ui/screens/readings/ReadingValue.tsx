import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { MISSING_VALUE, type Quantity } from '../../format';

interface Props {
  /** Null when the reading could not be taken. */
  quantity: Quantity | null;
  variant?: 'reading' | 'title';
}

/** A large figure followed by its unit, which moves to the next line whole when it does not fit. */
export function ReadingValue({ quantity, variant = 'reading' }: Props) {
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} color={quantity ? 'text' : 'textMuted'} tabular>
        {quantity?.value ?? MISSING_VALUE}
      </Text>
      {quantity?.unit ? (
        <Text variant="caption" weight="medium" color="textMuted">
          {quantity.unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    // Takes a tile's spare height, so that the meters of two tiles are level when one unit wraps.
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 3,
  },
});
