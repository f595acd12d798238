import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createReadingsFixture } from '../../../support/createReadingsFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';

const queryUnreadRows = () => screen.queryAllByRole('button', { name: /^Unread: / });

/** `alerts` are oldest first. */
async function openInbox(alerts = [], fixture = createReadingsFixture()) {
  for (const values of alerts) fixture.relay.alerts.raise(fixture.machineId, values);
  const app = await fixture.openScreen('Home', { screen: 'Alerts' });
  return { ...app, machineId: fixture.machineId };
}

test('shows a skeleton until the first response', async () => {
  const fixture = createReadingsFixture();
  fixture.relay.hold('GET /alerts');

  await openInbox([], fixture);

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('loads the inbox when Retry follows an error', async () => {
  const fixture = createReadingsFixture();
  fixture.relay.fail('GET /alerts', 500, 'internal');
  await openInbox([], fixture);
  fixture.relay.restore('GET /alerts');

  await pressControl('Retry');

  expect(screen.getByText('No alerts')).toBeVisible();
});

test('an empty inbox leads to the settings', async () => {
  await openInbox();

  await pressControl('Choose alerts');

  expect(screen.getByRole('heading', { name: 'Alerts settings' })).toBeVisible();
});

test('groups alerts by day', async () => {
  await openInbox([{ at: subDays(new Date(), 1).toISOString() }, {}, {}]);

  const headings = screen.getAllByRole('heading', { name: /day$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('the tab counts unread alerts as they arrive', async () => {
  const { relay, machineId } = createReadingsFixture();
  relay.alerts.raise(machineId);
  await renderApp({ relay });

  await actAndFlush(() => relay.alerts.raise(machineId));

  expect(screen.getByRole('tab', { name: /^Alerts, 2/ })).toBeVisible();
});

test('an alert that is delivered twice is listed once', async () => {
  const app = await openInbox();
  let alert;
  await actAndFlush(() => (alert = app.relay.alerts.raise(app.machineId)));

  await app.emit({ alert });

  expect(queryUnreadRows()).toHaveLength(1);
});

test('Mark all as read resets the count', async () => {
  await openInbox([{}, {}]);

  await pressControl('Mark all as read');

  expect(screen.getByText('All read')).toBeVisible();
});

test('leaving the inbox marks its alerts as read', async () => {
  const app = await openInbox([{}]);

  await pressControl('Machines', 'tab');

  expect(app.relay.getRequests('POST /alerts/read')).toHaveLength(1);
});

test('clearing empties the inbox after a confirmation', async () => {
  await openInbox([{}]);
  await pressControl('Clear all alerts');

  await pressControl('Clear');

  expect(screen.getByText('No alerts')).toBeVisible();
});

test('follows a clearing on another phone', async () => {
  const { relay } = await openInbox([{}]);

  await actAndFlush(() => relay.alerts.replaceAll([]));

  expect(screen.getByText('No alerts')).toBeVisible();
});

test('a cold start without a network shows the cached alerts', async () => {
  const app = await openInbox([{}]);
  await app.goOffline();

  await app.restart();
  await app.navigate('Home', { screen: 'Alerts' });

  expect(queryUnreadRows()).toHaveLength(1);
});

test('a tap opens the machine', async () => {
  await openInbox([{}]);

  await pressControl(/new IP address/);

  expect(screen.getByRole('button', { name: 'Copy IP' })).toBeVisible();
});

test('a tap on a script alert opens the run', async () => {
  const fixture = createReadingsFixture();
  const script = fixture.relay.scripts.add(fixture.machineId, { name: 'Morning radio' });
  const run = fixture.relay.runs.add(script);
  await openInbox([{ type: 'script_failed', title: 'A script failed', runId: run.id }], fixture);

  await pressControl(/A script failed/);

  expect(screen.getByRole('heading', { name: 'Morning radio' })).toBeVisible();
});

test('with push denied, a banner opens the system settings', async () => {
  const app = await renderApp({ prepare: ({ platform }) => platform.push.setPermission('denied') });
  await app.navigate('Home', { screen: 'Alerts' });

  await pressControl('Turn on');

  expect(app.platform.linking.settingsOpenCount).toBe(1);
});
