import axe from 'axe-core';
import { waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import { ROLE_TOURS, visitSignIn } from './tour/navigation';
import { createShowcaseSchool } from './tour/showcase';

const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=radio], [role=tab]';

// The dropdown library passes no label to its Modal. Only react-native-web gives a Modal the dialog role.
const EXPECTED_VIOLATIONS = {
  'branch_manager rooms': [expect.stringMatching(/^aria-dialog-name/)],
};

const findSmallTargets = page =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => !control.closest('[aria-hidden=true]'))
        .map(control => ({
          name: control.ariaLabel ?? control.textContent,
          box: control.getBoundingClientRect(),
        }))
        .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < 44)
        .map(({ name, box }) => `${name} is ${box.width} by ${box.height}`),
    );

const findAxeViolations = async page => {
  if (await page.evaluate('!window.axe')) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(
    'axe.run({ resultTypes: ["violations"] })',
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
};

const auditScreen = async (phone, screenName) => {
  await waitUntilIdle(phone);
  expect
    .soft(await findAxeViolations(phone.page), screenName)
    .toEqual(EXPECTED_VIOLATIONS[screenName] ?? []);
  expect.soft(await findSmallTargets(phone.page), screenName).toEqual([]);
};

test('Sign-in passes axe, with no target under 44 pt', async ({ openApp }) => {
  const phone = await openApp();
  await visitSignIn(phone, name => auditScreen(phone, name));
});

test('every signed-in screen passes axe, with no target under 44 pt, in Russian at 320 pt', async ({
  openAppAs,
}) => {
  test.slow();
  const { staff } = await createShowcaseSchool();
  for (const [role, visitScreens] of Object.entries(ROLE_TOURS)) {
    const phone = await openAppAs(staff[role], {
      locale: 'ru-RU',
      viewport: { width: 320, height: 640 },
      push: 'denied',
    });
    await visitScreens(phone, name => auditScreen(phone, `${role} ${name}`));
  }
});
