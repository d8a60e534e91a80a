import { FieldValue } from 'firebase-admin/firestore';
import { SECOND } from '../../src/domain/time';
import {
  addBranch,
  addStaff,
  addStudent,
  addTicket,
  read,
} from '../support/panel';
import { waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import {
  expectDocument,
  updateDocument,
  waitForDerived,
} from './support/school';

/** Creates tickets from Malika and Sardor, and opens Malika's. */
const openTicket = async (openAppAs, role = 'support') => {
  const branch = await addBranch();
  const [ticket] = await Promise.all(
    ['Malika Yusupova', 'Sardor Aliyev'].map(async fullName =>
      waitForDerived(
        'tickets',
        addTicket(await addStudent(branch, { fullName })),
      ),
    ),
  );
  const phone = await openAppAs(await addStaff(role, branch), {
    hasFakeClock: true,
  });
  await phone.openTile('tickets');
  await phone.openRow('Malika Yusupova');
  await waitUntilIdle(phone);
  return { phone, ticket, messages: phone.page.getByTestId('message') };
};

const addStudentMessage = (ticket, text) =>
  updateDocument('tickets', ticket, {
    messages: FieldValue.arrayUnion({
      authorId: ticket.studentId,
      text,
      at: new Date(),
    }),
  });

test('a quick reply moves the ticket to Answered', async ({ openAppAs }) => {
  const { phone, messages } = await openTicket(openAppAs);
  await phone.tapButton('Quick replies');
  await phone.tapSheetButton('Could you tell me a little more?');
  await phone.tapButton('Send');
  await expect(messages.last()).toContainText(
    'Could you tell me a little more?',
  );
  await phone.goBack();
  await expect(phone.rows).toHaveText([/Sardor Aliyev/]);
  await phone.selectRadio('Answered');
  await expect(phone.rows).toHaveText([/Malika Yusupova/]);
});

test('closing a ticket lowers the Board’s count without a refresh', async ({
  openAppAs,
}) => {
  const { phone, ticket } = await openTicket(openAppAs);
  await phone.tapButton('Close');
  await expect(phone.rows).toHaveText([/Sardor Aliyev/]);
  await phone.goBack();
  await expect(phone.getTileCount('tickets')).toHaveText('1');
  await expectDocument('tickets', ticket.id, { status: 'closed' });
});

test('each ticket keeps its own draft', async ({ openAppAs }) => {
  const { phone } = await openTicket(openAppAs);
  await phone.getField('Reply').fill('Room 204');
  await phone.goBack();
  await phone.openRow('Sardor Aliyev');
  await expect(phone.getField('Reply')).toHaveValue('');
  await phone.goBack();
  await phone.openRow('Malika Yusupova');
  await expect(phone.getField('Reply')).toHaveValue('Room 204');
});

test('markup, placeholders and emoji stay literal text', async ({
  openAppAs,
}) => {
  const { phone, messages } = await openTicket(openAppAs);
  const text = '<b>{{x}}</b> {{text}} $t(tabs.me) $& &amp; 👍🏽';
  await phone.getField('Reply').fill(text);
  await phone.goBack();
  await expect(phone.getText(`Draft: ${text}`)).toBeVisible();
  await phone.openRow('Malika Yusupova');
  await phone.tapButton('Send');
  await expect(messages.last()).toContainText(text);
});

test('a reply whose response is lost is posted once, even when resent after a restart', async ({
  openAppAs,
}) => {
  const { phone, ticket, messages } = await openTicket(openAppAs);
  await phone.getField('Reply').fill('Room 204');
  await phone.page.route(
    /replyToTicket/,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tapButton('Send');
  await expect(phone.toast).toContainText('Needs a connection');

  await phone.restartApp();
  await phone.openTile('tickets');
  await phone.selectRadio('Answered');
  await phone.openRow('Malika Yusupova');
  await phone.tapButton('Send');
  await expect(phone.getField('Reply')).toHaveValue('');
  await expect(messages).toHaveCount(2);
  expect((await read('tickets', ticket.id)).messages).toHaveLength(2);
});

test('an open thread shows a new message within 10 seconds of app time', async ({
  openAppAs,
}) => {
  const { phone, ticket, messages } = await openTicket(openAppAs);
  await phone.pauseClock();
  await addStudentMessage(ticket, 'Are you there?');
  await phone.advanceClock(10 * SECOND);
  await expect(messages.last()).toContainText('Are you there?');
});

test('Close is refused while a message is unseen, and shows that message', async ({
  openAppAs,
}) => {
  const { phone, ticket, messages } = await openTicket(openAppAs);
  await phone.page.route(/closeTicket/, async route => {
    await addStudentMessage(ticket, 'One more question');
    await route.continue();
  });
  await phone.tapButton('Close');
  await expect(phone.toast).toContainText('There is a new message');
  await expect(messages.last()).toContainText('One more question');
  await expectDocument('tickets', ticket.id, { status: 'open' });
});

test('a manager reads a ticket without reply or close controls', async ({
  openAppAs,
}) => {
  const { phone, messages } = await openTicket(openAppAs, 'branch_manager');
  await expect(messages).toHaveCount(1);
  await expect(phone.getField('Reply')).toHaveCount(0);
  await expect(phone.getButton('Close')).toHaveCount(0);
});

test('Close offers to send an unsent reply first', async ({ openAppAs }) => {
  const { phone, ticket } = await openTicket(openAppAs);
  await phone.getField('Reply').fill('Room 204');
  await phone.tapButton('Close');
  await phone.tapSheetButton('Send and close');
  await expectDocument('tickets', ticket.id, {
    status: 'closed',
    messages: [{}, { text: 'Room 204' }],
  });
});
