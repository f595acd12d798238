import { buildScript } from '../../../../dev/agent/profile';
import type { ScriptSettings } from '../../../../src/api/generated';
import { describeSchedule } from '../../../../src/ui/screens/scripts/describeSchedule';

const buildSettings = (settings: Partial<ScriptSettings>) =>
  buildScript({ name: 'Backup', settings }).settings;

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day at 02:30'],
  [[5, 4, 3, 2, 1], 'Weekdays at 02:30'],
  [[0, 6], 'Weekends at 02:30'],
  [[0, 1, 3], 'Mon, Wed, Sun at 02:30'],
])('describes the weekdays %j as "%s"', (weekdays, expected) => {
  expect(
    describeSchedule(buildSettings({ trigger: 'time', timeOfDay: '02:30', weekdays }), true),
  ).toBe(expected);
});

test('follows a 12-hour clock setting', () => {
  const settings = buildSettings({ trigger: 'time', timeOfDay: '18:05', weekdays: [0] });

  expect(describeSchedule(settings, false)).toBe('Sun at 6:05 PM');
});

test('names the threshold of a load trigger', () => {
  expect(describeSchedule(buildSettings({ trigger: 'cpu_high', threshold: 80 }), true)).toBe(
    'When CPU reaches 80%',
  );
});
