import { ScrollView, StyleSheet, View } from 'react-native';
import { cardPadding, colors, radius } from '../theme';
import { Text } from './Text';

interface Props {
  text: string;
  /** False scrolls long lines sideways, which keeps the structure of source code. */
  wrap?: boolean;
}

/** Selectable monospace text. */
export function CodeBlock({ text, wrap = true }: Props) {
  const content = (
    <Text selectable mono variant="caption" style={styles.text}>
      {text.trimEnd()}
    </Text>
  );
  return (
    <View style={styles.block}>
      {wrap ? (
        content
      ) : (
        <ScrollView horizontal persistentScrollbar indicatorStyle="white">
          {content}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.edge },
  text: { padding: cardPadding, lineHeight: 20 },
});
