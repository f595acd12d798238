import { RefreshControl } from 'react-native';
import { colors } from '../theme';
import { useBusyAction } from './useBusyAction';

/** Returns the `refreshControl` of a scroll view. It spins only for a refresh that the user pulled. */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined) {
  const { isBusy, invokeAction } = useBusyAction(() => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={invokeAction}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
