import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

const DURATION_UNITS = [
  { symbol: 'd', seconds: secondsInDay },
  { symbol: 'h', seconds: secondsInHour },
  { symbol: 'min', seconds: secondsInMinute },
  { symbol: 's', seconds: 1 },
];

/** The largest non-zero unit and the one after it, rounded down: "4 min 12 s", "12 d 4 h", "1 h". */
export function formatDuration(totalSeconds: number): string {
  const parts: { count: number; symbol: string }[] = [];
  let remainingSeconds = Math.max(0, Math.floor(totalSeconds));
  for (const { symbol, seconds } of DURATION_UNITS) {
    const count = Math.floor(remainingSeconds / seconds);
    remainingSeconds -= count * seconds;
    if (count > 0 || parts.length > 0) parts.push({ count, symbol });
  }
  const text = parts
    .slice(0, 2)
    .filter(({ count }) => count > 0)
    .map(({ count, symbol }) => `${count} ${symbol}`)
    .join(' ');
  return text || '0 s';
}

/** A duration rounded down to whole minutes, so that it does not change with every snapshot. */
export function formatUptime(totalSeconds: number): string {
  const minuteCount = Math.floor(totalSeconds / secondsInMinute);
  return minuteCount < 1 ? '0 min' : formatDuration(minuteCount * secondsInMinute);
}
