import type { PhoneEvent, Run, Script } from '../../api/generated';
import { selectNewer } from '../resources/items';
import { isCreatedBefore, isRunActive } from '../runs/runState';

/** The server's rule for `lastRun`: the active run if there is one, otherwise the newest. */
function selectLastRun(current: Run | null, incoming: Run | null): Run | null {
  if (!current || !incoming) return incoming ?? current;
  if (current.id === incoming.id) return selectNewer(current, incoming);
  if (isRunActive(current) !== isRunActive(incoming))
    return isRunActive(current) ? current : incoming;
  return isCreatedBefore(incoming, current) ? current : incoming;
}

/** The response of a save can arrive after the events that followed it. */
function mergeScript(current: Script, incoming: Script): Script {
  return {
    ...(incoming.revision < current.revision ? current : incoming),
    appliedRevision: Math.max(current.appliedRevision, incoming.appliedRevision),
    lastRun: selectLastRun(current.lastRun, incoming.lastRun),
  };
}

/** Returns `script` itself when the event does not change it. */
export function applyScriptEvent(script: Script, event: PhoneEvent): Script {
  if (event.script?.id === script.id) return mergeScript(script, event.script);
  if (event.run?.scriptId === script.id) {
    const lastRun = selectLastRun(script.lastRun, { ...event.run, output: '' });
    return lastRun === script.lastRun ? script : { ...script, lastRun };
  }
  const isHistoryDeleted = event.runsDeleted?.machineId === script.machineId;
  if (isHistoryDeleted && script.lastRun && !isRunActive(script.lastRun))
    return { ...script, lastRun: null };
  return script;
}
