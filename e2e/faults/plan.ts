import { FAULT_NAMES, getFault, type FaultName } from './faults';
import { SeededRandom } from './SeededRandom';

export const RUNS_PER_ROUND = 20;

/** Past the 10-minute expiry, and past the 1-hour time limit after which a result is `lost`. */
const CLOCK_JUMPS_SECONDS = [11 * 60, 2 * 3600];
/** Exceeds the client's 10 s timeout, and the 30 s after which the agent distrusts a grant. */
const LONG_OUTAGE_MS = 35_000;
const LONG_OUTAGE_FAULTS: FaultName[] = ['freezeAgent', 'stallConnections'];
const LONG_OUTAGE_PERCENTAGE = 15;

export interface PlannedRun {
  /** When set, the run is stopped this long after its acceptance. */
  stopDelayMs?: number;
}

/** A batch of runs and the outage that hits it. */
export interface Round {
  runs: PlannedRun[];
  /** In the order of recovery. */
  faultNames: FaultName[];
  /** The outage begins `triggerDelayMs` after the request for this run is sent. */
  triggerRunIndex: number;
  triggerDelayMs: number;
  outageMs: number;
  /** How far the servers' clocks advance during the outage. */
  clockJumpSeconds: number;
}

/** The first rounds use every fault once and have no long outage, which suits a short test. */
export function buildPlan(seed: number, runCount: number): Round[] {
  const random = new SeededRandom(seed);
  const rounds: Round[] = [];
  while (rounds.length * RUNS_PER_ROUND < runCount) {
    const allowsLongOutage = rounds.length > 0;
    for (const faultName of random.shuffleItems(FAULT_NAMES)) {
      const roundRunCount = Math.min(RUNS_PER_ROUND, runCount - rounds.length * RUNS_PER_ROUND);
      if (roundRunCount <= 0) break;
      rounds.push(buildRound(random, faultName, roundRunCount, allowsLongOutage));
    }
  }
  return rounds;
}

function buildRound(
  random: SeededRandom,
  faultName: FaultName,
  runCount: number,
  allowsLongOutage: boolean,
): Round {
  const compatibleNames = FAULT_NAMES.filter(
    (name) => getFault(name).target !== getFault(faultName).target,
  );
  const secondName = random.drawBoolean(35) ? random.drawItem(compatibleNames) : undefined;
  const isLong =
    allowsLongOutage &&
    !secondName &&
    LONG_OUTAGE_FAULTS.includes(faultName) &&
    random.drawBoolean(LONG_OUTAGE_PERCENTAGE);
  return {
    runs: Array.from({ length: runCount }, () =>
      random.drawBoolean(10) ? { stopDelayMs: random.drawInteger(0, 100) } : {},
    ),
    faultNames: FAULT_NAMES.filter((name) => name === faultName || name === secondName),
    triggerRunIndex: random.drawInteger(0, runCount - 1),
    triggerDelayMs: random.drawInteger(0, 25),
    outageMs: isLong ? LONG_OUTAGE_MS : random.drawInteger(0, 1200),
    clockJumpSeconds: isLong || random.drawBoolean(40) ? random.drawItem(CLOCK_JUMPS_SECONDS) : 0,
  };
}

export function describeRound({ faultNames, outageMs, clockJumpSeconds }: Round): string {
  const clockJump = clockJumpSeconds > 0 ? `, clock +${clockJumpSeconds} s` : '';
  return `${faultNames.join(' + ')} for ${outageMs} ms${clockJump}`;
}
