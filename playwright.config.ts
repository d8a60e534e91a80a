import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/prerequisites';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'out/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The tests spend most of their time waiting, so even two cores carry three.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
