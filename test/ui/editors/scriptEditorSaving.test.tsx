import { screen } from '@testing-library/react-native';

import { createScriptFixture, OFFLINE_MACHINE } from '../../support/createScriptFixture';
import { openScriptEditor } from '../../support/openScriptEditor';
import { pressControl } from '../../support/pressControl';
import { actAndFlush } from '../../support/renderApp';

const SAVE_ROUTE = 'PATCH /scripts/{id}';
const CONFLICT_TITLE = 'Changed on another phone';
const OTHER_EDIT = { timeOfDay: '07:15', revision: 2 };

const querySaveButton = () => screen.queryByRole('button', { name: 'Save' });

async function openWithWeekendDraft() {
  const app = await openScriptEditor();
  await pressControl('Weekends');
  return app;
}

test('a change stays a draft until Save', async () => {
  const { relay } = await openWithWeekendDraft();

  expect(relay.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('Save closes the sheet and updates the card', async () => {
  await openWithWeekendDraft();

  await pressControl('Save');

  expect(querySaveButton()).not.toBeOnTheScreen();
  expect(screen.getByText('Shell · Weekends at 02:30')).toBeOnTheScreen();
});

test('Enabled can be switched off', async () => {
  const { script } = await openScriptEditor();

  await pressControl('Enabled', 'switch');
  await pressControl('Save');

  expect(script.enabled).toBe(false);
});

test('a save for an offline machine shows that it waits', async () => {
  await openScriptEditor(createScriptFixture({ machine: OFFLINE_MACHINE }));

  await pressControl('Enabled', 'switch');
  await pressControl('Save');

  expect(screen.getByText('Waiting for Studio')).toBeOnTheScreen();
});

test('the user’s own save is not reported as a conflict while its response is pending', async () => {
  const { relay } = await openWithWeekendDraft();
  relay.hold(SAVE_ROUTE);

  await pressControl('Save');

  expect(querySaveButton()).toBeBusy();
  expect(screen.queryByText(CONFLICT_TITLE)).not.toBeOnTheScreen();
});

describe('closing', () => {
  test('without changes does not ask', async () => {
    await openScriptEditor();

    await pressControl('Close');

    expect(querySaveButton()).not.toBeOnTheScreen();
  });

  test('with changes can be cancelled', async () => {
    await openWithWeekendDraft();

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByRole('button', { name: 'Weekends' })).toBeSelected();
  });

  test('with changes can discard them', async () => {
    await openWithWeekendDraft();

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.getByText('Shell · Weekdays at 02:30')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  test('shows the error', async () => {
    const { relay } = await openWithWeekendDraft();
    relay.fail(SAVE_ROUTE, 500, 'internal');

    await pressControl('Save');

    expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
  });

  test('keeps the draft for a retry', async () => {
    const { relay, script } = await openWithWeekendDraft();
    relay.fail(SAVE_ROUTE, 500, 'internal');
    await pressControl('Save');
    relay.restore(SAVE_ROUTE);

    await pressControl('Save');

    expect(script.weekdays).toEqual([0, 6]);
  });

  test('shows the server’s field error at its field', async () => {
    const { relay } = await openWithWeekendDraft();
    relay.fail(SAVE_ROUTE, 422, 'validation_failed', [
      { field: 'weekdays', message: 'Choose other days' },
    ]);

    await pressControl('Save');

    expect(screen.getByText('Choose other days')).toBeOnTheScreen();
    expect(querySaveButton()).toBeDisabled();
  });

  test('counts as saved when the server already holds the draft', async () => {
    const { relay, script } = await openWithWeekendDraft();
    relay.scripts.store(script.id, { weekdays: [0, 6], revision: 2 });

    await pressControl('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

describe('an edit from another phone', () => {
  async function openWithConflict() {
    const app = await openWithWeekendDraft();
    await actAndFlush(() => app.relay.scripts.update(app.script.id, OTHER_EDIT));
    return app;
  }

  test('is reported and blocks Save', async () => {
    await openWithConflict();

    expect(screen.getByText(/^Now: Weekdays at 07:15/)).toBeOnTheScreen();
    expect(querySaveButton()).toBeDisabled();
  });

  test('is not overwritten when its event was missed', async () => {
    const { relay, script } = await openWithWeekendDraft();
    relay.scripts.store(script.id, OTHER_EDIT);

    await pressControl('Save');

    expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
    expect(script.timeOfDay).toBe('07:15');
  });

  test('does not block Save when it was reverted unseen', async () => {
    const { relay, script } = await openWithWeekendDraft();
    relay.scripts.store(script.id, { revision: 3 });

    await pressControl('Save');

    expect(script).toMatchObject({ weekdays: [0, 6], revision: 4 });
  });

  test('can replace the draft', async () => {
    await openWithConflict();

    await pressControl('Use that version');

    expect(screen.getByText('07:15')).toBeOnTheScreen();
    expect(screen.queryByText(CONFLICT_TITLE)).not.toBeOnTheScreen();
  });

  test('can be replaced by the draft', async () => {
    const { script } = await openWithConflict();

    await pressControl('Keep mine');
    await pressControl('Save');

    expect(script).toMatchObject({ timeOfDay: '02:30', weekdays: [0, 6], revision: 3 });
  });
});

test('the sheet closes when the script is removed on the computer', async () => {
  const { relay, script } = await openScriptEditor();

  await actAndFlush(() => relay.scripts.remove(script.id));

  expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
});
