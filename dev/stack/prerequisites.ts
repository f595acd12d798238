import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { userInfo } from 'node:os';
import { Client } from 'pg';

/** Connects to the `postgres` database on the server that `databaseUrl` names. */
export async function connectToPostgres(databaseUrl: string): Promise<Client> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  url.username ||= userInfo().username;
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client;
}

export function assertGoInstalled(): void {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later.');
  }
}

export async function assertPostgresReachable(databaseUrl: string, settingName: string) {
  try {
    await (await connectToPostgres(databaseUrl)).end();
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot connect to PostgreSQL (${reason}). Start it, or set ${settingName}.`);
  }
}

export async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use. Set SERVER_PORT to another port.`);
  }
  await once(server.close(), 'close');
}
