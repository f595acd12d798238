import { Platform, type TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 44, lineHeight: 50, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  reading: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const monospaceFontFamily = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Upper bound of the system font scale for running text. */
export const maxFontScale = 2;

/** Upper bound for labels whose width is fixed by the layout: buttons and segments. */
export const maxControlFontScale = 1.3;
