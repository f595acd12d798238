/** A number and its unit, kept apart because tiles set them in different type sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Shown in place of a reading that the computer could not take. */
export const MISSING_VALUE = '–';

/** One decimal below 100 and none above, without a trailing ".0": "19.8", "32", "289". */
export function formatNumber(value: number): string {
  return String(value < 100 ? Math.round(value * 10) / 10 : Math.round(value));
}

/** Converts `value`, given in `baseUnit`, to the first unit in which it has at most three digits. */
function scaleQuantity(
  value: number,
  baseUnit: string,
  largerUnits: string[],
  factor = 1000,
): Quantity {
  let scaled = { value, unit: baseUnit };
  for (const unit of largerUnits) {
    if (Math.round(scaled.value) >= 1000) scaled = { value: scaled.value / factor, unit };
  }
  return { value: formatNumber(scaled.value), unit: scaled.unit };
}

export function toPercent(percent: number): Quantity {
  return { value: String(Math.round(percent)), unit: '%' };
}

/** Memory counts in powers of 1024. */
export function toMemorySize(megabytes: number): Quantity {
  return scaleQuantity(Math.round(megabytes), 'MB', ['GB', 'TB'], 1024);
}

export function toStorageSize(gigabytes: number): Quantity {
  return scaleQuantity(gigabytes, 'GB', ['TB']);
}

export function toNetworkRate(kilobitsPerSecond: number): Quantity {
  return scaleQuantity(Math.round(kilobitsPerSecond), 'kbps', ['Mbps', 'Gbps']);
}

export function toDiskRate(megabytesPerSecond: number): Quantity {
  return scaleQuantity(megabytesPerSecond, 'MB/s', ['GB/s']);
}

export function toWatts(watts: number): Quantity {
  return { value: formatNumber(watts), unit: 'W' };
}

export function toVolts(volts: number): Quantity {
  return { value: formatNumber(volts), unit: 'V' };
}

export function toCelsius(degrees: number): Quantity {
  return { value: String(Math.round(degrees)), unit: '°C' };
}

/** "24.1 Mbps", "34%" */
export function formatQuantity({ value, unit }: Quantity): string {
  return unit === '%' ? `${value}%` : `${value} ${unit}`.trimEnd();
}

/** The converted reading as text, or MISSING_VALUE when `reading` is null. */
export function formatReading(
  reading: number | null,
  toQuantity: (reading: number) => Quantity,
): string {
  return reading === null ? MISSING_VALUE : formatQuantity(toQuantity(reading));
}

/** "34%", or MISSING_VALUE when `percent` is null. */
export function formatPercent(percent: number | null): string {
  return formatReading(percent, toPercent);
}

/** "1 core", "12 cores". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
