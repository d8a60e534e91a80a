import fc from 'fast-check';
import { dayOf, nextMidnight, shiftDay } from '../../src/domain/time';

test('19:30 UTC on 7 January is already 8 January in Tashkent', () => {
  expect(dayOf(Date.parse('2027-01-07T19:30Z'), 'Asia/Tashkent')).toBe(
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
        expect(dayOf(midnight - 1, zone)).toBe(dayOf(at, zone));
        expect(dayOf(midnight, zone)).toBe(shiftDay(dayOf(at, zone), 1));
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
