import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { openScriptEditor } from '../../support/openScriptEditor';
import { pressControl } from '../../support/pressControl';
import { actAndFlush } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('the screen under a sheet is hidden from screen readers', async () => {
  await openScriptEditor();

  expect(
    screen.getByLabelText('Run Back up projects', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Run Back up projects')).not.toBeOnTheScreen();
});

test('a sheet gives way to a pushed screen and returns with its draft', async () => {
  const app = await openScriptEditor();
  await pressControl('Weekends');

  await app.navigate('Account');
  expect(screen.getByText('Change password')).toBeOnTheScreen();
  await app.goBack();

  expect(screen.getByRole('button', { name: 'Weekends' })).toBeSelected();
});

if (Platform.OS === 'android') {
  test('the back button asks before it discards changes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openScriptEditor();
    await pressControl('Weekends');
    // Android calls the newest listener first.
    const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;

    await actAndFlush(() => expect(handleBackPress()).toBe(true));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
}
