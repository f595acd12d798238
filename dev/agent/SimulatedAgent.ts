import type {
  AgentMessage,
  AlertType,
  Command,
  CommandFailure,
  Example,
  MachineInfo,
  Panel,
  RunReport,
  ScriptSettingsUpdate,
  ServerMessage,
} from '../../src/api/generated';
import type { Clock } from './Clock';
import { buildScript, type MachineProfile } from './profile';
import { buildSnapshot } from './readings';
import { simulateRun } from './simulateRun';
import { simulateTest } from './simulateTest';
import type { Task } from './task';

const WATCHED_INTERVAL_MS = 1000;
const UNWATCHED_INTERVAL_MS = 30_000;

interface AgentServices {
  clock: Clock;
  examples: Example[];
  createId(): string;
  uploadPhoto(commandId: string): Promise<void>;
}

/** A simulated Mac that speaks the agent protocol over any transport. */
export class SimulatedAgent {
  readonly openedPanels: Panel[] = [];

  private send?: (message: AgentMessage) => void;
  private cancelSnapshots?: () => void;
  private readonly claimedCommands = new Map<string, Command>();
  private readonly tasks = new Map<string, Task>();
  private readonly unacknowledgedReports = new Map<string, AgentMessage>();

  constructor(
    readonly profile: MachineProfile,
    private readonly services: AgentServices,
  ) {
    profile.info.exampleIds = services.examples.map((example) => example.id);
  }

  get unacknowledgedCount(): number {
    return this.unacknowledgedReports.size;
  }

  connect(send: (message: AgentMessage) => void): void {
    this.send = send;
    const openIds = [...this.tasks.keys(), ...this.unacknowledgedReports.keys()];
    send({ hello: { info: this.profile.info, scripts: this.listScripts(), openIds } });
    this.setWatched(false);
    this.unacknowledgedReports.forEach((message) => send(message));
  }

  /** Running work continues, and its results are sent on the next connection. */
  disconnect(): void {
    this.cancelSnapshots?.();
    this.claimedCommands.clear();
    this.send = undefined;
  }

  shutDown(): void {
    this.disconnect();
    this.tasks.forEach((task) => task.stop());
  }

  receive(message: ServerMessage): void {
    if (message.watched !== undefined) this.setWatched(message.watched);
    if (message.scriptSettings) this.applySettings(message.scriptSettings.items);
    if (message.command) this.claimCommand(message.command);
    if (message.claimAnswer) this.resolveClaim(message.claimAnswer.id, message.claimAnswer.granted);
    if (message.stop) this.tasks.get(message.stop.id)?.stop();
    if (message.ack) this.unacknowledgedReports.delete(message.ack.id);
    if (message.openPanel) this.openedPanels.push(message.openPanel);
  }

  updateInfo(changes: Partial<MachineInfo>): void {
    Object.assign(this.profile.info, changes);
    this.send?.({ info: this.profile.info });
  }

  updateReadings(changes: Partial<MachineProfile['readings']>): void {
    Object.assign(this.profile.readings, changes);
    this.sendSnapshot();
  }

  changeWanIp(wanIp: string): void {
    const { addresses } = this.profile.info;
    this.updateInfo({ addresses: { ...addresses, wanIp } });
    this.raiseAlert('ip_changed', `The public IP changed from ${addresses.wanIp} to ${wanIp}.`);
  }

  raiseAlert(type: AlertType, detail: string, at = this.services.clock.now()): void {
    const id = this.services.createId();
    this.sendUntilAcknowledged(id, { alert: { id, type, detail, at: at.toISOString() } });
  }

  reportRun(run: RunReport): void {
    if (run.state === 'running') this.send?.({ run });
    else this.sendUntilAcknowledged(run.id, { run });
  }

  private setWatched(watched: boolean): void {
    this.cancelSnapshots?.();
    const intervalMs = watched ? WATCHED_INTERVAL_MS : UNWATCHED_INTERVAL_MS;
    this.cancelSnapshots = this.services.clock.setInterval(() => this.sendSnapshot(), intervalMs);
    this.sendSnapshot();
  }

  private sendSnapshot(): void {
    this.send?.({ snapshot: buildSnapshot(this.profile, this.services.clock.now()) });
  }

  private listScripts() {
    const items = this.profile.scripts.map(
      ({ key, name, kind, exampleId, appliedRevision, settings }) => ({
        key,
        name,
        kind,
        exampleId,
        appliedRevision,
        settings,
      }),
    );
    return { items };
  }

  private applySettings(updates: ScriptSettingsUpdate[]): void {
    for (const { key, revision, settings } of updates) {
      const script = this.profile.scripts.find((candidate) => candidate.key === key);
      if (script) Object.assign(script, { settings, appliedRevision: revision });
    }
    this.send?.({ scripts: this.listScripts() });
  }

  private claimCommand(command: Command): void {
    if (this.tasks.has(command.id) || this.unacknowledgedReports.has(command.id)) return;
    this.claimedCommands.set(command.id, command);
    this.send?.({ claim: { id: command.id } });
  }

  private resolveClaim(id: string, granted: boolean): void {
    const command = this.claimedCommands.get(id);
    this.claimedCommands.delete(id);
    if (command && granted) this.startCommand(command);
  }

  private startCommand({ id, run, test, photo, install }: Command): void {
    const { clock } = this.services;
    const script = this.profile.scripts.find(({ key }) => key === run?.scriptKey);
    if (script) {
      this.tasks.set(
        id,
        simulateRun(clock, id, script, (report) => this.reportRun(report)),
      );
    }
    if (test) {
      const task = simulateTest(clock, test, (measurements) => {
        if (!measurements.endedBy) this.send?.({ testProgress: { id, measurements } });
        else this.sendUntilAcknowledged(id, { result: { id, failure: null, measurements } });
      });
      this.tasks.set(id, task);
    }
    if (photo) {
      this.services.uploadPhoto(id).then(
        () => this.finishCommand(id, null),
        () => this.finishCommand(id, 'error'),
      );
    }
    if (install) this.finishCommand(id, this.installExample(install.exampleId));
  }

  private installExample(exampleId: string): CommandFailure | null {
    const example = this.services.examples.find(({ id }) => id === exampleId);
    if (!example) return 'agent_too_old';
    this.profile.scripts.push(buildScript({ name: example.name, kind: example.kind, exampleId }));
    this.send?.({ scripts: this.listScripts() });
    return null;
  }

  private finishCommand(id: string, failure: CommandFailure | null): void {
    this.sendUntilAcknowledged(id, { result: { id, failure } });
  }

  private sendUntilAcknowledged(id: string, message: AgentMessage): void {
    this.tasks.delete(id);
    this.unacknowledgedReports.set(id, message);
    this.send?.(message);
  }
}
