import { HttpsError } from 'firebase-functions/https';
import {
  REFUSAL_CODES,
  type RefusalDetails,
  type RefusalReason,
} from '../../../src/domain/refusals';

export const refusal = (
  reason: RefusalReason,
  message: string,
  more: Omit<RefusalDetails, 'reason'> = {},
) => new HttpsError(REFUSAL_CODES[reason], message, { reason, ...more });
