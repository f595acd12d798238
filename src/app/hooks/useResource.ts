import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ResourceDefinition } from '../resources/definition';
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
