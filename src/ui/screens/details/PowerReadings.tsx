import type { Battery, UsbC } from '../../../api/generated';
import { useNow } from '../../../app/hooks/useNow';
import { getBootTime } from '../../../app/readings/metrics';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/rows/ValueRow';
import { SectionTitle } from '../../components/SectionTitle';
import {
  formatDay,
  formatPercent,
  formatReading,
  formatUptime,
  toVolts,
  toWatts,
} from '../../format';
import { describePowerSource, formatTimeLeft, NO_READING } from '../readings/readingLabels';
import type { ReadingsProps } from './readingsProps';

export function PowerReadings({ machine, snapshot }: ReadingsProps) {
  const { battery, usbc, powerW, uptimeSec } = snapshot;
  const now = useNow();
  const canUseHelper = machine.role === 'owner' && machine.chip === 'apple';
  return (
    <>
      {machine.kind === 'laptop' && (
        <>
          {battery && <BatteryRows battery={battery} />}
          <ChargerRows usbc={usbc} />
        </>
      )}
      <SectionTitle title="Computer" />
      <RowGroup>
        {machine.helperInstalled && (
          <ValueRow label="Power draw" value={formatReading(powerW, toWatts)} />
        )}
        <ValueRow
          label="Uptime"
          value={uptimeSec === null ? NO_READING : formatUptime(uptimeSec)}
        />
        {uptimeSec !== null && (
          <ValueRow label="Started" value={formatDay(getBootTime(snapshot.at, uptimeSec), now)} />
        )}
        <ValueRow label="System" value={machine.osName} />
        <ValueRow label="Hostdeck version" value={machine.agentVersion} />
      </RowGroup>
      {canUseHelper && !machine.helperInstalled && (
        <Banner
          rounded
          tone="info"
          message="Install the macmon helper on the computer to see its power draw and its temperature in degrees."
        />
      )}
    </>
  );
}

function BatteryRows({ battery }: { battery: Battery }) {
  const { pct, externalPower, drainPctPerHour, healthPct, cycleCount } = battery;
  const timeLeft = formatTimeLeft(battery);
  return (
    <>
      <SectionTitle title="Battery" />
      <RowGroup>
        <ValueRow label="Charge" value={formatPercent(pct)} />
        <ValueRow label="State" value={describePowerSource(battery)} />
        {timeLeft !== undefined && <ValueRow label="Time left" value={timeLeft} />}
        {!externalPower && drainPctPerHour !== null && (
          <ValueRow label="Drain" value={`${formatPercent(drainPctPerHour)} an hour`} />
        )}
        {healthPct !== null && <ValueRow label="Health" value={formatPercent(healthPct)} />}
        {cycleCount !== null && <ValueRow label="Charge cycles" value={String(cycleCount)} />}
      </RowGroup>
    </>
  );
}

function ChargerRows({ usbc }: { usbc: UsbC | null }) {
  return (
    <>
      <SectionTitle title="USB-C" />
      {usbc ? (
        <RowGroup>
          <ValueRow label="Power" value={formatReading(usbc.watts, toWatts)} />
          <ValueRow label="Voltage" value={formatReading(usbc.volts, toVolts)} />
          <ValueRow label="Charger rating" value={formatReading(usbc.maxWatts, toWatts)} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ValueRow label="Charger" value="Not connected" />
        </RowGroup>
      )}
    </>
  );
}
