import { randomBytes } from 'node:crypto';

import { connectToPostgres } from '../../dev/stack/prerequisites';

export const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://127.0.0.1:5432/postgres?sslmode=disable';

/** Returns the URL of a database that does not exist yet. The development server creates it. */
export function buildUniqueDatabaseUrl(): string {
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = `/hostdeck_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const client = await connectToPostgres(databaseUrl);
  const name = client.escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
  await client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  await client.end();
}
