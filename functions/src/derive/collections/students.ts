import { studentDoc } from '../../../../src/domain/documents';
import { searchKeysOf } from '../../../../src/domain/search';
import { derivedField } from '../derivation';

export const students = derivedField('students', {
  schema: studentDoc,
  gather: async () => ({}),
  // A map, not an array: an equality filter needs no composite index, and the
  // emulator evaluates it far faster than `array-contains`.
  derive: student => ({
    searchKeys: Object.fromEntries(
      searchKeysOf(student).map(key => [key, true]),
    ),
  }),
});
