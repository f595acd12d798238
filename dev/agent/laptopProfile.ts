import { buildDesktopProfile } from './desktopProfile';
import { buildScript, type MachineProfile } from './profile';

export function buildLaptopProfile(): MachineProfile {
  const desktop = buildDesktopProfile();
  return {
    info: {
      ...desktop.info,
      name: 'Work laptop',
      kind: 'laptop',
      coreCount: 8,
      addresses: {
        wanIp: '198.51.100.7',
        wanIpv6: '2001:db8:85a3:8d3:1319:8a2e:370:7348',
        wanIsPrivate: false,
        lanIp: '10.0.4.112',
        lanPrefixLength: 22,
        localName: 'Work-laptop.local',
      },
      vncAvailable: false,
      helperInstalled: true,
      photosEnabled: false,
    },
    readings: {
      ...desktop.readings,
      cpuPct: 78,
      tempLevel: 'hot',
      tempC: 83,
      powerW: 24.6,
      memUsedGb: 13,
      memTotalGb: 16,
      swapUsedGb: 2.1,
      memPressure: 'warn',
      topApps: [
        { name: 'Google Chrome', memMb: 4210 },
        { name: 'Visual Studio Code', memMb: 2630 },
        { name: 'Slack', memMb: 980 },
        { name: 'Mail', memMb: 340 },
      ],
      topCpuApps: [
        { name: 'node', cpuPct: 48.5 },
        { name: 'Google Chrome', cpuPct: 14.9 },
        { name: 'Visual Studio Code', cpuPct: 6.3 },
        { name: 'Slack', cpuPct: 1.1 },
      ],
      storageFreeGb: 277,
      storageTotalGb: 494,
      volumes: [{ name: 'Macintosh HD', freeGb: 277, totalGb: 494 }],
      netUpKbps: 240,
      netDownKbps: 3100,
      uptimeSec: 31 * 3600,
      battery: {
        pct: 18,
        charging: true,
        externalPower: true,
        drainPctPerHour: 0,
        minutesRemaining: 96,
        cycleCount: 214,
        healthPct: 93,
      },
      usbc: { volts: 19.8, watts: 61.4, maxWatts: 67 },
    },
    scripts: [
      buildScript({
        name: 'Pause syncing',
        settings: { trigger: 'charge_unplugged' },
        outputLines: ['Syncing paused until the charger is back'],
      }),
      buildScript({
        name: 'Log busy processes',
        settings: { trigger: 'cpu_high', threshold: 90 },
        outputLines: ['%CPU COMMAND', '388.0 node', '119.2 Google Chrome'],
      }),
      buildScript({
        name: 'Export timesheet',
        kind: 'automator',
        settings: { trigger: 'time', timeOfDay: '17:00', weekdays: [5], confirmBeforeRun: true },
        durationMs: 8000,
        outputLines: ['Reading calendar', 'Saved Timesheet.pdf'],
      }),
    ],
  };
}
