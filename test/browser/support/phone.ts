import type { Browser } from '@playwright/test';
import express from 'express';
import {
  appAddress,
  pushTokenOf,
  type Command,
  type Switches,
} from '../../../dev/app/controls';
import { createRelay, type Exchange } from '../../../dev/server/relay';
import { serve } from '../../../dev/server/serve';
import type { Signal } from '../../../dev/server/signals';
import type { PushPermission } from '../../../dev/standIns/localPush';
import { webBuildFolder } from '../../../dev/webBuild';
import { en, type Wording } from '../../../src/i18n/en';
import { ru } from '../../../src/i18n/ru';
import { uz } from '../../../src/i18n/uz';
import type { PushMessage } from '../../../src/notifications/PushChannel';
import { runningEmulators } from '../../emulator/environment';
import { createDriver, waitUntilIdle } from './driver';

const TRANSLATIONS: Record<string, Wording> = { en, ru, uz };
/** `pauseAt` rejects a time that has already passed in the page. */
const PAUSE_MARGIN_MS = 5000;
const CLOCK_STEP_COUNT = 10;

export interface PhoneOptions {
  timeZone?: string;
  locale?: string;
  viewport?: { width: number; height: number };
  /** Device pixels to a point. */
  scale?: number;
  push?: Switches['push'];
  /** Installs Playwright's clock, which runs at normal speed until a test moves or pauses it. */
  hasFakeClock?: boolean;
}

/** A phone with its own storage and signal. `restartApp()` starts the app on it. */
export const createPhone = async (
  browser: Browser,
  options: PhoneOptions = {},
) => {
  const emulators = runningEmulators();
  if (!emulators) {
    throw new Error(
      'These tests need the emulators: run them with `npm test`.',
    );
  }
  const exchanges: Exchange[] = [];
  const relay = createRelay(emulators, exchange => exchanges.push(exchange));
  const { origin, stop } = await serve([
    relay.middleware,
    express.static(webBuildFolder()),
    // There is no gateway to listen to: a test emits its own pushes.
    express.Router().use('/pushes', (_, response) => response.sendStatus(204)),
  ]);

  const context = await browser.newContext({
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.scale ?? 1,
    timezoneId: options.timeZone ?? 'Asia/Tashkent',
    locale: options.locale ?? 'en-GB',
    hasTouch: true,
    isMobile: true,
  });
  if (options.hasFakeClock) {
    await context.clock.install();
  }
  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));

  const switches: Switches = {
    airplane: false,
    push: options.push ?? 'granted',
  };
  let signal: Signal = 'good';
  const tune = () => relay.setSignal(switches.airplane ? 'dead' : signal);

  // Unlike `postMessage`, this has taken effect by the time it returns.
  const send = async (data: Command) => {
    await page.evaluate(
      message => window.dispatchEvent(new MessageEvent('message', message)),
      { data, origin },
    );
  };

  const setPushPermission = (permission: PushPermission) => {
    switches.push = permission;
    return send({ type: 'pushPermission', permission });
  };

  const language = options.locale?.slice(0, 2) ?? 'en';

  return {
    ...createDriver(page, TRANSLATIONS[language]),
    page,
    /** Every request to the server so far, oldest first. */
    exchanges,
    /** What the app threw and nothing caught. */
    errors,

    /** The radio stays on, whatever the signal. */
    setSignal: (next: Signal) => {
      signal = next;
      tune();
    },

    setAirplaneMode: (on: boolean) => {
      switches.airplane = on;
      tune();
      return send({ type: 'airplane', on });
    },

    /** Kills the app and opens it again. Storage, signal and switches stay. */
    restartApp: async () => {
      await page.goto('about:blank');
      await page.goto(appAddress(origin, switches));
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    },

    /** Stops the app's timers. Requires `hasFakeClock`. */
    pauseClock: async () => {
      await page.clock.pauseAt(
        (await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS,
      );
      await waitUntilIdle({ page, exchanges });
    },

    /** Runs the paused clock for `durationMs`, in steps, so that requests complete in between. */
    advanceClock: async (durationMs: number) => {
      for (let step = 0; step < CLOCK_STEP_COUNT; step++) {
        await waitUntilIdle({ page, exchanges });
        await page.clock.runFor(durationMs / CLOCK_STEP_COUNT);
      }
    },

    /** All that the device keeps, by key. The secret is under `keychain`. */
    readStorage: async (): Promise<Record<string, string>> => {
      const { origins } = await context.storageState({ indexedDB: true });
      return Object.fromEntries(
        origins.flatMap(({ localStorage, ...databases }) => [
          ...localStorage.map(({ name, value }) => [name, value]),
          ['indexedDB', JSON.stringify(databases)],
        ]),
      );
    },

    push: {
      token: pushTokenOf(origin),
      emit: (message: PushMessage) => send({ type: 'push', message }),
      allow: () => setPushPermission('granted'),
      deny: () => setPushPermission('denied'),
    },

    close: async () => {
      await context.close();
      await stop();
    },
  };
};

export type Phone = Awaited<ReturnType<typeof createPhone>>;
