import { getErrorMessage, getListErrorMessage } from '../../api/errorMessages';
import type { usePagedResource } from '../../app/hooks/usePagedResource';

/** The props that connect a ListView to the result of `usePagedResource`. */
export function getPagingProps(list: ReturnType<typeof usePagedResource>) {
  const { data, error, loadMoreError } = list;
  return {
    errorMessage: loadMoreError
      ? getErrorMessage(loadMoreError)
      : getListErrorMessage(error, data !== undefined),
    onRefresh: list.refresh,
    // Retry loads the next page when `onEndReached` is set, and otherwise repeats the refresh.
    onEndReached: error && !loadMoreError ? undefined : list.loadMore,
    isLoadingMore: list.isLoadingMore,
  };
}
