import { expect, type Locator, type Page } from '@playwright/test';
import type { Login } from '../../../dev/app/controls';
import type { Exchange } from '../../../dev/server/relay';
import { en, type Wording } from '../../../src/i18n/en';

type TextMatch = string | RegExp;

/** Locators and user actions for the app in `page`. `strings` is the translation that it displays. */
export const createDriver = (page: Page, strings: Wording = en) => {
  // Screens under the top of the navigation stack stay in the DOM.
  const filterToActiveScreen = (locator: Locator) =>
    locator
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden=true] *)'));
  const getControl = (role: 'button' | 'radio' | 'textbox', name: TextMatch) =>
    page.getByRole(role, { name, exact: true });
  const rows = filterToActiveScreen(page.getByTestId('row'));
  const getRow = (text: TextMatch) => rows.filter({ hasText: text });
  const getTile = (queueName: string) => page.getByTestId(`tile-${queueName}`);

  const openTab = (name: TextMatch) => page.getByRole('tab', { name }).tap();

  const submitSignInForm = async ({ email, password }: Login) => {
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
    getTileCount: (queueName: string) =>
      getTile(queueName).getByTestId('count'),
    getText: (text: TextMatch) =>
      filterToActiveScreen(page.getByText(text, { exact: true })),
    getButton: (name: TextMatch) => getControl('button', name),
    getRadio: (name: TextMatch) => getControl('radio', name),
    getField: (name: TextMatch) => getControl('textbox', name),

    tapButton: (name: TextMatch) => getControl('button', name).tap(),
    tapSheetButton: (name: TextMatch) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).tap(),
    selectRadio: (name: TextMatch) => getControl('radio', name).tap(),
    openTile: (queueName: string) => getTile(queueName).tap(),
    openRow: (text: TextMatch) =>
      getRow(text).getByRole('button').first().tap(),
    openTab,
    goBack: () => getControl('button', strings.common.back).tap(),

    submitSignInForm,
    signIn: async (login: Login) => {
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
export const waitUntilCached = (
  phone: { readStorage(): Promise<Record<string, string>> },
  collection: string,
  text: string,
) =>
  expect
    .poll(async () =>
      Object.entries(await phone.readStorage()).some(
        ([key, value]) =>
          key.includes(`/cache/["${collection}"`) && value.includes(text),
      ),
    )
    .toBe(true);

/** The phone's requests whose path or body contains `text`. */
export const findRequests = (phone: { exchanges: Exchange[] }, text: string) =>
  phone.exchanges.filter(
    ({ path, requestBody }) =>
      path.includes(text) || requestBody.includes(text),
  );

/** Waits until no request is in flight and the DOM has stopped changing. */
export const waitUntilIdle = async ({
  page,
  exchanges,
}: {
  page: Page;
  exchanges: Exchange[];
}) => {
  let previousSnapshot: string | undefined;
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
