import { isEqual } from 'es-toolkit';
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
import { markItemAlertsRead } from '../notifications/inbox';
import { applyChange, placeRow, rereadAll } from '../offline/knownRows';
import { say } from '../utils/toasts';
import { useAccess, useDesk } from './useDesk';

/** The conditional applies `Omit` to each member of a union. */
type WithoutIds<T> = T extends unknown ? Omit<T, 'id' | 'operationId'> : never;

type Input<N extends DecisionName> = WithoutIds<Takes[N]> & {
  operationId?: string;
};

interface Attempt<N extends DecisionName> {
  input: Input<N>;
  operationId: string;
}

/** `conflict`: the item was already decided or deleted. */
export type Outcome = 'done' | 'conflict' | 'failed';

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
  /** By row id, the last attempt that did not succeed. Repeating its input reuses its operation id. */
  const lastAttempts = useRef(new Map<string, Attempt<N>>()).current;
  const inFlight = useRef(new Map<string, Input<N>>()).current;
  const [pending, setPending] = useState(() => new Map(inFlight));

  const sendDecision = async (row: DecidedRow<N>, input: Input<N>) => {
    if (!reachable.getState()) {
      void recheckAccess();
      throw new Failure('offline');
    }
    const lastAttempt = lastAttempts.get(row.id);
    const operationId =
      lastAttempt && isEqual(lastAttempt.input, input)
        ? lastAttempt.operationId
        : newOperationId();
    lastAttempts.set(row.id, { input, operationId });
    const request = CALLS[name].takes.parse({
      id: row.id,
      operationId,
      ...input,
    });
    const receipt = await callServer(name, request);
    lastAttempts.delete(row.id);
    const viewer = access.getState();
    const author = { id: viewer.userId, name: viewer.profile.displayName };
    await applyChange(
      client,
      viewer,
      collection,
      ROW_AFTER[name](row, request, receipt, author),
    );
  };

  /** Reloads what `error` shows to be outdated, and returns the failure to display. */
  const handleError = async (error: unknown) => {
    if (questionsAccess(error)) {
      await recheckAccess();
      // `granted` is the map with which the tapped control was rendered.
      if (accessDiffers(granted, access.getState())) {
        return new Failure('access-changed');
      }
    }
    if (!failedFor(error, 'offline')) {
      void rereadAll(client, collection);
    }
    return error;
  };

  const completeItem = (id: string) => {
    markItemAlertsRead(client, access.getState(), collection, id);
    onSettled?.();
  };

  const decide = async (
    row: DecidedRow<N>,
    input: Input<N>,
    doneText?: string,
  ): Promise<Outcome> => {
    if (inFlight.has(row.id)) {
      return 'failed';
    }
    setPending(new Map(inFlight.set(row.id, input)));
    try {
      await sendDecision(row, input);
      say(doneText ? { title: doneText, done: true } : null);
      completeItem(row.id);
      return 'done';
    } catch (error) {
      say(wordFailure(await handleError(error)));
      if (
        !failedFor(error, 'already-handled', 'already-decided', 'not-found')
      ) {
        return 'failed';
      }
      placeRow(client, collection, row.id, null);
      completeItem(row.id);
      return 'conflict';
    } finally {
      inFlight.delete(row.id);
      setPending(new Map(inFlight));
    }
  };

  /** `pending` holds, by row, the input that the server is being asked about. */
  return { allowed: !permission || may(granted, permission), decide, pending };
};
