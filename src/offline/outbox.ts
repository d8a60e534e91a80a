import { keyBy, noop, omit, partition } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { failedFor } from '../domain/failure';
import { DAY } from '../domain/time';
import {
  outboxEntry,
  getWorkState,
  workKey,
  type Delivery,
  type OutboxEntry,
  type Work,
} from '../domain/work';
import { createBackoff } from '../utils/backoff';
import { serverNow } from '../utils/clock';
import { createTurns } from '../utils/turns';
import type { Shelf } from './shelf';

/** A sent entry stays a while, to stand in for cached rows that were read before it landed. */
const KEEP_SENT = 2 * DAY;

const WAITING: Delivery = { state: 'waiting' };
const DENIED: Delivery = { state: 'refused', reason: 'denied', by: null };

/** A denial with no visible cause is usually a race with a trigger or another write. */
const MAX_UNEXPLAINED_DENIALS = 6;

/**
 * Registers and feedback on their way to the server. `deliver` resolves with the
 * updated entry, and rejects if the attempt should be retried. Its `isCancelled`
 * turns true once the entry is replaced or discarded, or the outbox is stopped.
 */
export const openOutbox = async (
  shelf: Shelf,
  deliver: (
    entry: OutboxEntry,
    isCancelled: () => boolean,
  ) => Promise<OutboxEntry>,
) => {
  const [expired, kept] = partition(
    (await shelf.read('outbox')).flatMap(
      ({ data }) => outboxEntry.safeParse(data).data ?? [],
    ),
    entry =>
      getWorkState(entry) === 'sent' && entry.savedAt < serverNow() - KEEP_SENT,
  );
  shelf.remove('outbox', expired.map(workKey)).catch(noop);

  const entries = createStore<Record<string, OutboxEntry>>(() =>
    keyBy(kept, workKey),
  );
  const inTurn = createTurns();
  const inFlight = new Set<string>();
  const denialCounts = new WeakMap<OutboxEntry, number>();
  const backoff = createBackoff(() => flush());
  let stopped = false;

  const current = (key: string) => entries.getState()[key];

  const store = async (entry: OutboxEntry) => {
    await shelf.write('outbox', workKey(entry), entry);
    entries.setState({ [workKey(entry)]: entry });
  };

  const isDue = (entry: OutboxEntry) => {
    const register = current(workKey({ ...entry, kind: 'register' }));
    const behindRegister =
      entry.kind === 'feedback' &&
      !entry.itemId &&
      register?.delivery.state === 'waiting';
    return (
      entry.delivery.state === 'waiting' &&
      !inFlight.has(workKey(entry)) &&
      !behindRegister
    );
  };

  const isCancelled = (entry: OutboxEntry) =>
    stopped || current(workKey(entry)) !== entry;

  const attemptDelivery = async (entry: OutboxEntry): Promise<OutboxEntry> => {
    try {
      return await deliver(entry, () => isCancelled(entry));
    } catch (error) {
      if (failedFor(error, 'denied')) {
        const denialCount = (denialCounts.get(entry) ?? 0) + 1;
        denialCounts.set(entry, denialCount);
        if (denialCount >= MAX_UNEXPLAINED_DENIALS) {
          return { ...entry, delivery: DENIED };
        }
      }
      throw error;
    }
  };

  const send = async (entry: OutboxEntry) => {
    const key = workKey(entry);
    inFlight.add(key);
    try {
      const updatedEntry = await attemptDelivery(entry);
      await inTurn(async () => {
        if (!isCancelled(entry)) {
          await store(updatedEntry);
        }
      });
    } catch {
      // A newer save of a cancelled entry is sent at once, without backoff.
      if (!isCancelled(entry)) {
        return backoff.later();
      }
    } finally {
      inFlight.delete(key);
    }
    backoff.reset();
    await flush();
  };

  /** Sends all that waits, side by side, so that a stuck entry blocks no other. */
  const flush = async (): Promise<void> => {
    if (!stopped) {
      await Promise.all(
        Object.values(entries.getState()).filter(isDue).map(send),
      );
    }
  };

  return {
    entries,
    flush,

    /** Resolves once the phone has stored the work, which is when the user is told. */
    save: async (work: Work) => {
      await inTurn(() => {
        const savedAt = Math.max(
          work.savedAt,
          (current(workKey(work))?.savedAt ?? 0) + 1,
        );
        return store(
          outboxEntry.parse({ ...work, savedAt, delivery: WAITING }),
        );
      });
      void flush();
    },

    retry: async (key: string) => {
      await inTurn(async () => {
        const entry = current(key);
        if (entry?.delivery.state === 'refused') {
          await store({ ...entry, delivery: WAITING });
        }
      });
      await flush();
    },

    discard: (key: string) =>
      inTurn(async () => {
        await shelf.remove('outbox', [key]);
        entries.setState(all => omit(all, [key]), true);
      }),

    stop: () => {
      stopped = true;
      backoff.stop();
    },
  };
};
