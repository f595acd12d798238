import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

export function SectionTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="caption" weight="bold" color="accent" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.xs,
  },
  title: { flexShrink: 1 },
});
