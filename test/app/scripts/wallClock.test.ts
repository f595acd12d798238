import { findClockChange } from '../../../src/app/scripts/findClockChange';
import {
  convertTimeOfDay,
  isTimeZoneSupported,
  readWallClock,
} from '../../../src/app/scripts/wallClock';

const WINTER_DAY = new Date('2027-01-12T12:00:00Z');

describe('readWallClock', () => {
  test.each([
    ['2027-01-12T01:30:45Z', 'Europe/Berlin', '02:30', 60],
    ['2027-01-12T23:05:00Z', 'Europe/Berlin', '00:05', 60],
    ['2027-01-12T01:30:00Z', 'Asia/Kathmandu', '07:15', 345],
    ['2027-01-12T01:30:00Z', 'America/St_Johns', '22:00', -210],
  ])('reads %s in %s as %s', (instant, timeZone, timeOfDay, offsetMinutes) => {
    expect(readWallClock(new Date(instant), timeZone)).toMatchObject({ timeOfDay, offsetMinutes });
  });

  test('returns the calendar date of the zone', () => {
    expect(readWallClock(WINTER_DAY, 'Pacific/Kiritimati').day.getDate()).toBe(13);
  });
});

test('isTimeZoneSupported is false for a zone that the phone lacks', () => {
  expect(isTimeZoneSupported('Europe/Atlantis')).toBe(false);
});

describe('convertTimeOfDay', () => {
  test.each([
    ['Europe/London', { timeOfDay: '01:30', dayOffset: 0 }],
    ['America/New_York', { timeOfDay: '20:30', dayOffset: -1 }],
    ['Europe/Paris', null],
  ])('converts 02:30 from Berlin to %s', (to, expected) => {
    expect(convertTimeOfDay('02:30', { from: 'Europe/Berlin', to }, WINTER_DAY)).toEqual(expected);
  });
});

describe('findClockChange', () => {
  test.each([
    ['gap', '02:30', 'Europe/Berlin', '2027-03-27T12:00:00Z', '2027-03-28T01:00:00Z'],
    ['repeat', '02:30', 'Europe/Berlin', '2027-10-30T12:00:00Z', '2027-10-31T00:30:00Z'],
    ['repeat', '01:45', 'Australia/Lord_Howe', '2027-04-02T12:00:00Z', '2027-04-03T14:45:00Z'],
    ['forward', '09:00', 'Europe/Berlin', '2027-03-27T12:00:00Z', '2027-03-28T07:00:00Z'],
    ['back', '09:00', 'Europe/Berlin', '2027-10-30T12:00:00Z', '2027-10-31T08:00:00Z'],
    [undefined, '01:30', 'Europe/Berlin', '2027-10-30T12:00:00Z', '2027-10-30T23:30:00Z'],
    [undefined, '02:30', 'Europe/Berlin', '2027-01-11T12:00:00Z', '2027-01-12T01:30:00Z'],
  ])('finds %s for %s in %s after %s', (expectedKind, timeOfDay, timeZone, now, run) => {
    expect(findClockChange([new Date(run)], timeOfDay, timeZone, new Date(now))?.kind).toBe(
      expectedKind,
    );
  });
});
