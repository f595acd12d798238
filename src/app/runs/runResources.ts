import { getRun, listRuns, type PhoneEvent, type Run, type RunList } from '../../api/generated';
import { zRunList } from '../../api/generated/zod.gen';
import { definePagedResource, defineResource } from '../resources/definition';
import { selectNewer } from '../resources/items';
import { applyRunToList, type RunFilter } from './applyRunToList';
import { isRunActive } from './runState';

export const RECENT_RUN_COUNT = 14;

function isHistoryDeleted(event: PhoneEvent, { machineId }: { machineId: string }): boolean {
  return event.runsDeleted?.machineId === machineId;
}

export const runResource = defineResource<Run, { machineId: string; runId: string }>({
  name: 'run',
  fetch: async (request, { runId }) => (await getRun({ ...request, path: { id: runId } })).data,
  applyEvent: (run, event) => (event.run?.id === run.id ? selectNewer(run, event.run) : run),
  isInvalidatedBy: isHistoryDeleted,
});

const historyDefinition = {
  fetchPage: async (request, filter, cursor) =>
    (await listRuns({ ...request, query: { ...filter, cursor } })).data,
  // The refetch after a deletion reaches only a list that is on screen, and may fail.
  applyEvent: (list, event, filter) =>
    isHistoryDeleted(event, filter)
      ? { items: list.items.filter(isRunActive), nextCursor: null }
      : applyRunToList(list, event.run, filter),
  isInvalidatedBy: isHistoryDeleted,
} satisfies Partial<ReturnType<typeof definePagedResource<RunList, RunFilter>>>;

export const runHistoryResource = definePagedResource<RunList, RunFilter>({
  ...historyDefinition,
  name: 'runHistory',
  cacheSchema: zRunList,
});

/** Not cached, since the number of filters is unbounded. */
export const filteredRunHistoryResource = definePagedResource<RunList, RunFilter>({
  ...historyDefinition,
  name: 'filteredRunHistory',
});

/** Starts with a script's newest RECENT_RUN_COUNT runs and grows with each new one. */
export const recentRunsResource = defineResource<RunList, { machineId: string; scriptId: string }>({
  name: 'recentRuns',
  fetch: async (request, filter) =>
    (await listRuns({ ...request, query: { ...filter, limit: RECENT_RUN_COUNT } })).data,
  applyEvent: historyDefinition.applyEvent,
  isInvalidatedBy: isHistoryDeleted,
});
