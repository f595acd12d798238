import { buildScript } from '../../../dev/agent/profile';
import {
  createDraftSchema,
  hasSameSettings,
  toDraft,
  toSettings,
  type ScriptDraft,
} from '../../../src/app/scripts/scriptDraft';

const manualSettings = buildScript({ name: 'Backup' }).settings;

function listInvalidFields(
  values: Partial<ScriptDraft>,
  machineKind: 'desktop' | 'laptop' = 'desktop',
) {
  const result = createDraftSchema(machineKind).safeParse({
    ...toDraft(manualSettings),
    ...values,
  });
  return result.error?.issues.map((issue) => issue.path[0]) ?? [];
}

test.each(['', '2:30', '24:00', '02:60', '02:30:00', 'noon'])(
  'rejects the time "%s"',
  (timeOfDay) => {
    expect(listInvalidFields({ trigger: 'time', timeOfDay })).toEqual(['timeOfDay']);
  },
);

test.each(['00:00', '23:59'])('accepts the time %s', (timeOfDay) => {
  expect(listInvalidFields({ trigger: 'time', timeOfDay })).toEqual([]);
});

test('rejects a schedule without weekdays', () => {
  expect(listInvalidFields({ trigger: 'time', weekdays: [] })).toEqual(['weekdays']);
});

test.each([49, 101, 75.5])('rejects the threshold %s', (threshold) => {
  expect(listInvalidFields({ trigger: 'memory_high', threshold })).toEqual(['threshold']);
});

test.each([50, 100])('accepts the threshold %s', (threshold) => {
  expect(listInvalidFields({ trigger: 'cpu_high', threshold })).toEqual([]);
});

test('ignores invalid values in fields that the trigger does not use', () => {
  expect(listInvalidFields({ trigger: 'wake', timeOfDay: '', weekdays: [], threshold: 0 })).toEqual(
    [],
  );
});

test('rejects a charger trigger on a desktop', () => {
  expect(listInvalidFields({ trigger: 'charge_plugged' })).toEqual(['trigger']);
});

test('accepts a charger trigger on a laptop', () => {
  expect(listInvalidFields({ trigger: 'charge_plugged' }, 'laptop')).toEqual([]);
});

test('toSettings sets the unused fields to null', () => {
  const settings = toSettings({ ...toDraft(manualSettings), trigger: 'cpu_high' });

  expect(settings).toMatchObject({ timeOfDay: null, weekdays: null, threshold: 90 });
});

test('hasSameSettings ignores the order of weekdays', () => {
  const schedule = { ...manualSettings, trigger: 'time', timeOfDay: '02:30' } as const;

  expect(
    hasSameSettings({ ...schedule, weekdays: [6, 0] }, { ...schedule, weekdays: [0, 6] }),
  ).toBe(true);
});
