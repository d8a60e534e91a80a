import { test as base, expect } from '@playwright/test';
import { createPhone, type Phone, type PhoneOptions } from './phone';

interface Fixtures {
  /** A new phone with the app open. An error that the app leaves uncaught fails the test. */
  newPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  newPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async options => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      await phone.restart();
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(
      phones.flatMap(({ errors }) => errors),
      'uncaught errors in the app',
    ).toEqual([]);
  },
});

export { expect };
