import { cleanEmail } from '../../src/domain/email';

test.each([
  ['  Aziza.Karimova@Example.COM\n', 'aziza.karimova@example.com'],
  ['\u00a0aziza@example.com', 'aziza@example.com'],
  ["o'tkir+work@mail.example.com", "o'tkir+work@mail.example.com"],
  ['Азиза@example.com', 'азиза@example.com'],
])('%j is normalized to %s', (input, expected) => {
  expect(cleanEmail(input)).toBe(expected);
});

test.each([
  '',
  '  ',
  'aziza',
  'aziza@',
  '@example.com',
  'az iza@example.com',
  'a@b@example.com',
])('%j is rejected as bad-email', input => {
  expect(() => cleanEmail(input)).toThrow('bad-email');
});
