import { mapValues, omit } from 'es-toolkit';
import { ELSEWHERE, HERE, MARKED } from '../school';
import { checksOf } from './check';
import {
  eachFieldMissing,
  edited,
  LATER,
  only,
  recordOf,
  registerOf,
  save,
} from './saves';

const recordWith = fields =>
  edited(recordOf, record => ({ ...record, ...fields }));
const recordAlone = scene =>
  save({ earlier: {}, alter: only(recordOf), ...scene });

export const attendanceChecks = checksOf('attendance', {
  allowed: { 'a record that repeats the stored register': recordAlone() },
  refused: {
    "a mark that is not the register's": recordWith({ mark: 'present' }),
    "a time that is not the register's": recordWith({ markedAt: LATER }),
    "a colleague's name": recordWith({ markedBy: 'colleague' }),
    'an unknown field': recordWith({ note: 'Ill' }),
    'derived fields': recordWith({ derived: { branchId: HERE } }),
    "another student than its id's": recordWith({
      studentId: 'bobur',
      mark: MARKED.bobur,
    }),
    "another session than its id's": save({
      alter: (batch, id) => ({
        ...batch,
        [recordOf(`not-${id}`)]: batch[recordOf(id)],
      }),
    }),
    ...eachFieldMissing('a record', recordOf),
    'a student whom the register does not mark': recordAlone({
      earlier: { marks: omit(MARKED, ['malika']) },
    }),
    'a record with no register': recordAlone({ earlier: null }),
    'no attendance.mark': recordAlone({ permissions: ['session.read'] }),
    'a branch that they left': recordAlone({ branchIds: [ELSEWHERE] }),
    ...mapValues(
      {
        "their own record under a colleague's register": {},
        "a colleague's record under that colleague's register": {
          markedBy: 'colleague',
        },
      },
      register =>
        recordAlone({
          earlier: { markedBy: 'colleague' },
          meanwhile: id => ({ [recordOf(id)]: null }),
          register,
        }),
    ),
    "replacing a colleague's record that has no register": save({
      earlier: { markedBy: 'colleague' },
      meanwhile: id => ({ [registerOf(id)]: null }),
    }),
  },
});
