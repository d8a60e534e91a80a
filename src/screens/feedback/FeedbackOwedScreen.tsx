import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Pill } from '../../components/Pill';
import { RowCard } from '../../components/Row';
import { owedFeedback } from '../../domain/lists';
import type { FeedbackItem } from '../../domain/rows';
import { useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useBranchList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { useSavedWork } from '../../hooks/useOutbox';
import { dotted } from '../../utils/names';
import { ListPage } from '../shared/ListPage';
import { WorkPill } from '../shared/WorkStatus';

const OwedCard = memo(
  ({ item: { sessionId, dueAt, derived } }: { item: FeedbackItem }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formats = useFormats();
    const left = dueAt - useNow();
    const entry = useSavedWork()('feedback', sessionId);
    const due =
      left > 0 ? (
        <Pill label={t('feedback.dueIn', { span: formats.span(left) })} />
      ) : (
        <Pill tone="bad" label={t('feedback.overdue')} />
      );
    return (
      <RowCard
        leading={<Badge icon="star-outline" tone="warn" />}
        title={derived.slot.groupName}
        detail={dotted(
          formats.at(derived.branchId).dayTime(derived.slot.startsAt),
          useBranchNames().onRow(derived.branchId),
        )}
        trailing={
          entry && entry.delivery.state !== 'sent' ? (
            <WorkPill entry={entry} />
          ) : (
            due
          )
        }
        onPress={() => navigation.navigate('Feedback', { id: sessionId })}
      />
    );
  },
);

export const FeedbackOwedScreen = () => {
  const { t } = useTranslation();
  return (
    <ListPage
      title={t('queue.feedback')}
      list={useBranchList(owedFeedback)}
      renderRow={item => <OwedCard item={item} />}
      empty={{
        icon: 'star-check-outline',
        tone: 'good',
        title: t('feedback.empty'),
        hint: t('feedback.emptyHint'),
      }}
    />
  );
};
