import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useBusyAction } from '../useBusyAction';
import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  /** A returned promise keeps the row busy until it settles. */
  onPress: () => unknown;
  value?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Set on a row that discloses content below it. */
  expanded?: boolean;
  /** A chevron by default; null for none. */
  trailingIcon?: LucideIcon | null;
}

export function LinkRow({
  onPress,
  value,
  destructive,
  busy,
  expanded,
  trailingIcon = ChevronRight,
  ...row
}: Props) {
  const { isBusy, invokeAction } = useBusyAction(onPress, busy);
  return (
    <Touchable
      accessibilityLabel={value ? `${row.label}, ${value}` : row.label}
      accessibilityHint={row.description}
      aria-busy={isBusy}
      aria-expanded={expanded}
      disabled={row.disabled}
      onPress={invokeAction}
    >
      <RowContent
        {...row}
        iconColor={destructive ? 'danger' : row.iconColor}
        labelColor={destructive ? 'danger' : 'text'}
        value={
          value ? (
            <Text color="textMuted" numberOfLines={1} style={styles.value}>
              {value}
            </Text>
          ) : null
        }
      >
        <View style={styles.trailing}>
          {isBusy && <Spinner color="textMuted" size={18} />}
          {!isBusy && trailingIcon && <Icon icon={trailingIcon} color="textMuted" size={18} />}
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  trailing: { marginLeft: -space.sm },
});
