import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  DECISIONS,
  type DecisionName,
  type Takes,
} from '../../../../src/domain/calls';
import { documentId, instant } from '../../../../src/domain/fields';
import { callable } from '../callable';
import { demandBranch, type Caller } from '../caller';
import { refusal } from '../refusal';
import { branchIdOf, docRef, parseFields } from '../stored';
import { transact } from '../transact';

export interface Outcome {
  /** The item's status afterwards. */
  status: string;
  /** Left out when the item is already as the caller wants it. */
  changes?: DocumentData;
  /** When it took effect, if that was before this call. */
  at?: number | null;
}

interface Matter<Name extends DecisionName, Item> {
  input: Takes[Name];
  caller: Caller;
  item: Item;
  snapshot: DocumentSnapshot;
  /** The document that gives the item its branch. It may have been deleted. */
  source: DocumentSnapshot;
  transaction: Transaction;
  now: number;
}

interface Decision<Name extends DecisionName, Item> {
  schema: z.ZodType<Item>;
  /** Where the item's branch is named, if not in the item. */
  source?: (item: Item) => DocumentReference;
  /** Whether the item belongs to every branch. */
  schoolWide?: (item: Item) => boolean;
  decide: (matter: Matter<Name, Item>) => Outcome | Promise<Outcome>;
}

/** `operations/{userId}_{operationId}` */
const operationDoc = z.object({
  userId: z.string(),
  call: z.string(),
  itemId: documentId,
  /** The input as JSON, whose keys the schema has put in a fixed order. */
  input: z.string(),
  status: z.string(),
  at: instant,
});

/** An item whose source was deleted stays in the branch whose queue still shows it. */
const branchOf = (item: DocumentSnapshot, source: DocumentSnapshot) => {
  const listedIn = documentId.safeParse(item.get('derived.branchId')).data;
  return !source.exists && listedIn ? listedIn : branchIdOf(source);
};

/** A callable that changes one item in a transaction and records it, once an operation id. */
export const decision = <Name extends DecisionName, Item>(
  call: Name,
  rules: Decision<Name, Item>,
) =>
  callable(call, (input, caller) =>
    transact(async transaction => {
      const { id, operationId } = input;
      const { userId } = caller;
      const asked = { userId, call, itemId: id, input: JSON.stringify(input) };
      const [operation, snapshot] = (await transaction.getAll(
        docRef('operations', `${userId}_${operationId}`),
        docRef(DECISIONS[call], id),
      )) as [DocumentSnapshot, DocumentSnapshot];

      if (operation.exists) {
        const first = parseFields(operation, operationDoc);
        if (first.call !== call || first.input !== asked.input) {
          throw refusal(
            'bad-input',
            'operationId: Already used for a different request',
          );
        }
        return { id, status: first.status, at: first.at };
      }

      const item = parseFields(snapshot, rules.schema);
      // Not locked, which spares the triggers: a change just after this read is a change after the decision.
      const source = (await rules.source?.(item).get()) ?? snapshot;
      if (!rules.schoolWide?.(item)) {
        demandBranch(caller, branchOf(snapshot, source));
      }

      const now = Date.now();
      const matter = {
        input,
        caller,
        item,
        snapshot,
        source,
        transaction,
        now,
      };
      const { status, changes, at: earlier } = await rules.decide(matter);
      const at = earlier ?? now;
      if (changes) {
        transaction.update(snapshot.ref, changes);
      }
      transaction.create(
        operation.ref,
        z.encode(operationDoc, { ...asked, status, at }),
      );
      return { id, status, at };
    }),
  );
