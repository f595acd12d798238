import type { ScriptSettings } from '../../../api/generated';
import { EVERY_DAY } from '../../../app/scripts/scriptDraft';
import { formatDuration, formatTimeOfDay, joinDetails } from '../../format';
import { MISSED_RUN_POLICIES, TRIGGERS } from './scriptLabels';

/** In display order. The API numbers Sunday 0. */
export const WEEKDAYS = [
  { value: 1, label: 'Mon', name: 'Monday' },
  { value: 2, label: 'Tue', name: 'Tuesday' },
  { value: 3, label: 'Wed', name: 'Wednesday' },
  { value: 4, label: 'Thu', name: 'Thursday' },
  { value: 5, label: 'Fri', name: 'Friday' },
  { value: 6, label: 'Sat', name: 'Saturday' },
  { value: 0, label: 'Sun', name: 'Sunday' },
];

const WEEKDAY_PRESETS = [
  { label: 'Every day', weekdays: EVERY_DAY },
  { label: 'Weekdays', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Weekends', weekdays: [0, 6] },
];

/** The presets, each with whether it is exactly `weekdays`. */
export function matchWeekdayPresets(weekdays: readonly number[]) {
  return WEEKDAY_PRESETS.map((preset) => ({
    ...preset,
    isMatch: EVERY_DAY.every((day) => preset.weekdays.includes(day) === weekdays.includes(day)),
  }));
}

function describeWeekdays(weekdays: readonly number[]): string {
  const preset = matchWeekdayPresets(weekdays).find(({ isMatch }) => isMatch);
  const days = WEEKDAYS.filter(({ value }) => weekdays.includes(value));
  return preset?.label ?? days.map(({ label }) => label).join(', ');
}

/** "Weekdays at 02:30", "When CPU reaches 90%", "When it wakes" */
export function describeSchedule(
  { trigger, timeOfDay, weekdays, threshold }: ScriptSettings,
  is24Hour: boolean,
): string {
  if (trigger === 'time' && timeOfDay && weekdays) {
    return `${describeWeekdays(weekdays)} at ${formatTimeOfDay(timeOfDay, is24Hour)}`;
  }
  if (trigger === 'cpu_high') return `When CPU reaches ${threshold}%`;
  if (trigger === 'memory_high') return `When memory reaches ${threshold}%`;
  return TRIGGERS[trigger].label;
}

/** "Catch up once · 1 h limit" */
export function describeAdvancedSettings(settings: ScriptSettings): string {
  return joinDetails(
    settings.trigger === 'time' && MISSED_RUN_POLICIES[settings.missedRunPolicy].label,
    `${formatDuration(settings.timeLimitSec)} limit`,
    settings.confirmBeforeRun && 'Asks first',
  );
}
