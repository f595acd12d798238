import { addAccountRoutes } from './accountRoutes';
import { addExampleRoutes } from './exampleRoutes';
import { addFavoriteRoutes } from './favoriteRoutes';
import { addMachineRoutes } from './machineRoutes';
import { addPasswordRoutes } from './passwordRoutes';
import { RelayCore } from './RelayCore';
import { addRunRoutes } from './runRoutes';
import { addScriptRoutes } from './scriptRoutes';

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
  });
}

export type Relay = ReturnType<typeof createRelay>;
