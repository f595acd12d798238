import { previewSchedule } from '../../api/generated';
import { defineResource } from '../resources/definition';

interface Params {
  timeOfDay: string;
  /** Comma-separated, because parameters are compared as flat values. */
  weekdays: string;
  timeZone: string;
}

/** The next three occurrences, calculated by the code that the agent schedules with. */
export const schedulePreviewResource = defineResource<string[], Params>({
  name: 'schedulePreview',
  refetchIntervalMs: 30_000,
  async fetch(request, params) {
    const body = { ...params, weekdays: params.weekdays.split(',').map(Number) };
    return (await previewSchedule({ ...request, body })).data.runs;
  },
});
