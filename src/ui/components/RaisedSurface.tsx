import AwesomeButton from '@rcaferati/react-native-awesome-button';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, dimmedOpacity, radius } from '../theme';
import { useFeedback } from './feedback';

const EDGE_HEIGHT = 4;

interface Props {
  accessibilityLabel: string;
  faceColor: string;
  edgeColor: string;
  /** Height of the face, without the edge. */
  height: number;
  /** When absent, the surface fills the width of its parent. */
  width?: number;
  onPress: () => void;
  onLongPress?: () => void;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that presses down. This is the only module that imports awesome-button. */
export function RaisedSurface(props: Props) {
  const { playTap } = useFeedback();
  // The library's `stretch` is a percentage of a content-sized view, so the width is measured here.
  const [measuredWidth, setMeasuredWidth] = useState(0);

  return (
    <View
      onLayout={
        props.width === undefined
          ? (event) => setMeasuredWidth(event.nativeEvent.layout.width)
          : undefined
      }
      style={[
        { width: props.width },
        styles.container,
        props.disabled && styles.disabled,
        props.style,
      ]}
    >
      <AwesomeButton
        accessibilityLabel={props.accessibilityLabel}
        animateSize={false}
        disabled={props.disabled}
        faceHeight={props.height}
        width={props.width ?? measuredWidth}
        hitSlop={2}
        // The library defers onPress by three frames; the haptic must not wait for it.
        onPressIn={props.busy ? undefined : playTap}
        onPress={() => props.onPress()}
        onLongPressAction={props.onLongPress}
        dangerouslySetPressableProps={{ 'aria-busy': props.busy }}
        buttonStyle={{
          backgroundColor: props.faceColor,
          depthColor: props.edgeColor,
          // These two layers are placed with StyleSheet.absoluteFillObject,
          // which React Native 0.86 lacks.
          backgroundActive: colors.transparent,
          shadowColor: colors.transparent,
          borderRadius: radius.button,
          raiseAmount: EDGE_HEIGHT,
          paddingHorizontal: 0,
          animationDuration: 0,
        }}
      >
        {props.children}
      </AwesomeButton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: 0 },
  disabled: { opacity: dimmedOpacity },
});
