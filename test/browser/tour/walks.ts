/** Each role's way through its screens. `w` is the language's wording; `stop` is called on each screen. */
import { QUEUE_NAMES } from '../../../src/domain/queues';

const starting = words => new RegExp(`^${words}`);

export const WALKS = {
  mentor: async (phone, w, stop) => {
    await stop('board');
    await phone.tile('sessions').tap();
    await stop('sessions');
    await phone.back();
    await phone.tap(w.board.untaken_one.replace('{{count}}', '1'));
    await stop('untaken');
    await phone.back();
    await phone.tile('lessons').tap();
    await stop('lessons');
    await phone.back();
    await phone.tile('feedback').tap();
    await stop('feedback-owed');
    await phone.open('IELTS 7.0');
    await phone.choose(/^5 · Aziz/);
    await phone
      .field(w.feedback.comment)
      .fill(
        'Good pace on Task 2. Most of the group still rushes the conclusion.',
      );
    await phone.choose(/^3 · Bekzod/);
    await stop('feedback');
    await phone.back();
    await phone.back();
    await phone.tab(w.tabs.groups);
    await stop('groups');
    await phone.open('SAT Maths B');
    await stop('group');
    await phone.tap(starting(w.groups.session.now));
    await phone.choose(starting(`${w.mark.present} · Aziz`));
    await phone.choose(starting(`${w.mark.absent} · Bekzod`));
    await phone.choose(starting(`${w.mark.late} · Jasur`));
    await phone.airplane(true);
    await stop('register');
    await phone.tap(w.register.save);
    await stop('register-unmarked');
    await phone.tap(w.register.restPresent);
    await phone.tap(w.register.save);
    await stop('register-saved');
    await phone.back();
    await phone.back();
    await phone.tab(w.tabs.me);
    await stop('me');
    await phone.tap(starting(w.outbox.kind.register));
    await stop('unsent');
    await phone.back();
    await phone.tap(starting(w.me.language));
    await stop('language');
    await phone.choose(w.languageName);
    await phone.tap(w.signOut.action);
    await stop('sign-out');
  },

  branch_manager: async (phone, w, stop) => {
    await stop('board');
    await phone.tap(starting(w.alerts.title));
    await stop('alerts');
    await phone.back();
    await phone.tab(w.tabs.queues);
    await stop('queues');
    await phone.tap(starting(w.queue.bookings));
    await stop('bookings');
    await phone.open('Malika');
    await stop('booking');
    await phone.tap(w.common.reject);
    await phone.field(w.form.reason).fill('no');
    await phone.confirm(w.common.reject);
    await stop('reject');
    await phone.confirm(w.common.cancel);
    await phone.back();
    await phone.tab(w.tabs.board);
    await phone.tile('sessions').tap();
    await phone.open('SAT Maths B');
    await stop('session');
    await phone.text(w.room.change).tap();
    await stop('rooms');
  },

  moderator: async (phone, w, stop) => {
    await phone.tile('moderation').tap();
    await stop('moderation');
    await phone.row('Some people believe').getByRole('button').tap();
    await stop('review');
  },

  support: async (phone, w, stop) => {
    await phone.tile('tickets').tap();
    await stop('tickets');
    await phone.open('Malika');
    await stop('ticket');
    await phone.tap(w.tickets.quick);
    await stop('quick-replies');
  },

  finance: async (phone, w, stop) => {
    await stop('board');
    await phone.tap(starting(w.balance.title));
    await stop('balance-start');
    await phone.field(w.balance.search).fill('Гуломов');
    await stop('balance-search');
    await phone.tap(/^Otabek/);
    await stop('balance');
    await phone.back();
    await phone.tile('payments').tap();
    await stop('payments');
    await phone.open('Sardor');
    await stop('payment');
    await phone.confirm(w.payments.flag);
    await stop('flag');
  },
};

/** The Board and every list behind it, for a school with no rows to open. */
export const walkLists = async (phone, w, stop) => {
  await stop('board');
  for (const name of QUEUE_NAMES) {
    if (await phone.tile(name).count()) {
      await phone.tile(name).tap();
      await stop(name);
      await phone.back();
    }
  }
  await phone.tap(starting(w.alerts.title));
  await stop('alerts');
};

export const walkSignIn = async (phone, w, stop) => {
  await phone.field(w.signIn.email).fill('dilnoza@school.example');
  await phone.field(w.signIn.password).fill('not the password');
  await phone.tap(w.signIn.submit);
  await phone.text(w.failure['wrong-login']).waitFor();
  await stop('sign-in');
};
