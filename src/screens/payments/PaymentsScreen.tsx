import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Monogram } from '../../components/Badge';
import { ChipChoice } from '../../components/Chip';
import { RowCard } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { paymentsIn } from '../../domain/lists';
import { useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useBranchList } from '../../hooks/useList';
import { dotted } from '../../utils/names';
import { ListPage } from '../shared/ListPage';
import { PaymentSheet } from './PaymentSheet';

const STATUSES = ['pending', 'flagged'] as const;

export const PaymentsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const branches = useBranchNames();
  // The open payment is a route parameter, so that an alert can lead to it.
  const chosen =
    useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'Payments'>>>()
      .params;
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');

  return (
    <ListPage
      money
      title={t('queue.payments')}
      list={useBranchList(viewer => paymentsIn(viewer, status))}
      chips={
        <ChipChoice
          label={t('common.show')}
          options={STATUSES}
          labelOf={option => t(`payments.tab.${option}`)}
          value={status}
          onChange={setStatus}
        />
      }
      empty={{
        icon: 'cash-check',
        tone: 'good',
        title: t(`payments.empty.${status}`),
        hint: t('payments.emptyHint'),
      }}
      renderRow={({
        id,
        amountMinor,
        reason,
        derived: { student, branchId, waitingSince },
      }) => (
        <RowCard
          leading={<Monogram name={student.fullName} />}
          title={student.fullName}
          detail={dotted(
            formats.at(branchId).dayTime(waitingSince),
            branches.onRow(branchId),
            reason,
          )}
          detailLines={3}
          trailing={<Txt kind="strong">{formats.amount(amountMinor)}</Txt>}
          onPress={() => navigation.setParams({ id, open: true })}
        />
      )}
    >
      {chosen && (
        <PaymentSheet
          key={chosen.id}
          {...chosen}
          onClose={() => navigation.setParams({ open: false })}
        />
      )}
    </ListPage>
  );
};
