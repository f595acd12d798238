import type { AgentScript, MachineInfo, ScriptSettings, Snapshot } from '../../src/api/generated';

/** A script of a simulated Mac, with the result that every run of it has. */
export interface SimulatedScript extends AgentScript {
  outputLines: string[];
  exitCode: number;
  durationMs: number;
}

/** Everything that distinguishes one simulated Mac from another. */
export interface MachineProfile {
  info: MachineInfo;
  /** Typical values; load and traffic vary around them. */
  readings: Omit<Snapshot, 'machineId' | 'at' | 'cpuHistory' | 'corePcts'>;
  scripts: SimulatedScript[];
}

type ScriptOptions = Partial<Omit<SimulatedScript, 'settings'>> & {
  name: string;
  settings?: Partial<ScriptSettings>;
};

export function buildScript({ settings, ...options }: ScriptOptions): SimulatedScript {
  return {
    key: options.name.toLowerCase().replace(/\W+/g, '-'),
    kind: 'shell',
    exampleId: null,
    appliedRevision: 0,
    outputLines: [],
    exitCode: 0,
    durationMs: 600,
    ...options,
    settings: {
      enabled: true,
      trigger: 'manual',
      timeOfDay: null,
      weekdays: null,
      threshold: null,
      missedRunPolicy: 'catch_up',
      timeLimitSec: 3600,
      confirmBeforeRun: false,
      ...settings,
    },
  };
}
