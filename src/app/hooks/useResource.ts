import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { toApiError, type ApiError } from '../../api/errors';
import {
  appendPage,
  type Page,
  type PagedResourceDefinition,
  type ResourceDefinition,
} from '../resources/definition';
import { useSession } from './useSession';

/** Keeps a resource current without rendering when it changes. */
export function useRetainedResource<Data, Params extends object>(
  definition: ResourceDefinition<Data, Params>,
  params: Params,
) {
  const resource = useSession().getResource(definition, params);
  useEffect(() => resource.retain(), [resource]);
  return resource;
}

/** Renders only when the result of `select` changes, by shallow comparison. */
export function useResourceValue<Data, Params extends object, Value>(
  definition: ResourceDefinition<Data, Params>,
  params: Params,
  select: (data: Data | undefined) => Value,
): Value {
  const { store } = useRetainedResource(definition, params);
  return useStore(
    store,
    useShallow((state) => select(state.data)),
  );
}

/** The error and the refresh control of a resource, without a render for each change of data. */
export function useResourceStatus<Data, Params extends object>(
  definition: ResourceDefinition<Data, Params>,
  params: Params,
) {
  const resource = useRetainedResource(definition, params);
  const error = useStore(resource.store, (state) => state.error);
  // Only a refresh that the user asked for shows a spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await resource.refresh();
    setIsRefreshing(false);
  }, [resource]);

  return { error, refresh, isRefreshing };
}

/** Server data: the cached value at once, then kept current while the component is mounted. */
export function useResource<Data, Params extends object>(
  definition: ResourceDefinition<Data, Params>,
  params: Params,
) {
  const status = useResourceStatus(definition, params);
  const data = useStore(useSession().getResource(definition, params).store, (state) => state.data);
  return { ...status, data };
}

export function usePagedResource<Data extends Page, Params extends object>(
  definition: PagedResourceDefinition<Data, Params>,
  params: Params,
) {
  const result = useResource(definition, params);
  const resource = useSession().getResource(definition, params);
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const [loadMoreError, setLoadMoreError] = useState<ApiError>();
  // A list can report its end twice before the next render.
  const isRequestPending = useRef(false);

  async function loadMore(): Promise<void> {
    if (isRequestPending.current || !result.data?.nextCursor) return;
    isRequestPending.current = true;
    setIsLoadingMore(true);
    setLoadMoreError(undefined);
    try {
      await resource.waitForRefresh();
      const { data } = resource.store.getState();
      const cursor = data?.nextCursor;
      if (!cursor) return;
      await resource.load(async (request) =>
        appendPage(data, await definition.fetchPage(request, params, cursor)),
      );
    } catch (error) {
      setLoadMoreError(toApiError(error));
    } finally {
      isRequestPending.current = false;
      setIsLoadingMore(false);
    }
  }

  return { ...result, loadMore, isLoadingMore, loadMoreError };
}
