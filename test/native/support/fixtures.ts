/** One document per collection, with the fields that the server derives. */
export const USER_ID = 'staff-1';
export const USER_NAME = 'Dilnoza Karimova';
export const NOW = new Date('2027-01-08T10:30:00+05:00');

export const BRANCH = {
  id: 'branch-1',
  name: 'Chilonzor',
  timeZone: 'Asia/Tashkent',
  rooms: ['204', '205'],
};

export const STUDENT = {
  id: 'student-1',
  fullName: 'Malika Yusupova',
  phone: '+998901234567',
  branchId: BRANCH.id,
};

const day = '2027-01-08';
const createdAt = new Date('2027-01-08T09:00:00+05:00');
const slot = {
  groupName: 'IELTS A',
  room: '204',
  startsAt: new Date('2027-01-08T10:00:00+05:00'),
  endsAt: new Date('2027-01-08T11:30:00+05:00'),
};
const ownership = { branchId: BRANCH.id, mentorId: USER_ID };
const queueFields = {
  branchId: BRANCH.id,
  waitingSince: createdAt,
  decidedByName: null,
  student: STUDENT,
};

export const DOCUMENTS = {
  'groups/group-1': {
    ...ownership,
    name: slot.groupName,
    studentIds: [STUDENT.id],
    derived: {
      sortName: 'ielts a',
      mentorName: USER_NAME,
      students: [{ ...STUDENT, recent: ['present'] }],
    },
  },
  'sessions/session-1': {
    ...ownership,
    ...slot,
    groupId: 'group-1',
    status: 'in_progress',
    derived: {
      day,
      untakenDay: day,
      cancelled: false,
      groupName: slot.groupName,
      mentorName: USER_NAME,
      topics: ['Essay structure'],
      rosterSize: 1,
      attendance: null,
    },
  },
  'rosters/session-1': {
    ...ownership,
    day,
    opensAt: new Date('2027-01-08T00:00:00+05:00'),
    studentIds: [STUDENT.id],
    students: [{ ...STUDENT, booked: false }],
  },
  'lessons/lesson-1': {
    groupId: 'group-1',
    sessionId: 'session-1',
    topic: 'Essay structure',
    date: day,
    derived: { ...ownership, slot },
  },
  'feedback/feedback-1': {
    sessionId: 'session-1',
    mentorId: USER_ID,
    dueAt: new Date('2027-01-09T11:30:00+05:00'),
    status: 'owed',
    derived: { branchId: BRANCH.id, slot, students: [STUDENT], marks: {} },
  },
  'bookings/booking-1': {
    studentId: STUDENT.id,
    sessionId: 'session-1',
    createdAt,
    status: 'pending',
    derived: { ...queueFields, slot },
  },
  'moderationItems/report-1': {
    kind: 'question_report',
    preview: 'Question 4 has two correct answers',
    status: 'open',
    derived: queueFields,
  },
  'tickets/ticket-1': {
    studentId: STUDENT.id,
    status: 'open',
    messages: [
      { authorId: STUDENT.id, text: 'Which room is it?', at: createdAt },
    ],
    derived: {
      ...queueFields,
      lastMessageAt: createdAt,
      authors: {},
      booking: null,
    },
  },
  'paymentItems/payment-1': {
    studentId: STUDENT.id,
    amountMinor: 120_000_000,
    status: 'pending',
    derived: queueFields,
  },
};
