import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { WebSocket } from 'ws';

import {
  createPairing,
  listExamples,
  pairMachine,
  uploadPhoto,
  type Example,
  type PairingTicket,
} from '../../src/api/generated';
import type { Client } from '../../src/api/generated/client';
import { zServerMessage } from '../../src/api/generated/zod.gen';
import { createApiClient } from '../stack/apiClient';
import { systemClock } from './Clock';
import type { MachineProfile } from './profile';
import { SimulatedAgent } from './SimulatedAgent';

/** A simulated agent on the real server's HTTP routes and agent socket. Runs in Node. */
export class SimulatedMac {
  readonly agent: SimulatedAgent;
  machineId = '';
  private socket?: WebSocket;

  private constructor(
    private readonly serverUrl: string,
    readonly ticket: PairingTicket,
    profile: MachineProfile,
    examples: Example[],
  ) {
    this.agent = new SimulatedAgent(profile, {
      clock: systemClock,
      examples,
      createId: randomUUID,
      uploadPhoto: (id) => this.uploadSamplePhoto(id),
    });
  }

  /** Returns a Mac that shows the pairing code `ticket.code`. */
  static async requestPairing(
    serverUrl: string,
    profile: MachineProfile,
    examples: Example[] = [],
  ) {
    const client = createApiClient(serverUrl);
    const { data: ticket } = await createPairing({ client, body: profile.info });
    return new SimulatedMac(serverUrl, ticket, profile, examples);
  }

  /** Returns a connected Mac that belongs to the user of `ownerClient`. */
  static async pair(serverUrl: string, ownerClient: Client, profile: MachineProfile) {
    const { data: examples } = await listExamples({ client: ownerClient });
    const mac = await SimulatedMac.requestPairing(serverUrl, profile, examples.items);
    await pairMachine({ client: ownerClient, body: { code: mac.ticket.code } });
    await mac.connect();
    return mac;
  }

  /** Resolves once the server has stored the machine's scripts. */
  async connect(): Promise<void> {
    const socket = new WebSocket(`${this.serverUrl.replace(/^http/, 'ws')}/agent/socket`, {
      headers: { Authorization: `Bearer ${this.ticket.token}` },
    });
    this.socket = socket;
    socket.on('message', (data) => {
      const message = zServerMessage.parse(JSON.parse(data.toString()));
      if (message.welcome) this.machineId = message.welcome.machineId;
      this.agent.receive(message);
    });
    socket.on('close', () => this.agent.disconnect());
    await once(socket, 'open');
    this.agent.connect((message) => socket.send(JSON.stringify(message)));
    await once(socket, 'message');
  }

  async disconnect(): Promise<void> {
    const { socket } = this;
    if (!socket || socket.readyState === WebSocket.CLOSED) return;
    socket.close();
    await once(socket, 'close');
  }

  async shutDown(): Promise<void> {
    this.agent.shutDown();
    await this.disconnect();
  }

  private async uploadSamplePhoto(id: string): Promise<void> {
    const jpeg = await readFile(path.join(__dirname, 'photo.jpg'));
    await uploadPhoto({
      client: createApiClient(this.serverUrl, this.ticket.token),
      path: { id },
      body: { image: new Blob([jpeg], { type: 'image/jpeg' }) },
    });
  }
}
