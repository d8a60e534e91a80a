import type { Browser } from '@playwright/test';
import express from 'express';
import {
  appAddress,
  pushTokenOf,
  type Command,
  type Login,
  type Switches,
} from '../../../dev/app/controls';
import { createRelay, type Exchange } from '../../../dev/server/relay';
import { serve } from '../../../dev/server/serve';
import type { Signal } from '../../../dev/server/signals';
import type { PushPermission } from '../../../dev/standIns/localPush';
import { webBuildFolder } from '../../../dev/webBuild';
import type { PushMessage } from '../../../src/notifications/PushChannel';
import { runningEmulators } from '../../emulator/environment';

export interface PhoneOptions {
  timeZone?: string;
  locale?: string;
  viewport?: { width: number; height: number };
  /** Device pixels to a point. */
  scale?: number;
  push?: Switches['push'];
}

/** A phone with its own storage and signal. `restart()` starts the app on it. */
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

  return {
    page,
    /** Every request to the server so far, oldest first. */
    exchanges,
    /** What the app threw and nothing caught. */
    errors,

    /** Fills in the form and waits for the Board. */
    signIn: async ({ email, password }: Login) => {
      await page.getByLabel('Email', { exact: true }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
      await page.getByTestId('board').waitFor();
    },

    /** The radio stays on, whatever the signal. */
    signal: (next: Signal) => {
      signal = next;
      tune();
    },

    airplane: (on: boolean) => {
      switches.airplane = on;
      tune();
      return send({ type: 'airplane', on });
    },

    /** Kills the app and opens it again. Storage, signal and switches stay. */
    restart: async () => {
      await page.goto('about:blank');
      await page.goto(appAddress(origin, switches));
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    },

    /** All that the device keeps, by key. The secret is under `keychain`. */
    stored: async (): Promise<Record<string, string>> => {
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
