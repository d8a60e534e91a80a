import { expect } from '@playwright/test';

/** What a user sees and does on a phone, in the words of the screen. */
export const hands = phone => {
  const { page } = phone;
  // Screens behind the front one stay in the page.
  const inFront = locator =>
    locator
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden=true] *)'));
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const rows = inFront(page.getByTestId('row'));
  const tile = name => page.getByTestId(`tile-${name}`);
  return {
    ...phone,
    rows,
    tile,
    text: words => inFront(page.getByText(words, { exact: true })),
    button: name => control('button', name),
    radio: name => control('radio', name),
    field: name => control('textbox', name),
    row: words => rows.filter({ hasText: words }),
    count: name => tile(name).getByTestId('count'),
    toast: page.getByRole('status'),
    tap: name => control('button', name).tap(),
    /** Taps a button of the open sheet. */
    confirm: name =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).tap(),
    choose: name => control('radio', name).tap(),
    open: words =>
      rows.filter({ hasText: words }).getByRole('button').first().tap(),
    tab: name => control('tab', name).tap(),
    back: () => control('button', 'Back').tap(),
  };
};

/** A new phone, signed in. */
export const signedIn = async (newPhone, login, options?) => {
  const phone = hands(await newPhone(options));
  await phone.signIn(login);
  return phone;
};

/** Waits until the phone has fetched something ahead, and stored it. */
export const fetchedAhead = (phone, collection, words) =>
  expect
    .poll(async () =>
      Object.entries(await phone.stored()).some(
        ([key, value]) =>
          key.includes(`/cache/["${collection}"`) && value.includes(words),
      ),
    )
    .toBe(true);
