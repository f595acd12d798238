import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../../../app/hooks/useRuntime';
import type { PushMessage } from '../../../platform/types';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { animationDurationMs, colors, radius, space } from '../../theme';
import { openAlertTarget } from './openAlertTarget';

const DISPLAY_DURATION_MS = 6_000;

/** What the open app shows in place of a system notification. */
export function InAppAlert({ message, onHide }: { message: PushMessage; onHide: () => void }) {
  const { haptics } = usePlatform();
  const insets = useSafeAreaInsets();
  const hide = useEffectEvent(onHide);
  const text = `${message.title}, ${message.body}`;

  useEffect(() => {
    haptics.warning();
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => hide(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, text]);

  return (
    <Animated.View
      entering={FadeInUp.duration(animationDurationMs)}
      style={[styles.card, { top: insets.top + space.sm }]}
    >
      <Touchable
        accessibilityLabel={`New alert: ${text}`}
        onPress={() => {
          onHide();
          openAlertTarget(message.data);
        }}
        style={styles.content}
      >
        <IconTile tinted icon={BellRing} size={36} />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {message.title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {message.body}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={X} color="textMuted" accessibilityLabel="Dismiss alert" onPress={onHide} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.edge,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  content: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: 0 },
  texts: { flex: 1 },
});
