import { z } from 'zod';

import type { MachineKind, ScriptSettings, Trigger } from '../../api/generated';
import {
  zSchedulePreviewRequest,
  zScriptSettings,
  zTrigger,
  zUpdateScriptRequest,
} from '../../api/generated/zod.gen';

export const MIN_THRESHOLD = 50;
export const MAX_THRESHOLD = 100;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const DEFAULT_TIME_OF_DAY = '09:00';
const DEFAULT_THRESHOLD = 90;

/** Unlike the stored settings, a draft keeps the values of every trigger while the user switches. */
const draftShape = zScriptSettings.extend({
  timeOfDay: z.string(),
  weekdays: z.array(z.number()),
  threshold: z.number(),
});

export type ScriptDraft = z.infer<typeof draftShape>;

export function usesThreshold(trigger: Trigger): boolean {
  return trigger === 'cpu_high' || trigger === 'memory_high';
}

export function listAvailableTriggers(machineKind: MachineKind): Trigger[] {
  return zTrigger.options.filter(
    (trigger) =>
      machineKind === 'laptop' || (trigger !== 'charge_plugged' && trigger !== 'charge_unplugged'),
  );
}

export function isTimeOfDay(text: string): boolean {
  return zSchedulePreviewRequest.shape.timeOfDay.safeParse(text).success;
}

/** The limits are those of the API contract; this adds when each applies, and the user's text. */
export function createDraftSchema(machineKind: MachineKind) {
  return draftShape.superRefine((draft, context) => {
    const addError = (field: keyof ScriptDraft, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const isScheduled = draft.trigger === 'time';

    if (!listAvailableTriggers(machineKind).includes(draft.trigger)) {
      addError('trigger', 'Only a laptop has a charger');
    }
    if (isScheduled && !isTimeOfDay(draft.timeOfDay)) {
      addError('timeOfDay', 'Enter a time like 02:30');
    }
    if (isScheduled && !zSchedulePreviewRequest.shape.weekdays.safeParse(draft.weekdays).success) {
      addError('weekdays', 'Choose at least one day');
    }
    if (
      usesThreshold(draft.trigger) &&
      !zUpdateScriptRequest.shape.threshold.safeParse(draft.threshold).success
    ) {
      addError('threshold', `Choose a value from ${MIN_THRESHOLD} to ${MAX_THRESHOLD}`);
    }
  });
}

export function sortWeekdays(weekdays: readonly number[]): number[] {
  return EVERY_DAY.filter((weekday) => weekdays.includes(weekday));
}

export function toDraft(settings: ScriptSettings): ScriptDraft {
  // Parsing drops the fields of a Script that are not settings.
  return draftShape.parse({
    ...settings,
    timeOfDay: settings.timeOfDay ?? DEFAULT_TIME_OF_DAY,
    weekdays: sortWeekdays(settings.weekdays ?? EVERY_DAY),
    threshold: settings.threshold ?? DEFAULT_THRESHOLD,
  });
}

/** Sets the fields that the trigger does not use to null, as the server stores them. */
export function toSettings(draft: ScriptDraft): ScriptSettings {
  const isScheduled = draft.trigger === 'time';
  return {
    ...draft,
    timeOfDay: isScheduled ? draft.timeOfDay : null,
    weekdays: isScheduled ? draft.weekdays : null,
    threshold: usesThreshold(draft.trigger) ? draft.threshold : null,
  };
}

export function hasSameSettings(first: ScriptSettings, second: ScriptSettings): boolean {
  // A draft has a fixed key order and sorted weekdays, so equal settings serialize equally.
  return JSON.stringify(toDraft(first)) === JSON.stringify(toDraft(second));
}
