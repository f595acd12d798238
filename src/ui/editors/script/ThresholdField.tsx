import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Trigger } from '../../../api/generated';
import { MAX_THRESHOLD, MIN_THRESHOLD } from '../../../app/scripts/scriptDraft';
import { Card } from '../../components/Card';
import { SliderRow } from '../../components/rows/SliderRow';
import { formatPercent } from '../../format';
import { space } from '../../theme';
import type { FieldProps } from './types';

export function ThresholdField({ control, trigger }: FieldProps & { trigger: Trigger }) {
  const { field, fieldState } = useController({ control, name: 'threshold' });
  return (
    <Card tone="inset" style={styles.card}>
      <SliderRow
        label="Threshold"
        description={trigger === 'cpu_high' ? 'Load across all cores' : 'Share of memory in use'}
        value={field.value}
        min={MIN_THRESHOLD}
        max={MAX_THRESHOLD}
        formatValue={formatPercent}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
});
