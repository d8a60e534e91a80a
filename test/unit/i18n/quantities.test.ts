import fc from 'fast-check';
import { DAY, HOUR } from '../../../src/domain/time';
import { quantityFormats } from '../../../src/i18n/formats';
import { assertProperty } from '../support/assertProperty';
import { getTranslator } from './translations';

const getFormats = language =>
  quantityFormats(getTranslator(language), language);
const normalizeSpaces = text => text.replace(/\s/g, ' ');

test.each([
  ['en', 0, '0 UZS'],
  ['en', -0, '0 UZS'],
  ['en', -5, '−0.05 UZS'],
  ['en', 120_000_000, '1,200,000 UZS'],
  ['en', Number.MAX_SAFE_INTEGER, '90,071,992,547,409.91 UZS'],
  ['uz', 120_000_050, '1 200 000,50 soʻm'],
  ['ru', -120_000_001, '−1 200 000,01 сум'],
])('%s formats %d tiyin as %s', (language, amountMinor, expected) => {
  expect(normalizeSpaces(getFormats(language).amount(amountMinor))).toBe(
    expected,
  );
});

describe.each([
  ['en', /^(−?)(\d{1,3}(?:,\d{3})*)(?:\.(\d\d))?\sUZS$/],
  ['uz', /^(−?)(\d{1,3}(?:\u00a0\d{3})*)(?:,(\d\d))?\ssoʻm$/],
  ['ru', /^(−?)(\d{1,3}(?:\u00a0\d{3})*)(?:,(\d\d))?\sсум$/],
])('amounts in %s', (language, amountPattern) => {
  const { amount: formatAmount } = getFormats(language);
  const amounts = fc.oneof(
    fc.maxSafeInteger(),
    fc.integer({ min: -200, max: 200 }),
    fc.integer().map(som => som * 100),
  );
  const parseAmount = text => {
    expect(text).toMatch(amountPattern);
    const [, sign, som, tiyin] = amountPattern.exec(text);
    return { sign: sign ? '-' : '', som: som.replace(/\D/g, ''), tiyin };
  };

  test('parse back to the exact number of tiyin', () => {
    assertProperty(amounts, amountMinor => {
      const {
        sign,
        som,
        tiyin = '00',
      } = parseAmount(formatAmount(amountMinor));
      expect(Number(sign + som + tiyin)).toBe(amountMinor);
    });
  });

  test('show tiyin only when they are not zero', () => {
    assertProperty(amounts, amountMinor => {
      const { tiyin } = parseAmount(formatAmount(amountMinor));
      expect(tiyin === undefined).toBe(amountMinor % 100 === 0);
    });
  });
});

test.each([
  [0, '1 min'],
  [HOUR - 1, '59 min'],
  [HOUR, '1 h'],
  [DAY - 1, '23 h'],
  [DAY, '1 day'],
  [2 * DAY, '2 days'],
])('a duration of %i ms reads "%s"', (durationMs, expected) => {
  expect(getFormats('en').span(durationMs)).toBe(expected);
});
