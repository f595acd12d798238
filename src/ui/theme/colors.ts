/** Solarized dark with a yellow accent. Text colors reach 5.3:1 on background and surface. */
export const colors = {
  background: '#002b36',
  surface: '#073642',
  surfaceRaised: '#0e4553',
  edge: '#001e26',
  track: '#001e26',
  divider: '#1b5261',
  text: '#fdf6e3',
  textMuted: '#a7b6b6',
  textOnAccent: '#002b36',
  accent: '#e0b020',
  accentEdge: '#806600',
  cpu: '#5fb0ea',
  running: '#5fb0ea',
  runningEdge: '#2f6a94',
  memory: '#a3a7f0',
  storage: '#45c4b9',
  success: '#a9c21f',
  successEdge: '#5c6b0c',
  online: '#a9c21f',
  network: '#a9c21f',
  warning: '#f58a55',
  danger: '#ff8078',
  dangerEdge: '#8f3b37',
  utility: '#565aa8',
  utilityEdge: '#383b73',
  scrim: '#000a0db3',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof colors;

const TINT_ALPHA_HEX = '21';

/** Returns the translucent fill that stands behind text or an icon of `colorName`. */
export function getTint(colorName: ColorName): string {
  return colors[colorName].slice(0, 7) + TINT_ALPHA_HEX;
}
