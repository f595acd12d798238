import { screen } from '@testing-library/react-native';

import type { Run } from '../../../../src/api/generated';
import { createScriptFixture } from '../../../support/createScriptFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';

const NOT_STARTED = { state: 'expired', exitCode: null, startedAt: null } as const;

async function openRun(values: Partial<Run> = {}, fixture = createScriptFixture()) {
  const { relay, machine, script } = fixture;
  const run = relay.runs.add(script, values);
  const app = await renderApp({ relay });
  await app.navigate('Run', { machineId: machine.id, runId: run.id });
  return { ...app, run };
}

test('shows the exit code and the duration', async () => {
  await openRun({ startedAt: '2027-01-05T02:30:00Z', finishedAt: '2027-01-05T02:34:12Z' });

  expect(screen.getByText('Exit code 0 · took 4 min 12 s')).toBeOnTheScreen();
});

test('the timeline marks the steps that a queued run has not reached', async () => {
  await openRun({
    source: 'phone',
    state: 'queued',
    endReason: null,
    startedAt: null,
    finishedAt: null,
  });

  expect(screen.getByLabelText(/^Queued: \d\d:\d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sent: not reached')).toBeOnTheScreen();
});

test('a scheduled run names its time on the computer’s clock', async () => {
  const fixture = createScriptFixture({ machine: { timeZone: 'Pacific/Chatham' } });

  await openRun({ scheduledFor: '2027-01-05T01:00:00Z' }, fixture);

  expect(screen.getByText(/due at 14:45 on the computer/)).toBeOnTheScreen();
});

test('output appears while the script runs', async () => {
  const { relay, run } = await openRun({ state: 'running', endReason: null, finishedAt: null });

  await actAndFlush(() => relay.runs.update(run.id, { output: 'Copying files\n' }));

  expect(screen.getByText('Copying files')).toBeOnTheScreen();
});

test('says when the output was cut', async () => {
  await openRun({ output: 'y\ny\n', outputTruncated: true });

  expect(
    screen.getByText('The script printed more. Only the first 2 KB are kept.'),
  ).toBeOnTheScreen();
});

test('tells a guest why another person’s output is hidden', async () => {
  await openRun({ outputHidden: true }, createScriptFixture({ isGuest: true }));

  expect(
    screen.getByText('You can only see the output of runs that you started.'),
  ).toBeOnTheScreen();
});

test('copies the output', async () => {
  const { platform } = await openRun({ output: 'Backup complete\n' });

  await pressControl('Copy output');

  expect(platform.clipboard.texts).toEqual(['Backup complete\n']);
});

test.each<[Partial<Run>, string, RegExp]>([
  [{ state: 'failed', endReason: 'stopped' }, 'Stopped', /stopped before it finished/],
  [{ state: 'failed', endReason: 'cancelled' }, 'Cancelled', /cancelled before it started/],
  [{ state: 'failed', endReason: 'timed_out' }, 'Timed out', /reached its time limit/],
  [{ state: 'failed', endReason: 'interrupted' }, 'Interrupted', /Hostdeck on Studio restarted/],
  [{ state: 'failed', endReason: 'lost' }, 'No result', /offline before reporting a result/],
  [{ state: 'failed', endReason: 'start_failed' }, 'Could not start', /could not start the script/],
  [{ ...NOT_STARTED, endReason: 'not_delivered' }, 'Expired', /stayed offline for 10 minutes/],
  [{ ...NOT_STARTED, endReason: 'missed_asleep' }, 'Missed', /Studio was asleep/],
  [{ ...NOT_STARTED, endReason: 'missed_off' }, 'Missed', /Studio was off/],
  [{ ...NOT_STARTED, endReason: 'skipped_overlap' }, 'Skipped', /previous run had not finished/],
])('explains %j', async (values, expectedTitle, expectedExplanation) => {
  await openRun(values);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
});

test('charts only the last 14 runs', async () => {
  const fixture = createScriptFixture();
  for (let index = 0; index < 20; index += 1) fixture.relay.runs.add(fixture.script);

  await openRun({ state: 'failed', exitCode: 1 }, fixture);

  expect(screen.getByText('Last 14 runs')).toBeOnTheScreen();
  expect(screen.getByText('13 succeeded')).toBeOnTheScreen();
});

test('a bar of the chart opens its run', async () => {
  const fixture = createScriptFixture();
  fixture.relay.runs.add(fixture.script, { state: 'failed', exitCode: 1, output: 'Disk full' });
  await openRun({}, fixture);

  await pressControl(/Failed · exit 1/);

  expect(screen.getByText('Disk full')).toBeOnTheScreen();
});

test('Run again shows the new run', async () => {
  await openRun();

  await pressControl('Run again');

  expect(screen.getByText(/^Waiting for Studio until \d\d:\d\d\./)).toBeOnTheScreen();
});

test('a run of a removed script cannot be repeated', async () => {
  await openRun({ scriptId: null });

  expect(screen.getByText('Succeeded')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Run again' })).not.toBeOnTheScreen();
});

test('says so when the run has been deleted', async () => {
  const fixture = createScriptFixture();
  fixture.relay.fail('GET /runs/{id}', 404, 'not_found');

  await openRun({}, fixture);

  expect(screen.getByText('This run is gone')).toBeOnTheScreen();
});

test('loads on Retry after an error', async () => {
  const fixture = createScriptFixture();
  fixture.relay.fail('GET /runs/{id}', 500, 'internal');
  await openRun({}, fixture);
  fixture.relay.restore('GET /runs/{id}');

  await pressControl('Retry');

  expect(screen.getByText('Succeeded')).toBeOnTheScreen();
});
