import { chromium } from '@playwright/test';
import { findChromium } from '../../../dev/prerequisites';
import { en } from '../../../src/i18n/en';
import { ru } from '../../../src/i18n/ru';
import { uz } from '../../../src/i18n/uz';
import { hands } from '../support/hands';
import { createPhone } from '../support/phone';
import { settle, signInWith } from './settle';
import { emptySchool, showcaseSchool } from './showcase';
import { walkLists, WALKS, walkSignIn } from './walks';

const SMALL = { width: 320, height: 640 };

/** A first start, on which the server lets the user in and then fails. */
const failing = ({ page }) =>
  page.route(/\/documents|boardCounts/, route =>
    route.fulfill({
      status: 429,
      json: { error: { status: 'RESOURCE_EXHAUSTED' } },
    }),
  );

export const SETS = {
  loaded: { school: showcaseSchool },
  offline: { school: showcaseSchool, offline: true },
  empty: { school: emptySchool, walk: walkLists },
  failed: { school: emptySchool, walk: walkLists, prepare: failing },
  uzbek: { school: showcaseSchool, w: uz, locale: 'uz-UZ' },
  'russian-320': {
    school: showcaseSchool,
    w: ru,
    locale: 'ru-RU',
    viewport: SMALL,
  },
  'long-names-320': {
    school: () => showcaseSchool({ longNames: true }),
    viewport: SMALL,
  },
};

/** Saves a picture of every screen of one set in `folder`. */
export const capture = async (set, folder) => {
  const { school, walk, prepare, offline, w = en, ...options } = SETS[set];
  const { staff } = await school();
  const browser = await chromium.launch({ executablePath: findChromium() });

  const visit = async (role, steps) => {
    const device = await createPhone(browser, {
      ...options,
      push: 'denied',
      scale: 2,
    });
    try {
      await prepare?.(device);
      await device.restart();
      const phone = staff[role]
        ? await signInWith(device, w, staff[role])
        : hands(device);
      await steps(phone, w, async name => {
        await settle(phone);
        const cutHere =
          offline && (await phone.page.evaluate('navigator.onLine'));
        await (cutHere && phone.airplane(true).then(() => settle(phone)));
        await phone.page.screenshot({ path: `${folder}/${role}-${name}.png` });
        await (cutHere && phone.airplane(false));
      });
    } finally {
      await device.close();
    }
  };

  try {
    await visit('anyone', walkSignIn);
    for (const [role, steps] of Object.entries(WALKS)) {
      await visit(role, walk ?? steps);
    }
  } finally {
    await browser.close();
  }
};
