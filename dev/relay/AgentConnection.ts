import type {
  AgentMessage,
  AgentScript,
  CommandResult,
  MachineInfo,
  RunReport,
  ServerMessage,
} from '../../src/api/generated';
import type { SimulatedAgent } from '../agent/SimulatedAgent';
import type { RelayAreas } from './createRelay';
import type { RelayCore } from './RelayCore';

/** The relay's end of one agent's socket. It stores each report, which raises the phone's event. */
export class AgentConnection {
  /** By the agent's script key. The relay's routes address a script by its id. */
  private readonly scriptIds = new Map<string, string>();

  constructor(
    private readonly core: RelayCore,
    private readonly areas: RelayAreas,
    private readonly machineId: string,
    private readonly agent: SimulatedAgent,
  ) {}

  open(): void {
    // A message reaches the agent after the route that sent it has built its response.
    this.core.agentSockets.set(this.machineId, (message) => {
      void Promise.resolve().then(() => this.agent.receive(this.replaceScriptIds(message)));
    });
    this.agent.connect((message) => this.handleMessage(message));
  }

  close(): void {
    this.core.agentSockets.delete(this.machineId);
    this.agent.disconnect();
    this.areas.machines.update(this.machineId, { online: false });
  }

  private handleMessage(message: AgentMessage): void {
    const { hello, snapshot, claim, run, testProgress, result, alert } = message;
    const { info, scripts } = hello ?? message;
    const { readings, tests, alerts } = this.areas;
    const { machineId } = this;

    if (info) this.storeInfo(info);
    scripts?.items.forEach((script) => this.storeScript(script));
    if (snapshot) readings.publish(machineId, { ...snapshot, machineId });
    if (claim) this.agent.receive({ claimAnswer: { id: claim.id, granted: true } });
    if (run) this.storeRun(run);
    if (testProgress) {
      tests.update(tests.find(testProgress.id), { ...testProgress.measurements, state: 'running' });
    }
    if (result) this.storeResult(result);
    if (alert) alerts.raise(machineId, { id: alert.id, type: alert.type, body: alert.detail });

    const finalReport = result ?? alert ?? (run?.state === 'running' ? undefined : run);
    if (finalReport) this.agent.receive({ ack: { id: finalReport.id } });
  }

  private storeInfo({ addresses, ...info }: MachineInfo): void {
    this.areas.machines.update(this.machineId, { ...info, ...addresses });
  }

  private storeScript({ key, settings, ...values }: AgentScript): void {
    const { scripts } = this.areas;
    const id = this.scriptIds.get(key);
    if (id) {
      scripts.update(id, values);
    } else {
      const revision = values.appliedRevision;
      this.scriptIds.set(key, scripts.add(this.machineId, { ...values, ...settings, revision }).id);
    }
  }

  private storeRun({ scriptKey, ...report }: RunReport): void {
    const { runs, scripts } = this.areas;
    if (runs.find(report.id)) runs.update(report.id, report);
    else runs.add(scripts.get(this.scriptIds.get(scriptKey) ?? ''), report);
  }

  private storeResult({ id, failure, measurements }: CommandResult): void {
    const { tests, photos, examples } = this.areas;
    const outcome = { state: failure ? 'failed' : 'succeeded', failure } as const;
    const test = tests.find(id);
    const install = examples.findInstall(id);
    if (test) tests.update(test, { ...outcome, ...measurements });
    else if (install) examples.updateInstall(install.exampleId, outcome);
    else photos.update(id, outcome);
  }

  private replaceScriptIds(message: ServerMessage): ServerMessage {
    const { command, scriptSettings } = message;
    const getKey = (scriptId: string) =>
      [...this.scriptIds].find(([, id]) => id === scriptId)?.[0] ?? scriptId;

    if (command?.run) {
      return { command: { id: command.id, run: { scriptKey: getKey(command.run.scriptKey) } } };
    }
    if (scriptSettings) {
      const items = scriptSettings.items.map((item) => ({ ...item, key: getKey(item.key) }));
      return { scriptSettings: { items } };
    }
    return message;
  }
}
