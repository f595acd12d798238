import { StyleSheet, View } from 'react-native';

import type { AppMemory } from '../../../api/generated';
import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import { formatReading, toMemorySize } from '../../format';
import { space, type ColorName } from '../../theme';
import { NO_READING } from './readingLabels';

export interface AppBar {
  name: string;
  amount: number;
  amountText: string;
}

export function toMemoryBar({ name, memMb }: AppMemory): AppBar {
  return { name, amount: memMb, amountText: formatReading(memMb, toMemorySize) };
}

export function describeAppBars(apps: AppBar[]): string {
  return apps.map(({ name, amountText }) => `${name} ${amountText}`).join(', ') || NO_READING;
}

/** One bar for each app, relative to the largest. */
export function AppBars({ apps, color }: { apps: AppBar[]; color: ColorName }) {
  if (apps.length === 0) return <Text color="textMuted">{NO_READING}</Text>;
  const maxAmount = Math.max(...apps.map(({ amount }) => amount));
  return (
    <View style={styles.list}>
      {apps.map(({ name, amount, amountText }) => (
        <View key={name} style={styles.row}>
          <Text numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <View style={styles.bar}>
            <MeterBar percent={maxAmount && (amount / maxAmount) * 100} color={color} height={5} />
          </View>
          <Text color="textMuted" align="right" tabular style={styles.amount}>
            {amountText}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { width: '46%' },
  bar: { flex: 1 },
  amount: { minWidth: '21%' },
});
