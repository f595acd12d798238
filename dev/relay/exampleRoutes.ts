import type {
  Example,
  ExampleList,
  Install,
  InstallExampleData,
  InstallList,
  ListExamplesData,
  ListInstallsData,
} from '../../src/api/generated';
import type { RelayCore } from './RelayCore';

export const EXAMPLES: Example[] = [
  {
    id: 'keep-awake',
    name: 'Keep awake for an hour',
    category: 'power',
    description: 'Stops the Mac from sleeping.',
    kind: 'shell',
    source: 'caffeinate -t 3600\n',
  },
  {
    id: 'pause-music',
    name: 'Pause the music',
    category: 'music',
    description: 'Pauses the Music app.',
    kind: 'applescript',
    source: 'tell application "Music" to pause\n',
  },
];

export function addExampleRoutes(core: RelayCore) {
  /** By example id. */
  const installs = new Map<string, Install>();

  function save(install: Install): Install {
    installs.set(install.exampleId, install);
    core.emit({ install });
    return install;
  }

  function updateInstall(exampleId: string, values: Partial<Install>): Install {
    const install = installs.get(exampleId);
    if (!install) throw new Error(`No install exists for exampleId ${exampleId}`);
    return save({ ...install, ...values, version: install.version + 1 });
  }

  core.route<ListExamplesData, ExampleList>('GET /examples', () => ({
    items: EXAMPLES,
    nextCursor: null,
  }));
  core.route<ListInstallsData, InstallList>('GET /machines/{id}/installs', () => ({
    items: [...installs.values()],
    nextCursor: null,
  }));
  core.route<InstallExampleData, Install>('POST /machines/{id}/installs', ({ path, body }) => {
    const install = save({
      id: core.createId(),
      version: 1,
      machineId: path.id,
      exampleId: body.exampleId,
      state: 'queued',
      failure: null,
      createdAt: core.now().toISOString(),
    });
    core.sendToAgent(path.id, { command: { id: install.id, install: body } });
    return install;
  });

  const findInstall = (id: string) => [...installs.values()].find((install) => install.id === id);

  return { findInstall, updateInstall };
}
