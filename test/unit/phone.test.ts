import fc from 'fast-check';
import { formatPhone } from '../../src/domain/phone';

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
