import { screen } from '@testing-library/react-native';

import { createReadingsFixture, DRAINING_BATTERY } from '../../../support/createReadingsFixture';

test('CPU shows the load of each core', async () => {
  await createReadingsFixture({ readings: { corePcts: [10, 99.6] } }).openDetail('cpu');

  expect(screen.getByLabelText('Load per core: 10%, 100%')).toBeVisible();
});

test('CPU shows the busiest apps', async () => {
  await createReadingsFixture().openDetail('cpu');

  expect(screen.getByLabelText(/^Final Cut Pro 17.2%, Docker 5.1%/)).toBeVisible();
});

test('CPU shows no degrees without the helper', async () => {
  await createReadingsFixture({ readings: { tempC: 85 } }).openDetail('cpu');

  expect(screen.queryByText(/°C/)).toBeNull();
});

test('Memory explains the pressure level', async () => {
  await createReadingsFixture({ readings: { memPressure: 'critical' } }).openDetail('memory');

  expect(screen.getByText('Quit an app to free memory.')).toBeVisible();
});

test('Storage lists the volumes', async () => {
  await createReadingsFixture().openDetail('storage');

  expect(screen.getByText('1.4 TB free of 4 TB')).toBeVisible();
});

test('Storage shows the disk speed', async () => {
  await createReadingsFixture({ readings: { diskWriteMBs: 1250 } }).openDetail('storage');

  expect(screen.getByText('1.3 GB/s')).toBeVisible();
});

test('Power shows the drain of a laptop on battery', async () => {
  const options = { machine: { kind: 'laptop' }, readings: { battery: DRAINING_BATTERY } };

  await createReadingsFixture(options).openDetail('power');

  expect(screen.getByText('27% an hour')).toBeVisible();
});

test.each(['20 V', '61.5 W'])('Power shows the charger’s %s', async (text) => {
  const readings = { usbc: { volts: 20, watts: 61.5, maxWatts: 96 } };

  await createReadingsFixture({ machine: { kind: 'laptop' }, readings }).openDetail('power');

  expect(screen.getByText(text)).toBeVisible();
});

test('Power has no battery or USB-C section on a desktop', async () => {
  await createReadingsFixture().openDetail('power');

  expect(screen.queryByText(/^(Battery|USB-C)$/)).toBeNull();
});

test('Power tells the owner about the missing helper', async () => {
  await createReadingsFixture().openDetail('power');

  expect(screen.getByText(/^Install the macmon helper/)).toBeVisible();
});

test('the latest value of an offline machine is not called "Now"', async () => {
  const app = await createReadingsFixture({ readings: { cpuPct: 34 } }).openDetail('cpu');

  await app.advanceClock(120_000);

  expect(screen.getByLabelText('Last reading: 34%')).toBeVisible();
});
