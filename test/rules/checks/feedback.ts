import { mapValues, omit } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { RATINGS } from '../../../src/domain/documents';
import { LIMITS } from '../../../src/domain/limits';
import { DAY } from '../../../src/domain/time';
import { ELSEWHERE, feedbackItem, fromNow, staff, SUBMITTED } from '../school';
import { checksOf } from './check';

const change =
  (fields, item) =>
  ({ me, id }) => ({
    stored: { ...staff(me, ['feedback.write']), ...feedbackItem(id, me, item) },
    request: db => updateDoc(doc(db, 'feedback', id), fields),
  });

const submit = (fields, item) => change({ ...SUBMITTED, ...fields }, item);
const submitting = table => mapValues(table, fields => submit(fields));

const rating = values =>
  Object.fromEntries(
    values.map(value => [
      `a rating of ${JSON.stringify(value)}`,
      submit({ ratings: { aziz: 4, bobur: value } }),
    ]),
  );

export const feedbackChecks = checksOf('feedback', {
  allowed: {
    ...rating(RATINGS),
    ...submitting({
      'no ratings, when nobody came': { ratings: {} },
      'an empty comment': { comment: '' },
      'the longest comment': { comment: 'a'.repeat(LIMITS.comment) },
      'the longest comment in Cyrillic': {
        comment: 'ў'.repeat(LIMITS.comment),
      },
      'the longest comment in emoji': {
        comment: '👍'.repeat(LIMITS.comment / 2),
      },
    }),
    'an item that came with empty fields': submit(
      {},
      { ratings: {}, comment: '' },
    ),
    'a replay': submit({}, SUBMITTED),
    'a replay that rates someone who has since left the roster': submit(
      { ratings: { zarina: 4 } },
      { ...SUBMITTED, ratings: { zarina: 4 } },
    ),
  },
  refused: {
    ...rating([0, 6, 3.5, '4', null]),
    ...submitting({
      'someone off the roster': { ratings: { aziz: 4, zarina: 4 } },
      'ratings as a list': { ratings: [4] },
      'too long a comment': { comment: 'a'.repeat(LIMITS.comment + 1) },
      'too long a comment in emoji': {
        comment: `${'👍'.repeat(LIMITS.comment / 2)}!`,
      },
      'a comment that is not text': { comment: ['Good'] },
      'staying owed': { status: 'owed' },
      'an unknown status': { status: 'skipped' },
      'another owner': { mentorId: 'colleague' },
      'another session': { sessionId: 'other' },
      'another due time': { dueAt: fromNow(DAY) },
      'an unknown field': { note: 'Late' },
      'derived fields': { 'derived.branchId': ELSEWHERE },
    }),
    'no ratings field': change(omit(SUBMITTED, ['ratings'])),
    'no comment field': change(omit(SUBMITTED, ['comment'])),
    "a colleague's item": submit({}, { mentorId: 'colleague' }),
    'changing an item that is done': submit({ comment: 'Or not.' }, SUBMITTED),
    'reopening an item': submit({ status: 'owed' }, SUBMITTED),
  },
});
