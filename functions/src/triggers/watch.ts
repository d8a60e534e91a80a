import { onDocumentWritten } from 'firebase-functions/firestore';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import type { Change } from '../derive/change';
import type { WatchedCollection } from '../derive/dependents';
import { propagate } from '../derive/propagate';
import { isRejected } from '../derive/statusCodes';

/** A side effect of a write. It must bear being run late, twice and out of order. */
type Reaction = (change: Change) => Promise<void>;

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
        await step(change).catch(error => {
          // Only a failure that may pass is thrown, for the platform to retry.
          if (!(error instanceof z.ZodError) && !isRejected(error)) {
            throw error;
          }
          logError(`Cannot use ${document}: ${error.message}`);
        });
      }
    },
  );
