import { uniqBy } from 'es-toolkit';
import { FieldPath, getFirestore } from 'firebase-admin/firestore';
import { studentDoc } from '../../../src/domain/documents';
import { LIMITS } from '../../../src/domain/limits';
import {
  bestMatches,
  lookupsFor,
  type Lookup,
} from '../../../src/domain/search';
import { callable } from './callable';
import { usableRows } from './stored';

const findStudentsByKey = async (
  { key, limit }: Lookup,
  branchIds: string[],
) => {
  const { docs } = await getFirestore()
    .collection('students')
    .where('branchId', 'in', branchIds)
    .where(new FieldPath('derived', 'searchKeys', key), '==', true)
    .select(...Object.keys(studentDoc.shape))
    .limit(limit)
    .get();
  return { docs, isTruncated: docs.length === limit };
};

export const searchStudents = callable(
  'searchStudents',
  async ({ query }, { branchIds }) => {
    const lookups = branchIds.length > 0 ? lookupsFor(query) : [];
    const pages = await Promise.all(
      lookups.map(lookup => findStudentsByKey(lookup, branchIds)),
    );
    const candidates = uniqBy(
      pages.flatMap(page => page.docs),
      doc => doc.id,
    );
    const matches = bestMatches(usableRows(candidates, studentDoc), query);
    return {
      students: matches.slice(0, LIMITS.searchResults),
      more:
        matches.length > LIMITS.searchResults ||
        pages.some(page => page.isTruncated),
    };
  },
);
