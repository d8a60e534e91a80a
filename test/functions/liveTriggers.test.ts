import { completed, eventually } from '../support/eventually';
import {
  addBooking,
  addClass,
  addStaff,
  addStudent,
  db,
  read,
} from '../support/panel';
import { addRegister, amend, derivedOf, erase } from '../support/stored';

test("the emulator's own triggers carry a booking to an alert, the roster and feedback", async () => {
  const { branch, session, students } = await addClass(2);
  const manager = await addStaff('branch_manager', branch);
  const guest = await addStudent(branch);
  const booking = await addBooking(guest, session);
  const alerts = db.collection('alerts').where('recipientId', '==', manager.id);
  await completed('sessions', session.id);
  await eventually(async () => expect((await alerts.get()).size).toBe(1));

  await amend('bookings', booking, {
    status: 'verified',
    decidedBy: manager.id,
  });
  await eventually(async () =>
    expect((await derivedOf('sessions', session)).rosterSize).toBe(3),
  );
  await addRegister(session, [...students, guest]);
  expect(
    (await completed('feedback', session.id)).derived.students,
  ).toHaveLength(3);

  await amend('bookings', booking, { status: 'pending' });
  await eventually(async () => expect((await alerts.get()).size).toBe(2));
  await amend('staffUsers', manager, { role: 'mentor' });
  await eventually(async () => expect((await alerts.get()).size).toBe(0));
  await erase('students', guest);
  await eventually(async () =>
    expect(await read('bookings', booking.id)).not.toHaveProperty('derived'),
  );
}, 180_000);
