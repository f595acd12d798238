import type { Snapshot } from '../../src/api/generated';
import type { MachineProfile } from './profile';

const CPU_HISTORY_LENGTH = 60;
const CPU_HISTORY_STEP_MS = 5000;
const WAVE_PERIODS_SEC = [7, 23, 61, 190, 2300, 13_751];

/** Returns a factor near 1 that is a smooth, repeatable function of `timeMs`. */
export function getVariation(timeMs: number, phase = 0): number {
  const sum = WAVE_PERIODS_SEC.reduce(
    (total, periodSec) => total + Math.sin(timeMs / 1000 / periodSec + phase * periodSec),
    0,
  );
  return 1 + sum / WAVE_PERIODS_SEC.length;
}

/** Varies a percentage within the distance to its nearer limit, 0 or 100. */
function varyPercent(typicalPct: number, timeMs: number, phase = 0): number {
  const rangePct = Math.min(typicalPct, 100 - typicalPct);
  return Math.round((typicalPct + rangePct * (getVariation(timeMs, phase) - 1)) * 10) / 10;
}

export function buildSnapshot({ info, readings }: MachineProfile, now: Date): Snapshot {
  const nowMs = now.getTime();
  const cpuPct = readings.cpuPct;
  const varyRate = (rate: number | null, phase: number) =>
    rate === null ? null : rate * getVariation(nowMs, phase);
  const buildCpuSamples = (length: number, getSample: (pct: number, index: number) => number) =>
    cpuPct === null ? [] : Array.from({ length }, (_, index) => getSample(cpuPct, index));

  return {
    ...readings,
    machineId: '',
    at: now.toISOString(),
    cpuPct: cpuPct === null ? null : varyPercent(cpuPct, nowMs),
    cpuHistory: buildCpuSamples(CPU_HISTORY_LENGTH, (pct, index) =>
      varyPercent(pct, nowMs - (CPU_HISTORY_LENGTH - 1 - index) * CPU_HISTORY_STEP_MS),
    ),
    corePcts: buildCpuSamples(info.coreCount, (pct, index) => varyPercent(pct, nowMs, index)),
    diskReadMBs: varyRate(readings.diskReadMBs, 1),
    diskWriteMBs: varyRate(readings.diskWriteMBs, 2),
    netDownKbps: varyRate(readings.netDownKbps, 3),
    netUpKbps: varyRate(readings.netUpKbps, 4),
    powerW: varyRate(readings.powerW, 0),
  };
}
