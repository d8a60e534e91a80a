import type { Firestore } from 'firebase-admin/firestore';

type Topic =
  /** The role that a staff member's permission map was last fitted to. */
  | 'role'
  /** An alert that waits for its item to be completed. */
  | 'heldAlert'
  /** A register that the backfill made, and that must open no feedback. */
  | 'backfilledRegister';

/** What the server must remember, kept where an overwrite by the panel cannot lose it. */
export const noteOn = (db: Firestore, topic: Topic, id: string) =>
  db.collection('serverNotes').doc(`${topic}_${id}`);
