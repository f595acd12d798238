import {
  addFavorite,
  deleteMachine,
  listMachines,
  listScripts,
  signIn,
  signUp,
} from '../../src/api/generated';
import type { Client } from '../../src/api/generated/client';
import { buildDesktopProfile } from '../agent/desktopProfile';
import { buildLaptopProfile } from '../agent/laptopProfile';
import type { MachineProfile } from '../agent/profile';
import { SimulatedMac } from '../agent/SimulatedMac';
import { createApiClient } from '../stack/apiClient';
import type { DevServer } from '../stack/DevServer';
import { waitUntil } from '../stack/waitUntil';
import { buildMetricHistory } from './metricHistory';
import { buildRunHistory } from './runHistory';

export const SAMPLE_LOGIN = { email: 'demo@example.com', password: 'hostdeck-demo' };

/** Marks the simulated Macs, so that a later start replaces them and keeps real computers. */
const SIMULATED_AGENT_VERSION = 'simulated';
const OFFLINE_AGE_SEC = 2 * 3600;

/** Gives the sample login a desktop, a laptop and an offline Mac with scripts and history. */
export async function seedSampleAccount(server: DevServer) {
  const client = await signInOrSignUp(server.url);
  const { data: machines } = await listMachines({ client });
  for (const { id, agentVersion } of machines.items) {
    if (agentVersion === SIMULATED_AGENT_VERSION) await deleteMachine({ client, path: { id } });
  }

  await server.control.advanceClock(-OFFLINE_AGE_SEC);
  const offline = await seedMac(server, client, buildOfflineProfile(), OFFLINE_AGE_SEC);
  await offline.disconnect();
  await server.control.advanceClock(OFFLINE_AGE_SEC);

  const desktopProfile = buildDesktopProfile();
  desktopProfile.info.addresses.wanIp = '203.0.113.181';
  const desktop = await seedMac(server, client, desktopProfile, 0);
  const laptop = await seedMac(server, client, buildLaptopProfile(), 0);
  desktop.agent.changeWanIp('203.0.113.24');
  laptop.agent.raiseAlert('low_battery', 'The battery is at 14% and is not charging.');
  await seedFavorites(client, desktop.machineId);
  return { client, macs: { desktop, laptop, offline } };
}

async function signInOrSignUp(serverUrl: string): Promise<Client> {
  const client = createApiClient(serverUrl);
  const { data: session } = await signIn({ client, body: SAMPLE_LOGIN }).catch(() =>
    signUp({ client, body: { ...SAMPLE_LOGIN, displayName: 'Alex Morgan' } }),
  );
  return createApiClient(serverUrl, session.token);
}

function buildOfflineProfile(): MachineProfile {
  const { info, readings, scripts } = buildDesktopProfile();
  return {
    info: {
      ...info,
      name: 'Family room',
      chip: 'intel',
      coreCount: 6,
      osName: 'macOS 15.7',
      addresses: {
        ...info.addresses,
        wanIp: '192.0.2.61',
        lanIp: '192.168.0.8',
        localName: 'Family-room.local',
      },
      vncAvailable: false,
    },
    readings: { ...readings, cpuPct: 9, tempLevel: 'fine', tempC: 47, gpuPct: null },
    scripts: scripts.filter(({ kind }) => kind === 'shortcut'),
  };
}

async function seedMac(server: DevServer, client: Client, profile: MachineProfile, ageSec: number) {
  profile.info.agentVersion = SIMULATED_AGENT_VERSION;
  const mac = await SimulatedMac.pair(server.url, client, profile);
  const runs = profile.scripts.flatMap((script) => buildRunHistory(script, profile.info.timeZone));
  runs.forEach((run) => mac.agent.reportRun(run));
  await waitUntil('the sample runs are stored', () => mac.agent.unacknowledgedCount === 0);
  const samples = buildMetricHistory(profile, runs, Date.now() - ageSec * 1000);
  await server.control.backfillMetrics(mac.machineId, samples);
  return mac;
}

async function seedFavorites(client: Client, machineId: string): Promise<void> {
  const { data: scripts } = await listScripts({ client, path: { id: machineId } });
  for (const script of scripts.items.slice(0, 2)) {
    await addFavorite({ client, body: { kind: 'script', machineId, scriptId: script.id } });
  }
  await addFavorite({ client, body: { kind: 'wan_ip', machineId } });
  await addFavorite({ client, body: { kind: 'vnc', machineId } });
}
