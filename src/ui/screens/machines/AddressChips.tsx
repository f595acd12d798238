import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Machine } from '../../../api/generated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { addLineBreakHints } from '../../format';
import { colors, radius, space, touchTarget, typography } from '../../theme';
import { ADDRESS_KINDS, getAddress } from '../shortcuts/addresses';
import type { Shortcuts } from '../shortcuts/useShortcuts';

const CHIP_KINDS = ['wan_ip', 'lan_ip'] as const;
const CHIP_PADDING = space.sm + 2;
const MONOSPACE_CHARACTER_WIDTH = typography.caption.fontSize * 0.61;

interface Props {
  machine: Machine;
  isDimmed: boolean;
  shortcuts: Shortcuts;
}

/** Two equal chips, which stack when the longer address would not fit side by side. */
export function AddressChips({ machine, isDimmed, shortcuts }: Props) {
  const { fontScale } = useWindowDimensions();
  const maxLength = Math.max(...CHIP_KINDS.map((kind) => getAddress(machine, kind)?.length ?? 0));
  const flexBasis = maxLength * MONOSPACE_CHARACTER_WIDTH * fontScale + 2 * CHIP_PADDING;

  return (
    <View style={styles.row}>
      {CHIP_KINDS.map((kind) => {
        const { shortLabel, label } = ADDRESS_KINDS[kind];
        const address = getAddress(machine, kind);
        return (
          <Touchable
            key={kind}
            accessibilityLabel={
              address
                ? `Copy ${label} of ${machine.name}, ${address}`
                : `${label} of ${machine.name} is unknown`
            }
            onPress={() => shortcuts.copyAddress(machine, kind)}
            onLongPress={() => shortcuts.showAddresses(machine)}
            style={[styles.chip, { flexBasis }]}
          >
            <View style={styles.labelRow}>
              <Text variant="micro" color="textMuted">
                {shortLabel}
              </Text>
              <Icon icon={address ? Copy : Info} color="textMuted" size={14} />
            </View>
            <Text mono variant="caption" color={address && !isDimmed ? 'text' : 'textMuted'}>
              {addLineBreakHints(address ?? 'Unknown')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 1,
    minHeight: touchTarget,
    paddingHorizontal: CHIP_PADDING,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
