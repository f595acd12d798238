import { createRelay } from '../../dev/relay/createRelay';
import type { Machine, Snapshot } from '../../src/api/generated';
import type { MachineTabParams, StackParams } from '../../src/ui/navigation/routes';
import { renderApp } from './renderApp';

interface Options {
  machine?: Partial<Machine>;
  /** Null for a machine that has sent no snapshot. */
  readings?: Partial<Snapshot> | null;
  isGuest?: boolean;
}

export const DRAINING_BATTERY = {
  pct: 18,
  charging: false,
  externalPower: false,
  drainPctPerHour: 27,
  minutesRemaining: 40,
  cycleCount: 212,
  healthPct: 94,
};

/** A relay with the machine "Studio" and a snapshot of the desktop profile. */
export function createReadingsFixture({ machine: values, readings, isGuest }: Options = {}) {
  const relay = createRelay();
  const addMachine = isGuest ? relay.machines.addShared : relay.machines.add;
  const machineId = addMachine({ name: 'Studio', ...values }).id;
  if (readings !== null) relay.readings.publish(machineId, readings);

  async function openScreen<Name extends keyof StackParams>(name: Name, params: StackParams[Name]) {
    const app = await renderApp({ relay });
    await app.navigate(name, params);
    return app;
  }

  return {
    relay,
    machineId,
    openScreen,
    openTab: (screen: keyof MachineTabParams) => openScreen('Machine', { machineId, screen }),
    openDetail: (topic: StackParams['Detail']['topic']) =>
      openScreen('Detail', { machineId, topic }),
  };
}
