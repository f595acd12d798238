import { deleteRuns, runScript, stopRun, type Run } from '../../api/generated';
import type { Session } from '../session';
import { runResource } from './runResources';

export async function startRun(session: Session, scriptId: string): Promise<Run> {
  const { data: run } = await session.sendOnce(`run:${scriptId}`, (headers) =>
    runScript({ client: session.client, headers, path: { id: scriptId } }),
  );
  session.publish({ run });
  return run;
}

export async function requestRunStop(session: Session, runId: string): Promise<void> {
  const { data: run } = await stopRun({ client: session.client, path: { id: runId } });
  session.publish({ run });
}

export async function deleteRunHistory(session: Session, machineId: string): Promise<void> {
  await deleteRuns({ client: session.client, path: { id: machineId } });
  session.publish({ runsDeleted: { machineId } });
}

/** Lets the run's screen show a run from a list at once, and offline. */
export function preloadRun(session: Session, run: Run): void {
  const resource = session.getResource(runResource, { machineId: run.machineId, runId: run.id });
  if (resource.store.getState().data === undefined) resource.setData(run);
}
