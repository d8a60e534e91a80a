import axe from 'axe-core';
import { en } from '../../src/i18n/en';
import { ru } from '../../src/i18n/ru';
import { expect, test } from './support/fixtures';
import { hands } from './support/hands';
import { settle, signInWith } from './tour/settle';
import { showcaseSchool } from './tour/showcase';
import { WALKS, walkSignIn } from './tour/walks';

const CONTROLS =
  'button, a, input, textarea, [role=button], [role=radio], [role=tab]';

const measure = controls =>
  controls
    .filter(control => !control.closest('[aria-hidden=true]'))
    .map(control => ({
      name: control.ariaLabel ?? control.textContent,
      box: control.getBoundingClientRect(),
    }))
    .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < 44)
    .map(({ name, box }) => `${name} is ${box.width} by ${box.height}`);

const inspector = phone => async screen => {
  const { page } = phone;
  await settle(phone);
  if (await page.evaluate('!window.axe')) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(
    'axe.run({ resultTypes: ["violations"] })',
  );
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      ),
      screen,
    )
    .toEqual([]);
  expect
    .soft(
      await page
        .locator(CONTROLS)
        .filter({ visible: true })
        .evaluateAll(measure),
      screen,
    )
    .toEqual([]);
};

test('Sign-in passes axe, with no target under 44 pt', async ({ newPhone }) => {
  const phone = hands(await newPhone());
  await walkSignIn(phone, en, inspector(phone));
});

test('every other screen does too, in Russian on a phone 320 pt wide', async ({
  newPhone,
}) => {
  test.slow();
  const { staff } = await showcaseSchool();
  for (const [role, walk] of Object.entries(WALKS)) {
    const device = await newPhone({
      locale: 'ru-RU',
      viewport: { width: 320, height: 640 },
      push: 'denied',
    });
    const phone = await signInWith(device, ru, staff[role]);
    await walk(phone, ru, inspector(phone));
  }
});
