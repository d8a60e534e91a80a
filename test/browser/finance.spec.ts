import {
  addBranch,
  addPayment,
  addStaff,
  addStudent,
  put,
  read,
} from '../support/panel';
import { waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import {
  expectDocument,
  updateDocument,
  waitForDerived,
} from './support/school';

const OPENING_BALANCE = 7_654_300;

/** Otabek has a balance and a pending payment of 1,200,000 UZS; Xurshid has neither. */
const openFinance = async openAppAs => {
  const branch = await addBranch();
  const staff = await addStaff('finance', branch);
  const [student] = await Promise.all(
    ['Otabek Gʻulomov', 'Xurshid Yoʻldoshev'].map(fullName =>
      waitForDerived('students', addStudent(branch, { fullName })),
    ),
  );
  await put('balances', {
    id: student.id,
    studentId: student.id,
    amountMinor: OPENING_BALANCE,
    currency: 'UZS',
  });
  const payment = await waitForDerived('paymentItems', addPayment(student));
  return { phone: await openAppAs(staff), student, payment };
};

const openPayment = async phone => {
  await phone.openTile('payments');
  await phone.openRow('Otabek Gʻulomov');
  await expect(phone.sheet).toContainText('1,200,000 UZS');
};

const lookUpBalance = async (phone, query, expectedName) => {
  await phone.tapButton(/^Balance lookup/);
  await phone.getField('Name or phone number').fill(query);
  await phone.tapButton(expectedName);
};

test('a double tap on Confirm credits the balance once', async ({
  openAppAs,
}) => {
  const { phone, student } = await openFinance(openAppAs);
  await openPayment(phone);
  await phone.getButton('Confirm').dblclick();
  await expect(phone.toast).toContainText('Payment confirmed');
  await waitUntilIdle(phone);
  const { amountMinor } = await read('balances', student.id);
  expect(amountMinor).toBe(OPENING_BALANCE + 120_000_000);
});

test('a flagged payment can be confirmed later', async ({ openAppAs }) => {
  const { phone, payment } = await openFinance(openAppAs);
  await openPayment(phone);
  await phone.tapSheetButton('Flag');
  await phone.tapSheetButton('Wrong amount');
  await phone.tapSheetButton('Flag');
  await expect(phone.getText('No payments to confirm')).toBeVisible();

  await phone.selectRadio('Flagged');
  await phone.openRow('Wrong amount');
  await phone.tapSheetButton('Confirm');
  await expect(phone.getText('No flagged payments')).toBeVisible();
  await expectDocument('paymentItems', payment.id, { status: 'confirmed' });
});

test('offline, a payment is labelled as last known and Confirm is refused', async ({
  openAppAs,
}) => {
  const { phone } = await openFinance(openAppAs);
  await openPayment(phone);
  await waitUntilIdle(phone);
  await phone.setAirplaneMode(true);
  await expect(phone.sheet).toContainText(/Last known figure as of \d\d:\d\d/);
  await phone.tapSheetButton('Confirm');
  await expect(phone.toast).toContainText('Needs a connection');
});

test('after a day of finance work the device holds no amount, balance or payment', async ({
  openAppAs,
}) => {
  const { phone } = await openFinance(openAppAs);
  await openPayment(phone);
  await phone.tapSheetButton('Confirm');
  await expect(phone.getText('No payments to confirm')).toBeVisible();
  await phone.goBack();
  await phone.tapButton(/^Alerts/);
  await phone.goBack();
  await lookUpBalance(phone, 'gulomov', /^Otabek/);
  await expect(phone.getText('1,276,543 UZS')).toBeVisible();
  await waitUntilIdle(phone);

  const storageText = JSON.stringify(await phone.readStorage());
  expect(storageText).toContain('countedAt');
  expect(storageText).not.toMatch(
    /amountMinor|UZS|studentId|Otabek|\b(120000000|7654300|127654300)\b/,
  );
});

test('a student without a balance record is not shown as 0', async ({
  openAppAs,
}) => {
  const { phone } = await openFinance(openAppAs);
  await lookUpBalance(phone, 'Хуршид', /^Xurshid/);
  await expect(phone.page.getByTestId('figure')).toHaveText(
    'No balance on record',
  );
});

test('a slow search response does not replace a later one', async ({
  openAppAs,
}) => {
  const { phone } = await openFinance(openAppAs);
  await phone.tapButton(/^Balance lookup/);
  const heldRoutes = [];
  await phone.page.route(/searchStudents/, route =>
    route.request().postData().includes('otabek')
      ? heldRoutes.push(route)
      : route.continue(),
  );
  await phone.getField('Name or phone number').fill('otabek');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await phone.getField('Name or phone number').fill('khurshid');
  await expect(phone.getButton(/^Xurshid/)).toBeVisible();

  await heldRoutes[0].continue();
  await waitUntilIdle(phone);
  await expect(phone.getButton(/^Xurshid/)).toBeVisible();
  await expect(phone.getButton(/^Otabek/)).toHaveCount(0);
});

test('Confirm is refused if the amount changed after it was shown', async ({
  openAppAs,
}) => {
  const { phone, payment, student } = await openFinance(openAppAs);
  await openPayment(phone);
  await waitUntilIdle(phone);
  await updateDocument('paymentItems', payment, { amountMinor: 900_000_000 });
  await phone.tapSheetButton('Confirm');
  await expect(phone.toast).toContainText('The amount has changed');
  await expect(phone.sheet).toContainText('9,000,000 UZS');
  await expectDocument('balances', student.id, {
    amountMinor: OPENING_BALANCE,
  });
});
