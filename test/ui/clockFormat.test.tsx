import { screen } from '@testing-library/react-native';

import { createScriptFixture } from '../support/createScriptFixture';
import { renderApp } from '../support/renderApp';

const RUN_TIME = new Date(2026, 0, 5, 14, 7, 9).toISOString();

async function renderWithTwelveHourClock() {
  const { relay, machine, script } = createScriptFixture();
  const run = relay.runs.add(script, { createdAt: RUN_TIME, startedAt: RUN_TIME });
  relay.alerts.raise(machine.id, { at: RUN_TIME });
  const setting = { is24Hour: false };
  const app = await renderApp({
    relay,
    prepare: ({ platform }) => void (platform.uses24HourClock = () => setting.is24Hour),
  });
  return { ...app, setting, machineId: machine.id, runId: run.id };
}

describe('on a phone with a 12-hour clock', () => {
  test('History follows it', async () => {
    const { navigate, machineId } = await renderWithTwelveHourClock();

    await navigate('Machine', { machineId, screen: 'History' });

    expect(screen.getByText('2:07 PM')).toBeOnTheScreen();
  });

  test('a run’s timeline follows it', async () => {
    const { navigate, machineId, runId } = await renderWithTwelveHourClock();

    await navigate('Run', { machineId, runId });

    expect(screen.getByLabelText('Started: 2:07:09 PM')).toBeOnTheScreen();
  });

  test('the inbox follows it', async () => {
    const { navigate } = await renderWithTwelveHourClock();

    await navigate('Home', { screen: 'Alerts' });

    expect(screen.getByText('2:07 PM')).toBeOnTheScreen();
  });

  test('the offline banner keeps HH:mm', async () => {
    const { goOffline } = await renderWithTwelveHourClock();

    await goOffline();

    expect(screen.getByText(/^offline, as of \d\d:\d\d$/)).toBeOnTheScreen();
  });
});

test('a changed clock setting applies on return to the app', async () => {
  const { navigate, setForeground, setting, machineId } = await renderWithTwelveHourClock();
  await navigate('Machine', { machineId, screen: 'History' });
  await setForeground(false);
  setting.is24Hour = true;

  await setForeground(true);

  expect(screen.getByText('14:07')).toBeOnTheScreen();
});
