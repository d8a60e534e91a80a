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

/** Firestore will never take this write: the document would be too large, say. */
export const isRejected = hasCode(GrpcStatus.INVALID_ARGUMENT);

export const isDuplicate = hasCode(GrpcStatus.ALREADY_EXISTS);
