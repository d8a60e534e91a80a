import { parsePhoneNumberFromString } from 'libphonenumber-js';

const E164_DIGITS = 15;

const parse = (phone: string) => {
  const number = parsePhoneNumberFromString(phone, {
    defaultCountry: 'UZ',
    extract: false,
  });
  return number?.isPossible() ? number : undefined;
};

/** `+998 90 123 45 67`. What is not a phone number is shown as it is. */
export const formatPhone = (phone: string): string =>
  parse(phone)?.formatInternational() ?? phone;

/** The digits of each way that people write the whole number. */
export const dialledForms = (phone: string): string[] => {
  const number = parse(phone);
  if (!number) {
    return [phone.replace(/\D/g, '').slice(0, E164_DIGITS)];
  }
  const code = number.countryCallingCode;
  return ['', '8', '0', code, `00${code}`].map(
    lead => lead + number.nationalNumber,
  );
};
