import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardPadding, colors, radius } from '../theme';
import { Touchable } from './Touchable';

type Props = {
  tone?: 'raised' | 'inset';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & (
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: string }
);

export function Card({ tone = 'raised', style, onPress, accessibilityLabel, children }: Props) {
  const cardStyle = [styles.card, styles[tone], style];
  if (onPress) {
    return (
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: cardPadding, borderRadius: radius.card },
  raised: { backgroundColor: colors.surface, boxShadow: `0 2px 0 ${colors.edge}` },
  inset: { backgroundColor: colors.background },
});
