import { getFirestore } from 'firebase-admin/firestore';
import { feedbackDoc, sessionDoc } from '../../../src/domain/documents';
import { DAY } from '../../../src/domain/time';
import type { Change } from '../derive/change';
import { noteOn } from '../derive/notes';
import { sourcesIn } from '../derive/sources';
import { createOnce, untilUncontested } from '../derive/writes';

const DUE_AFTER = DAY;
/** A session that arrives already done, and older than this, is imported history. */
const HISTORY_AFTER = 7 * DAY;

const items = () => getFirestore().collection('feedback');
const itemsFor = (sessionId: string) =>
  items().where('sessionId', '==', sessionId).get();

const open = async (sessionId: string) => {
  const [session, existing] = await Promise.all([
    sourcesIn(getFirestore()).find('sessions', sessionId),
    itemsFor(sessionId),
  ]);
  if (session && session.status !== 'cancelled' && existing.empty) {
    await createOnce(
      items().doc(sessionId),
      feedbackDoc.encode({
        sessionId,
        mentorId: session.mentorId,
        dueAt: session.endsAt + DUE_AFTER,
        status: 'owed',
        ratings: {},
        comment: '',
      }),
    );
  }
};

export const openFeedbackWhenTaken = async ({ before, after }: Change) => {
  const note = noteOn(getFirestore(), 'backfilledRegister', after.id);
  if (!before.exists && !(await note.get()).exists) {
    await open(after.id);
  }
};

export const openFeedbackWhenDone = async ({ before, after }: Change) => {
  const was = sessionDoc.safeParse(before.data()).data;
  const is = sessionDoc.safeParse(after.data()).data;
  if (is?.status !== 'done' || was?.status === 'done') {
    return;
  }
  if (was || is.endsAt > Date.now() - HISTORY_AFTER) {
    await open(after.id);
  }
};

/** If the panel adds its own item beside the server's, the mentor still owes only one. */
export const dropDuplicateFeedback = async ({ before, after }: Change) => {
  const item = feedbackDoc.safeParse(after.data()).data;
  if (before.exists || !item) {
    return;
  }
  await untilUncontested(async () => {
    const twins = (await itemsFor(item.sessionId)).docs.filter(
      doc => feedbackDoc.safeParse(doc.data()).data?.mentorId === item.mentorId,
    );
    const ours = twins.find(({ id }) => id === item.sessionId);
    if (twins.length > 1 && ours?.get('status') === 'owed') {
      await ours.ref.delete({ lastUpdateTime: ours.updateTime });
    }
  });
};
