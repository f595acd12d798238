import type { TestCommand, TestMeasurements, TestPhase, TestType } from '../../src/api/generated';
import type { Clock } from './Clock';
import { startTask, type Task } from './task';

const DEFAULT_DURATION_SEC = 3;

/** The phases of each test in order, with the values that each phase measures. */
const PHASES: Record<TestType, [TestPhase, Partial<TestMeasurements>][]> = {
  speed: [
    ['ping', { pingMs: 14.2 }],
    ['download', { downMbps: 482.6 }],
    ['upload', { upMbps: 47.3 }],
  ],
  ssd: [
    ['write', { writeMBs: 2870 }],
    ['read', { readMBs: 3140 }],
  ],
  stress: [['load', { peakTempLevel: 'hot' }]],
};

export function simulateTest(
  clock: Clock,
  command: TestCommand,
  onMeasurements: (measurements: TestMeasurements) => void,
): Task {
  const durationSec = command.durationSec ?? DEFAULT_DURATION_SEC;

  function buildMeasurements(fraction: number): TestMeasurements {
    const phases = PHASES[command.type];
    return phases
      .slice(0, Math.floor(fraction * phases.length) + 1)
      .reduce<TestMeasurements>(
        (measurements, [phase, values]) => ({ ...measurements, ...values, phase }),
        {
          downMbps: null,
          upMbps: null,
          pingMs: null,
          readMBs: null,
          writeMBs: null,
          peakTempLevel: null,
          durationSec: Math.floor(fraction * durationSec),
          phase: null,
          progressPct: Math.round(fraction * 100),
          endedBy: null,
        },
      );
  }

  return startTask(clock, {
    durationMs: durationSec * 1000,
    stepMs: 250,
    onProgress: (fraction) => onMeasurements(buildMeasurements(fraction)),
    onEnd: ({ fraction, stopped }) =>
      onMeasurements({
        ...buildMeasurements(fraction),
        phase: null,
        endedBy: stopped ? 'stopped' : 'completed',
      }),
  });
}
