import { buildDesktopProfile } from '../dev/agent/desktopProfile';
import { buildLaptopProfile } from '../dev/agent/laptopProfile';
import { getButton, openMachine, openTab, signIn } from './support/appActions';
import { expect, test } from './support/fixtures';

test('a desktop has no battery, USB-C or charger trigger', async ({ page, owner, pairMac }) => {
  await pairMac();
  await signIn(page, owner);

  await openMachine(page, 'Studio');
  await expect(getButton(page, /^Uptime/)).toBeVisible();
  await expect(getButton(page, /^(Battery|USB-C)/)).toHaveCount(0);

  await openTab(page, 'Scripts');
  await getButton(page, /^Back up projects/).click();
  await getButton(page, /^Trigger/).click();
  await expect(page.getByRole('radio', { name: /wakes/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /charger|plugged/i })).toHaveCount(0);
});

test('a laptop has battery and USB-C tiles', async ({ page, owner, pairMac }) => {
  await pairMac(buildLaptopProfile());
  await signIn(page, owner);

  await openMachine(page, 'Work laptop');

  await expect(getButton(page, /^(Battery|USB-C)/)).toHaveCount(2);
});

test('85 °C without the helper shows Hot and no degrees', async ({ page, owner, pairMac }) => {
  const profile = buildDesktopProfile();
  profile.info.helperInstalled = false;
  Object.assign(profile.readings, { tempC: 85, tempLevel: 'hot' });
  await pairMac(profile);
  await signIn(page, owner);

  await openMachine(page, 'Studio');

  const tile = getButton(page, /^Temperature/);
  await expect(tile).toContainText('Hot');
  await expect(tile).not.toContainText(/85|°/);
});

test('a tile follows the machine without a refresh', async ({ page, owner, pairMac }) => {
  const mac = await pairMac();
  await signIn(page, owner);
  await openMachine(page, 'Studio');
  await expect(getButton(page, /^Memory: 19.8/)).toBeVisible();

  mac.agent.updateReadings({ memUsedGb: 30.5, memPressure: 'critical' });

  await expect(getButton(page, 'Memory: 30.5 of 32 GB, Pressure critical')).toBeVisible();
});

test('a drag on the chart shows the time of a point', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio');
  await getButton(page, /^CPU/).click();
  await openTab(page, '24 h');
  const chart = page.getByRole('img', { name: /^CPU chart in the last 24 hours: average/ });

  await chart.hover({ position: { x: 40, y: 40 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 120, y: 40 } });
  await chart.hover({ position: { x: 160, y: 40 } });
  await page.mouse.up();

  await expect(page.getByText(/^(Today|Yesterday) at \d\d:\d\d/)).toBeVisible();
});

test('a run marker on the chart opens the run', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio');
  await getButton(page, /^CPU/).click();
  await openTab(page, '7 d');

  await getButton(page, /^Back up projects ran, /)
    .first()
    .click();

  await expect(page.getByText('Backup complete')).toBeVisible();
});
