import { existsSync } from 'node:fs';
import path from 'node:path';
import { tz } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { addSeconds, format, roundToNearestMinutes } from 'date-fns';

import { waitUntil } from '../dev/stack/waitUntil';
import { deleteMachine, listMachines, listRuns, listScripts } from '../src/api/generated';
import { getButton, openMachine, openTab, signIn } from './support/appActions';
import { expect, test, type Account } from './support/fixtures';
import type { RealAgent } from './support/RealAgent';

/** Time to save the schedule and stop the server before the schedule fires. */
const SCHEDULE_LEAD_SEC = 25;

async function pairInApp(page: Page, owner: Account, agent: RealAgent) {
  await signIn(page, owner);
  await getButton(page, 'Pair').click();
  await page.getByLabel('Pairing code').fill(await agent.waitForPairingCode());
  await getButton(page, 'Pair').last().click();
  await getButton(page, /, (Desktop|Laptop)/).waitFor();
  const [machine] = (await listMachines({ client: owner.client })).data.items;
  if (!machine) throw new Error('The account has no machine after pairing');
  return machine;
}

test('the dashboard shows this computer’s changing readings', async ({
  page,
  owner,
  realAgent,
}) => {
  const machine = await pairInApp(page, owner, realAgent);
  await openMachine(page, machine.name);
  const cpuTile = getButton(page, /^CPU.*\d+%/);

  // The markup includes the sparkline, which grows even while the load is constant.
  const firstMarkup = await cpuTile.innerHTML();

  await expect.poll(() => cpuTile.innerHTML()).not.toBe(firstMarkup);
});

test('an imported script runs from the app and shows its output', async ({
  page,
  owner,
  realAgent,
}) => {
  const machine = await pairInApp(page, owner, realAgent);
  await openMachine(page, machine.name, 'Scripts');
  await realAgent.importScript('Größe prüfen.sh', '\uFEFFecho "sum: $((20 + 22))"\r\n');

  await getButton(page, 'Run Größe prüfen').click();
  await getButton(page, /^Last run of Größe prüfen: Succeeded/).click();

  await expect(page.getByText('sum: 42').last()).toBeVisible();
});

test('a schedule fires while the server is stopped and is reported when it returns', async ({
  page,
  owner,
  realAgent,
  server,
}) => {
  test.slow();
  const markerFile = path.join(realAgent.directory, 'fired');
  await realAgent.importScript('Nightly.sh', `touch '${markerFile}'\n`);
  const machine = await pairInApp(page, owner, realAgent);
  const { client } = owner;
  await openMachine(page, machine.name, 'Scripts');
  await getButton(page, /^Nightly, /).click();
  await getButton(page, /^Trigger, /).click();
  await page.getByRole('radio', { name: 'At a set time' }).click();
  await getButton(page, 'Every day').click();
  await getButton(page, /^Change time/).click();
  const dueAt = roundToNearestMinutes(addSeconds(new Date(), SCHEDULE_LEAD_SEC), {
    roundingMethod: 'ceil',
  });
  await page
    .getByLabel('Time', { exact: true })
    .fill(format(dueAt, 'HH:mm', { in: tz(machine.timeZone) }));
  await getButton(page, 'Save').click();
  await waitUntil('the agent has stored the schedule', async () => {
    const [script] = (await listScripts({ client, path: { id: machine.id } })).data.items;
    return script?.trigger === 'time' && script.appliedRevision === script.revision;
  });

  await server.stop();
  expect(existsSync(markerFile)).toBe(false);
  await expect.poll(() => existsSync(markerFile), { timeout: 120_000 }).toBe(true);
  const restartedAt = new Date();
  await server.start();
  await openTab(page, 'History');

  await expect(getButton(page, /^Nightly, Succeeded/)).toBeVisible({ timeout: 90_000 });
  const [run] = (await listRuns({ client, query: { machineId: machine.id } })).data.items;
  expect(Date.parse(run?.scheduledFor ?? '')).toBe(dueAt.getTime());
  expect(Date.parse(run?.startedAt ?? '')).toBeLessThan(restartedAt.getTime());
});

test('the agent shows a new pairing code after its machine is deleted', async ({
  page,
  owner,
  realAgent,
}) => {
  const machine = await pairInApp(page, owner, realAgent);

  await deleteMachine({ client: owner.client, path: { id: machine.id } });

  await expect.poll(() => new Set(realAgent.getPairingCodes()).size).toBe(2);
});
