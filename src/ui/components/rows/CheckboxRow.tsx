import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({ value, onChange, ...row }: Props) {
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={row.label}
      accessibilityHint={row.description}
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...row}>
        <View style={[styles.box, value && styles.checked]}>
          {value && <Icon icon={Check} color="textOnAccent" size={18} />}
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: 6,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
