import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatPercent } from '../../format';
import { colors, maxControlFontScale, space } from '../../theme';
import { NO_READING } from '../readings/readingLabels';

const MAX_COLUMN_COUNT = 12;
const COLUMN_GAP = 6;

export function CoreBars({ corePcts }: { corePcts: number[] }) {
  if (corePcts.length === 0) {
    return (
      <Card>
        <Text color="textMuted">{NO_READING}</Text>
      </Card>
    );
  }

  // Rows of equal length: 16 cores make two rows of 8.
  const rowCount = Math.ceil(corePcts.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(corePcts.length / rowCount);
  const column = { width: `${Math.floor(10_000 / columnCount) / 100}%` } as const;
  const track = { height: rowCount === 1 ? 72 : 44 };
  return (
    <Card accessibilityLabel={`Load per core: ${corePcts.map(formatPercent).join(', ')}`}>
      <View style={styles.grid}>
        {corePcts.map((corePct, index) => (
          <View key={index} style={[styles.column, column]}>
            <View style={[styles.track, track]}>
              <View style={[styles.fill, { height: `${corePct}%` }]} />
            </View>
            <Text
              variant="micro"
              weight="regular"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={maxControlFontScale}
              tabular
            >
              {index + 1}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    marginHorizontal: -COLUMN_GAP / 2,
  },
  column: { gap: space.xs + 2 },
  track: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginHorizontal: COLUMN_GAP / 2,
    borderRadius: 5,
    backgroundColor: colors.track,
  },
  fill: { backgroundColor: colors.cpu },
});
