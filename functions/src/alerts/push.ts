import {
  FieldValue,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { LANGUAGES } from '../../../src/domain/languages';
import { ROW_SCHEMAS, type StaffAlert } from '../../../src/domain/rows';
import { HOUR } from '../../../src/domain/time';
import { configuredGateway, postTo, type Gateway } from './gateway';
import { PUSH_TEXTS } from './pushTexts';

/** After this a push is no longer news. The alert stays in the inbox. */
const WORTH_PUSHING_FOR = HOUR;
const TOKEN_GONE = 410;

const phoneDoc = z.object({
  token: z.string(),
  language: z.enum(LANGUAGES).catch('en'),
});

const pushTo = async (
  phone: QueryDocumentSnapshot,
  { id: alertId, recipientId, kind, itemId }: StaffAlert,
  gateway: Gateway,
) => {
  const { token, language } = phoneDoc.parse(phone.data());
  const [title, body] = PUSH_TEXTS[language][kind];
  const status = await postTo(gateway, `${alertId}-${phone.id}`, {
    token,
    title,
    body,
    data: { alertId, recipientId, kind, itemId },
  });
  if (status === TOKEN_GONE) {
    await phone.ref.delete();
  } else if (status >= 300) {
    warn(`The push gateway refused alerts/${alertId} with ${status}`);
  }
};

/**
 * Posts an alert to the school's gateway for each of its recipient's phones.
 * Throws while any is unreached, and skips the reached ones when run again.
 */
export const pushAlert = async (ref: DocumentReference) => {
  const gateway = configuredGateway();
  if (!gateway) {
    return;
  }
  const doc = await ref.get();
  const alert = ROW_SCHEMAS.alerts.safeParse({
    ...doc.data(),
    id: doc.id,
  }).data;
  if (
    !alert ||
    alert.read ||
    alert.createdAt < Date.now() - WORTH_PUSHING_FOR
  ) {
    return;
  }
  const reached: string[] = doc.get('pushedTo') ?? [];
  const phones = await ref.firestore
    .collection('pushTokens')
    .where('userId', '==', alert.recipientId)
    .get();
  const pushes = phones.docs
    .filter(({ id }) => !reached.includes(id))
    .map(async phone => {
      await pushTo(phone, alert, gateway);
      await ref.update({ pushedTo: FieldValue.arrayUnion(phone.id) });
    });
  // One phone's failure must not end the function while another's push is under way.
  await Promise.allSettled(pushes);
  await Promise.all(pushes);
};
