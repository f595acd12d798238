import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Touchable } from '../Touchable';
import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ selected, onPress, ...row }: Props) {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={row.label}
      accessibilityHint={row.description}
      aria-checked={selected}
      disabled={row.disabled}
      onPress={onPress}
    >
      <RowContent {...row}>
        <View style={[styles.ring, selected && styles.selected]}>
          {selected && <View style={styles.dot} />}
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.accent },
  dot: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.accent },
});
