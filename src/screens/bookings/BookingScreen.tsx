import { useTranslation } from 'react-i18next';
import { Badge, Monogram } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { dial } from '../../components/dial';
import { Dock } from '../../components/Dock';
import { NoItemPage, type ItemScreenProps } from '../../components/NoItem';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Standing, Verdict } from '../../components/Standing';
import { pendingBookings } from '../../domain/lists';
import { formatPhone } from '../../domain/phone';
import { useTotal } from '../../hooks/useCounts';
import { useBranchNames, useViewer } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useSeen } from '../../hooks/useInbox';
import { useLeave } from '../../hooks/useLeave';
import { useList } from '../../hooks/useList';
import { useRow } from '../../hooks/useRow';
import { dotted } from '../../utils/names';
import { useBookingActions } from './useBookingActions';

export const BookingScreen = ({
  route: {
    params: { id },
  },
}: ItemScreenProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const branches = useBranchNames();
  const { row: booking, load } = useRow('bookings', id);
  const queue = useList(pendingBookings(useViewer()), { isSecondary: true });
  const total = useTotal('bookings', queue);
  const actions = useBookingActions(useLeave());
  useSeen('booking', id);

  if (!booking) {
    return (
      <NoItemPage
        title={t('bookings.one')}
        gone={booking === null}
        load={load}
      />
    );
  }
  const { student, slot, branchId } = booking.derived;
  const clock = formats.at(branchId);
  const position = queue.rows.findIndex(row => row.id === id) + 1;
  const pending = booking.status === 'pending';

  return (
    <Page
      title={t('bookings.one')}
      subtitle={
        position > 0 ? t('common.nOfTotal', { n: position, total }) : undefined
      }
      load={load}
      dock={
        pending &&
        actions.allowed && (
          <Dock>
            <Button
              inRow
              look="softDanger"
              label={t('common.reject')}
              onPress={() => actions.askToReject(booking)}
            />
            <Button
              inRow
              label={t('bookings.verify')}
              busy={actions.pending.get(id)?.decision === 'verified'}
              onPress={() => actions.verify(booking)}
            />
          </Dock>
        )
      }
    >
      <Scroll load={load}>
        <Card rows lead="brand">
          <Row
            leading={<Monogram name={student.fullName} />}
            title={student.fullName}
            detail={branches.nameOf(branchId)}
            trailing={<Standing status={booking.status} />}
          />
        </Card>
        {!pending && <Verdict item={booking} />}
        {slot.cancelled && (
          <Notice
            tone="bad"
            icon="calendar-remove"
            text={t('failure.session-cancelled')}
          />
        )}
        <Card rows>
          <Row
            leading={<Badge icon="calendar-clock" />}
            label={t('sessions.one')}
            title={dotted(clock.dayHours(slot), slot.groupName)}
          />
          <Row
            leading={<Badge icon="history" />}
            label={t('bookings.booked')}
            title={clock.dayTime(booking.createdAt)}
          />
          <Row
            leading={<Badge icon="phone-outline" />}
            label={t('bookings.phone')}
            title={formatPhone(student.phone)}
            trailing={<Pill tone="brand" label={t('common.call')} />}
            onPress={() => dial(student.phone)}
          />
        </Card>
      </Scroll>
      {actions.sheet}
    </Page>
  );
};
