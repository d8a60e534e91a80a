import { completed, eventually } from '../support/eventually';
import { addCaller } from '../support/outcomes';
import { addBranch, addStudent, db } from '../support/panel';

let branch, second, finance, otabek;

const enrol = async (where, fullName, phone = '+998935550000') => {
  const student = await addStudent(where, { fullName, phone });
  await completed('students', student.id);
  return student;
};
const search = (query, who = finance) => who.call('searchStudents', { query });
const namesFor = async query =>
  (await search(query)).students.map(({ fullName }) => fullName);

beforeAll(async () => {
  [branch, second] = [await addBranch(), await addBranch()];
  finance = await addCaller('finance', [branch, second]);
  [otabek] = await Promise.all([
    enrol(branch, 'Otabek Gʻulomov', '+998901234567'),
    enrol(await addBranch(), 'Otabek Gʻulomov', '+998901234567'),
    enrol(second, 'Xurshid Qodirov'),
    enrol(branch, 'Хуршида Алиева'),
    enrol(branch, 'Yoʻldoshev Shoxrux Baxtiyor oʻgʻli'),
  ]);
});

test.each([
  'Gʻulomov',
  "G'ulomov",
  'G’ulomov',
  'gulomov',
  'Ғуломов',
  'Гуломов',
  'gul ota',
  'Гуламов Атабек',
  '+998 90 123 45 67',
  '998901234567',
  '(90) 123-45-67',
  '8 90 1234567',
  '4567',
  '90 123',
  'Otabek 4567',
])(
  "%s finds Otabek Gʻulomov, and not his namesake in someone else's branch",
  async query => {
    expect(await search(query)).toEqual({ students: [otabek], more: false });
  },
);

test.each(['Хуршид', 'Khurshid'])(
  '%s finds Xurshid first, across both branches',
  async query => {
    expect(await namesFor(query)).toEqual([
      'Xurshid Qodirov',
      'Хуршида Алиева',
    ]);
  },
);

test.each(['Shok', 'бахтиер юлд шох', 'Shokhrukh Yuldashev'])(
  '%s finds a four-part name',
  async query => {
    expect(await namesFor(query)).toEqual([
      'Yoʻldoshev Shoxrux Baxtiyor oʻgʻli',
    ]);
  },
);

test('nothing typed, a stranger and a caller with no branch find nobody', async () => {
  const nobody = { students: [], more: false };
  for (const query of [
    '',
    ' ?! ',
    'Otabek Qodirov',
    'Yoldoshev Shoxrux Z',
    'ш'.repeat(100),
  ]) {
    expect(await search(query)).toEqual(nobody);
  }
  expect(await search('Otabek', await addCaller('finance', []))).toEqual(
    nobody,
  );
});

test('a renamed student is found by the new name only', async () => {
  const { id } = await enrol(branch, 'Dildora Saidova');
  await db.doc(`students/${id}`).update({ fullName: 'Dildora Nazarova' });
  expect(await namesFor('Saidova')).toEqual([]);
  await eventually(async () =>
    expect(await namesFor('Nazarova')).toEqual(['Dildora Nazarova']),
  );
});
