import { addAccountRoutes } from './accountRoutes';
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

/** An in-memory server for screen tests. It holds only the rules that screens depend on. */
export function createRelay() {
  const core = new RelayCore();
  const account = addAccountRoutes(core);
  const machines = addMachineRoutes(core, account.user);
  const scripts = addScriptRoutes(core);
  addPasswordRoutes(core, account);

  return Object.assign(core, {
    account,
    machines,
    scripts,
    runs: addRunRoutes(core, { user: account.user, machines, scripts }),
    examples: addExampleRoutes(core),
    favorites: addFavoriteRoutes(core, scripts.find),
    readings: addReadingRoutes(core),
    tests: addTestRoutes(core),
    photos: addPhotoRoutes(core, machines.get),
    alerts: addAlertRoutes(core),
    alertSettings: addAlertSettingsRoutes(core, account.user),
    shares: addShareRoutes(core, machines),
  });
}

export type Relay = ReturnType<typeof createRelay>;
