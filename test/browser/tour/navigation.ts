/** Navigation through every screen of each role. `onScreen(name)` is called on each screen. */
import { QUEUE_NAMES } from '../../../src/domain/queues';

const matchPrefix = prefix => new RegExp(`^${prefix}`);

export const ROLE_TOURS = {
  mentor: async (phone, onScreen) => {
    const { strings } = phone;
    await onScreen('board');
    await phone.openTile('sessions');
    await onScreen('sessions');
    await phone.goBack();
    await phone.tapButton(strings.board.untaken_one.replace('{{count}}', '1'));
    await onScreen('untaken');
    await phone.goBack();
    await phone.openTile('lessons');
    await onScreen('lessons');
    await phone.goBack();
    await phone.openTile('feedback');
    await onScreen('feedback-owed');
    await phone.openRow('IELTS 7.0');
    await phone.selectRadio(/^5 · Aziz/);
    await phone
      .getField(strings.feedback.comment)
      .fill(
        'Good pace on Task 2. Most of the group still rushes the conclusion.',
      );
    await phone.selectRadio(/^3 · Bekzod/);
    await onScreen('feedback');
    await phone.goBack();
    await phone.goBack();
    await phone.openTab(strings.tabs.groups);
    await onScreen('groups');
    await phone.openRow('SAT Maths B');
    await onScreen('group');
    await phone.tapButton(matchPrefix(strings.groups.session.now));
    await phone.selectRadio(matchPrefix(`${strings.mark.present} · Aziz`));
    await phone.selectRadio(matchPrefix(`${strings.mark.absent} · Bekzod`));
    await phone.selectRadio(matchPrefix(`${strings.mark.late} · Jasur`));
    await phone.setAirplaneMode(true);
    await onScreen('register');
    await phone.tapButton(strings.register.save);
    await onScreen('register-unmarked');
    await phone.tapButton(strings.register.restPresent);
    await phone.tapButton(strings.register.save);
    await onScreen('register-saved');
    await phone.goBack();
    await phone.goBack();
    await phone.openTab(strings.tabs.me);
    await onScreen('me');
    await phone.tapButton(matchPrefix(strings.outbox.kind.register));
    await onScreen('unsent');
    await phone.goBack();
    await phone.tapButton(matchPrefix(strings.me.language));
    await onScreen('language');
    await phone.selectRadio(strings.languageName);
    await phone.tapButton(strings.signOut.action);
    await onScreen('sign-out');
  },

  branch_manager: async (phone, onScreen) => {
    const { strings } = phone;
    await onScreen('board');
    await phone.tapButton(matchPrefix(strings.alerts.title));
    await onScreen('alerts');
    await phone.goBack();
    await phone.openTab(strings.tabs.queues);
    await onScreen('queues');
    await phone.tapButton(matchPrefix(strings.queue.bookings));
    await onScreen('bookings');
    await phone.openRow('Malika');
    await onScreen('booking');
    await phone.tapButton(strings.common.reject);
    await phone.getField(strings.form.reason).fill('no');
    await phone.tapSheetButton(strings.common.reject);
    await onScreen('reject');
    await phone.tapSheetButton(strings.common.cancel);
    await phone.goBack();
    await phone.openTab(strings.tabs.board);
    await phone.openTile('sessions');
    await phone.openRow('SAT Maths B');
    await onScreen('session');
    await phone.getText(strings.room.change).tap();
    await onScreen('rooms');
  },

  moderator: async (phone, onScreen) => {
    await phone.openTile('moderation');
    await onScreen('moderation');
    await phone.getRow('Some people believe').getByRole('button').tap();
    await onScreen('review');
  },

  support: async (phone, onScreen) => {
    const { strings } = phone;
    await phone.openTile('tickets');
    await onScreen('tickets');
    await phone.openRow('Malika');
    await onScreen('ticket');
    await phone.tapButton(strings.tickets.quick);
    await onScreen('quick-replies');
  },

  finance: async (phone, onScreen) => {
    const { strings } = phone;
    await onScreen('board');
    await phone.tapButton(matchPrefix(strings.balance.title));
    await onScreen('balance-start');
    await phone.getField(strings.balance.search).fill('Гуломов');
    await onScreen('balance-search');
    await phone.tapButton(/^Otabek/);
    await onScreen('balance');
    await phone.goBack();
    await phone.openTile('payments');
    await onScreen('payments');
    await phone.openRow('Sardor');
    await onScreen('payment');
    await phone.tapSheetButton(strings.payments.flag);
    await onScreen('flag');
  },
};

/** The Board and every list behind it, for a school with no rows to open. */
export const visitLists = async (phone, onScreen) => {
  const { strings } = phone;
  await onScreen('board');
  for (const name of QUEUE_NAMES) {
    if (await phone.getTile(name).count()) {
      await phone.openTile(name);
      await onScreen(name);
      await phone.goBack();
    }
  }
  await phone.tapButton(matchPrefix(strings.alerts.title));
  await onScreen('alerts');
};

export const visitSignIn = async (phone, onScreen) => {
  const { strings } = phone;
  await phone.submitSignInForm({
    email: 'dilnoza@school.example',
    password: 'not the password',
  });
  await phone.getText(strings.failure['wrong-login']).waitFor();
  await onScreen('sign-in');
};
