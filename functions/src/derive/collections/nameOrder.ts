import type { Pupil } from '../../../../src/domain/rows';

const { compare } = new Intl.Collator('en', { numeric: true });

/** However an apostrophe was typed, the name sorts in the same place. */
const plain = (name: string) => name.trim().replace(/['`‘’ʻʼ]/g, '');

export const byName = (a: string, b: string) => compare(plain(a), plain(b));

export const inNameOrder = <Student extends Pupil>(students: Student[]) =>
  students.toSorted(
    (a, b) => byName(a.fullName, b.fullName) || compare(a.id, b.id),
  );

/** Firestore sorts by code point; by this key "ielts 2" comes before "IELTS 10". */
export const sortKeyOf = (name: string): string =>
  plain(name)
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(8, '0'));
