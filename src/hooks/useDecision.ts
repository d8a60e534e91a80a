import { useRef, useState } from 'react';
import { accessDiffers } from '../access/permissionMap';
import { callServer, newOperationId } from '../api/callables';
import { reachable } from '../api/request';
import {
  CALLS,
  DECISIONS,
  type DecisionName,
  type Takes,
} from '../domain/calls';
import { ROW_AFTER, type DecidedRow } from '../domain/decisions';
import { failedFor, Failure, questionsAccess } from '../domain/failure';
import { may } from '../domain/viewer';
import { wordFailure } from '../i18n/wordFailure';
import { applyChange, placeRow, rereadAll } from '../offline/knownRows';
import { say } from '../utils/toasts';
import { useAccess, useDesk } from './useDesk';

type Input<N extends DecisionName> = Omit<Takes[N], 'id' | 'operationId'> & {
  operationId?: string;
};

/** `moot`: someone else got there first, so there is nothing left to decide. */
export type Outcome = 'done' | 'moot' | 'failed';

/**
 * The one path of every decision: it asks the server, tells the user how it went,
 * and brings the row, its lists and the counts up to date. `onSettled` is called once
 * there is nothing left to decide.
 */
export const useDecision = <N extends DecisionName>(
  name: N,
  onSettled?: () => void,
) => {
  const { access, client, recheckAccess } = useDesk();
  const granted = useAccess();
  const { permission } = CALLS[name];
  const collection = DECISIONS[name];
  /** Unanswered attempts keep their id, so that trying again acts once. */
  const operationIds = useRef(new Map<string, string>()).current;
  const underWay = useRef(new Map<string, Input<N>>()).current;
  const [pending, setPending] = useState(() => new Map(underWay));

  const ask = async (row: DecidedRow<N>, input: Input<N>) => {
    if (!reachable.getState()) {
      void recheckAccess();
      throw new Failure('offline');
    }
    const attempt = JSON.stringify([row.id, input]);
    const operationId = operationIds.get(attempt) ?? newOperationId();
    operationIds.set(attempt, operationId);
    const sent = CALLS[name].takes.parse({ id: row.id, operationId, ...input });
    const receipt = await callServer(name, sent);
    operationIds.delete(attempt);
    const me = access.getState();
    const author = { id: me.userId, name: me.profile.displayName };
    await applyChange(
      client,
      me,
      collection,
      ROW_AFTER[name](row, sent, receipt, author),
    );
  };

  const explain = async (error: unknown) => {
    const before = access.getState();
    if (questionsAccess(error)) {
      await recheckAccess();
    }
    if (accessDiffers(before, access.getState())) {
      return new Failure('access-changed');
    }
    if (!failedFor(error, 'offline')) {
      void rereadAll(client, collection);
    }
    return error;
  };

  const decide = async (
    row: DecidedRow<N>,
    input: Input<N>,
    doneText?: string,
  ): Promise<Outcome> => {
    if (underWay.has(row.id)) {
      return 'failed';
    }
    setPending(new Map(underWay.set(row.id, input)));
    try {
      await ask(row, input);
      say(doneText ? { title: doneText, done: true } : null);
      onSettled?.();
      return 'done';
    } catch (error) {
      say(wordFailure(await explain(error)));
      if (
        !failedFor(error, 'already-handled', 'already-decided', 'not-found')
      ) {
        return 'failed';
      }
      placeRow(client, collection, row.id, null);
      onSettled?.();
      return 'moot';
    } finally {
      underWay.delete(row.id);
      setPending(new Map(underWay));
    }
  };

  /** `pending` holds, by row, the input that the server is being asked about. */
  return { allowed: !permission || may(granted, permission), decide, pending };
};
