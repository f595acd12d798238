import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { space } from '../../theme';

export interface Stat {
  label: string;
  value: string;
}

/** Labelled figures in columns, which wrap whole when they do not fit in one row. */
export function StatRow({ stats, align }: { stats: Stat[]; align?: 'center' }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${value}`} style={styles.stat}>
          <Text variant="caption" color="textMuted" align={align}>
            {label}
          </Text>
          <Text weight="bold" align={align} tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: space.sm },
  stat: { flexGrow: 1, minWidth: '28%' },
});
