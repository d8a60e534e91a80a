import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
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
  actions: ReturnType<typeof useBookingActions>;
}

const BookingCard = ({ booking, actions }: CardProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const now = useNow();
  const { student, slot, branchId } = booking.derived;
  const startsIn = slot.startsAt - now;

  const urgency = () => {
    if (startsIn <= 0) {
      return (
        <Pill
          tone="bad"
          label={t(slot.endsAt <= now ? 'bookings.ended' : 'bookings.started')}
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
    trailing: actions.pending.has(booking.id) ? (
      <ActivityIndicator color={colors.primary} aria-hidden />
    ) : (
      urgency()
    ),
    onPress: () => navigation.navigate('Booking', { id: booking.id }),
  };

  return actions.allowed ? (
    <SwipeRow
      {...row}
      actions={[
        {
          label: t('common.reject'),
          icon: 'close',
          look: 'no',
          onPress: () => actions.askToReject(booking),
        },
        {
          label: t('bookings.verify'),
          icon: 'check',
          look: 'yes',
          onPress: () => actions.verify(booking),
        },
      ]}
    />
  ) : (
    <RowCard {...row} />
  );
};

export const BookingsScreen = () => {
  const { t } = useTranslation();
  const list = useBranchList(pendingBookings);
  const total = useTotal('bookings', list);
  const actions = useBookingActions();
  return (
    <ListPage
      title={t('queue.bookings')}
      subtitle={total > 0 ? t('bookings.waiting', { n: total }) : undefined}
      list={list}
      renderRow={booking => <BookingCard booking={booking} actions={actions} />}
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
