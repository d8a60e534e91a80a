import { hash } from 'node:crypto';
import { difference } from 'es-toolkit';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import type { AlertKind } from '../../../src/domain/rows';
import { DAY } from '../../../src/domain/time';
import type { Change } from '../derive/change';
import { noteOn } from '../derive/notes';
import { createOnce } from '../derive/writes';
import { candidatesFor, entitledAmong } from './recipients';
import { TOPICS, type Subject } from './topics';

const KEPT_FOR = 30 * DAY;

/** `occasion` tells one piece of news about an item from the next, and a repeat from both. */
const send = async (kind: AlertKind, subject: Subject, occasion: string) => {
  const { itemId, branchId, mentorId, studentName = null, slot } = subject;
  const scope = { kind, branchId };
  const alertFor = (recipientId: string) =>
    getFirestore()
      .collection('alerts')
      .doc(
        hash('sha256', JSON.stringify([kind, itemId, occasion, recipientId])),
      );

  const candidates = mentorId ? [mentorId] : await candidatesFor(scope);
  const recipients = await entitledAmong(candidates, scope);
  const now = Date.now();
  const alert = {
    ...scope,
    itemId,
    studentName,
    slot: slot
      ? {
          ...slot,
          startsAt: new Date(slot.startsAt),
          endsAt: new Date(slot.endsAt),
        }
      : null,
    createdAt: new Date(now),
    expiresAt: new Date(now + KEPT_FOR),
    read: false,
  };
  await Promise.all(
    recipients.map(id =>
      createOnce(alertFor(id), { ...alert, recipientId: id }),
    ),
  );

  // Access that was taken away just now found no alert to withdraw.
  const revoked = difference(
    recipients,
    await entitledAmong(recipients, scope),
  );
  await Promise.all(revoked.map(id => alertFor(id).delete()));
};

/** False if the item is not complete yet. */
const tryToSend = async (
  kind: AlertKind,
  item: DocumentReference,
  occasion: string,
) => {
  const current = await item.get();
  const subject =
    current.exists &&
    TOPICS[kind].subjectOf({ ...current.data(), id: item.id });
  if (subject) {
    await send(kind, subject, occasion);
  }
  return subject !== undefined;
};

const occasionOf = (kind: AlertKind, { after }: Change) =>
  // A session's feedback is one piece of news, whether its item is the server's or the panel's.
  kind === 'feedback' ? 'owed' : String(after.updateTime?.valueOf());

/**
 * Alerts on a real change to an item. If the item still lacks its student or
 * session the news is held, and goes out when `derived` appears. The backfill
 * also makes `derived` appear, but finds nothing held.
 */
export const announce = (kind: AlertKind) => async (change: Change) => {
  const { before, after } = change;
  const held = noteOn(getFirestore(), 'heldAlert', `${kind}_${after.id}`);

  if (TOPICS[kind].isNews(change)) {
    const occasion = occasionOf(kind, change);
    if (await tryToSend(kind, after.ref, occasion)) {
      return;
    }
    // Looked at again below, in case it was completed before this note was there.
    await held.set({ occasion });
  } else if (before.get('derived') || (after.exists && !after.get('derived'))) {
    return;
  }

  const note = await held.get();
  if (note.exists && (await tryToSend(kind, after.ref, note.get('occasion')))) {
    await held.delete();
  }
};
