import { addAccountRoutes } from './accountRoutes';
import { addAgents } from './agents';
import { addAlertRoutes } from './alertRoutes';
import { addAlertSettingsRoutes } from './alertSettingsRoutes';
import { addExampleRoutes } from './exampleRoutes';
import { addFavoriteRoutes } from './favoriteRoutes';
import { addMachineRoutes } from './machineRoutes';
import { addPasswordRoutes } from './passwordRoutes';
import { addPhotoRoutes } from './photoRoutes';
import { addReadingRoutes } from './readingRoutes';
import { RelayCore } from './RelayCore';
import { addRunRoutes } from './runRoutes';
import { addScriptRoutes } from './scriptRoutes';
import { addShareRoutes } from './shareRoutes';
import { addTestRoutes } from './testRoutes';

function addAreas(core: RelayCore) {
  const account = addAccountRoutes(core);
  const machines = addMachineRoutes(core, account.user);
  const scripts = addScriptRoutes(core);
  addPasswordRoutes(core, account);

  return {
    account,
    machines,
    scripts,
    runs: addRunRoutes(core, { user: account.user, machines, scripts }),
    examples: addExampleRoutes(core),
    favorites: addFavoriteRoutes(core, scripts.find),
    readings: addReadingRoutes(core, machines.recordSnapshot),
    tests: addTestRoutes(core),
    photos: addPhotoRoutes(core, machines.get),
    alerts: addAlertRoutes(core),
    alertSettings: addAlertSettingsRoutes(core, account.user),
    shares: addShareRoutes(core, machines),
  };
}

export type RelayAreas = ReturnType<typeof addAreas>;

/**
 * An in-memory server for screen tests. It holds only the rules that screens depend on.
 * `agents.connect` adds a machine with the agent stand-in behind it, which works as the clock is
 * advanced. The `add` and `update` functions of each area store records for a test to start from.
 */
export function createRelay() {
  const core = new RelayCore();
  const areas = addAreas(core);
  return Object.assign(core, areas, { agents: addAgents(core, areas) });
}

export type Relay = ReturnType<typeof createRelay>;
