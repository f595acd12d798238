import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH, extractCode } from '../../app/auth/fields';
import { FieldError } from '../components/FieldError';
import { Text } from '../components/Text';
import { colors, maxControlFontScale, radius, space } from '../theme';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmit: () => void;
}

const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** Latin keys without composition, which on Android repeats characters that the app upper-cases. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';

/** One cell for each character, under a transparent input that handles typing and pasting. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  label,
  onSubmit,
}: Props<Values>) {
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code = String(value);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" weight="semibold" color="textMuted">
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === CODE_LENGTH / 2 && styles.secondGroup,
                index === activeIndex && styles.active,
                error && styles.invalid,
              ]}
            >
              <Text mono variant="heading" maxFontSizeMultiplier={maxControlFontScale}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={registerInput}
          accessibilityLabel={label}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          autoFocus
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          keyboardAppearance="dark"
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="go"
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  cells: { flexDirection: 'row', gap: space.xs },
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.edge,
  },
  secondGroup: { marginLeft: space.sm },
  active: { borderColor: colors.accent, borderWidth: 2 },
  invalid: { borderColor: colors.danger },
  input: {
    // iOS delivers no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    color: colors.transparent,
    // Every tap lands to the right of the text, which keeps the hidden caret at its end.
    fontSize: 1,
  },
});
