import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  value: string;
  mono?: boolean;
}

export function ValueRow({ value, mono, ...row }: Props) {
  return (
    <View accessible>
      <RowContent
        {...row}
        value={
          <Text
            selectable
            tabular
            mono={mono}
            variant={mono ? 'caption' : 'body'}
            color="textMuted"
            style={styles.value}
          >
            {value}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
