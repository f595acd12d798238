import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { FieldError } from '../FieldError';
import { Text } from '../Text';
import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  /** Called for each step of a drag. */
  onChange?: (value: number) => void;
  /** Called when the drag ends, and for each step that a screen reader makes. */
  onCommit?: (value: number) => void;
  error?: string;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderRow({
  value,
  min,
  max,
  step = 1,
  formatValue,
  onChange,
  onCommit,
  error,
  ...row
}: Props) {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueText = formatValue(draggedValue ?? value);

  function adjustValue(actionName: string) {
    const unboundedValue = actionName === 'increment' ? value + step : value - step;
    const nextValue = Math.min(max, Math.max(min, unboundedValue));
    if (row.disabled || nextValue === value) return;
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  return (
    // Screen readers adjust the row, because the native slider reports no end for their steps.
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={row.label}
      aria-valuetext={valueText}
      aria-disabled={row.disabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => adjustValue(nativeEvent.actionName)}
      style={styles.container}
    >
      <RowContent {...row}>
        <Text variant="subheading" color="accent" tabular>
          {valueText}
        </Text>
      </RowContent>

      <Slider
        testID={`${row.label} slider`}
        importantForAccessibility="no"
        disabled={row.disabled}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.text}
        onValueChange={(nextValue) => {
          setDraggedValue(nextValue);
          onChange?.(nextValue);
        }}
        onSlidingComplete={(finalValue) => {
          setDraggedValue(null);
          onCommit?.(finalValue);
        }}
        style={styles.slider}
      />

      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: space.xs },
  slider: { height: 44 },
});
