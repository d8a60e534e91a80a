import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Line } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import type { ModerationItem } from '../../domain/rows';
import { useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { dotted } from '../../utils/names';

const LOOKS = {
  question_report: { tone: 'warn', icon: 'flag-outline' },
  submission: { tone: 'info', icon: 'file-document-outline' },
} as const;

export const ReviewCard = ({
  item: { kind, derived },
  children,
}: {
  item: ModerationItem;
  children: ReactNode;
}) => {
  const { t } = useTranslation();
  const span = useFormats().since(derived.waitingSince);
  return (
    <Card lead={LOOKS[kind].tone}>
      <Line spread wrap gap="xs">
        <Pill {...LOOKS[kind]} label={t(`moderation.kind.${kind}`)} />
        <Txt kind="second">
          {dotted(
            useBranchNames().onRow(derived.branchId),
            t('moderation.ago', { span }),
          )}
        </Txt>
      </Line>
      {children}
    </Card>
  );
};

export interface ReviewButtonsProps {
  item: ModerationItem;
  isApproving: boolean;
  onApprove: (item: ModerationItem) => void;
  onReject: (item: ModerationItem) => void;
}

export const ReviewButtons = ({
  item,
  isApproving,
  onApprove,
  onReject,
}: ReviewButtonsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Button
        inRow
        look="softDanger"
        label={t('common.reject')}
        onPress={() => onReject(item)}
      />
      <Button
        inRow
        label={t('moderation.approve')}
        busy={isApproving}
        onPress={() => onApprove(item)}
      />
    </>
  );
};
