import { screen } from '@testing-library/react-native';

import { createScriptFixture, OFFLINE_MACHINE } from '../../../support/createScriptFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const RUN_ROUTE = 'POST /scripts/{id}/run';
const RUN_BUTTON = 'Run Back up projects';
const STOP_BUTTON = 'Stop Back up projects';

test('Run queues the script and offers Stop', async () => {
  await createScriptFixture().openTab('Scripts');

  await pressControl(RUN_BUTTON);

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: STOP_BUTTON })).toBeEnabled();
});

test('a disabled script can be run by hand', async () => {
  const { relay, openTab } = createScriptFixture({ script: { enabled: false, trigger: 'wake' } });
  await openTab('Scripts');

  await pressControl(RUN_BUTTON);

  expect(relay.runs.list()).toHaveLength(1);
});

test('a second press during the request sends nothing', async () => {
  const { relay, openTab } = createScriptFixture();
  relay.fail(RUN_ROUTE, 500, 'internal');
  relay.hold(RUN_ROUTE);
  await openTab('Scripts');

  await pressControl(RUN_BUTTON);
  await pressControl(RUN_BUTTON);

  expect(screen.getByRole('button', { name: RUN_BUTTON })).toBeBusy();
  expect(relay.getRequests(RUN_ROUTE)).toHaveLength(1);
});

test('a retry after an unanswered request repeats the idempotency key', async () => {
  const { relay, openTab } = createScriptFixture();
  relay.fail(RUN_ROUTE, 503, 'unavailable');
  await openTab('Scripts');

  await pressControl(RUN_BUTTON);
  await pressControl(RUN_BUTTON);

  const [firstKey, secondKey] = relay
    .getRequests(RUN_ROUTE)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('"Ask before running" names the script', async () => {
  await createScriptFixture({ script: { confirmBeforeRun: true } }).openTab('Scripts');

  await pressControl(RUN_BUTTON);

  expect(screen.getByText('Run “Back up projects”?')).toBeOnTheScreen();
});

test.each([
  ['Run', 1],
  ['Cancel', 0],
])('with "Ask before running", %s queues %i runs', async (answer, expectedRunCount) => {
  const { relay, openTab } = createScriptFixture({ script: { confirmBeforeRun: true } });
  await openTab('Scripts');
  await pressControl(RUN_BUTTON);

  await pressControl(answer);

  expect(relay.runs.list()).toHaveLength(expectedRunCount);
});

test('on an offline machine, Run says that it will wait', async () => {
  await createScriptFixture({ machine: OFFLINE_MACHINE }).openTab('Scripts');

  await pressControl(RUN_BUTTON);

  expect(screen.getByText('Studio is offline. The run will wait 10 minutes.')).toBeOnTheScreen();
});

test('a run that waited 10 minutes shows as expired', async () => {
  const app = await createScriptFixture({ machine: OFFLINE_MACHINE }).openTab('Scripts');
  await pressControl(RUN_BUTTON);

  await app.advanceClock(10 * 60_000);

  expect(screen.getByText(/^Expired · /)).toBeOnTheScreen();
});

test('a guest without the run permission is refused', async () => {
  await createScriptFixture({ isGuest: true }).openTab('Scripts');

  await pressControl(RUN_BUTTON);

  expect(screen.getByText('Not allowed by owner')).toBeOnTheScreen();
});

test('the end of the user’s run is announced once, with a haptic', async () => {
  const { relay, script, openTab } = createScriptFixture();
  const { id } = relay.runs.queue(script);
  const app = await openTab('Scripts');

  await actAndFlush(() => relay.emit({ run: relay.runs.update(id, { state: 'succeeded' }) }));

  expect(screen.getByText('Back up projects: succeeded')).toBeOnTheScreen();
  expect(app.platform.haptics.calls).toEqual(['success']);
});

test('the end of a scheduled run is not announced', async () => {
  const { relay, script, openTab } = createScriptFixture();
  const app = await openTab('Scripts');

  await actAndFlush(() => relay.runs.add(script));

  expect(app.platform.haptics.calls).toEqual([]);
});

test('Stop cancels a queued run', async () => {
  const { relay, script, openTab } = createScriptFixture();
  relay.runs.queue(script);
  await openTab('Scripts');

  await pressControl(STOP_BUTTON);

  expect(screen.getByText(/^Cancelled · /)).toBeOnTheScreen();
});

test('Stop stays busy until the agent ends a running run', async () => {
  const { relay, script, openTab } = createScriptFixture();
  relay.runs.queue(script, { state: 'running', startedAt: relay.now().toISOString() });
  await openTab('Scripts');

  await pressControl(STOP_BUTTON);

  expect(screen.getByText(/^Stopping · /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: STOP_BUTTON })).toBeBusy();
});

test('a guest cannot stop another person’s run', async () => {
  const { relay, script, openTab } = createScriptFixture({ isGuest: true });
  relay.runs.queue(script, { requestedBy: 'owner' });
  await openTab('Scripts');

  expect(screen.getByRole('button', { name: STOP_BUTTON })).toBeDisabled();
});
