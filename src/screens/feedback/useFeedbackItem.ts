import { feedbackFor, owedFeedback } from '../../domain/lists';
import { useAccess } from '../../hooks/useDesk';
import { useList } from '../../hooks/useList';
import { useSavedWork } from '../../hooks/useOutbox';

/** A session's feedback item, what this phone saved for it, and what the server has for good. */
export const useFeedbackItem = (sessionId: string) => {
  const access = useAccess();
  const { rows, load } = useList(feedbackFor(access, sessionId), {
    parent: owedFeedback(access),
  });
  const entry = useSavedWork()('feedback', sessionId);
  const item = rows.find(({ status }) => status === 'owed') ?? rows[0];
  const done = item?.status === 'done' ? item : undefined;
  const sent = entry?.delivery.state === 'sent' ? entry : undefined;
  return { item, entry, load, submitted: item ? done : sent };
};
