import { z } from 'zod';

import {
  installExample,
  listExamples,
  listInstalls,
  type Example,
  type Install,
} from '../../api/generated';
import { zExample } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';
import { upsertItem } from '../resources/items';
import type { Session } from '../session';

export const examplesResource = defineResource<Example[], object>({
  name: 'examples',
  cacheSchema: z.array(zExample),
  fetch: async (request) => (await listExamples(request)).data.items,
});

/** The first install of an example in the list is its newest. */
export const installsResource = defineResource<Install[], { machineId: string }>({
  name: 'installs',
  fetch: async (request, { machineId }) =>
    (await listInstalls({ ...request, path: { id: machineId } })).data.items,
  applyEvent: (installs, { install }, { machineId }) =>
    install?.machineId === machineId ? upsertItem(installs, install, 'start') : installs,
});

export async function requestInstall(
  session: Session,
  machineId: string,
  exampleId: string,
): Promise<void> {
  const { data: install } = await session.sendOnce(`install:${machineId}:${exampleId}`, (headers) =>
    installExample({
      client: session.client,
      headers,
      path: { id: machineId },
      body: { exampleId },
    }),
  );
  session.publish({ install });
}
