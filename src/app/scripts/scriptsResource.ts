import { z } from 'zod';

import { listScripts, type Script } from '../../api/generated';
import { zScript } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';
import { applyScriptEvent } from './applyScriptEvent';

export const scriptsResource = defineResource<Script[], { machineId: string }>({
  name: 'scripts',
  cacheSchema: z.array(zScript),
  // No event announces that `nextRunAt` has passed.
  refetchIntervalMs: 60_000,
  fetch: async (request, { machineId }) =>
    (await listScripts({ ...request, path: { id: machineId } })).data.items,
  applyEvent(scripts, event) {
    if (!event.script && !event.run && !event.runsDeleted) return scripts;
    const updatedScripts = scripts.map((script) => applyScriptEvent(script, event));
    return updatedScripts.some((script, index) => script !== scripts[index])
      ? updatedScripts
      : scripts;
  },
  isInvalidatedBy: (event, { machineId }) => event.scriptsChanged?.machineId === machineId,
});
