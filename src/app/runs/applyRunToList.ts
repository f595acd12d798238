import type { Run, RunList, RunState } from '../../api/generated';
import { replaceItem } from '../resources/items';
import { isCreatedBefore } from './runState';

export interface RunFilter {
  machineId: string;
  scriptId?: string;
  state?: RunState;
}

function matchesFilter(run: Run, { scriptId, state }: RunFilter): boolean {
  return (!scriptId || run.scriptId === scriptId) && (!state || run.state === state);
}

/** Keeps a newest-first list current. Returns `list` itself when `run` changes nothing. */
export function applyRunToList(list: RunList, run: Run | undefined, filter: RunFilter): RunList {
  if (run?.machineId !== filter.machineId) return list;

  if (list.items.some(({ id }) => id === run.id)) {
    const items = replaceItem(list.items, run);
    if (items === list.items) return list;
    return {
      ...list,
      items: matchesFilter(run, filter) ? items : items.filter((item) => item !== run),
    };
  }
  if (!matchesFilter(run, filter)) return list;

  // A run that the agent uploads late belongs among older runs, possibly on a later page.
  const index = list.items.findIndex((item) => !isCreatedBefore(run, item));
  if (index === -1) return list.nextCursor ? list : { ...list, items: [...list.items, run] };
  return { ...list, items: [...list.items.slice(0, index), run, ...list.items.slice(index)] };
}
