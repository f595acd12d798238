import type { PhoneEvent } from '../../api/generated';
import type { ResourceDefinition } from './definition';
import { Resource, type ResourceEnvironment } from './Resource';

const getMachineKeyPrefix = (machineId: unknown) => `machine/${String(machineId)}/`;

function getResourceKey(name: string, params: object): string {
  const prefix = 'machineId' in params ? getMachineKeyPrefix(params.machineId) : '';
  return prefix + name + JSON.stringify(params, Object.keys(params).sort());
}

/** All resources of one session. */
export class ResourceRegistry {
  private readonly resources = new Map<string, Resource<unknown, object>>();

  constructor(private readonly environment: ResourceEnvironment) {}

  /** Returns the same object for an equal definition and equal `params`. */
  getResource<Data, Params extends object>(
    definition: ResourceDefinition<Data, Params>,
    params: Params,
  ): Resource<Data, Params> {
    const key = getResourceKey(definition.name, params);
    let resource = this.resources.get(key);
    if (!resource) {
      resource = new Resource<unknown, object>(definition, params, key, this.environment);
      this.resources.set(key, resource);
    }
    // The key contains the definition's name, which determines both type arguments.
    return resource as unknown as Resource<Data, Params>;
  }

  handleEvent(event: PhoneEvent): void {
    for (const resource of this.resources.values()) resource.handleEvent(event);
  }

  refreshRetained(): void {
    for (const resource of this.resources.values()) void resource.refreshIfRetained();
  }

  abortRequests(): void {
    for (const resource of this.resources.values()) resource.abortRequests();
  }

  async refreshMachine(machineId: string): Promise<void> {
    const resources = this.listMachineResources(machineId);
    await Promise.all(resources.map((resource) => resource.refreshIfRetained()));
  }

  /** Deletes the machine's data from memory and from the cache. */
  clearMachine(machineId: string): void {
    for (const resource of this.listMachineResources(machineId)) resource.clear();
    this.environment.cache.remove((key) => key.startsWith(getMachineKeyPrefix(machineId)));
  }

  private listMachineResources(machineId: string) {
    return [...this.resources]
      .filter(([key]) => key.startsWith(getMachineKeyPrefix(machineId)))
      .map(([, resource]) => resource);
  }
}
