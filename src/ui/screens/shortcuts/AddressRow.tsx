import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addLineBreakHints } from '../../format';
import { cardPadding, colors, radius, space, touchTarget } from '../../theme';
import { useCopyText } from './useCopyText';

interface Props {
  /** Also names the value in the toast. */
  label: string;
  value: string | null;
  detail?: string;
  star?: ReactNode;
}

/** A value that a tap copies. */
export function AddressRow({ label, value, detail, star }: Props) {
  const copyText = useCopyText();
  const texts = (
    <View style={styles.texts}>
      <Text variant="caption" weight="semibold" color="textMuted">
        {label}
      </Text>
      <Text mono color={value === null ? 'textMuted' : 'text'}>
        {addLineBreakHints(value ?? 'Unknown')}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      {value === null ? (
        <View style={styles.content}>{texts}</View>
      ) : (
        <Touchable
          accessibilityLabel={`Copy ${label}, ${value}`}
          accessibilityHint={detail}
          onPress={() => copyText(value, `${label} ${value}`)}
          style={styles.content}
        >
          {texts}
          <Icon icon={Copy} color="accent" />
        </Touchable>
      )}
      {star !== undefined && <View style={styles.star}>{star}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.background },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
    paddingHorizontal: cardPadding,
    paddingVertical: space.sm + 2,
  },
  texts: { flex: 1 },
  star: { justifyContent: 'center', borderLeftWidth: 2, borderLeftColor: colors.surface },
});
