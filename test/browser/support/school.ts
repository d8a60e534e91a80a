import { completed, eventually } from '../../support/eventually';
import {
  addBooking,
  addClass,
  addSession,
  addStaff,
  addStudent,
  read,
} from '../../support/panel';
import { HOUR } from '../../../src/domain/time';
import { expect } from './fixtures';

export const hoursFromNow = hours => new Date(Date.now() + hours * HOUR);

/** The document that the panel wrote, once the server has completed it. */
export const ready = async (collection, written) => {
  const document = await written;
  await completed(collection, document.id);
  return document;
};

/** Waits until a document on the server matches. */
export const serverHas = (collection, id, fields) =>
  eventually(async () =>
    expect(await read(collection, id)).toMatchObject(fields),
  );

/** A mentor's running class, ready to be marked. */
export const readyClass = async (size = 3) => {
  const school = await addClass(size);
  await serverHas('sessions', school.session.id, {
    derived: { rosterSize: size },
  });
  await serverHas('rosters', school.session.id, { branchId: school.branch.id });
  await completed('groups', school.group.id);
  return school;
};

/** A branch with a manager, and a pending booking for each name. */
export const withBookings = async (...names) => {
  const school = await readyClass();
  const later = await addSession(school.group, { startsAt: hoursFromNow(2.5) });
  const bookings = await Promise.all(
    names.map(async fullName =>
      ready(
        'bookings',
        addBooking(await addStudent(school.branch, { fullName }), later),
      ),
    ),
  );
  const manager = await addStaff('branch_manager', school.branch, {
    displayName: 'Rustam Valiyev',
  });
  return { ...school, later, bookings, manager };
};
