import type { Page } from '@playwright/test';

import { buildLaptopProfile } from '../../dev/agent/laptopProfile';
import { getButton, openMachine, openTab, signIn } from '../support/appActions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function captureDetail(page: Page, tileName: RegExp, name: string, lastText: string) {
  await getButton(page, tileName).click();
  await page.getByRole('img', { name: /chart/ }).waitFor();
  await captureScreen(page, `detail-${name}`, [390, 320]);
  await page.getByText(lastText, { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, `detail-${name}-end`);
  await getButton(page, 'Back').click();
}

test('dashboard', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio');
  await getButton(page, /^CPU/).waitFor();
  await captureScreen(page, 'dashboard', [390, 320, 430]);
  await getButton(page, 'Back').click();

  await openMachine(page, 'Work laptop');
  await getButton(page, /^Uptime/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-laptop', [390, 320]);
  await getButton(page, 'Back').click();

  await openMachine(page, 'Family room');
  await captureScreen(page, 'dashboard-machine-offline');
  await getButton(page, /^CPU/).click();
  await captureScreen(page, 'detail-machine-offline');
});

test('dashboard without readings', async ({ page, owner, pairMac }) => {
  const profile = buildLaptopProfile();
  const missing = {
    cpuPct: null,
    tempLevel: null,
    memUsedGb: null,
    memPressure: null,
    topApps: [],
  };
  Object.assign(profile.readings, missing, { netDownKbps: null, netUpKbps: null, battery: null });
  const mac = await pairMac(profile);
  await signIn(page, owner);
  await openMachine(page, 'Work laptop');
  await getButton(page, /^CPU/).waitFor();
  await captureScreen(page, 'dashboard-missing-readings');
  await mac.disconnect();
  await getButton(page, /^CPU/).click();
  await captureScreen(page, 'detail-missing-readings');
});

test('details', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio');
  await captureDetail(page, /^CPU/, 'cpu', 'No report yet');
  await captureDetail(page, /^Memory/, 'memory', 'Music');
  await captureDetail(page, /^Storage/, 'storage', 'No report yet');
  await getButton(page, /^Uptime/).click();
  await captureScreen(page, 'detail-power-desktop');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openMachine(page, 'Work laptop');
  await captureDetail(page, /^Battery/, 'power', 'System');
});

test('chart ranges', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio');
  await getButton(page, /^CPU/).click();
  for (const [label, name] of Object.entries({ Live: 'live', '24 h': 'day', '30 d': 'month' })) {
    await openTab(page, label);
    await captureScreen(page, `chart-${name}`);
  }

  await openTab(page, '7 d');
  const marker = await getButton(page, /^Back up projects ran/)
    .first()
    .boundingBox();
  if (!marker) throw new Error('The 7 d chart has no marker of "Back up projects"');
  await page.mouse.click(marker.x + marker.width / 2, marker.y - 40);
  await captureScreen(page, 'chart-selection', [390, 320]);
});

test('tests', async ({ page, sampleAccount }) => {
  await signIn(page, sampleAccount);
  await openMachine(page, 'Studio');
  await getButton(page, 'Speed test').click();
  await page.getByRole('progressbar', { name: 'Finished' }).waitFor();
  await captureScreen(page, 'test-speed-report', [390, 320]);
  await getButton(page, 'Run again').click();
  await getButton(page, 'Stop').waitFor();
  await getButton(page, 'Run again').waitFor();
  await getButton(page, 'Close').click();
  await captureDetail(page, /^Network/, 'network', 'Earlier reports');

  await getButton(page, 'Stress test').click();
  await captureScreen(page, 'test-stress-confirmation', [390, 320]);
  await getButton(page, 'Start stress test').click();
  await page.getByLabel(/^Duration: [5-9] s/).waitFor();
  await captureScreen(page, 'test-stress-running');
  await getButton(page, 'Close').click();
  await getButton(page, 'SSD test').click();
  await captureScreen(page, 'test-conflict');
  await page.getByText(/^Another test/).waitFor({ state: 'hidden' });
  await getButton(page, 'Back').click();

  await openMachine(page, 'Family room');
  await getButton(page, 'SSD test').click();
  await captureScreen(page, 'test-waiting');
  await getButton(page, 'Cancel test').click();
  await captureScreen(page, 'test-cancelled');
});
