import { expect } from '@playwright/test';
import { hands } from '../support/hands';

/** Signs in through the form, in any language. */
export const signInWith = async (device, w, { email, password }) => {
  const phone = hands(device);
  await phone.field(w.signIn.email).fill(email);
  await phone.field(w.signIn.password).fill(password);
  await phone.tap(w.signIn.submit);
  await phone.page.getByTestId('board').waitFor();
  return phone;
};

/** Waits until nothing on the screen is loading or moving. */
export const settle = async ({ page }) => {
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0, {
    timeout: 30_000,
  });
  let before;
  await expect
    .poll(
      async () => {
        const last = before;
        before = await page.locator('body').innerHTML();
        return before === last;
      },
      { intervals: [200] },
    )
    .toBe(true);
};
