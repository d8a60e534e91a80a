import { useTranslation } from 'react-i18next';
import { Dock } from '../../components/Dock';
import { NoItemPage, type ItemScreenProps } from '../../components/NoItem';
import { Page } from '../../components/Page';
import { Scroll } from '../../components/Scroll';
import { Verdict } from '../../components/Standing';
import { Txt } from '../../components/Txt';
import { useSeen } from '../../hooks/useInbox';
import { useLeave } from '../../hooks/useLeave';
import { useRow } from '../../hooks/useRow';
import { ReviewButtons, ReviewCard } from './ReviewCard';
import { useReviewActions } from './useReviewActions';

export const ReviewScreen = ({
  route: {
    params: { id },
  },
}: ItemScreenProps) => {
  const { t } = useTranslation();
  const { row: item, load } = useRow('moderationItems', id);
  const actions = useReviewActions(useLeave());
  useSeen('moderation', id);

  if (!item) {
    return (
      <NoItemPage
        title={t('queue.moderation')}
        gone={item === null}
        load={load}
      />
    );
  }
  const open = item.status === 'open';
  return (
    <Page
      title={t('queue.moderation')}
      load={load}
      dock={
        open &&
        actions.allowed && (
          <Dock>
            <ReviewButtons {...actions.getButtonProps(item)} />
          </Dock>
        )
      }
    >
      <Scroll load={load}>
        {!open && <Verdict item={item} />}
        <ReviewCard item={item}>
          <Txt selectable>{item.preview}</Txt>
        </ReviewCard>
      </Scroll>
      {actions.sheet}
    </Page>
  );
};
