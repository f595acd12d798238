import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, touchTarget, type ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface RowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  disabled?: boolean;
}

interface Props extends RowProps {
  labelColor?: ColorName;
  /** Text at the trailing edge. It moves under the label when both do not fit on one line. */
  value?: ReactNode;
  /** The control at the trailing edge. */
  children?: ReactNode;
}

/** The layout that every compact row shares. */
export function RowContent({
  label,
  description,
  icon,
  iconColor = 'accent',
  labelColor,
  value,
  children,
}: Props) {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Text weight="medium" color={labelColor} style={styles.label}>
            {label}
          </Text>
          {value}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  label: { flexShrink: 1 },
});
