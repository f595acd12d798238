import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import {
  colors,
  fontWeights,
  maxFontScale,
  monospaceFontFamily,
  typography,
  type ColorName,
} from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: TextStyle['textAlign'];
  mono?: boolean;
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  mono,
  tabular,
  style,
  ...textProps
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        mono && styles.mono,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: monospaceFontFamily },
  tabular: { fontVariant: ['tabular-nums'] },
});
