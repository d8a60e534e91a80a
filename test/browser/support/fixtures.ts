import { test as base, expect } from '@playwright/test';
import type { Login } from '../../../dev/app/controls';
import { createPhone, type Phone, type PhoneOptions } from './phone';

interface Fixtures {
  /** Opens the app on a new phone. An uncaught error in the app fails the test. */
  openApp: (options?: PhoneOptions) => Promise<Phone>;
  /** Opens the app on a new phone and signs in with `login`. */
  openAppAs: (login: Login, options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  openApp: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async options => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      await phone.restartApp();
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(
      phones.flatMap(({ errors }) => errors),
      'uncaught errors in the app',
    ).toEqual([]);
  },

  openAppAs: ({ openApp }, provide) =>
    provide(async (login, options) => {
      const phone = await openApp(options);
      await phone.signIn(login);
      return phone;
    }),
});

export { expect };
