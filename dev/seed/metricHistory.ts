import type { Metric, RunReport } from '../../src/api/generated';
import type { MachineProfile } from '../agent/profile';
import { buildSnapshot, getVariation } from '../agent/readings';
import type { MetricSample } from '../stack/DevControl';

const RUN_CPU_PCT = 81;

/** Samples are dense near the present, as the chart ranges are. */
const SPANS = [
  { untilAgeMinutes: 60, stepMinutes: 0.5 },
  { untilAgeMinutes: 24 * 60, stepMinutes: 5 },
  { untilAgeMinutes: 30 * 24 * 60, stepMinutes: 30 },
];

/** Returns 30 days of samples that end at `endMs`, with a CPU peak during each run. */
export function buildMetricHistory(
  profile: MachineProfile,
  runs: RunReport[],
  endMs: number,
): MetricSample[] {
  const samples: MetricSample[] = [];
  let ageMinutes = 0;
  for (const { untilAgeMinutes, stepMinutes } of SPANS) {
    for (; ageMinutes < untilAgeMinutes; ageMinutes += stepMinutes) {
      samples.push(buildSample(profile, new Date(endMs - ageMinutes * 60_000)));
    }
  }
  for (const { startedAt } of runs) {
    if (startedAt) samples.push({ at: startedAt, values: { cpu: RUN_CPU_PCT } });
  }
  return samples;
}

function buildSample(profile: MachineProfile, at: Date): MetricSample {
  const snapshot = buildSnapshot(profile, at);
  const { memUsedGb, memTotalGb, storageFreeGb, storageTotalGb, battery } = snapshot;
  const slowVariation = getVariation(at.getTime() / 400);
  const values: Record<Metric, number | null> = {
    cpu: snapshot.cpuPct,
    gpu: snapshot.gpuPct,
    memory: memUsedGb && memTotalGb && (memUsedGb / memTotalGb) * (80 + 20 * slowVariation),
    storage: storageFreeGb && storageTotalGb && 100 - (storageFreeGb / storageTotalGb) * 100,
    disk_read: snapshot.diskReadMBs,
    disk_write: snapshot.diskWriteMBs,
    net_down: snapshot.netDownKbps,
    net_up: snapshot.netUpKbps,
    power: snapshot.powerW,
    battery: battery && getBatteryPct(battery.pct, at),
  };
  return {
    at: at.toISOString(),
    values: Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
  };
}

/** Swings once a day between `currentPct`, reached now, and full. */
function getBatteryPct(currentPct: number, at: Date): number {
  const ageDays = (Date.now() - at.getTime()) / 86_400_000;
  return currentPct + (100 - currentPct) * Math.abs(Math.sin(ageDays * Math.PI));
}
