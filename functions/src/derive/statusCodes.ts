import { GrpcStatus } from 'firebase-admin/firestore';

const hasCode =
  (...codes: GrpcStatus[]) =>
  (error: unknown): error is Error =>
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.some(code => code === error.code);

/** The document changed between our read and our write. */
export const isConflict = hasCode(
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
);

const isInvalidArgument = hasCode(GrpcStatus.INVALID_ARGUMENT);

/** Firestore reports an expired or closed transaction as INVALID_ARGUMENT, but a retry can succeed. */
const isExpiredTransaction = (error: unknown) =>
  isInvalidArgument(error) &&
  /transaction.*(expired|invalid|closed)/i.test(error.message);

/** A request that no retry can fix, such as a write that exceeds the document size limit. */
export const isInvalidRequest = (error: unknown): error is Error =>
  isInvalidArgument(error) && !isExpiredTransaction(error);

const isLockFailure = hasCode(
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
);

/** A transaction lost its locks or timed out waiting for them. */
export const isContention = (error: unknown) =>
  isLockFailure(error) || isExpiredTransaction(error);

export const isDuplicate = hasCode(GrpcStatus.ALREADY_EXISTS);
