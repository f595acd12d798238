import type { Transport } from '../api/transport';
import type { Platform } from '../platform/types';
import type { PlainStorage, SecureStorage } from '../storage/types';

/** What an entry point hands to `createApp`. */
export interface Dependencies {
  platform: Platform;
  transport: Transport;
  secureStorage: SecureStorage;
  plainStorage: PlainStorage;
  appVersion: string;
  /** Fills the sign-in form until the user has signed in to a server. May be empty. */
  defaultServerAddress: string;
}
