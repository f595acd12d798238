import { z } from 'zod';

import { parseJson } from './parseJson';
import type { SecureStorage } from './types';

const CREDENTIALS_KEY = 'hostdeck.v1.credentials';
const PENDING_SIGN_OUTS_KEY = 'hostdeck.v1.pending-sign-outs';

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

/** The credentials of sessions that still have to be revoked on their server. */
export async function loadPendingSignOuts(storage: SecureStorage): Promise<Credentials[]> {
  return parseJson(await storage.getItem(PENDING_SIGN_OUTS_KEY), z.array(credentialsSchema)) ?? [];
}

export function savePendingSignOuts(storage: SecureStorage, items: Credentials[]): Promise<void> {
  return items.length === 0
    ? storage.removeItem(PENDING_SIGN_OUTS_KEY)
    : storage.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(items));
}
