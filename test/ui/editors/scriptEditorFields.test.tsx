import { fireEvent, screen } from '@testing-library/react-native';

import { createScriptFixture, WEEKDAY_SCHEDULE } from '../../support/createScriptFixture';
import { fillField } from '../../support/fillField';
import { openScriptEditor } from '../../support/openScriptEditor';
import { pressControl } from '../../support/pressControl';
import { actAndFlush } from '../../support/renderApp';

const PREVIEW_ROUTE = 'POST /schedules/preview';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function chooseTrigger(label: string) {
  await pressControl(/^Trigger, /);
  await pressControl(label, 'radio');
}

async function enterTime(text: string) {
  await pressControl(/^Change time/);
  await fillField('Time', text);
}

const openWithoutWeekdays = async () => {
  await openScriptEditor(createScriptFixture({ script: { ...WEEKDAY_SCHEDULE, weekdays: [0] } }));
  await pressControl('Sunday', 'checkbox');
};

describe('triggers', () => {
  test.each([
    ['desktop', 0],
    ['laptop', 2],
  ] as const)('a %s offers %i charger triggers', async (kind, expectedCount) => {
    await openScriptEditor(createScriptFixture({ machine: { kind } }));

    await pressControl(/^Trigger, /);

    expect(screen.getByText('Each time the computer wakes from sleep')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio', { name: /plugged/ })).toHaveLength(expectedCount);
  });

  test.each([
    ['When CPU is high', 1],
    ['When memory is high', 1],
    ['When it wakes', 0],
    ['At a set time', 0],
  ])('"%s" has %i threshold fields', async (label, expectedCount) => {
    await openScriptEditor();

    await chooseTrigger(label);

    expect(screen.queryAllByText('Threshold')).toHaveLength(expectedCount);
  });

  test('a threshold is saved without the time and weekdays', async () => {
    const { script } = await openScriptEditor();
    await chooseTrigger('When CPU is high');
    await actAndFlush(() => fireEvent(screen.getByTestId('Threshold slider'), 'valueChange', 75));

    await pressControl('Save');

    expect(script).toMatchObject({
      trigger: 'cpu_high',
      threshold: 75,
      timeOfDay: null,
      weekdays: null,
    });
  });

  test('the time survives a switch to another trigger and back', async () => {
    await openScriptEditor();

    await chooseTrigger('When it wakes');
    await chooseTrigger('At a set time');

    expect(screen.getByText('02:30')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('no weekday blocks Save', async () => {
    await openWithoutWeekdays();

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test('a preset clears the weekday error', async () => {
    await openWithoutWeekdays();

    await pressControl('Weekends');

    expect(screen.getByRole('checkbox', { name: 'Saturday' })).toBeChecked();
    expect(getSaveButton()).toBeEnabled();
  });

  test('a trigger without weekdays clears the weekday error', async () => {
    await openWithoutWeekdays();

    await chooseTrigger('When it wakes');

    expect(getSaveButton()).toBeEnabled();
  });

  test('an invalid time blocks Save', async () => {
    await openScriptEditor();

    await enterTime('25:00');

    expect(screen.getByText('Enter a time like 02:30')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('the machine’s time', () => {
  test('names the zone and adds the phone’s time', async () => {
    const machine = { timeZone: 'Pacific/Chatham' };
    await openScriptEditor(createScriptFixture({ machine, script: WEEKDAY_SCHEDULE }));

    expect(screen.getByText(/^Studio’s time \(Chatham\) · \d\d:\d\d for you/)).toBeOnTheScreen();
  });

  test('omits the phone’s time in the same zone', async () => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await openScriptEditor(
      createScriptFixture({ machine: { timeZone }, script: WEEKDAY_SCHEDULE }),
    );

    expect(screen.getByText(/^Studio’s time \([^)]+\)$/)).toBeOnTheScreen();
  });

  test('falls back to the phone’s time for a zone that the phone lacks', async () => {
    const machine = { timeZone: 'Europe/Atlantis' };
    await openScriptEditor(createScriptFixture({ machine, script: WEEKDAY_SCHEDULE }));

    expect(screen.getByText('In your time')).toBeOnTheScreen();
  });
});

describe('next runs', () => {
  test('follow the draft', async () => {
    const { relay } = await openScriptEditor();

    await enterTime('18:45');
    await pressControl('Weekends');

    expect(relay.getRequests(PREVIEW_ROUTE).at(-1)?.body).toEqual({
      timeOfDay: '18:45',
      weekdays: [0, 6],
      timeZone: 'Europe/Berlin',
    });
  });

  test('are shown on the machine’s clock', async () => {
    const fixture = createScriptFixture({ script: WEEKDAY_SCHEDULE });
    fixture.relay.scripts.preview.runs = ['2041-01-15T01:30:00Z'];

    await openScriptEditor(fixture);

    expect(screen.getByText('Tue 15 Jan 2041, 02:30')).toBeOnTheScreen();
  });

  test('explain a time in the daylight saving gap', async () => {
    const fixture = createScriptFixture({ script: WEEKDAY_SCHEDULE });
    fixture.relay.scripts.preview.runs = ['2041-03-31T01:00:00Z'];

    await openScriptEditor(fixture);

    expect(
      screen.getByText(
        'Clocks go forward on 31 Mar 2041 and skip 02:30, so it runs at 03:00 that day.',
      ),
    ).toBeOnTheScreen();
  });

  test('that fail to load do not block Save', async () => {
    const fixture = createScriptFixture({ script: WEEKDAY_SCHEDULE });
    fixture.relay.fail(PREVIEW_ROUTE, 500, 'internal');

    await openScriptEditor(fixture);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getSaveButton()).toBeEnabled();
  });
});

describe('Advanced', () => {
  test('is collapsed to a summary', async () => {
    await openScriptEditor();

    expect(
      screen.getByRole('button', { name: 'Advanced, Catch up once · 1 h limit' }),
    ).toBeCollapsed();
  });

  test('summarizes the schedule while it is open', async () => {
    await openScriptEditor();

    await pressControl(/^Advanced/);

    expect(screen.getByText('Weekdays at 02:30')).toBeOnTheScreen();
  });

  test('leaves a field error visible while it is open', async () => {
    await openWithoutWeekdays();

    await pressControl(/^Advanced/);

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  test('saves the missed-run policy, time limit and confirmation', async () => {
    const { script } = await openScriptEditor();
    await pressControl(/^Advanced/);
    await pressControl('Skip missed', 'radio');
    await pressControl('15 min');
    await pressControl('Ask before running', 'switch');

    await pressControl('Save');

    expect(script).toMatchObject({
      missedRunPolicy: 'skip',
      timeLimitSec: 900,
      confirmBeforeRun: true,
    });
  });
});
