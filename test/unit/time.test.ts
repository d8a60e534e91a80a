import fc from 'fast-check';
import {
  DAY,
  getCalendarDay,
  HOUR,
  nextMidnight,
  shiftDay,
} from '../../src/domain/time';
import { assertProperty } from './support/assertProperty';

test('19:30 UTC on 7 January is already 8 January in Tashkent', () => {
  expect(getCalendarDay(Date.parse('2027-01-07T19:30Z'), 'Asia/Tashkent')).toBe(
    '2027-01-08',
  );
});

test('the next midnight is the first instant of the next day, clock changes included', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) }),
      fc.constantFrom(
        'Asia/Tashkent',
        'Europe/London',
        'America/Santiago',
        'Pacific/Kiritimati',
      ),
      (at, zone) => {
        const midnight = nextMidnight(at, zone);
        expect(getCalendarDay(midnight - 1, zone)).toBe(
          getCalendarDay(at, zone),
        );
        expect(getCalendarDay(midnight, zone)).toBe(
          shiftDay(getCalendarDay(at, zone), 1),
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

const timestamps = fc.integer({
  min: Date.UTC(2020, 0),
  max: Date.UTC(2060, 0),
});
const formatUtcDay = timestamp =>
  new Date(timestamp).toISOString().slice(0, 10);

test('a day in Tashkent is the day at UTC+5', () => {
  assertProperty(timestamps, timestamp => {
    expect(getCalendarDay(timestamp, 'Asia/Tashkent')).toBe(
      formatUtcDay(timestamp + 5 * HOUR),
    );
  });
});

test('shiftDay follows the calendar across months and leap years', () => {
  const dayCounts = fc.integer({ min: -800, max: 800 });
  assertProperty(timestamps, dayCounts, (timestamp, dayCount) => {
    expect(shiftDay(formatUtcDay(timestamp), dayCount)).toBe(
      formatUtcDay(timestamp + dayCount * DAY),
    );
  });
});
