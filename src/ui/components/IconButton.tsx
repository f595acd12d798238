import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { touchTarget, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { useBusyAction } from './useBusyAction';

interface Props {
  icon: LucideIcon;
  accessibilityLabel: string;
  /** A returned promise keeps the button busy until it settles. */
  onPress: () => unknown;
  color?: ColorName;
  filled?: boolean;
  busy?: boolean;
}

const ICON_SIZE = 24;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  filled,
  busy,
}: Props) {
  const { isBusy, invokeAction } = useBusyAction(onPress, busy);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      onPress={invokeAction}
      style={styles.button}
    >
      {isBusy ? (
        <Spinner color={color} size={ICON_SIZE} />
      ) : (
        <Icon icon={icon} color={color} size={ICON_SIZE} filled={filled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
