import { range } from 'es-toolkit';
import {
  addBranch,
  addPayment,
  addStaff,
  addStudent,
  addTicket,
} from '../support/panel';
import { findRequests } from './support/driver';
import { expect, test } from './support/fixtures';
import { waitForDerived } from './support/school';

/** Scrolls the virtualized list until `expectedCount` distinct rows have been mounted, and returns their texts. */
const collectRowTexts = async (phone, expectedCount) => {
  const rowTexts = new Set();
  await expect
    .poll(
      async () => {
        const mountedTexts = await phone.rows.evaluateAll(rows => {
          rows.at(-1)?.scrollIntoView();
          return rows.map(row => row.textContent);
        });
        mountedTexts.forEach(text => rowTexts.add(text));
        return rowTexts.size;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBeGreaterThanOrEqual(expectedCount);
  return rowTexts;
};

test('a queue of 120 across two branches pages to as many rows as its tile counts', async ({
  openAppAs,
}) => {
  test.slow();
  const branches = [
    await addBranch({ timeZone: 'Asia/Tashkent' }),
    await addBranch({ name: 'Online', timeZone: 'America/New_York' }),
  ];
  const students = await Promise.all(
    branches.map(branch => addStudent(branch)),
  );
  const payments = await Promise.all(
    range(120).map(index =>
      addPayment(students[index % 2], { amountMinor: (index + 1) * 100 }),
    ),
  );
  for (const payment of payments) {
    await waitForDerived('paymentItems', payment);
  }
  const phone = await openAppAs(await addStaff('finance', branches));
  await expect(phone.getTileCount('payments')).toHaveText('120');

  await phone.openTile('payments');
  expect((await collectRowTexts(phone, 120)).size).toBe(120);
  await expect(phone.getButton('Show more')).toHaveCount(0);
  expect(findRequests(phone, 'startAt')).toHaveLength(4);
});

test('the branch filter narrows the count and the list together', async ({
  openAppAs,
}) => {
  const branches = [await addBranch(), await addBranch({ name: 'Yunusobod' })];
  for (const branch of branches) {
    await waitForDerived('tickets', addTicket(await addStudent(branch)));
  }
  const phone = await openAppAs(await addStaff('support', branches));
  await phone.openTab('Queues');
  const queueRow = phone.getButton(/^Support tickets/);
  await expect(queueRow.getByTestId('count')).toHaveText('2');

  await phone.selectRadio('Yunusobod');
  await expect(queueRow.getByTestId('count')).toHaveText('1');
  await queueRow.tap();
  await expect(phone.rows).toHaveText([/Yunusobod/]);
});
