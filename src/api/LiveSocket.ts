import { REQUEST_TIMEOUT_MS } from './createApiClient';
import type { PhoneEvent, PhoneMessage } from './generated';
import { zPhoneEvent } from './generated/zod.gen';
import type { Socket, Transport } from './transport';

export const SESSION_ENDED_CLOSE_CODE = 4401;
/** The server sends `clock` every 25 s. */
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

interface LiveSocketOptions {
  serverAddress: string;
  token: string;
  transport: Transport;
  onEvent(event: PhoneEvent): void;
  /** The server has accepted the token. Events before this moment were lost. */
  onConnect(): void;
  /** An established connection was lost. */
  onDisconnect(): void;
  onSessionEnded(): void;
}

/** Returns undefined for an event that this version of the app cannot read. */
function parseEvent(text: string): PhoneEvent | undefined {
  try {
    return zPhoneEvent.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The connection to `/events`. Between `connect` and `close` it reconnects by itself. */
export class LiveSocket {
  private socket: Socket | undefined;
  private isConnected = false;
  private failureCount = 0;
  private watchedMachineId: string | null = null;
  /** The silence deadline while `socket` is set, otherwise the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LiveSocketOptions) {}

  /** Opens a new connection now, replacing the current one. */
  connect(): void {
    this.close();
    const { serverAddress, token, transport } = this.options;
    const socket = transport.openSocket(`${serverAddress.replace(/^http/, 'ws')}/events`, {
      onOpen: () => this.socket === socket && this.send({ token }),
      onMessage: (text) => this.socket === socket && this.handleMessage(text),
      onClose: (code) => this.socket === socket && this.handleClose(code),
    });
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), REQUEST_TIMEOUT_MS);
  }

  close(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = undefined;
    this.isConnected = false;
    socket?.close();
  }

  watchMachine(machineId: string | null): void {
    if (machineId === this.watchedMachineId) return;
    this.watchedMachineId = machineId;
    if (this.isConnected) this.send({ watch: { machineId } });
  }

  private handleMessage(text: string): void {
    this.setTimer(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
    const event = parseEvent(text);
    if (!event) return;
    this.options.onEvent(event);

    if (event.clock && !this.isConnected) {
      this.isConnected = true;
      this.failureCount = 0;
      if (this.watchedMachineId) this.send({ watch: { machineId: this.watchedMachineId } });
      this.options.onConnect();
    }
  }

  private handleClose(code: number): void {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      this.close();
      this.options.onSessionEnded();
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    const wasConnected = this.isConnected;
    this.close();
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads the phones out after a server restart.
    this.setTimer(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
    if (wasConnected) this.options.onDisconnect();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private send(message: PhoneMessage): void {
    this.socket?.send(JSON.stringify(message));
  }
}
