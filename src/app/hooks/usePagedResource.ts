import { useRef, useState } from 'react';

import { toApiError, type ApiError } from '../../api/errors';
import { appendPage, type Page, type PagedResourceDefinition } from '../resources/definition';
import { useResource } from './useResource';
import { useSession } from './useSession';

interface PageRequest {
  /** The list that the page belongs to. The hook's `params` can change during the request. */
  resource: object;
  /** Undefined while the request is pending. */
  error?: ApiError;
}

/** `useResource` for a list that loads further pages on demand. */
export function usePagedResource<Data extends Page, Params extends object>(
  definition: PagedResourceDefinition<Data, Params>,
  params: Params,
) {
  const result = useResource(definition, params);
  const resource = useSession().getResource(definition, params);
  const [pageRequest, setPageRequest] = useState<PageRequest>();
  // A list can report its end twice before the next render.
  const loadingResources = useRef(new Set<object>());

  async function fetchNextPage(): Promise<void> {
    await resource.waitForRefresh();
    const { data } = resource.store.getState();
    const cursor = data?.nextCursor;
    if (!cursor) return;
    await resource.load(async (request) =>
      appendPage(data, await definition.fetchPage(request, params, cursor)),
    );
  }

  async function loadMore(): Promise<void> {
    if (loadingResources.current.has(resource) || !result.data?.nextCursor) return;
    const request = { resource };
    loadingResources.current.add(resource);
    setPageRequest(request);
    const failedRequest = await fetchNextPage().then(
      () => undefined,
      (error: unknown) => ({ resource, error: toApiError(error) }),
    );
    loadingResources.current.delete(resource);
    setPageRequest((current) => (current === request ? failedRequest : current));
  }

  // A refetch can reach the end of the list, and then no page is left to retry.
  const isCurrent = pageRequest?.resource === resource && Boolean(result.data?.nextCursor);
  return {
    ...result,
    loadMore,
    isLoadingMore: isCurrent && pageRequest.error === undefined,
    loadMoreError: isCurrent ? pageRequest.error : undefined,
  };
}
