import { createClient, type Client } from '../../src/api/generated/client';

/** Returns a client for the generated API functions. `token` is a session or agent token. */
export function createApiClient(serverUrl: string, token?: string): Client {
  return createClient({ baseURL: serverUrl, auth: token, throwOnError: true, proxy: false });
}
