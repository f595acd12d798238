import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { ColorName } from '../theme';
import { Icon } from './Icon';

const rotation = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: 900,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

export function Spinner({ color = 'accent', size = 20 }: { color?: ColorName; size?: number }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[{ width: size, height: size }, !isMotionReduced && rotation]}>
      <Icon icon={LoaderCircle} color={color} size={size} />
    </Animated.View>
  );
}
