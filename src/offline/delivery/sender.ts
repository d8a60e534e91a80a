import { getAuthUserId } from '../../api/identity';
import { loadRow } from '../../api/reads';
import type { Access } from '../../domain/calls';
import { failedFor, Failure } from '../../domain/failure';
import type { Permission } from '../../domain/permissions';
import type { Collection, FeedbackItem } from '../../domain/rows';
import { atBranch, may } from '../../domain/viewer';

export interface Sender {
  getViewer: () => Access;
  isCancelled: () => boolean;
  /** Reads the permission map again, and with it the server's time. */
  checkAccess: () => Promise<unknown>;
  onFeedbackDone: (item: FeedbackItem) => Promise<void>;
}

/** A request carries Auth's current user, who can change between two steps of a delivery. */
export const requestAsAuthor = async <T>(
  sender: Sender,
  sendRequest: () => Promise<T>,
): Promise<T> => {
  if (sender.isCancelled()) {
    throw new Error('Delivery was cancelled');
  }
  if (getAuthUserId() !== sender.getViewer().userId) {
    throw new Failure('signed-out');
  }
  return sendRequest();
};

/** Resolves to `'denied'` if the rules refuse the request. Any other failure rejects. */
export const tryRequest = <T>(sender: Sender, sendRequest: () => Promise<T>) =>
  requestAsAuthor(sender, sendRequest).catch(error => {
    if (failedFor(error, 'denied', 'not-found')) {
      return 'denied' as const;
    }
    throw error;
  });

export const tryLoadRow = <C extends Collection>(
  sender: Sender,
  collection: C,
  id: string,
) => tryRequest(sender, () => loadRow(collection, id));

export const checkPermission = async (
  sender: Sender,
  permission: Permission,
  branchId: string,
) => {
  await requestAsAuthor(sender, sender.checkAccess);
  const viewer = atBranch(sender.getViewer(), branchId);
  return may(viewer, permission) && viewer.branches.length > 0;
};
