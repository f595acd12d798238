import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { openScriptEditor } from '../../support/openScriptEditor';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a sheet dismisses the keyboard of the screen under it', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Add a machine');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a dialog dismisses the keyboard', async () => {
  await openScriptEditor();
  await pressControl('Weekends');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a press on a tab dismisses the keyboard', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Favorites', 'tab');

  expect(dismissKeyboard).toHaveBeenCalled();
});
