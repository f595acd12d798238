import { StyleSheet, View } from 'react-native';
import { cardPadding, colors, radius } from '../theme';
import { Text } from './Text';

/** Script output or source, selectable and wrapped. */
export function CodeBlock({ text }: { text: string }) {
  return (
    <View style={styles.block}>
      <Text selectable mono variant="caption" style={styles.text}>
        {text.trimEnd()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: cardPadding, borderRadius: radius.card, backgroundColor: colors.edge },
  text: { lineHeight: 20 },
});
