export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const screenMargin = space.lg;

export const cardPadding = 14;

export const radius = { card: 12, button: 10, sheet: 22, pill: 999 } as const;

export const touchTarget = 48;

export const pressedOpacity = 0.6;

export const dimmedOpacity = 0.5;

export const animationDurationMs = 160;
