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
  /** Called when the drag ends. */
  onCommit?: (value: number) => void;
  error?: string;
}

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

  return (
    <View style={styles.container}>
      <RowContent {...row}>
        <Text variant="subheading" color="accent" tabular>
          {valueText}
        </Text>
      </RowContent>

      <Slider
        accessibilityLabel={row.label}
        accessibilityValue={{ text: valueText }}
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
