import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { ModerationItem } from '../../domain/rows';
import { useDecision } from '../../hooks/useDecision';
import { useRejection } from '../shared/useRejection';

export const useReviewActions = (onSettled?: () => void) => {
  const { t } = useTranslation();
  const { allowed, decide, pending } = useDecision(
    'decideModeration',
    onSettled,
  );
  const rejection = useRejection<ModerationItem>({
    allowed,
    optional: true,
    title: t('moderation.whyReject'),
    getSubtitle: item => item.preview,
    suggestions: t('moderation.reasons', { returnObjects: true }),
    reject: (item, reason) =>
      decide(item, { decision: 'rejected', reason }, t('status.rejected')),
  });
  const onApprove = useLatestCallback((item: ModerationItem) =>
    decide(item, { decision: 'approved' }, t('status.approved')),
  );
  const onReject = useLatestCallback(rejection.askToReject);
  return {
    allowed,
    sheet: rejection.sheet,
    getButtonProps: (item: ModerationItem) => ({
      item,
      isApproving: pending.get(item.id)?.decision === 'approved',
      onApprove,
      onReject,
    }),
  };
};
