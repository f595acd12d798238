import type { AxiosAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** How bytes reach the server. */
export interface Transport {
  /** Absent for axios's own adapter. */
  adapter?: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export const networkTransport: Transport = {
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    socket.onclose = (event) => handlers.onClose(event.code);
    return socket;
  },
};
