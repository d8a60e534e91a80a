import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const DEFAULT_ZONE = 'Asia/Tashkent';

const DAY_FORMAT = 'YYYY-MM-DD';

export const isZone = (name: string): boolean => moment.tz.zone(name) !== null;

/** An instant, in milliseconds since the epoch, on a zone's wall clock. */
export const inZone = (at: number, zone: string) => moment.tz(at, zone);

/** The calendar day, as `YYYY-MM-DD`, on which an instant falls in a zone. */
export const getCalendarDay = (at: number, zone: string): string =>
  inZone(at, zone).format(DAY_FORMAT);

export const shiftDay = (day: string, days: number): string =>
  moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);

export const nextMidnight = (at: number, zone: string): number =>
  moment.tz(shiftDay(getCalendarDay(at, zone), 1), DAY_FORMAT, zone).valueOf();
