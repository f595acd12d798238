import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/rows/ValueRow';
import { SectionTitle } from '../../components/SectionTitle';
import { formatReading, toNetworkRate } from '../../format';
import type { ReadingsProps } from './readingsProps';

export function NetworkReadings({ machine, snapshot }: ReadingsProps) {
  return (
    <>
      <SectionTitle title="Connection" />
      <RowGroup>
        <ValueRow label="Receiving" value={formatReading(snapshot.netDownKbps, toNetworkRate)} />
        <ValueRow label="Sending" value={formatReading(snapshot.netUpKbps, toNetworkRate)} />
        <ValueRow mono label="WAN" value={machine.wanIp ?? machine.wanIpv6 ?? 'Unknown'} />
        <ValueRow mono label="LAN" value={machine.lanIp ?? 'Unknown'} />
      </RowGroup>
    </>
  );
}
