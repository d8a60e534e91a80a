import fc from 'fast-check';
import { DAY } from '../../../src/domain/time';
import { timeFormats } from '../../../src/i18n/formats';
import { assertProperty } from '../support/assertProperty';
import { START_TIME } from '../support/builders';
import { getTranslator } from './translations';

const getFormats = (language, now = START_TIME) =>
  timeFormats(getTranslator(language), language, 'Asia/Tashkent', now);

test.each([
  ['en', 'Friday 8 January'],
  ['uz', '8-yanvar, juma'],
  ['ru', 'Пятница, 8 января'],
])('a long date in %s reads "%s"', (language, expected) => {
  expect(getFormats(language).longDay(START_TIME)).toBe(expected);
});

test.each([
  ['en', 'Mon 11 Jan 10:00'],
  ['uz', '11-yan, dush 10:00'],
  ['ru', 'Пн, 11 янв. 10:00'],
])('a short date in %s reads "%s"', (language, expected) => {
  expect(getFormats(language).dayTime(START_TIME + 3 * DAY)).toBe(expected);
});

test.each([
  ['en', ['Yesterday', 'Today', 'Tomorrow']],
  ['uz', ['Kecha', 'Bugun', 'Ertaga']],
  ['ru', ['Вчера', 'Сегодня', 'Завтра']],
])('the days around today in %s read %j', (language, expected) => {
  const timestamps = [START_TIME - DAY, START_TIME, START_TIME + DAY];

  expect(timestamps.map(getFormats(language).day)).toEqual(expected);
});

test("a slot is shown in the branch's time zone", () => {
  const slot = {
    startsAt: Date.parse('2027-01-07T19:30Z'),
    endsAt: Date.parse('2027-01-07T21:00Z'),
  };

  expect(getFormats('en').dayHours(slot)).toBe('Today 00:30–02:00');
});

test("at any time of day, a timestamp names its day only beyond the branch's midnights", () => {
  const midnights = fc
    .nat(1500)
    .map(dayIndex => Date.parse('2027-01-01T00:00+05:00') + dayIndex * DAY);
  assertProperty(midnights, fc.nat(DAY - 1), (midnight, offsetMs) => {
    const { stamp } = getFormats('en', midnight + offsetMs);
    const boundaries = [
      midnight - 1,
      midnight,
      midnight + DAY - 1,
      midnight + DAY,
    ];

    expect(boundaries.map(stamp)).toEqual([
      'yesterday 23:59',
      '00:00',
      '23:59',
      'tomorrow 00:00',
    ]);
  });
});
