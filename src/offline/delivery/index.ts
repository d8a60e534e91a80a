/**
 * Takes one outbox entry to the server. The rules refuse without saying why, so
 * after a refusal this reads what they read, and sends what still applies.
 */
import type { OutboxEntry } from '../../domain/work';
import { deliverFeedback } from './feedback';
import { deliverRegister } from './register';
import type { Sender } from './sender';

/**
 * Resolves with `entry` as sent, as refused, or still waiting with a reset `savedAt`.
 * Rejects if the attempt should be retried; a `denied` rejection had no visible cause.
 */
export const deliver = (
  entry: OutboxEntry,
  sender: Sender,
): Promise<OutboxEntry> =>
  entry.kind === 'register'
    ? deliverRegister(entry, sender)
    : deliverFeedback(entry, sender);
