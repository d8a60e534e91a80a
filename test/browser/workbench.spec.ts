import express from 'express';
import { serveWorkbench } from '../../dev/server/workbench';
import { webBuildFolder } from '../../dev/webBuild';
import { runningEmulators } from '../emulator/environment';
import { addStudent, db } from '../support/panel';
import { expect, test as base } from './support/fixtures';
import { createBookings, expectDocument } from './support/school';

const test = base.extend({
  /** The workbench, with a manager signed in on its first phone. */
  workbench: async ({ page }, provide) => {
    const { manager, branch } = await createBookings();
    // The workbench books only a student who is outside the session's group.
    await addStudent(branch);
    const { origin, stop } = await serveWorkbench({
      db,
      emulators: runningEmulators(),
      logins: [manager],
      files: express.static(webBuildFolder()),
    });
    await page.goto(origin);
    await page.getByRole('button', { name: 'Sign in Rustam Valiyev' }).click();
    const app = page.frameLocator('iframe');
    const bookingCount = app.getByTestId('tile-bookings').getByTestId('count');
    await expect(bookingCount).toHaveText('0');
    await provide({ manager, app, bookingCount });
    await stop();
  },
});

test('a booking added in the workbench reaches the open Board', async ({
  page,
  workbench,
}) => {
  await page.getByRole('button', { name: 'Booking' }).click();
  await expect(workbench.bookingCount).toHaveText('1', { timeout: 70_000 });
});

test('the workbench edits a permission map', async ({ page, workbench }) => {
  await page.getByLabel('balance.read').click();
  await expectDocument('permissionMaps', workbench.manager.id, {
    permissions: expect.arrayContaining(['balance.read', 'booking.verify']),
  });
});

test('the workbench’s airplane mode takes the app offline', async ({
  page,
  workbench,
}) => {
  await page.getByLabel('Airplane mode').click();
  await expect(workbench.app.getByText(/^Offline, data from/)).toBeVisible();
});
