import type { PlainStorage } from './types';

const SERVER_ADDRESS_KEY = 'hostdeck:v1:server-address';

/** The address of the last sign-in. It outlives sign-out, so that the form can offer it again. */
export function loadServerAddress(storage: PlainStorage): Promise<string | null> {
  return storage.getItem(SERVER_ADDRESS_KEY);
}

export function saveServerAddress(storage: PlainStorage, address: string): Promise<void> {
  return storage.setItem(SERVER_ADDRESS_KEY, address);
}
