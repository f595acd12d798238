import { useWindowDimensions } from 'react-native';

/** By layout: the window width, at a font scale of 1, that its regular form needs. */
const MIN_REGULAR_WIDTHS = { listRow: 340, machineCard: 360, dashboard: 370 };

/** True on a small phone, and on a larger one whose text is enlarged. */
export function useIsNarrow(layout: keyof typeof MIN_REGULAR_WIDTHS): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTHS[layout];
}
