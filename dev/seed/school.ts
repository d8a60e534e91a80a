import { range } from 'es-toolkit';
import { DAY } from '../../src/domain/time';
import type { School } from './documents';
import { generateHistory } from './history';
import { generateBalances, samplePayments } from './money';
import { newBooking, newPayment, newReport, newTicket } from './newItems';
import { generatePeople } from './people';
import {
  sampleBookings,
  sampleModeration,
  sampleTickets,
  upcomingAt,
} from './queues';
import { createRandom } from './random';
import { generateTimetable } from './timetable';

interface Recipe {
  seed?: number;
  now?: number;
  students?: number;
  /** How many of them are in the class that is running. */
  runningClass?: number;
  historyDays?: number;
  /** More items waiting in each of the four shared queues. */
  backlog?: number;
}

const BACKLOG_BRANCH = 'chilonzor';

/** The same recipe gives the same school. With none, it is the one that `npm run dev` shows. */
export const generateSchool = ({
  seed = 1,
  now = Date.now(),
  students = 200,
  runningClass = 20,
  historyDays = 21,
  backlog = 0,
}: Recipe = {}): School => {
  const random = createRandom(seed);
  const { classes, ...people } = generatePeople(students, runningClass, random);
  const { sessions, lessons } = generateTimetable(classes, historyDays, now);

  const locals = people.students.filter(
    ({ branchId }) => branchId === BACKLOG_BRANCH,
  );
  const bookable = upcomingAt(BACKLOG_BRANCH, sessions, now);
  const arrivals = range(backlog).map(index => ({
    id: `backlog-${index + 1}`,
    student: random.pick(locals),
    at: now - random.between(0, 3 * DAY),
    random,
  }));

  return {
    ...people,
    sessions,
    lessons,
    ...generateHistory(people.groups, sessions, now, random),
    balances: generateBalances(people.students, now, random),
    bookings: [
      ...sampleBookings(sessions, now),
      ...arrivals.map(arrival => newBooking(arrival, random.pick(bookable).id)),
    ],
    tickets: [...sampleTickets(now), ...arrivals.map(newTicket)],
    moderationItems: [...sampleModeration(now), ...arrivals.map(newReport)],
    paymentItems: [...samplePayments(now), ...arrivals.map(newPayment)],
  };
};
