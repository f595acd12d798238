import type { Battery, MemPressure, TempLevel } from '../../../api/generated';
import { formatDuration } from '../../format';
import type { ColorName } from '../../theme';

interface Level {
  label: string;
  color: ColorName;
}

export const TEMP_LEVEL_ORDER: TempLevel[] = ['fine', 'fair', 'hot', 'critical'];

export const TEMP_LEVELS: Record<TempLevel, Level> = {
  fine: { label: 'Fine', color: 'success' },
  fair: { label: 'Fair', color: 'accent' },
  hot: { label: 'Hot', color: 'warning' },
  critical: { label: 'Critical', color: 'danger' },
};

export const MEMORY_PRESSURES: Record<MemPressure, Level & { explanation: string }> = {
  normal: { label: 'Normal', color: 'success', explanation: 'Apps have all that they need.' },
  warn: { label: 'High', color: 'warning', explanation: 'Memory is getting short.' },
  critical: { label: 'Critical', color: 'danger', explanation: 'Quit an app to free memory.' },
};

export const NO_READING = 'No reading';

const LOW_BATTERY_PCT = 20;
const NEARLY_FULL_PCT = 90;

export function getStorageColor(usedPct: number | null): ColorName {
  return usedPct !== null && usedPct >= NEARLY_FULL_PCT ? 'warning' : 'storage';
}

export function isBatteryLow({ pct, charging }: Battery): boolean {
  return pct <= LOW_BATTERY_PCT && !charging;
}

export function describePowerSource({ charging, externalPower }: Battery): string {
  if (charging) return 'Charging';
  return externalPower ? 'Plugged in' : 'On battery';
}

/** Undefined on external power and while the computer has no estimate. */
export function formatTimeLeft({ externalPower, minutesRemaining }: Battery): string | undefined {
  if (externalPower || minutesRemaining === null) return undefined;
  return formatDuration(minutesRemaining * 60);
}

/** 1 for fine to 4 for critical. */
export function getTempLevelNumber(level: TempLevel): number {
  return TEMP_LEVEL_ORDER.indexOf(level) + 1;
}

export function describeTempLevelRank(level: TempLevel): string {
  return `Level ${getTempLevelNumber(level)} of ${TEMP_LEVEL_ORDER.length}`;
}
