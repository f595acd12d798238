import { addMinutes } from 'date-fns/addMinutes';

import type {
  DeleteRunsData,
  GetRunData,
  ListRunsData,
  Run,
  RunList,
  RunScriptData,
  Script,
  StopRunData,
  User,
} from '../../src/api/generated';
import { COMMAND_EXPIRY_MINUTES, isRunActive } from '../../src/app/runs/runState';
import type { addMachineRoutes } from './machineRoutes';
import { paginate } from './paginate';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';
import type { addScriptRoutes } from './scriptRoutes';

interface Areas {
  user: User;
  machines: ReturnType<typeof addMachineRoutes>;
  scripts: ReturnType<typeof addScriptRoutes>;
}

export function addRunRoutes(core: RelayCore, { user, machines, scripts }: Areas) {
  const runs = new Map<string, Run>();

  function get(id: string): Run {
    const run = runs.get(id);
    if (!run) throw new RelayProblem(404, 'not_found');
    return run;
  }

  /** Newest first. */
  const list = () => [...runs.values()].reverse();

  function save(run: Run): Run {
    runs.set(run.id, run);
    if (run.scriptId) scripts.store(run.scriptId, { lastRun: { ...run, output: '' } });
    core.emit({ run });
    return run;
  }

  /** Adds a scheduled run that has just succeeded. Add runs oldest first. */
  function add(script: Script, values: Partial<Run> = {}): Run {
    const now = core.now().toISOString();
    return save({
      id: core.createId(),
      version: 1,
      machineId: script.machineId,
      scriptId: script.id,
      scriptName: script.name,
      source: 'schedule',
      trigger: null,
      requestedBy: null,
      requestedByName: null,
      state: 'succeeded',
      endReason: 'exited',
      stopRequested: false,
      exitCode: 0,
      output: '',
      outputTruncated: false,
      outputHidden: false,
      scheduledFor: null,
      missedCount: 0,
      createdAt: now,
      expiresAt: null,
      sentAt: null,
      startedAt: now,
      finishedAt: now,
      ...values,
    });
  }

  /** Adds a run that the user has just requested. */
  function queue(script: Script, values: Partial<Run> = {}): Run {
    return add(script, {
      source: 'phone',
      requestedBy: user.id,
      requestedByName: user.displayName,
      state: 'queued',
      endReason: null,
      exitCode: null,
      expiresAt: addMinutes(core.now(), COMMAND_EXPIRY_MINUTES).toISOString(),
      startedAt: null,
      finishedAt: null,
      ...values,
    });
  }

  const update = (id: string, values: Partial<Run>) =>
    save({ ...get(id), ...values, version: get(id).version + 1 });

  const end = (id: string, values: Partial<Run>) =>
    update(id, { finishedAt: core.now().toISOString(), ...values });

  core.onClockAdvance(() => {
    for (const { id, state, expiresAt } of list()) {
      const isOverdue =
        state === 'queued' && expiresAt !== null && new Date(expiresAt) <= core.now();
      if (isOverdue) end(id, { state: 'expired', endReason: 'not_delivered' });
    }
  });

  core.route<RunScriptData, Run>('POST /scripts/{id}/run', ({ path }) => {
    const script = scripts.get(path.id);
    if (!machines.get(script.machineId).permissions.canRun)
      throw new RelayProblem(403, 'forbidden');
    const run = queue(script);
    core.sendToAgent(script.machineId, { command: { id: run.id, run: { scriptKey: script.id } } });
    return run;
  });
  core.route<GetRunData, Run>('GET /runs/{id}', ({ path }) => get(path.id));
  core.route<StopRunData, Run>('POST /runs/{id}/stop', ({ path: { id } }) => {
    const { state, machineId } = get(id);
    if (state === 'queued') return end(id, { state: 'failed', endReason: 'cancelled' });
    core.sendToAgent(machineId, { stop: { id } });
    return update(id, { stopRequested: true });
  });
  core.route<ListRunsData, RunList>('GET /runs', ({ query: { cursor, limit, ...filter } }) => {
    const matches = list().filter((run) =>
      Object.entries(filter).every(([field, value]) => run[field as keyof Run] === value),
    );
    return paginate(matches, { cursor, limit });
  });
  core.route<DeleteRunsData, void>('DELETE /machines/{id}/runs', ({ path }) => {
    for (const run of list()) {
      if (run.machineId === path.id && !isRunActive(run)) runs.delete(run.id);
    }
    core.emit({ runsDeleted: { machineId: path.id } });
  });

  return { find: (id: string) => runs.get(id), list, add, queue, update };
}
