import { addBranch, addReport, addStaff, db } from '../support/panel';
import { waitUntilIdle } from './support/driver';
import { expect, test } from './support/fixtures';
import { expectDocument, waitForDerived } from './support/school';

const ESSAY = `${'Cities should close their centres to cars. '.repeat(10)}The end.`;

// Items without a branch are visible to every moderator, and the server tests leave some open.
test.beforeAll(async () => {
  const { docs } = await db
    .collection('moderationItems')
    .where('derived.branchId', '==', '*')
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
});

const createItems = async (...fieldsList) => {
  const branch = await addBranch();
  const items = await Promise.all(
    fieldsList.map(fields =>
      waitForDerived(
        'moderationItems',
        addReport({ branchId: branch.id, ...fields }),
      ),
    ),
  );
  return { branch, items };
};

const openModeration = async (openAppAs, branch) => {
  const phone = await openAppAs(await addStaff('moderator', branch));
  await phone.openTile('moderation');
  await waitUntilIdle(phone);
  return phone;
};

test('a long submission is read in full, then approved', async ({
  openAppAs,
}) => {
  const { branch, items } = await createItems({
    kind: 'submission',
    preview: ESSAY,
  });
  const phone = await openModeration(openAppAs, branch);
  await expect(phone.getButton('Approve')).toHaveCount(0);
  await phone.tapButton('Read all');
  await expect(phone.getText(ESSAY)).toBeVisible();
  await phone.tapButton('Approve');
  await expect(phone.getText('Nothing to review')).toBeVisible();
  await expectDocument('moderationItems', items[0].id, { status: 'approved' });
});

test('the chips filter the queue by kind', async ({ openAppAs }) => {
  const { branch } = await createItems(
    { kind: 'question_report' },
    { kind: 'submission', preview: 'My essay' },
  );
  const phone = await openModeration(openAppAs, branch);
  await expect(phone.rows).toHaveCount(2);
  await phone.selectRadio('Submissions');
  await expect(phone.rows).toHaveText([/My essay/]);
});

test('a rejection after a colleague’s approval is refused, and the approval stands', async ({
  openAppAs,
}) => {
  const { branch, items } = await createItems({ kind: 'question_report' });
  const firstPhone = await openModeration(openAppAs, branch);
  const secondPhone = await openModeration(openAppAs, branch);
  await secondPhone.tapButton('Reject');
  await firstPhone.tapButton('Approve');
  await expect(firstPhone.getText('Nothing to review')).toBeVisible();

  await secondPhone.tapSheetButton('Reject');
  await expect(secondPhone.toast).toContainText(
    'Already handled by another staff member',
  );
  await expectDocument('moderationItems', items[0].id, { status: 'approved' });
});

test('offline, a chip filters the cached rows', async ({ openAppAs }) => {
  const { branch } = await createItems(
    { kind: 'question_report' },
    { kind: 'submission', preview: 'My essay' },
  );
  const phone = await openModeration(openAppAs, branch);
  await phone.setAirplaneMode(true);
  await phone.selectRadio('Submissions');
  await waitUntilIdle(phone);
  await expect(phone.rows).toHaveText([/My essay/]);
});
