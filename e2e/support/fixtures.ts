import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, type Page } from '@playwright/test';
import getPort from 'get-port';

import { buildDesktopProfile } from '../../dev/agent/desktopProfile';
import type { MachineProfile } from '../../dev/agent/profile';
import { SimulatedMac } from '../../dev/agent/SimulatedMac';
import { SAMPLE_LOGIN, seedSampleAccount } from '../../dev/seed/sampleAccount';
import { createApiClient } from '../../dev/stack/apiClient';
import { DevServer } from '../../dev/stack/DevServer';
import { signUp } from '../../src/api/generated';
import type { Client } from '../../src/api/generated/client';
import { buildUniqueDatabaseUrl, dropDatabase } from './database';
import { RealAgent } from './RealAgent';

export { expect } from '@playwright/test';

export interface Account {
  email: string;
  password: string;
  /** For the generated API functions, signed in as this account. */
  client: Client;
}

interface Fixtures {
  temporaryDirectory: string;
  /** The test's own server, with its own database and clock. */
  server: DevServer;
  createAccount(displayName: string): Promise<Account>;
  /** An account without machines. */
  owner: Account;
  /** Pairs a simulated Mac with `owner` and connects it. A desktop by default. */
  pairMac(profile?: MachineProfile): Promise<SimulatedMac>;
  /** The account of `npm run dev`, with three Macs and their history. */
  sampleAccount: Account & Awaited<ReturnType<typeof seedSampleAccount>>;
  /** Started and unpaired. */
  realAgent: RealAgent;
  /** A second browser, for another person or phone. */
  secondPage: Page;
}

const getBinaryDirectory = () => process.env.E2E_BINARY_DIRECTORY ?? '';

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  temporaryDirectory: async ({}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'hostdeck-'));
    await provide(directory);
    await rm(directory, { recursive: true });
  },

  server: async ({ temporaryDirectory }, provide, testInfo) => {
    const databaseUrl = buildUniqueDatabaseUrl();
    const server = new DevServer({
      binaryDirectory: getBinaryDirectory(),
      databaseUrl,
      photoDirectory: path.join(temporaryDirectory, 'photos'),
      host: '127.0.0.1',
      port: await getPort({ host: '127.0.0.1' }),
      controlPort: await getPort({ host: '127.0.0.1' }),
    });
    await server.start();
    await provide(server);
    await server.stop();
    await testInfo.attach('server log', { body: server.process?.lines.slice(-50).join('\n') });
    await dropDatabase(databaseUrl);
  },

  // `page.goto('')` opens the app on the test's own server.
  baseURL: ({ server }, provide) => provide(`${process.env.E2E_APP_URL}/?server=${server.url}`),

  createAccount: ({ server }, provide) =>
    provide(async (displayName) => {
      const login = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
      const { data: session } = await signUp({
        client: createApiClient(server.url),
        body: { ...login, displayName },
      });
      return { ...login, client: createApiClient(server.url, session.token) };
    }),

  owner: async ({ createAccount }, provide) => provide(await createAccount('Alex Morgan')),

  pairMac: async ({ server, owner }, provide) => {
    const macs: SimulatedMac[] = [];
    await provide(async (profile = buildDesktopProfile()) => {
      const mac = await SimulatedMac.pair(server.url, owner.client, profile);
      macs.push(mac);
      return mac;
    });
    await Promise.all(macs.map((mac) => mac.shutDown()));
  },

  sampleAccount: async ({ server }, provide) => {
    const seeded = await seedSampleAccount(server);
    await provide({ ...SAMPLE_LOGIN, ...seeded });
    await Promise.all(Object.values(seeded.macs).map((mac) => mac.shutDown()));
  },

  realAgent: async ({ server, temporaryDirectory }, provide) => {
    const agent = new RealAgent(getBinaryDirectory(), temporaryDirectory);
    agent.start(server.url);
    await provide(agent);
    await agent.stop();
  },

  secondPage: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({ baseURL });
    await provide(await context.newPage());
    await context.close();
  },
});
