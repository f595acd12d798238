import { fireEvent, screen } from '@testing-library/react-native';

import { actAndFlush } from './renderApp';

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await actAndFlush(() => fireEvent.changeText(input, text));
}
