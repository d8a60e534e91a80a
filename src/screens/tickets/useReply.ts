import { newOperationId } from '../../api/callables';
import { LIMITS } from '../../domain/limits';
import type { Ticket } from '../../domain/rows';
import { useDecision } from '../../hooks/useDecision';
import { useDraft } from '../../hooks/useDraft';

const createDraft = (text: string | undefined) =>
  text ? { text, operationId: newOperationId() } : null;

/** The draft reply to `ticket`, and the action that sends it. */
export const useReply = (ticket: Ticket) => {
  const { allowed, decide, pending } = useDecision('replyToTicket');
  const [draft, changeDraft] = useDraft('reply', ticket.id);
  const trimmedText = draft?.text.trim() ?? '';
  const isTooLong = trimmedText.length > LIMITS.reply;

  /** Resolves to whether the server stored the reply. */
  const sendReply = async () => {
    if (!draft || !trimmedText || isTooLong) {
      return false;
    }
    const outcome = await decide(ticket, {
      text: trimmedText,
      operationId: draft.operationId,
    });
    if (outcome === 'done') {
      // Text typed while the request was in flight stays in the draft.
      await changeDraft(latest =>
        createDraft(latest?.text.replace(draft.text, '').trimStart()),
      );
    }
    return outcome === 'done';
  };

  return {
    allowed,
    text: draft?.text ?? '',
    isTooLong,
    isSending: pending.size > 0,
    setText: (text: string) => changeDraft(() => createDraft(text)),
    sendReply,
  };
};

export type Reply = ReturnType<typeof useReply>;
