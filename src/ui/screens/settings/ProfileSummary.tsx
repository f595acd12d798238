import { StyleSheet, View } from 'react-native';

import type { User } from '../../../api/generated';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme';

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function ProfileSummary({ user }: { user: User }) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" color="textOnAccent" maxFontSizeMultiplier={1}>
          {getInitials(user.displayName)}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {user.email}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: `0 3px 0 ${colors.accentEdge}`,
  },
  texts: { flex: 1 },
});
