import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Monogram } from '../../components/Badge';
import { ChipChoice } from '../../components/Chip';
import { RowCard } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { paymentsIn } from '../../domain/lists';
import type { PaymentItem } from '../../domain/rows';
import { useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useBranchList } from '../../hooks/useList';
import { dotted } from '../../utils/names';
import { ListPage } from '../shared/ListPage';
import { PaymentSheet } from './PaymentSheet';

const STATUSES = ['pending', 'flagged'] as const;

const PaymentCard = memo(({ payment }: { payment: PaymentItem }) => {
  const navigation = useNavigation();
  const formats = useFormats();
  const branches = useBranchNames();
  const { student, branchId, waitingSince } = payment.derived;
  return (
    <RowCard
      leading={<Monogram name={student.fullName} />}
      title={student.fullName}
      detail={dotted(
        formats.at(branchId).dayTime(waitingSince),
        branches.onRow(branchId),
        payment.reason,
      )}
      detailLines={3}
      trailing={<Txt kind="strong">{formats.amount(payment.amountMinor)}</Txt>}
      onPress={() => navigation.setParams({ id: payment.id, open: true })}
    />
  );
});

export const PaymentsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
      renderRow={payment => <PaymentCard payment={payment} />}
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
