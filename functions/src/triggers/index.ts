import { announce } from '../alerts/announce';
import { pushAlert } from '../alerts/push';
import { withdrawAlerts } from '../alerts/withdraw';
import { followRole, replaceDeletedMap } from '../derive/permissionMap';
import {
  dropDuplicateFeedback,
  openFeedbackWhenDone,
  openFeedbackWhenTaken,
} from './feedback';
import { followThread } from './tickets';
import { watch, watchNew } from './watch';

export const onStaffUser = watch('staffUsers', followRole, withdrawAlerts);
export const onPermissionMap = watch(
  'permissionMaps',
  replaceDeletedMap,
  withdrawAlerts,
);
export const onBranch = watch('branches');
export const onStudent = watch('students');
export const onGroup = watch('groups');
export const onSession = watch(
  'sessions',
  openFeedbackWhenDone,
  announce('room'),
);
export const onRoster = watch('rosters');
export const onRegister = watch('registers', openFeedbackWhenTaken);
export const onLesson = watch('lessons');
export const onFeedback = watch(
  'feedback',
  dropDuplicateFeedback,
  announce('feedback'),
);
export const onBooking = watch('bookings', announce('booking'));
export const onModerationItem = watch(
  'moderationItems',
  announce('moderation'),
);
export const onTicket = watch('tickets', followThread, announce('ticket'));
export const onPaymentItem = watch('paymentItems', announce('payment'));
export const onAlert = watchNew('alerts', pushAlert);
