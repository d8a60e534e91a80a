import { expect } from '@playwright/test';
import { en } from '../../../src/i18n/en';

/** Locators and user actions for the app in `page`. `strings` is the translation that it displays. */
export const createDriver = (page, strings = en) => {
  // Screens under the top of the navigation stack stay in the DOM.
  const filterToActiveScreen = locator =>
    locator
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden=true] *)'));
  const getControl = (role, name) =>
    page.getByRole(role, { name, exact: true });
  const rows = filterToActiveScreen(page.getByTestId('row'));
  const getRow = text => rows.filter({ hasText: text });
  const getTile = queueName => page.getByTestId(`tile-${queueName}`);

  const openTab = name => page.getByRole('tab', { name }).tap();

  const submitSignInForm = async ({ email, password }) => {
    await getControl('textbox', strings.signIn.email).fill(email);
    await getControl('textbox', strings.signIn.password).fill(password);
    await getControl('button', strings.signIn.submit).tap();
  };

  return {
    strings,
    rows,
    toast: page.getByRole('status'),
    sheet: page.getByRole('dialog'),
    getRow,
    getTile,
    getTileCount: queueName => getTile(queueName).getByTestId('count'),
    getText: text =>
      filterToActiveScreen(page.getByText(text, { exact: true })),
    getButton: name => getControl('button', name),
    getRadio: name => getControl('radio', name),
    getField: name => getControl('textbox', name),

    tapButton: name => getControl('button', name).tap(),
    tapSheetButton: name =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).tap(),
    selectRadio: name => getControl('radio', name).tap(),
    openTile: queueName => getTile(queueName).tap(),
    openRow: text => getRow(text).getByRole('button').first().tap(),
    openTab,
    goBack: () => getControl('button', strings.common.back).tap(),

    submitSignInForm,
    signIn: async login => {
      await submitSignInForm(login);
      await page.getByTestId('board').waitFor();
    },
    signOut: async () => {
      await openTab(strings.tabs.me);
      await getControl('button', strings.signOut.action).tap();
    },
  };
};

/** Waits until a device cache entry for `collection` contains `text`. */
export const waitUntilCached = (phone, collection, text) =>
  expect
    .poll(async () =>
      Object.entries(await phone.readStorage()).some(
        ([key, value]) =>
          key.includes(`/cache/["${collection}"`) && value.includes(text),
      ),
    )
    .toBe(true);

/** The phone's requests whose path or body contains `text`. */
export const findRequests = (phone, text) =>
  phone.exchanges.filter(
    ({ path, requestBody }) =>
      path.includes(text) || requestBody.includes(text),
  );

/** Waits until no request is in flight and the DOM has stopped changing. */
export const waitUntilIdle = async ({ page, exchanges }) => {
  let previousSnapshot;
  const checkIdle = async () => {
    const snapshot =
      exchanges.length + (await page.locator('body').innerHTML());
    const isUnchanged = snapshot === previousSnapshot;
    previousSnapshot = snapshot;
    return isUnchanged && exchanges.every(({ isClosed }) => isClosed);
  };
  await expect
    .poll(checkIdle, { intervals: [200], timeout: 60_000 })
    .toBe(true);
};
