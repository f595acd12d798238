import { StyleSheet, View } from 'react-native';

import type { TempLevel } from '../../../api/generated';
import { MeterBar } from '../../components/MeterBar';
import { space } from '../../theme';
import { getTempLevelNumber, TEMP_LEVEL_ORDER, TEMP_LEVELS } from './readingLabels';

/** One segment for each level, filled up to `level`. */
export function TemperatureMeter({ level }: { level: TempLevel | null }) {
  const filledCount = level ? getTempLevelNumber(level) : 0;
  return (
    <View style={styles.row}>
      {TEMP_LEVEL_ORDER.map((segment, index) => (
        <View key={segment} style={styles.segment}>
          <MeterBar percent={index < filledCount ? 100 : 0} color={TEMP_LEVELS[segment].color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1 },
});
