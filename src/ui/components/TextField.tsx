import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, monospaceFontFamily, radius, space, touchTarget, typography } from '../theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { SheetContext } from './sheetContext';
import { Text } from './Text';
import { THEMED_INPUT_PROPS } from './textInputProps';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Hides the text and adds a button that reveals it. */
  password?: boolean;
  mono?: boolean;
}

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  password,
  mono,
  style,
  ...inputProps
}: Props<Values, Output>) {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" weight="semibold" color="textMuted">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <Input
          accessibilityLabel={label}
          accessibilityHint={hint}
          {...THEMED_INPUT_PROPS}
          secureTextEntry={password && !isRevealed}
          {...(password && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          ref={registerInput}
          value={value}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur();
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, mono && styles.mono, style]}
        />
        {password && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error?.message} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.edge,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.subheading.fontSize,
  },
  mono: { fontFamily: monospaceFontFamily },
});
