import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { dimmedOpacity, pressedOpacity } from '../theme';

interface Props extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every flat control: it has a role and a label, and fades while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: pressedOpacity },
  disabled: { opacity: dimmedOpacity },
});
