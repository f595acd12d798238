import type { Deployment } from './Deployment';
import type { Direction } from './FaultProxy';
import type { Replica } from './Replica';

export interface Fault {
  /** Faults with the same target are never combined. */
  target: 'postgres' | 'server' | 'agent' | 'network';
  /** Whether runs may end as `interrupted`. */
  restartsAgent?: true;
  inject(deployment: Deployment): unknown;
  recover(deployment: Deployment): unknown;
}

function definePostgresRestart(mode: 'fast' | 'immediate'): Fault {
  return {
    target: 'postgres',
    inject: ({ postgres }) => postgres.stop(mode),
    recover: ({ postgres }) => postgres.start(),
  };
}

function defineServerKill(selectReplicas: (replicas: Replica[]) => Replica[]): Fault {
  return {
    target: 'server',
    inject: ({ replicas }) =>
      Promise.all(selectReplicas(replicas).map((replica) => replica.stop('SIGKILL'))),
    recover: ({ replicas }) =>
      Promise.all(selectReplicas(replicas).map((replica) => replica.start())),
  };
}

function defineAgentRestart(signal: NodeJS.Signals): Fault {
  return {
    target: 'agent',
    restartsAgent: true,
    inject: ({ agent }) => agent.daemon?.stop(signal),
    recover: (deployment) => deployment.startAgent(),
  };
}

/** The other direction keeps flowing, so one side acts on messages whose answers are lost. */
function defineDataLoss(direction: Direction): Fault {
  return {
    target: 'network',
    inject: ({ proxy }) => proxy.stallStreams(direction),
    recover: ({ proxy }) => {
      proxy.cutConnections();
      proxy.resumeStreams();
    },
  };
}

/** In the order of recovery: a server starts only with PostgreSQL running. */
const FAULTS = {
  restartPostgres: definePostgresRestart('fast'),
  crashPostgres: definePostgresRestart('immediate'),
  killOneServer: defineServerKill((replicas) => replicas.slice(0, 1)),
  killAllServers: defineServerKill((replicas) => replicas),
  killAgent: defineAgentRestart('SIGKILL'),
  terminateAgent: defineAgentRestart('SIGTERM'),
  freezeAgent: {
    target: 'agent',
    inject: ({ agent }) => agent.daemon?.sendSignal('SIGSTOP'),
    recover: ({ agent }) => agent.daemon?.sendSignal('SIGCONT'),
  },
  cutConnections: {
    target: 'network',
    inject: ({ proxy }) => proxy.cutConnections(),
    recover: ({ proxy }) => proxy.cutConnections(),
  },
  stallConnections: {
    target: 'network',
    inject: ({ proxy }) => proxy.stallStreams('toServer', 'toClient'),
    recover: ({ proxy }) => proxy.resumeStreams(),
  },
  dropDataToServer: defineDataLoss('toServer'),
  dropDataToClient: defineDataLoss('toClient'),
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

export const FAULT_NAMES = Object.keys(FAULTS) as FaultName[];

export function getFault(name: FaultName): Fault {
  return FAULTS[name];
}
