import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './routes';

/** The signed-in navigation container, for code that is not inside a screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
