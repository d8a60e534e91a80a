import { studentDoc } from '../../../../src/domain/documents';
import { searchKeysOf } from '../../../../src/domain/search';
import { derivedField } from '../derivation';

export const students = derivedField('students', {
  schema: studentDoc,
  gather: async () => ({}),
  derive: student => ({ searchKeys: searchKeysOf(student) }),
});
