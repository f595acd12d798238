import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type {
  FieldError,
  PhoneEvent,
  PhoneMessage,
  ProblemCode,
  ServerMessage,
} from '../../src/api/generated';
import type { SocketHandlers, Transport } from '../../src/api/transport';
import { AdjustableClock } from './AdjustableClock';
import { RelayProblem } from './RelayProblem';

export const SESSION_TOKEN = 'relay-session-token';

/** A method and an OpenAPI path, such as `POST /scripts/{id}/run`. */
type RouteName<Url extends string = string> =
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${Url}`;

/** The shape of the generated `…Data` types. */
interface Operation {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

/** Query values are strings, whatever their declared type. */
export interface RelayRequest<Data extends Operation = Operation> {
  path: Data['path'];
  query: NonNullable<Data['query']>;
  body: Data['body'];
  headers: Record<string, unknown>;
}

function matchPath(template: string, pathname: string): Record<string, string> | undefined {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match ? { ...match.groups } : undefined;
}

/** The in-memory relay's transport, routing, clock and fault injection. */
export class RelayCore {
  readonly clock = new AdjustableClock();
  /** The connected agents, by machine id. */
  readonly agentSockets = new Map<string, (message: ServerMessage) => void>();
  watchedMachineId: string | null = null;

  private readonly handlers = new Map<RouteName, (request: RelayRequest) => unknown>();
  private readonly failures = new Map<RouteName, RelayProblem>();
  private readonly holds = new Map<RouteName, Promise<void>>();
  private readonly requests: { route: RouteName; request: RelayRequest }[] = [];
  private readonly sockets = new Set<SocketHandlers>();
  private readonly clockListeners: (() => void)[] = [];
  private idCount = 0;
  private isReachable = true;

  private readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { route, request } = this.matchRequest(config);
    this.requests.push({ route, request });
    const { status, body } = await this.createResponse(route, request);
    const data = JSON.stringify(body);
    // The response is already serialized, so a held one is stale when it is released.
    await this.holds.get(route);
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };

  readonly transport: Transport = {
    adapter: this.adapter,
    openSocket: (_url, handlers) => {
      void Promise.resolve().then(() =>
        this.isReachable ? handlers.onOpen() : handlers.onClose(1006),
      );
      return {
        send: (text) => this.handleMessage(handlers, JSON.parse(text) as PhoneMessage),
        close: () => void this.sockets.delete(handlers),
      };
    },
  };

  get socketCount(): number {
    return this.sockets.size;
  }

  route<Data extends Operation, Result>(
    name: RouteName<Data['url']>,
    handle: (request: RelayRequest<Data>) => Result | Promise<Result>,
  ): void {
    this.handlers.set(name, handle as (request: RelayRequest) => unknown);
  }

  emit(event: PhoneEvent): void {
    for (const socket of this.sockets) socket.onMessage(JSON.stringify(event));
  }

  /** Does nothing for a machine without a connected agent. */
  sendToAgent(machineId: string, message: ServerMessage): void {
    this.agentSockets.get(machineId)?.(message);
  }

  createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  now(): Date {
    return this.clock.now();
  }

  advanceClock(durationMs: number): void {
    this.clock.advance(durationMs);
    this.emit({ clock: { now: this.now().toISOString() } });
    this.clockListeners.forEach((listener) => listener());
  }

  onClockAdvance(listener: () => void): void {
    this.clockListeners.push(listener);
  }

  /** Answers `route` with this problem until `restore`. */
  fail(route: RouteName, status: number, code: ProblemCode, fieldErrors?: FieldError[]): void {
    this.failures.set(route, new RelayProblem(status, code, fieldErrors));
  }

  restore(route: RouteName): void {
    this.failures.delete(route);
  }

  /** Handles requests to `route` but delays their responses until the result is called. */
  hold(route: RouteName): () => void {
    let release = () => {};
    this.holds.set(route, new Promise((resolve) => (release = resolve)));
    return () => {
      this.holds.delete(route);
      release();
    };
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.closeSockets(1006);
  }

  closeSockets(code: number): void {
    const sockets = [...this.sockets];
    this.sockets.clear();
    sockets.forEach((socket) => socket.onClose(code));
  }

  getRequests(route: RouteName): RelayRequest[] {
    return this.requests.filter((entry) => entry.route === route).map((entry) => entry.request);
  }

  private handleMessage(socket: SocketHandlers, { token, watch }: PhoneMessage): void {
    if (watch) this.watchMachine(watch.machineId);
    if (token === SESSION_TOKEN) {
      this.watchMachine(null);
      this.sockets.add(socket);
      socket.onMessage(JSON.stringify({ clock: { now: this.now().toISOString() } }));
    }
  }

  private watchMachine(machineId: string | null): void {
    if (this.watchedMachineId) this.sendToAgent(this.watchedMachineId, { watched: false });
    this.watchedMachineId = machineId;
    if (machineId) this.sendToAgent(machineId, { watched: true });
  }

  private matchRequest(config: InternalAxiosRequestConfig) {
    const url = new URL(config.url ?? '');
    const target: RouteName = `${config.method?.toUpperCase() as 'GET'} ${url.pathname}`;
    const route = [...this.handlers.keys()].find((name) => matchPath(name, target)) ?? target;
    const request: RelayRequest = {
      path: matchPath(route, target),
      query: Object.fromEntries(url.searchParams),
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers.toJSON(),
    };
    return { route, request };
  }

  private async createResponse(route: RouteName, request: RelayRequest) {
    try {
      const failure = this.failures.get(route);
      const handle = this.handlers.get(route);
      if (failure || !handle) throw failure ?? new RelayProblem(404, 'not_found');
      const body = await handle(request);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (error instanceof RelayProblem) return { status: error.body.status, body: error.body };
      throw error;
    }
  }
}
