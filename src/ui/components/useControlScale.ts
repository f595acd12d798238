import { useWindowDimensions } from 'react-native';
import { maxControlFontScale } from '../theme';

/** Returns the factor by which a control of fixed size grows with the system font scale. */
export function useControlScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), maxControlFontScale);
}
