import type { DocumentReference } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import type { Change } from '../derive/change';
import type { WatchedCollection } from '../derive/dependents';
import { propagate } from '../derive/propagate';
import { isInvalidRequest } from '../derive/statusCodes';

/** A side effect of a write. It must bear being run late, twice and out of order. */
type Reaction = (change: Change) => Promise<void>;

/** The platform retries what is thrown, which would never help bad data. */
const throwUnlessBadData = (path: string) => (error: unknown) => {
  if (!(error instanceof z.ZodError) && !isInvalidRequest(error)) {
    throw error;
  }
  logError(`Gave up on ${path}: ${error.message}`);
};

/** The trigger that keeps a collection's dependents current, then runs its reactions. */
export const watch = (
  collection: WatchedCollection,
  ...reactions: Reaction[]
) =>
  onDocumentWritten(
    { document: `${collection}/{id}`, retry: true },
    async ({ data: change, document }) => {
      if (!change) {
        return;
      }
      for (const step of [() => propagate(collection, change), ...reactions]) {
        await step(change).catch(throwUnlessBadData(document));
      }
    },
  );

export const watchNew = (
  collection: string,
  react: (ref: DocumentReference) => Promise<void>,
) =>
  onDocumentCreated(
    { document: `${collection}/{id}`, retry: true },
    ({ data, document }) =>
      data && react(data.ref).catch(throwUnlessBadData(document)),
  );
