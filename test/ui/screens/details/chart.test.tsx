import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const toInstant = (minute) => new Date(2027, 0, 11, 9, minute).toISOString();

/** With the plot's inset of 4, minute M of the hour is drawn at x = 4 + 5 M. */
const PLOT_WIDTH = 308;

async function openCpuChart() {
  const { relay, machineId, openDetail } = createReadingsFixture({ readings: { cpuPct: 34 } });
  const run = relay.runs.add(relay.scripts.add(machineId, { name: 'Back up projects' }));
  relay.readings.histories.set('cpu', {
    from: toInstant(0),
    to: toInstant(60),
    stepSec: 60,
    points: [
      { at: toInstant(10), mean: 20, peak: 20 },
      { at: toInstant(11), mean: 70, peak: 81 },
      { at: toInstant(50), mean: 30, peak: 35 },
    ],
    runs: [{ runId: run.id, scriptName: run.scriptName, at: toInstant(11), state: 'succeeded' }],
  });
  await openDetail('cpu');
  const layoutEvent = { nativeEvent: { layout: { width: PLOT_WIDTH } } };
  await actAndFlush(() => fireEvent(screen.getByRole('img'), 'layout', layoutEvent));
  return relay;
}

function dragToMinute(minute) {
  return actAndFlush(() =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 4 + 5 * minute }]),
  );
}

test('summarizes the chart for screen readers', async () => {
  await openCpuChart();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'CPU chart in the last hour: average 40%, peak 81% Today at 09:11, 1 gap, 1 script run',
  );
});

test.each(['Average: 40%', 'Peak: 81%', 'Now: 34%'])('shows "%s"', async (label) => {
  await openCpuChart();

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('a drag shows the mean, the time and the peak', async () => {
  await openCpuChart();

  await dragToMinute(11);

  expect(screen.getByText('70')).toBeVisible();
  expect(screen.getByText('Today at 09:11 · peak 81%')).toBeVisible();
});

test('a drag into a gap shows no value', async () => {
  await openCpuChart();

  await dragToMinute(30);

  expect(screen.getByText('Today at 09:30 · no readings')).toBeVisible();
});

test('a drag onto a run offers to open it', async () => {
  await openCpuChart();
  await dragToMinute(11);

  await pressControl('Back up projects ran');

  expect(screen.getByRole('heading', { name: 'Back up projects' })).toBeVisible();
});

test('a tap on a run marker opens the run', async () => {
  await openCpuChart();

  await pressControl('Back up projects ran, Today at 09:11');

  expect(screen.getByRole('heading', { name: 'Back up projects' })).toBeVisible();
});

test.each([
  ['24 h', 'day'],
  ['7 d', 'week'],
  ['30 d', 'month'],
])('%s requests the range "%s"', async (label, range) => {
  const relay = await openCpuChart();

  await pressControl(label, 'tab');

  const request = relay.getRequests('GET /machines/{id}/metrics').at(-1);
  expect(request.query).toEqual({ metric: 'cpu', range });
});

test('a chip changes the metric', async () => {
  await createReadingsFixture().openDetail('network');

  await pressControl('Upload');

  expect(screen.getByRole('img')).toHaveAccessibleName(/^Upload chart/);
});

test('Live includes snapshots that arrived while another range was shown', async () => {
  const fixture = createReadingsFixture({ readings: { netDownKbps: 1000 } });
  await fixture.openDetail('network');
  await actAndFlush(() => fixture.relay.readings.publish(fixture.machineId, { netDownKbps: 3000 }));

  await pressControl('Live', 'tab');

  expect(screen.getByLabelText('Average: 2 Mbps')).toBeVisible();
});

test('a range without points says so', async () => {
  await createReadingsFixture().openDetail('memory');

  expect(screen.getByText('No readings in the last hour')).toBeVisible();
});

test('shows a skeleton while the history loads', async () => {
  const { relay, openDetail } = createReadingsFixture();
  relay.hold('GET /machines/{id}/metrics');

  await openDetail('memory');

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('loads the chart when Retry follows an error', async () => {
  const { relay, openDetail } = createReadingsFixture();
  relay.fail('GET /machines/{id}/metrics', 500, 'internal');
  await openDetail('memory');
  relay.restore('GET /machines/{id}/metrics');

  await pressControl('Retry');

  expect(screen.getByRole('img')).toHaveAccessibleName(/^Memory used chart/);
});
