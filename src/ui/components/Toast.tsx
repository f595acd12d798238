import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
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

/** Stays mounted, because KeyboardAvoidingView misses a keyboard that opened before it mounted. */
export function ToastLayer({ toast, onHide }: { toast: ToastContent | null; onHide: () => void }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {toast && <Toast toast={toast} onHide={onHide} />}
    </KeyboardAvoidingView>
  );
}

function Toast({ toast, onHide }: { toast: ToastContent; onHide: () => void }) {
  const insets = useSafeAreaInsets();
  const { icon, color } = TONES[toast.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <Animated.View
      entering={FadeInDown.duration(animationDurationMs)}
      style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Icon icon={icon} color={color} />
      <Text role="alert" weight="medium" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: screenMargin,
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
