import { mock } from 'node:test';

import { systemClock } from '../dev/agent/Clock';
import { listTests } from '../src/api/generated';
import { getButton, openMachine, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

test.afterEach(() => mock.restoreAll());

test('a stress test that is stopped after 10 s reports 10 s', async ({ page, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await getButton(page, 'Stress test').click();
  // The simulated agent reads this clock, so the duration does not depend on the browser's speed.
  let agentTimeMs = Date.now();
  mock.method(systemClock, 'now', () => new Date(agentTimeMs));
  await getButton(page, 'Start stress test').click();
  await page.getByRole('progressbar', { name: 'All cores at 100%' }).waitFor();
  agentTimeMs += 10_000;
  await page.getByLabel('Duration: 10 s').waitFor();

  await getButton(page, 'Stop').click();

  await expect(page.getByText('Stopped early')).toBeVisible();
  const { data } = await listTests({ client: owner.client, path: { id: mac.machineId } });
  expect(data.items).toMatchObject([{ type: 'stress', state: 'succeeded', durationSec: 10 }]);
});

test('the Network detail shows down, up and ping after a speed test', async ({
  page,
  owner,
  pairMac,
}) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');

  await getButton(page, 'Speed test').click();
  await page.getByRole('progressbar', { name: 'Finished' }).waitFor();
  await getButton(page, 'Close').click();
  await getButton(page, /^Network/).click();

  await expect(page.getByLabel('Download: 483 Mbps')).toBeVisible();
  await expect(page.getByLabel('Upload: 47.3 Mbps')).toBeVisible();
  await expect(page.getByLabel('Ping: 14.2 ms')).toBeVisible();
});

test('the footer does not cover a sheet that replaced another', async ({
  page,
  owner,
  pairMac,
}) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await getButton(page, 'Stress test').click();

  await getButton(page, 'Start stress test').click();

  await expect(async () => {
    const lastLineBox = await page.getByText(/^Runs all cores at 100%/).boundingBox();
    const buttonBox = await getButton(page, 'Stop').boundingBox();
    expect(lastLineBox?.y).toBeLessThan(buttonBox?.y ?? 0);
  }).toPass({ timeout: 20_000 });
});

test('a running test is shown on return to the machine', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await getButton(page, 'Stress test').click();
  await getButton(page, 'Start stress test').click();
  await getButton(page, 'Stop').waitFor();
  await getButton(page, 'Close').click();

  await getButton(page, 'Back').click();
  await openMachine(page, 'Studio');

  await expect(getButton(page, /^Stress test in progress/)).toBeVisible();
});
