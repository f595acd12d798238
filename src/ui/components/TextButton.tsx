import { StyleSheet } from 'react-native';
import { space, touchTarget, type ColorName } from '../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBusyAction } from './useBusyAction';

interface Props {
  label: string;
  /** A returned promise keeps the button busy until it settles. */
  onPress: () => unknown;
  color?: ColorName;
  busy?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function TextButton({ label, onPress, color = 'accent', busy, accessibilityLabel }: Props) {
  const { isBusy, invokeAction } = useBusyAction(onPress, busy);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isBusy}
      onPress={invokeAction}
      style={styles.button}
    >
      {isBusy && <Spinner color={color} size={16} />}
      <Text weight="semibold" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: touchTarget,
    minHeight: touchTarget,
  },
});
