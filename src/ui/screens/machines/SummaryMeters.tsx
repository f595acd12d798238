import { StyleSheet, View } from 'react-native';

import type { MachineSummary } from '../../../api/generated';
import { MeterBar } from '../../components/MeterBar';
import { Text } from '../../components/Text';
import { formatPercent } from '../../format';
import { space, type ColorName } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { getBatteryAppearance } from './MachinePills';

const HIGH_USAGE_PCT = 90;

interface MeterProps {
  label: string;
  percent: number | null;
  color: ColorName;
}

function Meter({ label, percent, color }: MeterProps) {
  return (
    <View accessible accessibilityLabel={`${label} ${formatPercent(percent)}`} style={styles.meter}>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" weight="bold" tabular>
          {formatPercent(percent)}
        </Text>
      </View>
      <MeterBar percent={percent} color={color} height={5} />
    </View>
  );
}

function UsageMeter({ color, ...props }: MeterProps) {
  return <Meter {...props} color={(props.percent ?? 0) >= HIGH_USAGE_PCT ? 'warning' : color} />;
}

interface Props {
  summary: MachineSummary;
  /** True when the card's heading has no room for the battery. */
  showsBattery: boolean;
}

export function SummaryMeters({ summary, showsBattery }: Props) {
  const { batteryPct, charging } = summary;
  const memoryLabel = useIsNarrow('machineCard') ? 'RAM' : 'Memory';
  const hasBatteryMeter = showsBattery && batteryPct !== null;
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <UsageMeter label="CPU" percent={summary.cpuPct} color="cpu" />
        <UsageMeter label={memoryLabel} percent={summary.memUsedPct} color="memory" />
        {!hasBatteryMeter && (
          <UsageMeter label="Disk" percent={summary.storageUsedPct} color="storage" />
        )}
      </View>
      {hasBatteryMeter && (
        <View style={styles.row}>
          <UsageMeter label="Disk" percent={summary.storageUsedPct} color="storage" />
          <Meter
            label={charging ? 'Charging' : 'Battery'}
            percent={batteryPct}
            color={getBatteryAppearance(batteryPct, charging).color}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm + 2 },
  row: { flexDirection: 'row', gap: space.md },
  meter: { flex: 1, gap: space.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  label: { flexShrink: 1 },
});
