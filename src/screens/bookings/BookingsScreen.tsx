import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Monogram } from '../../components/Badge';
import { Pill } from '../../components/Pill';
import { RowCard } from '../../components/Row';
import { SwipeRow } from '../../components/SwipeRow';
import { pendingBookings } from '../../domain/lists';
import type { Booking } from '../../domain/rows';
import { HOUR } from '../../domain/time';
import { useTotal } from '../../hooks/useCounts';
import { useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useBranchList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../utils/names';
import { colors } from '../../utils/theme';
import { ListPage } from '../shared/ListPage';
import { useBookingActions } from './useBookingActions';

const SOON = 6 * HOUR;

interface CardProps {
  booking: Booking;
  canDecide: boolean;
  isPending: boolean;
  onVerify: (booking: Booking) => void;
  onReject: (booking: Booking) => void;
}

const BookingCard = memo(
  ({ booking, canDecide, isPending, onVerify, onReject }: CardProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formats = useFormats();
    const now = useNow();
    const { student, slot, branchId } = booking.derived;
    const startsIn = slot.startsAt - now;

    const renderUrgency = () => {
      if (slot.cancelled) {
        return <Pill tone="bad" label={t('sessions.cancelled')} />;
      }
      if (startsIn <= 0) {
        return (
          <Pill
            tone="bad"
            label={t(
              slot.endsAt <= now ? 'bookings.ended' : 'bookings.started',
            )}
          />
        );
      }
      return (
        startsIn < SOON && (
          <Pill
            tone="warn"
            label={t('bookings.startsIn', { span: formats.span(startsIn) })}
          />
        )
      );
    };
    const row = {
      leading: <Monogram name={student.fullName} />,
      title: student.fullName,
      detail: dotted(
        formats.at(branchId).dayTime(slot.startsAt),
        slot.groupName,
        useBranchNames().onRow(branchId),
      ),
      trailing: isPending ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        renderUrgency()
      ),
      onPress: () => navigation.navigate('Booking', { id: booking.id }),
    };

    return canDecide ? (
      <SwipeRow
        {...row}
        actions={[
          {
            label: t('common.reject'),
            icon: 'close',
            look: 'no',
            onPress: () => onReject(booking),
          },
          {
            label: t('bookings.verify'),
            icon: 'check',
            look: 'yes',
            onPress: () => onVerify(booking),
          },
        ]}
      />
    ) : (
      <RowCard {...row} />
    );
  },
);

export const BookingsScreen = () => {
  const { t } = useTranslation();
  const list = useBranchList(pendingBookings);
  const total = useTotal('bookings', list);
  const actions = useBookingActions();
  const onVerify = useLatestCallback(actions.verify);
  const onReject = useLatestCallback(actions.askToReject);
  return (
    <ListPage
      title={t('queue.bookings')}
      subtitle={total > 0 ? t('bookings.waiting', { n: total }) : undefined}
      list={list}
      renderRow={booking => (
        <BookingCard
          booking={booking}
          canDecide={actions.allowed}
          isPending={actions.pending.has(booking.id)}
          onVerify={onVerify}
          onReject={onReject}
        />
      )}
      empty={{
        icon: 'calendar-check',
        tone: 'good',
        title: t('bookings.empty'),
        hint: t('bookings.emptyHint'),
      }}
    >
      {actions.sheet}
    </ListPage>
  );
};
