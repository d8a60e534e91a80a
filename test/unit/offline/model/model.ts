import type { OutboxRefusal } from '../../../../src/domain/failure';
import type { Work } from '../../../../src/domain/work';

/** Something that a user asked the device to store. */
export interface Change {
  userId: string;
  /** The key within the user's outbox or drafts. */
  key: string;
  /** The app told the user that it was stored. */
  isAcknowledged: boolean;
  /** The discards and sign-outs that cover it and have not been rejected. */
  deletionCount: number;
}

export interface Save extends Change {
  /** Its index in `Model.saves`. */
  id: number;
  work: Work;
  /** Server time. */
  createdAt: number;
  /** The saves that this one replaced in the outbox, directly or not. */
  replacedIds: number[];
  /** Every refusal reason that has been true at some step since `createdAt`. */
  validReasons: Set<OutboxRefusal>;
  /** The length of `sentWrites` when its deletion was confirmed to the user. */
  writeCountAtDeletion?: number;
}

interface DraftEdit extends Change {
  /** Undefined if the edit discards the draft. */
  draft: unknown;
}

/** What the users did and were told. The invariants compare the real state with it. */
export interface Model {
  saves: Save[];
  draftEdits: DraftEdit[];
  /** The last user whose password Auth accepted during their own sign-in. */
  authenticatedUserId: string;
  /** The user whose sign-in is in progress. */
  signingInUserId: string | null;
  isSigningOut: boolean;
  /** Users who signed out by choice and have not tried to sign in since. */
  signedOutUserIds: Set<string>;
}

export const createModel = (userId: string): Model => ({
  saves: [],
  draftEdits: [],
  authenticatedUserId: userId,
  signingInUserId: null,
  isSigningOut: false,
  signedOutUserIds: new Set(),
});
