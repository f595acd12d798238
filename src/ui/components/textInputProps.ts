import { Platform, type TextInputProps } from 'react-native';
import { colors, maxFontScale } from '../theme';

/** The colors and font scale limit of every visible text input. */
export const THEMED_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: maxFontScale,
  placeholderTextColor: colors.textMuted,
  // iOS derives a translucent highlight from this color. Android paints it opaque behind the text.
  selectionColor: Platform.OS === 'android' ? colors.accentEdge : colors.accent,
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
} as const satisfies TextInputProps;
