import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import getPort from 'get-port';
import sirv from 'sirv';

import { buildBinaries } from '../../dev/stack/buildBinaries';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { assertGoInstalled, assertPostgresReachable } from '../../dev/stack/prerequisites';
import { TEST_DATABASE_URL } from './database';

/**
 * Builds what the tests run and hands its location to the workers through the environment.
 * Set E2E_APP_URL to a running Expo server to skip the web export.
 */
export default async function setUpSuite(): Promise<void> {
  assertGoInstalled();
  await assertPostgresReachable(TEST_DATABASE_URL, 'TEST_DATABASE_URL');
  process.env.E2E_BINARY_DIRECTORY ??= buildBinaries();
  process.env.E2E_APP_URL ??= await serveDirectory(exportWebApp());
}

function exportWebApp(): string {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/dist');
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return outputDirectory;
}

async function serveDirectory(directory: string): Promise<string> {
  const port = await getPort({ host: '127.0.0.1' });
  const server = createServer(sirv(directory)).listen(port, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${port}`;
}
