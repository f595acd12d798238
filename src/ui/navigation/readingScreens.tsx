import { Stack } from './Stack';

export const readingScreens = <Stack.Group>{null}</Stack.Group>;
