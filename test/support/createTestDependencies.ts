import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { createMemoryStorage } from '../../dev/platform/createMemoryStorage';
import type { Relay } from '../../dev/relay/createRelay';
import { SESSION_TOKEN } from '../../dev/relay/RelayCore';
import { saveCredentials } from '../../src/storage/credentials';

export const SERVER_ADDRESS = 'https://relay.test';

export async function createTestDependencies(relay: Relay, { signedIn = true } = {}) {
  const secureStorage = createMemoryStorage();
  if (signedIn) {
    await saveCredentials(secureStorage, {
      serverAddress: SERVER_ADDRESS,
      userId: relay.account.user.id,
      token: SESSION_TOKEN,
    });
  }
  return {
    platform: createFakePlatform(),
    transport: relay.transport,
    secureStorage,
    plainStorage: createMemoryStorage(),
    appVersion: '1.0.0',
    defaultServerAddress: SERVER_ADDRESS,
  };
}

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies>>;
