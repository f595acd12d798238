import { StyleSheet, View } from 'react-native';

import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { space } from '../../theme';

export function MachineStatus({ isOnline, text }: { isOnline: boolean; text: string }) {
  return (
    <View style={styles.row}>
      <StatusDot color={isOnline ? 'online' : 'textMuted'} />
      <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  text: { flexShrink: 1 },
});
