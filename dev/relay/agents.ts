import type { Machine, PairMachineData } from '../../src/api/generated';
import { buildDesktopProfile } from '../agent/desktopProfile';
import type { MachineProfile } from '../agent/profile';
import { SimulatedAgent } from '../agent/SimulatedAgent';
import { AgentConnection } from './AgentConnection';
import type { RelayAreas } from './createRelay';
import { EXAMPLES } from './exampleRoutes';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

export const PAIRING_CODE = 'K7M2QX9P';

export function addAgents(core: RelayCore, areas: RelayAreas) {
  /** Adds a machine with an agent stand-in behind it. */
  function connect(profile: MachineProfile = buildDesktopProfile()) {
    const machineId = areas.machines.add().id;
    const agent = new SimulatedAgent(profile, {
      clock: core.clock,
      examples: EXAMPLES,
      createId: () => core.createId(),
      // The relay serves no image bytes.
      uploadPhoto: () => Promise.resolve(),
    });
    const connection = new AgentConnection(core, areas, machineId, agent);
    connection.open();
    return { machineId, agent, disconnect: () => connection.close() };
  }

  core.route<PairMachineData, Machine>('POST /pair', ({ body }) => {
    if (body.code !== PAIRING_CODE) throw new RelayProblem(404, 'code_not_found');
    return areas.machines.get(connect().machineId);
  });

  return { connect };
}
