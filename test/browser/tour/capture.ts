import { chromium } from '@playwright/test';
import { findChromium } from '../../../dev/prerequisites';
import { waitUntilIdle } from '../support/driver';
import { createPhone } from '../support/phone';
import { ROLE_TOURS, visitLists, visitSignIn } from './navigation';
import { createEmptySchool, createShowcaseSchool } from './showcase';

const SMALL_VIEWPORT = { width: 320, height: 640 };

export const SETS = {
  loaded: { createSchool: createShowcaseSchool },
  offline: { createSchool: createShowcaseSchool, isOffline: true },
  empty: { createSchool: createEmptySchool, tour: visitLists },
  failed: {
    createSchool: createEmptySchool,
    tour: visitLists,
    readsFail: true,
  },
  uzbek: { createSchool: createShowcaseSchool, locale: 'uz-UZ' },
  'russian-320': {
    createSchool: createShowcaseSchool,
    locale: 'ru-RU',
    viewport: SMALL_VIEWPORT,
  },
  'long-names-320': {
    createSchool: () => createShowcaseSchool({ longNames: true }),
    viewport: SMALL_VIEWPORT,
  },
};

/** Sign-in still succeeds; every query and count gets HTTP 429. */
const rejectReads = page =>
  page.route(/\/documents|boardCounts/, route =>
    route.fulfill({
      status: 429,
      json: { error: { status: 'RESOURCE_EXHAUSTED' } },
    }),
  );

const saveScreenshot = async (phone, path) => {
  await phone.page
    .locator('[aria-busy=true]:visible, [role=status] > *')
    .first()
    .waitFor({ state: 'hidden' });
  await waitUntilIdle(phone);
  await phone.page.screenshot({ path });
};

const saveOfflineScreenshot = async (phone, path) => {
  const wasOnline = await phone.page.evaluate('navigator.onLine');
  await waitUntilIdle(phone);
  await phone.setAirplaneMode(true);
  await saveScreenshot(phone, path);
  await phone.setAirplaneMode(!wasOnline);
};

/** Saves a screenshot of every screen of the set `setName` in `outputDirectory`. */
export const captureSet = async (setName, outputDirectory) => {
  const { createSchool, tour, readsFail, isOffline, ...phoneOptions } =
    SETS[setName];
  const { staff } = await createSchool();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const saveScreen = isOffline ? saveOfflineScreenshot : saveScreenshot;

  const captureTour = async (role, visitScreens) => {
    const phone = await createPhone(browser, {
      ...phoneOptions,
      push: 'denied',
      scale: 2,
    });
    try {
      if (readsFail) {
        await rejectReads(phone.page);
      }
      await phone.restartApp();
      if (staff[role]) {
        await phone.signIn(staff[role]);
      }
      await visitScreens(phone, name =>
        saveScreen(phone, `${outputDirectory}/${role}-${name}.png`),
      );
    } finally {
      await phone.close();
    }
  };

  try {
    await captureTour('anyone', visitSignIn);
    for (const [role, roleTour] of Object.entries(ROLE_TOURS)) {
      await captureTour(role, tour ?? roleTour);
    }
  } finally {
    await browser.close();
  }
};
