import { addDays } from 'date-fns/addDays';

import type {
  GetScriptData,
  ListScriptsData,
  PreviewScheduleData,
  SchedulePreview,
  Script,
  ScriptList,
  UpdateScriptData,
} from '../../src/api/generated';
import { zScriptSettings } from '../../src/api/generated/zod.gen';
import { buildScript } from '../agent/profile';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

export function addScriptRoutes(core: RelayCore) {
  const scripts = new Map<string, Script>();
  /** The answer to every preview request. Only the real server calculates occurrences. */
  const preview: SchedulePreview = {
    runs: [1, 2, 3].map((dayCount) => addDays(core.now(), dayCount).toISOString()),
  };

  function get(id: string): Script {
    const script = scripts.get(id);
    if (!script) throw new RelayProblem(404, 'not_found');
    return script;
  }

  /** Adds a manual shell script. */
  function add(machineId: string, values: Partial<Script> = {}): Script {
    const { name, kind, exampleId, settings } = buildScript({ name: 'Back up projects' });
    const script: Script = {
      id: core.createId(),
      machineId,
      name,
      kind,
      exampleId,
      ...settings,
      revision: 1,
      appliedRevision: 1,
      nextRunAt: null,
      lastRun: null,
      ...values,
    };
    scripts.set(script.id, script);
    core.emit({ scriptsChanged: { machineId } });
    return script;
  }

  /** Changes a script without an event, as when the phone has missed it. */
  const store = (id: string, values: Partial<Script>): Script => Object.assign(get(id), values);

  function update(id: string, values: Partial<Script>): Script {
    const script = store(id, values);
    core.emit({ script });
    return script;
  }

  function remove(id: string): void {
    const { machineId } = get(id);
    scripts.delete(id);
    core.emit({ scriptsChanged: { machineId } });
  }

  core.route<ListScriptsData, ScriptList>('GET /machines/{id}/scripts', ({ path }) => ({
    items: [...scripts.values()].filter(({ machineId }) => machineId === path.id),
    nextCursor: null,
  }));
  core.route<GetScriptData, Script>('GET /scripts/{id}', ({ path }) => get(path.id));
  core.route<UpdateScriptData, Script>('PATCH /scripts/{id}', ({ path, body }) => {
    if (body.revision !== get(path.id).revision) throw new RelayProblem(409, 'revision_conflict');
    const script = update(path.id, { ...body, revision: get(path.id).revision + 1 });
    const { id: key, revision } = script;
    const items = [{ key, revision, settings: zScriptSettings.parse(script) }];
    core.sendToAgent(script.machineId, { scriptSettings: { items } });
    return script;
  });
  core.route<PreviewScheduleData, SchedulePreview>('POST /schedules/preview', () => preview);

  return { find: (id: string) => scripts.get(id), get, add, store, update, remove, preview };
}
