import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { actAndFlush } from './renderApp';

/** A raised button calls `onPress` three frames after the press. */
const PRESS_DELAY_FRAME_COUNT = 4;

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
  for (let frame = 0; frame < PRESS_DELAY_FRAME_COUNT; frame += 1) {
    await act(() => new Promise(requestAnimationFrame));
  }
  await actAndFlush();
}

export async function pressTab(name: string): Promise<void> {
  await actAndFlush(() => fireEvent.press(screen.getByRole('tab', { name })));
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await actAndFlush(() => fireEvent.changeText(input, text));
}
