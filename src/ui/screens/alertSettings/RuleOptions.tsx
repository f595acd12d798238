import { StyleSheet, View } from 'react-native';

import type { AlertRule } from '../../../api/generated';
import { Divider } from '../../components/Divider';
import { SliderRow } from '../../components/rows/SliderRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatDuration, formatPercent } from '../../format';
import { space } from '../../theme';

interface Props {
  rule: AlertRule;
  onChange: (changes: Partial<AlertRule>) => void;
}

const GRACE_OPTIONS = [2, 5, 15, 30, 60].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes * 60),
}));

/** The settings that only some types of rule have. */
export function RuleOptions({
  rule: { threshold, graceMinutes, includeLaptops },
  onChange,
}: Props) {
  return (
    <>
      {threshold !== undefined && (
        <>
          <Divider />
          <SliderRow
            label="CPU threshold"
            value={threshold}
            min={50}
            max={100}
            formatValue={formatPercent}
            onCommit={(value) => onChange({ threshold: value })}
          />
        </>
      )}
      {graceMinutes !== undefined && (
        <>
          <Divider />
          <View style={styles.grace}>
            <Text weight="medium">Offline for at least</Text>
            <SegmentedControl
              accessibilityLabel="Offline for at least"
              options={GRACE_OPTIONS}
              value={graceMinutes}
              onChange={(value) => onChange({ graceMinutes: value })}
            />
          </View>
          <SwitchRow
            label="Include laptops"
            description="They go offline whenever they sleep"
            value={includeLaptops ?? false}
            onChange={(value) => onChange({ includeLaptops: value })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grace: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
});
