import { screen } from '@testing-library/react-native';

import { createReadingsFixture, DRAINING_BATTERY } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';

const queryTile = (name) => screen.queryByRole('button', { name });
const openDashboard = (options) => createReadingsFixture(options).openTab('Dashboard');

test.each([
  'CPU: 34%, Peak 78%',
  'Memory: 19.8 of 32 GB, Pressure normal',
  'Temperature: Fair, Level 2 of 4',
  'Storage: 289 GB free of 994 GB',
  'Network: 24.1 Mbps down, 1.8 Mbps up',
  'Top apps: Final Cut Pro 6.2 GB, Safari 3.1 GB, Docker 2.4 GB, Music 612 MB',
  'GPU: 12%',
  'Uptime: 12 d 4 h',
])('shows the tile "%s"', async (name) => {
  const readings = { cpuPct: 34, cpuHistory: [20, 78, 34], netDownKbps: 24100, netUpKbps: 1800 };

  await openDashboard({ readings });

  expect(queryTile(name)).toBeVisible();
});

test('a desktop has no battery or USB-C tile', async () => {
  await openDashboard();

  expect(queryTile(/^(Battery|USB-C)/)).toBeNull();
});

test('a laptop shows its battery', async () => {
  await openDashboard({ machine: { kind: 'laptop' }, readings: { battery: DRAINING_BATTERY } });

  expect(queryTile('Battery: 18%, 40 min left')).toBeVisible();
});

test('a laptop shows its charger', async () => {
  const usbc = { volts: 20, watts: 61.5, maxWatts: 96 };

  await openDashboard({ machine: { kind: 'laptop' }, readings: { usbc } });

  expect(queryTile('USB-C: 61.5 W at 20 V')).toBeVisible();
});

test.each([
  ['on Intel', { machine: { chip: 'intel' } }],
  ['when its reading is null', { readings: { gpuPct: null } }],
])('the GPU tile is absent %s', async (_, options) => {
  await openDashboard(options);

  expect(queryTile(/^GPU/)).toBeNull();
});

test('the temperature is a level without degrees when the helper is absent', async () => {
  await openDashboard({ readings: { tempLevel: 'hot', tempC: 85 } });

  expect(queryTile(/^Temperature/)).toHaveTextContent('TemperatureHotLevel 3 of 4');
});

test('the temperature is in degrees with the helper', async () => {
  const readings = { tempLevel: 'hot', tempC: 85 };

  await openDashboard({ machine: { helperInstalled: true }, readings });

  expect(queryTile('Temperature: 85 °C, Hot')).toBeVisible();
});

test('the helper adds the power tile', async () => {
  await openDashboard({ machine: { helperInstalled: true }, readings: { powerW: 23.4 } });

  expect(queryTile('Power: 23.4 W')).toBeVisible();
});

test.each([
  ['CPU', { cpuPct: null, cpuHistory: [] }],
  ['Memory', { memUsedGb: null }],
  ['Temperature', { tempLevel: null }],
  ['Storage', { storageFreeGb: null }],
  ['Network', { netDownKbps: null }],
  ['Top apps', { topApps: [] }],
  ['Uptime', { uptimeSec: null }],
])('a missing %s reading is not shown as zero', async (title, readings) => {
  await openDashboard({ readings });

  expect(queryTile(new RegExp(`^${title}: No reading`))).toBeVisible();
});

test.each([
  [/^CPU/, 'CPU'],
  [/^Top apps/, 'Memory'],
  [/^Storage/, 'Storage'],
  [/^Network/, 'Network'],
  [/^Uptime/, 'Power'],
])('the tile %s opens the %s detail', async (tileName, heading) => {
  await openDashboard();

  await pressControl(tileName);

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

test('the GPU tile opens the GPU chart', async () => {
  await openDashboard();

  await pressControl(/^GPU/);

  expect(screen.getByLabelText(/^GPU chart/)).toBeVisible();
});
