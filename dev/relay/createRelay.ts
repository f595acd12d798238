import { addAccountRoutes } from './accountRoutes';
import { addFavoriteRoutes } from './favoriteRoutes';
import { addMachineRoutes } from './machineRoutes';
import { RelayCore } from './RelayCore';

/** An in-memory server for screen tests. It holds only the rules that screens depend on. */
export function createRelay() {
  const core = new RelayCore();
  const account = addAccountRoutes(core);
  const machines = addMachineRoutes(core, account.user);

  return Object.assign(core, {
    account,
    machines,
    favorites: addFavoriteRoutes(core, () => undefined),
  });
}

export type Relay = ReturnType<typeof createRelay>;
