import { z } from 'zod';

import { parseJson } from './parseJson';
import type { SecureStorage } from './types';

const CREDENTIALS_KEY = 'hostdeck.v1.credentials';

const credentialsSchema = z.object({
  serverAddress: z.string(),
  userId: z.string(),
  token: z.string(),
});

/** Stored as one value, so that a token is only ever sent to the server that issued it. */
export type Credentials = z.infer<typeof credentialsSchema>;

/** Resolves to undefined for absent or damaged credentials. Rejects for unreadable storage. */
export async function loadCredentials(storage: SecureStorage): Promise<Credentials | undefined> {
  return parseJson(await storage.getItem(CREDENTIALS_KEY), credentialsSchema);
}

export function saveCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeItem(CREDENTIALS_KEY);
}
