import { followRole, replaceDeletedMap } from '../derive/permissionMap';
import {
  dropDuplicateFeedback,
  openFeedbackWhenDone,
  openFeedbackWhenTaken,
} from './feedback';
import { followThread } from './tickets';
import { watch } from './watch';

export const onStaffUser = watch('staffUsers', followRole);
export const onPermissionMap = watch('permissionMaps', replaceDeletedMap);
export const onBranch = watch('branches');
export const onStudent = watch('students');
export const onGroup = watch('groups');
export const onSession = watch('sessions', openFeedbackWhenDone);
export const onRoster = watch('rosters');
export const onRegister = watch('registers', openFeedbackWhenTaken);
export const onLesson = watch('lessons');
export const onFeedback = watch('feedback', dropDuplicateFeedback);
export const onBooking = watch('bookings');
export const onModerationItem = watch('moderationItems');
export const onTicket = watch('tickets', followThread);
export const onPaymentItem = watch('paymentItems');
