import { act, fireEvent, screen } from '@testing-library/react-native';

import { actAndFlush } from './renderApp';

const RAISED_BUTTON_DELAY_FRAME_COUNT = 3;

/** Presses the control with this accessible name and lets its handler and requests finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await actAndFlush(() => fireEvent.press(control));
  for (let frameIndex = 0; frameIndex <= RAISED_BUTTON_DELAY_FRAME_COUNT; frameIndex += 1) {
    await act(() => new Promise(requestAnimationFrame));
  }
  await actAndFlush();
}
