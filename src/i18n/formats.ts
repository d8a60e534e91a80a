import 'moment/locale/ru';
import 'moment/locale/uz-latn';
import { memoize, upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Language } from '../domain/languages';
import {
  DAY,
  getCalendarDay,
  HOUR,
  inZone,
  MINUTE,
  shiftDay,
} from '../domain/time';

/** Uzbek writes numbers as Russian does, and not every phone has its locale. */
const LOCALES = {
  en: { dates: 'en', numbers: 'en-US', point: '.' },
  uz: { dates: 'uz-latn', numbers: 'ru-RU', point: ',' },
  ru: { dates: 'ru', numbers: 'ru-RU', point: ',' },
};

const NEAR_DAYS = [
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
] as const;
const TIYIN_PER_SOM = 100;

const numberFormat = memoize(
  (language: Language) => new Intl.NumberFormat(LOCALES[language].numbers),
);

/** Numbers, amounts and lengths of time, in one language. */
export const quantityFormats = (t: TFunction, language: Language) => ({
  number: (value: number) => numberFormat(language).format(value),

  /** Whole soʻm, with tiyin only when there are some. */
  amount: (amountMinor: number) => {
    const tiyin = Math.abs(amountMinor) % TIYIN_PER_SOM;
    const som = numberFormat(language).format(
      (Math.abs(amountMinor) - tiyin) / TIYIN_PER_SOM,
    );
    const fraction = tiyin
      ? LOCALES[language].point + String(tiyin).padStart(2, '0')
      : '';
    return t('money.amount', {
      figure: `${amountMinor < 0 ? '−' : ''}${som}${fraction}`,
    });
  },

  span: (ms: number) => {
    if (ms >= DAY) {
      return t('span.days', { count: Math.floor(ms / DAY) });
    }
    return ms >= HOUR
      ? t('span.hours', { n: Math.floor(ms / HOUR) })
      : t('span.minutes', { n: Math.max(1, Math.floor(ms / MINUTE)) });
  },
});

/** Dates and times on one zone's clock, as seen from `now`. */
export const timeFormats = (
  t: TFunction,
  language: Language,
  zone: string,
  now: number,
) => {
  const today = getCalendarDay(now, zone);
  const nearDays = new Map(
    NEAR_DAYS.map(([name, days]) => [shiftDay(today, days), name]),
  );
  const format = (at: number, pattern: string) => {
    const text = inZone(at, zone)
      .locale(LOCALES[language].dates)
      .format(pattern);
    // Uzbek writes months and weekdays in lower case; moment's locale capitalizes them.
    return language === 'uz' ? text.toLowerCase() : text;
  };

  const time = (at: number) => format(at, 'HH:mm');
  const dayWithin = (at: number) => {
    const near = nearDays.get(getCalendarDay(at, zone));
    return near ? t(`days.${near}`) : format(at, t('days.shortPattern'));
  };
  const day = (at: number) => upperFirst(dayWithin(at));
  const hours = ({ startsAt, endsAt }: { startsAt: number; endsAt: number }) =>
    `${time(startsAt)}–${time(endsAt)}`;

  return {
    time,
    day,
    hours,
    longDay: (at: number) => upperFirst(format(at, t('days.longPattern'))),
    dayTime: (at: number) => `${day(at)} ${time(at)}`,
    dayHours: (slot: { startsAt: number; endsAt: number }) =>
      `${day(slot.startsAt)} ${hours(slot)}`,
    /** For use inside a sentence: the time, with its day unless that is today. */
    stamp: (at: number) =>
      getCalendarDay(at, zone) === today
        ? time(at)
        : `${dayWithin(at)} ${time(at)}`,
  };
};
