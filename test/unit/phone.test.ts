import fc from 'fast-check';
import { dialledForms, formatPhone } from '../../src/domain/phone';
import { assertProperty } from './support/assertProperty';

test.each([
  ['+998901234567', '+998 90 123 45 67'],
  ['998901234567', '+998 90 123 45 67'],
  ['(90) 123-45-67', '+998 90 123 45 67'],
  ['+998712001122', '+998 71 200 11 22'],
  ['+79161234567', '+7 916 123 45 67'],
])('%s is shown as %s', (phone, shown) => {
  expect(formatPhone(phone)).toBe(shown);
});

test.each(['', '12', 'none', 'ask her mother: 901234567'])(
  '"%s" is not a phone number, and is shown as it is',
  text => expect(formatPhone(text)).toBe(text),
);

test('formatting adds spaces and changes no digit', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+998\d{9}$/), phone => {
      expect(formatPhone(phone).replaceAll(' ', '')).toBe(phone);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

const nationalNumber = fc.stringMatching(
  /^(20|33|50|55|71|77|88|9[0134589])\d{7}$/,
);

test('a number has the same grouping with or without its country code', () => {
  const prefixes = fc.constantFrom('', '998', '+998', '+998 ', '00998');
  assertProperty(prefixes, nationalNumber, (prefix, digits) => {
    const expected = digits.replace(/(..)(...)(..)(..)/, '+998 $1 $2 $3 $4');
    expect(formatPhone(prefix + digits)).toBe(expected);
  });
});

test('the dialled forms include the national and the international number', () => {
  assertProperty(nationalNumber, digits => {
    expect(dialledForms(`+998${digits}`)).toEqual(
      expect.arrayContaining([digits, `8${digits}`, `998${digits}`]),
    );
  });
});

const phoneFieldText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^\+?[\d ()-]{7,20}$/),
);

test('formatting any text is idempotent', () => {
  assertProperty(phoneFieldText, text => {
    expect(formatPhone(formatPhone(text))).toBe(formatPhone(text));
  });
});

test('the dialled forms of any text contain only digits', () => {
  assertProperty(phoneFieldText, text => {
    expect(dialledForms(text).join('')).toMatch(/^\d*$/);
  });
});
