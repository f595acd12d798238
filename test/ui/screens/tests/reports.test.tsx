import { screen } from '@testing-library/react-native';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';

const COMPLETED = { state: 'succeeded', endedBy: 'completed' };

function openStressReports(durationsSec, options) {
  const { relay, machineId, openDetail } = createReadingsFixture(options);
  for (const durationSec of durationsSec) {
    relay.tests.add(machineId, 'stress', { ...COMPLETED, durationSec, peakTempLevel: 'hot' });
  }
  return openDetail('cpu');
}

test.each(['Download: 483 Mbps', 'Upload: 47.3 Mbps', 'Ping: 14.2 ms'])(
  'the Network detail shows "%s" from the last speed test',
  async (label) => {
    const { relay, machineId, openDetail } = createReadingsFixture();
    relay.tests.add(machineId, 'speed', {
      ...COMPLETED,
      downMbps: 482.6,
      upMbps: 47.3,
      pingMs: 14.2,
    });

    await openDetail('network');

    expect(screen.getByLabelText(label)).toBeVisible();
  },
);

test('the CPU detail shows the duration and peak level of the last stress test', async () => {
  await openStressReports([60, 10]);

  expect(screen.getByLabelText('Last report: Ran for 10 s · reached Hot')).toBeVisible();
});

test('an earlier report opens in the sheet', async () => {
  await openStressReports([60, 10]);

  await pressControl('Ran for 60 s · reached Hot');

  expect(screen.getByLabelText('Duration: 60 s')).toBeOnTheScreen();
});

test('Show more loads older reports', async () => {
  await openStressReports([1, 2, 3, 4, 5, 6]);
  expect(screen.queryByText(/^Ran for 1 s/)).toBeNull();

  await pressControl('Show more');

  expect(screen.getByText(/^Ran for 1 s/)).toBeVisible();
});

test('says so when there is no report', async () => {
  await openStressReports([]);

  expect(screen.getByText('No report yet')).toBeVisible();
});

test('a guest cannot start a test', async () => {
  await openStressReports([60], { isGuest: true });

  expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
});

test('a guest cannot repeat the test of a report', async () => {
  await openStressReports([60], { isGuest: true });

  await pressControl(/^Last report/);

  expect(screen.queryByRole('button', { name: 'Run again' })).toBeNull();
});

test('loads the reports when Retry follows an error', async () => {
  const { relay, openDetail } = createReadingsFixture();
  relay.fail('GET /machines/{id}/tests', 500, 'internal');
  await openDetail('storage');
  relay.restore('GET /machines/{id}/tests');

  await pressControl('Retry');

  expect(screen.getByText('No report yet')).toBeVisible();
});
