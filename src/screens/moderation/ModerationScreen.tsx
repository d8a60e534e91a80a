import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chip';
import { Line } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { MODERATION_KINDS } from '../../domain/documents';
import { openModeration } from '../../domain/lists';
import type { ModerationItem } from '../../domain/rows';
import { pinned } from '../../domain/selection';
import { useTotal } from '../../hooks/useCounts';
import { useBranchList } from '../../hooks/useList';
import { ListPage } from '../shared/ListPage';
import {
  ReviewButtons,
  ReviewCard,
  type ReviewButtonsProps,
} from './ReviewCard';
import { useReviewActions } from './useReviewActions';

/** A longer text is cut short in the list, and so is decided only on its own screen. */
const MAX_INLINE_LENGTH = 280;

const ModerationCard = memo(
  ({
    canDecide,
    ...buttonProps
  }: ReviewButtonsProps & { canDecide: boolean }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { item } = buttonProps;
    const isTruncated = item.preview.length > MAX_INLINE_LENGTH;
    return (
      <ReviewCard item={item}>
        <Txt numberOfLines={isTruncated ? 3 : undefined}>{item.preview}</Txt>
        {isTruncated && (
          <Button
            look="soft"
            label={t('moderation.readAll')}
            onPress={() => navigation.navigate('Review', { id: item.id })}
          />
        )}
        {!isTruncated && canDecide && (
          <Line wrap>
            <ReviewButtons {...buttonProps} />
          </Line>
        )}
      </ReviewCard>
    );
  },
);

export const ModerationScreen = () => {
  const { t } = useTranslation();

  const [kind, setKind] = useState<ModerationItem['kind'] | null>(null);
  const list = useBranchList(openModeration, all =>
    kind ? pinned(all, 'kind', kind) : all,
  );
  const total = useTotal('moderation', list);
  const actions = useReviewActions();

  return (
    <ListPage
      title={t('queue.moderation')}
      // The server counts the queue, not each kind.
      subtitle={
        total > 0 && (!kind || list.isComplete)
          ? t('moderation.waiting', { n: total })
          : undefined
      }
      list={list}
      chips={
        <ChipChoice
          label={t('common.show')}
          options={[null, ...MODERATION_KINDS]}
          labelOf={option => t(`moderation.kinds.${option ?? 'all'}`)}
          value={kind}
          onChange={setKind}
        />
      }
      renderRow={item => (
        <ModerationCard
          {...actions.getButtonProps(item)}
          canDecide={actions.allowed}
        />
      )}
      empty={{
        icon: 'shield-check-outline',
        tone: 'good',
        title: t('moderation.empty'),
        hint: t('moderation.emptyHint'),
      }}
    >
      {actions.sheet}
    </ListPage>
  );
};
