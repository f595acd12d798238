import { StyleSheet, TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/platform/types';
import { colors, radius, space, touchTarget } from '../../src/ui/theme';

/** Stands in for the native time picker, which a browser lacks. */
export function TextTimePicker({ value, onChange }: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel="Time"
      defaultValue={value}
      onChangeText={onChange}
      maxLength={5}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: touchTarget,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: 20,
    textAlign: 'center',
  },
});
