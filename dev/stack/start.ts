// `npm run dev`: the server, the sample account, the real agent and Expo.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';

import { SAMPLE_LOGIN, seedSampleAccount } from '../seed/sampleAccount';
import { buildBinaries } from './buildBinaries';
import { DevServer } from './DevServer';
import { ManagedProcess } from './ManagedProcess';
import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { assertGoInstalled, assertPortFree, assertPostgresReachable } from './prerequisites';

const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/hostdeck_dev?sslmode=disable';
const port = Number(process.env.SERVER_PORT ?? 8080);

const cleanups: (() => unknown)[] = [];

function loadJwtSecret(): string {
  const file = path.join(LOCAL_DIRECTORY, 'jwt-secret');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

async function startServer(binaryDirectory: string): Promise<DevServer> {
  const server = new DevServer({
    binaryDirectory,
    databaseUrl,
    photoDirectory: path.join(LOCAL_DIRECTORY, 'photos'),
    host: '0.0.0.0',
    port,
    controlPort: await getPort({ host: '127.0.0.1', port: port + 10 }),
    jwtSecret: loadJwtSecret(),
    onLine: (line) => console.log(`[server] ${line}`),
  });
  cleanups.push(() => server.stop());
  await server.start();
  return server;
}

function startAgent(binaryDirectory: string, serverUrl: string): void {
  const agent = new ManagedProcess(
    path.join(binaryDirectory, 'hostdeck-agent'),
    ['run', '--server', serverUrl],
    { HOSTDECK_DATA_DIRECTORY: path.join(LOCAL_DIRECTORY, 'agent') },
    (line) => console.log(`[agent] ${line}`),
  );
  cleanups.push(() => agent.stop());
}

/** Expo keeps the terminal, for its QR code and keyboard commands. Resolves when it exits. */
async function runExpo(): Promise<void> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2), 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_PORT: String(port) },
      stdio: 'inherit',
    },
  );
  cleanups.push(() => expo.kill());
  await once(expo, 'exit');
}

async function runStack(): Promise<void> {
  assertGoInstalled();
  await assertPostgresReachable(databaseUrl, 'DATABASE_URL');
  await assertPortFree(port);

  console.log('Building the server and the agent…');
  const binaryDirectory = buildBinaries();
  const server = await startServer(binaryDirectory);
  const { macs } = await seedSampleAccount(server);
  cleanups.push(...Object.values(macs).map((mac) => () => mac.shutDown()));
  startAgent(binaryDirectory, server.url);
  console.log(`Sign in as ${SAMPLE_LOGIN.email} with the password ${SAMPLE_LOGIN.password}`);

  await Promise.race([runExpo(), server.process?.exited]);
}

async function main(): Promise<void> {
  try {
    await Promise.race([runStack(), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  for (const cleanUp of cleanups.reverse()) await cleanUp();
  process.exit();
}

void main();
