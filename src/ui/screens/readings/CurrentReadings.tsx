import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsMachineOnline } from '../../../app/hooks/useMachine';
import { space } from '../../theme';

interface Props {
  machineId: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Higher than the opacity of a disabled control, because these values must stay legible. */
export const STALE_OPACITY = 0.7;

/** A group of readings from the latest snapshot, dimmed while the machine is offline. */
export function CurrentReadings({ machineId, style, children }: Props) {
  const isOnline = useIsMachineOnline(machineId);
  return (
    <View testID="current-readings" style={[styles.group, !isOnline && styles.dimmed, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  dimmed: { opacity: STALE_OPACITY },
});
