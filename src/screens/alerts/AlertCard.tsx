import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Row';
import { ALERTS, QUEUES } from '../../domain/queues';
import type { StaffAlert } from '../../domain/rows';
import { useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { dotted } from '../../utils/names';

interface Props {
  alert: StaffAlert;
  trailing?: ReactNode;
  onPress: () => void;
}

export const AlertCard = ({
  alert: { kind, slot, studentName, branchId, read },
  trailing,
  onPress,
}: Props) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { icon, tone } = QUEUES[ALERTS[kind].queue];
  const sessionLine = dotted(
    slot?.groupName,
    slot && formats.at(branchId).dayTime(slot.startsAt),
    slot && kind === 'room' && formats.room(slot.room),
    useBranchNames().onRow(branchId),
  );
  return (
    <RowCard
      leading={<Badge icon={icon} tone={read ? 'plain' : tone} />}
      title={t(`alerts.kind.${kind}`)}
      detail={compact([studentName, sessionLine]).join('\n')}
      trailing={trailing}
      onPress={onPress}
    />
  );
};
