import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import type { StackParams } from '../../navigation/routes';
import { space, type ColorName } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';

export interface TileProps {
  machineId: string;
}

interface Props {
  title: string;
  icon: LucideIcon;
  color: ColorName;
  /** The tile's readings as a screen reader says them. */
  summary: string;
  /** The Detail screen that a tap opens. */
  detail: StackParams['Detail'];
  note?: string;
  isWide?: boolean;
  children: ReactNode;
}

export function Tile({ title, icon, color, summary, detail, note, isWide, children }: Props) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow('dashboard');
  return (
    <Card
      accessibilityLabel={`${title}: ${summary}`}
      onPress={() => navigation.navigate('Detail', detail)}
      style={[tileStyles.tile, isWide && tileStyles.wide, isNarrow && styles.narrow]}
    >
      <View style={styles.header}>
        <Icon icon={icon} color={color} size={16} />
        <Text
          variant="caption"
          weight="semibold"
          color="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="caption" weight="medium" color="textMuted">
            {note}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

interface CaptionProps {
  text: string;
  icon?: LucideIcon;
  dotColor?: ColorName;
}

/** The last line of a tile. It sits at the bottom, level with the caption of the next tile. */
export function TileCaption({ text, icon, dotColor }: CaptionProps) {
  return (
    <View style={styles.caption}>
      {dotColor && <StatusDot color={dotColor} />}
      {icon && <Icon icon={icon} color="textMuted" size={13} />}
      <Text variant="caption" color="textMuted" tabular style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export const tileStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Two tiles fit in a row, and one without a neighbor grows to the full width.
  tile: { flexGrow: 1, flexBasis: '40%', gap: space.xs + 2, paddingVertical: space.md },
  wide: { flexBasis: '100%' },
});

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: space.sm + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  text: { flex: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 1,
    marginTop: 'auto',
    paddingTop: 2,
  },
});
