import { StyleSheet, View } from 'react-native';

import type { AddressChange } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDayAndClock } from '../../format';
import { space, touchTarget } from '../../theme';
import { useCopyText } from './useCopyText';

/** `changes` is newest first, so each address ended when the previous one of its family began. */
function listEarlierAddresses(changes: AddressChange[]) {
  return changes.flatMap(({ ip, family }, index) => {
    const successor = changes.slice(0, index).findLast((change) => change.family === family);
    return successor ? [{ ip, replacedAt: successor.firstSeenAt }] : [];
  });
}

export function EarlierAddresses({ changes, now }: { changes: AddressChange[]; now: Date }) {
  const is24Hour = useIs24Hour();
  const copyText = useCopyText();
  const addresses = listEarlierAddresses(changes);
  if (addresses.length === 0) return null;

  return (
    <View>
      <SectionTitle title="Earlier WAN addresses" detail="Replaced" />
      {addresses.map(({ ip, replacedAt }) => (
        <Touchable
          key={`${ip} ${replacedAt}`}
          accessibilityLabel={`Copy earlier address ${ip}, replaced ${formatDayAndClock(replacedAt, now, is24Hour)}`}
          onPress={() => copyText(ip, `earlier address ${ip}`)}
          style={styles.row}
        >
          <Text mono variant="caption" style={styles.address}>
            {ip}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDayAndClock(replacedAt, now, is24Hour)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touchTarget },
  address: { flex: 1 },
});
