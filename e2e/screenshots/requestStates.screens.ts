import type { Page } from '@playwright/test';

import { listAlerts } from '../../src/api/generated';
import type { Client } from '../../src/api/generated/client';
import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/holdRequests';

interface ScreenCase {
  name: string;
  /** Matches the request that the screen's content depends on. */
  urlPattern: RegExp;
  openScreen(page: Page, client: Client): Promise<void>;
}

const SCREEN_CASES: ScreenCase[] = [
  {
    name: 'favorites',
    urlPattern: /\/favorites$/,
    openScreen: (page) => openTab(page, 'Favorites'),
  },
  { name: 'alerts', urlPattern: /\/alerts(\?|$)/, openScreen: (page) => openTab(page, 'Alerts') },
  {
    name: 'alert-settings',
    urlPattern: /\/alert-rules$/,
    async openScreen(page) {
      await openTab(page, 'Settings');
      await getButton(page, /^Alerts/).click();
    },
  },
  {
    // An online machine would send its snapshot through the socket.
    name: 'dashboard',
    urlPattern: /\/snapshot$/,
    openScreen: (page) => openMachine(page, 'Family room'),
  },
  {
    name: 'detail',
    urlPattern: /\/metrics\?/,
    async openScreen(page) {
      await openMachine(page, 'Studio');
      await getButton(page, /^CPU/).click();
      await openTab(page, '7 d');
    },
  },
  {
    name: 'scripts',
    urlPattern: /\/scripts$/,
    openScreen: (page) => openMachine(page, 'Studio', 'Scripts'),
  },
  {
    name: 'history',
    urlPattern: /\/runs\?/,
    openScreen: (page) => openMachine(page, 'Studio', 'History'),
  },
  {
    name: 'run',
    urlPattern: /\/runs\/[\w-]+$/,
    async openScreen(page, client) {
      const { data: alerts } = await listAlerts({ client });
      const alert = alerts.items.find(({ runId }) => runId !== null);
      if (!alert?.runId) throw new Error('The sample account has no alert with a runId');
      const target = { alertId: alert.id, machineId: alert.machineId, runId: alert.runId };
      await page.evaluate((data) => hostdeckPlatform.push.open(data), target);
    },
  },
  {
    name: 'photos',
    urlPattern: /\/photos(\?|$)/,
    openScreen: (page) => openMachine(page, 'Studio', 'Photos'),
  },
  {
    name: 'sharing',
    urlPattern: /\/shares$/,
    async openScreen(page) {
      await openMachine(page, 'Studio');
      await getButton(page, 'Machine menu').click();
      await getButton(page, 'Sharing').click();
    },
  },
  {
    name: 'example-library',
    urlPattern: /\/examples$/,
    async openScreen(page) {
      await openMachine(page, 'Studio', 'Scripts');
      await getButton(page, 'Example library').click();
    },
  },
];

for (const { name, urlPattern, openScreen } of SCREEN_CASES) {
  test(`${name}: loading, error and phone offline`, async ({ page, context, sampleAccount }) => {
    const requests = await holdRequests(page, urlPattern);
    await signIn(page, sampleAccount);
    await openScreen(page, sampleAccount.client);
    await captureScreen(page, `${name}-loading`);

    requests.fail();
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `${name}-error`);

    await page.unroute(urlPattern);
    await getButton(page, 'Retry').click();
    await getButton(page, 'Retry').waitFor({ state: 'hidden' });
    await context.setOffline(true);
    await page
      .getByText(/^offline, as of/)
      .last()
      .waitFor();
    await captureScreen(page, `${name}-phone-offline`);
  });
}
