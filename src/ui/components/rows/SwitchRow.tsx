import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { animationDurationMs, colors, radius } from '../../theme';
import { useFeedback } from '../feedback';
import { Touchable } from '../Touchable';
import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const { playTap } = useFeedback();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={row.label}
      accessibilityHint={row.description}
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => {
        playTap();
        onChange(!value);
      }}
    >
      <RowContent {...row}>
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: value ? colors.text : colors.textMuted,
                transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: isMotionReduced ? 0 : animationDurationMs,
              },
            ]}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
