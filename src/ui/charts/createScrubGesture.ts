import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 8;

/**
 * Reports the x coordinate of a tap or a horizontal drag. A touch that moves vertically first
 * fails the gesture, which leaves it to the scroll view.
 */
export function createScrubGesture(onScrub: (x: number) => void) {
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(({ x }) => onScrub(x))
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(({ x }) => onScrub(x));
  return Gesture.Race(drag, tap);
}
