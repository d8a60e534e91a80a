import { useTranslation } from 'react-i18next';
import type { Booking } from '../../domain/rows';
import { useDecision } from '../../hooks/useDecision';
import { useRejection } from '../shared/useRejection';

export const useBookingActions = (onSettled?: () => void) => {
  const { t } = useTranslation();
  const { allowed, decide, pending } = useDecision('decideBooking', onSettled);
  return {
    allowed,
    pending,
    verify: (booking: Booking) =>
      decide(booking, { decision: 'verified' }, t('bookings.verified')),
    ...useRejection<Booking>({
      allowed,
      title: t('bookings.whyReject'),
      getSubtitle: booking => booking.derived.student.fullName,
      suggestions: t('bookings.reasons', { returnObjects: true }),
      reject: (booking, reason) =>
        decide(
          booking,
          { decision: 'rejected', reason },
          t('bookings.rejected'),
        ),
    }),
  };
};
