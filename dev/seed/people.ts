import { range, uniq, uniqBy } from 'es-toolkit';
import { CLASSMATES, VISITORS } from './cast';
import { COURSES } from './courses';
import type { Doc } from './documents';
import { LOGINS } from './logins';
import { anyName, anyPhone } from './names';
import { cycle, type Random } from './random';

export const GROUPS_PER_MENTOR = 4;
const GROUP_SIZE = 16;

const BRANCHES = {
  chilonzor: 'Chilonzor',
  yunusobod: 'Yunusobod',
  mirobod: 'Mirobod',
  sergeli: 'Sergeli',
};
/** Mentors go to these in turn. A small school has no Mirobod, and Sergeli is always empty. */
const POSTINGS = [
  'chilonzor',
  'chilonzor',
  'yunusobod',
  'mirobod',
  'yunusobod',
  'mirobod',
];
const FIRST_ROOMS = ['204', '101'];
const SPARE_ROOMS = ['102', '205'];

/** A group, with what the timetable needs to know of it. */
export interface Class {
  group: Doc<'groups'>;
  mentor: Doc<'staffUsers'>;
  students: Doc<'students'>[];
  room: string;
  topics: string[];
}

/** Each mentor keeps one room, so no two sessions clash. */
const teacherAt = (index: number, random: Random) => {
  const branchId = cycle(POSTINGS, index);
  const id = `mentor-${index + 1}`;
  const mentor: Doc<'staffUsers'> = [LOGINS.mentor, LOGINS.secondMentor][
    index
  ] ?? {
    id,
    displayName: anyName(random),
    email: `${id}@school.example`,
    role: 'mentor',
    branchIds: [branchId],
  };
  return { mentor, branchId, room: FIRST_ROOMS[index] ?? String(300 + index) };
};

/** How many made-up students each group gets, for the school to have exactly `total`. */
const placesFor = (total: number, runningClass: number) => {
  const rest = total - runningClass - Object.keys(VISITORS).length;
  const groups = Math.max(COURSES.length - 1, Math.round(rest / GROUP_SIZE));
  const first = runningClass - Object.keys(CLASSMATES).length;
  if (first < 0 || rest < groups) {
    throw new Error(
      `A school of ${total} with a running class of ${runningClass} is too small to seed.`,
    );
  }
  return [
    first,
    ...range(groups).map(index => Math.floor((rest + index) / groups)),
  ];
};

export const generatePeople = (
  total: number,
  runningClass: number,
  random: Random,
) => {
  const places = placesFor(total, runningClass);
  const teachers = range(Math.ceil(places.length / GROUPS_PER_MENTOR)).map(
    index => teacherAt(index, random),
  );

  const classes = places.map((count, index): Class => {
    const { mentor, branchId, room } = cycle(
      teachers,
      Math.floor(index / GROUPS_PER_MENTOR),
    );
    const { name, topics } = cycle(COURSES, index);
    const round = Math.floor(index / COURSES.length);
    const students = [
      ...(index === 0 ? Object.values(CLASSMATES) : []),
      ...range(count).map(seat => ({
        id: `student-${index + 1}-${seat + 1}`,
        fullName: anyName(random),
        phone: anyPhone(random),
        branchId,
      })),
    ];
    const group = {
      id: `group-${index + 1}`,
      name: round ? `${name} (${round + 1})` : name,
      branchId,
      mentorId: mentor.id,
      studentIds: students.map(({ id }) => id),
    };
    return { group, mentor, students, room, topics };
  });

  const staffUsers = uniqBy(
    [...Object.values(LOGINS), ...teachers.map(({ mentor }) => mentor)],
    ({ id }) => id,
  );
  const staffed = uniq(staffUsers.flatMap(({ branchIds }) => branchIds));
  const branches = Object.entries(BRANCHES)
    .filter(([id]) => staffed.includes(id))
    .map(([id, name]) => {
      const here = teachers.filter(({ branchId }) => branchId === id);
      return {
        id,
        name,
        rooms: [...here.map(({ room }) => room), ...SPARE_ROOMS].sort(),
      };
    });

  return {
    classes,
    branches,
    staffUsers,
    groups: classes.map(({ group }) => group),
    students: [
      ...Object.values(VISITORS),
      ...classes.flatMap(({ students }) => students),
    ],
  };
};
