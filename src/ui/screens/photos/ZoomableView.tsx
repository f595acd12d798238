import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface Props {
  width: number;
  height: number;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the edges of content of length `size` outside the viewport. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const limit = (size * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Zooms its children with a pinch or a double tap, around the point that is touched. */
export function ZoomableView({ width, height, onZoomChange, children }: Props) {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function reportZoom(isNowZoomed: boolean) {
    setIsZoomed(isNowZoomed);
    onZoomChange(isNowZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      const nextX = offsetX.get() + (offsetX.get() + width / 2 - focalX) * growth;
      const nextY = offsetY.get() + (offsetY.get() + height / 2 - focalY) * growth;
      scale.set(nextScale);
      offsetX.set(clampOffset(nextX, width, nextScale));
      offsetY.set(clampOffset(nextY, height, nextScale));
    })
    .onEnd(() => scheduleOnRN(reportZoom, scale.get() > 1));

  // Without zoom, a drag belongs to the pager.
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(({ x, y }) => {
      const nextScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
      scheduleOnRN(reportZoom, !isZoomed);
    });

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[styles.viewport, { width, height }]}>
        <Animated.View style={[styles.content, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1 },
});
