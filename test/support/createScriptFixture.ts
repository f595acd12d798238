import { createRelay } from '../../dev/relay/createRelay';
import type { Machine, Script } from '../../src/api/generated';
import type { MachineTabParams } from '../../src/ui/navigation/routes';
import { renderApp } from './renderApp';

interface Options {
  machine?: Partial<Machine>;
  script?: Partial<Script>;
  isGuest?: boolean;
}

export const OFFLINE_MACHINE: Partial<Machine> = {
  online: false,
  lastSeenAt: '2020-01-01T00:00:00Z',
};

export const WEEKDAY_SCHEDULE: Partial<Script> = {
  trigger: 'time',
  timeOfDay: '02:30',
  weekdays: [1, 2, 3, 4, 5],
};

/** A relay with the machine "Studio" and its script "Back up projects". */
export function createScriptFixture(options: Options = {}) {
  const relay = createRelay();
  const addMachine = options.isGuest ? relay.machines.addShared : relay.machines.add;
  const machine = addMachine({ name: 'Studio', ...options.machine });
  const script = relay.scripts.add(machine.id, options.script);

  async function openTab(screen: keyof MachineTabParams) {
    const app = await renderApp({ relay });
    await app.navigate('Machine', { machineId: machine.id, screen });
    return app;
  }

  return { relay, machine, script, openTab };
}
