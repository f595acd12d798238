import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { animationDurationMs, colors, radius, screenMargin, space } from '../theme';
import type { ToastTone } from './feedback';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ToastContent {
  message: string;
  tone: ToastTone;
}

const TONES = {
  success: { icon: CircleCheck, color: 'success', durationMs: 3000 },
  error: { icon: CircleAlert, color: 'danger', durationMs: 5000 },
  info: { icon: Info, color: 'accent', durationMs: 5000 },
} as const;

/** Keeps the toast above a pinned footer button. */
const BOTTOM_OFFSET = 84;

export function Toast({ toast, onHide }: { toast: ToastContent; onHide: () => void }) {
  const insets = useSafeAreaInsets();
  const { icon, color } = TONES[toast.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeInDown.duration(animationDurationMs)} style={styles.toast}>
        <Icon icon={icon} color={color} />
        <Text role="alert" weight="medium" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: screenMargin,
    right: screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.edge,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
});
