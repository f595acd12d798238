import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { AddressChange, AddressFamily, FavoriteKind, Machine } from '../../../api/generated';
import { useIsFavorite } from '../../../app/favorites/useIsFavorite';
import { useMachine } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { useResource } from '../../../app/hooks/useResource';
import { addressChangesResource } from '../../../app/shortcuts/addressResources';
import { buildVncUrl, canUseVnc } from '../../../app/shortcuts/vnc';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { formatTimeAgo } from '../../format';
import { space } from '../../theme';
import { FavoriteStar } from '../favorites/FavoriteStar';
import { explainUnknownAddress } from './addresses';
import { AddressRow } from './AddressRow';
import { EarlierAddresses } from './EarlierAddresses';

function describeLastChange(changes: AddressChange[], family: AddressFamily, now: Date) {
  const [current, previous] = changes.filter((change) => change.family === family);
  if (!current) return undefined;
  return `${previous ? 'Changed' : 'First seen'} ${formatTimeAgo(current.firstSeenAt, now)}`;
}

function AddressList({ machine }: { machine: Machine }) {
  const { id: machineId, wanIp, wanIpv6, lanIp, localName } = machine;
  const now = useNow();
  const { data: changes, error, refresh } = useResource(addressChangesResource, { machineId });
  // A favorite keeps its row while screen sharing is off, so that it can be removed.
  const isVncFavorite = useIsFavorite({ kind: 'vnc', machineId });
  const vncUrl = canUseVnc(machine) || isVncFavorite ? buildVncUrl(lanIp) : null;
  const renderStar = (kind: FavoriteKind, name: string) => (
    <FavoriteStar target={{ kind, machineId }} name={name} />
  );
  const wanStar = renderStar('wan_ip', 'WAN address');

  return (
    <>
      <View style={styles.rows}>
        {(wanIp !== null || wanIpv6 === null) && (
          <AddressRow
            label="WAN address"
            value={wanIp}
            detail={
              wanIp === null
                ? explainUnknownAddress(machine, 'wan_ip')
                : describeLastChange(changes ?? [], 'ipv4', now)
            }
            star={wanStar}
          />
        )}
        <AddressRow
          label="LAN address"
          value={lanIp}
          detail={lanIp === null ? explainUnknownAddress(machine, 'lan_ip') : undefined}
          star={renderStar('lan_ip', 'LAN address')}
        />
        {wanIpv6 !== null && (
          <AddressRow
            label="IPv6 address"
            value={wanIpv6}
            detail={describeLastChange(changes ?? [], 'ipv6', now)}
            star={wanIp === null ? wanStar : undefined}
          />
        )}
        {localName !== null && <AddressRow label="Local name" value={localName} />}
        {vncUrl !== null && (
          <AddressRow label="VNC link" value={vncUrl} star={renderStar('vnc', 'VNC')} />
        )}
      </View>
      {changes && <EarlierAddresses changes={changes} now={now} />}
      {!changes && error && (
        <Banner
          rounded
          message={`Earlier addresses are not available. ${getErrorMessage(error)}`}
          action={{ label: 'Retry', onPress: refresh }}
        />
      )}
    </>
  );
}

/** Every address of a machine. Open while it is mounted. */
export function CopyIpSheet({ machineId, onClose }: { machineId: string; onClose: () => void }) {
  const machine = useMachine(machineId);
  const isViewable = machine?.permissions.canView === true;

  useEffect(() => {
    if (!isViewable) onClose();
  }, [isViewable, onClose]);

  if (!isViewable) return null;
  return (
    <Sheet title="Copy IP" subtitle={machine.name} onClose={onClose}>
      <AddressList machine={machine} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
