import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Access } from '../domain/calls';
import { failedFor, Failure } from '../domain/failure';
import { deliver } from '../offline/delivery';
import { openDeviceCache } from '../offline/deviceCache';
import { openDrafts } from '../offline/drafts';
import { openOutbox } from '../offline/outbox';
import { applyChange } from '../offline/knownRows';
import { createQueryClient } from '../offline/queryClient';
import type { Shelf } from '../offline/shelf';
import { accessShrank, loadAccess, storeAccess } from './permissionMap';

/**
 * All that the app holds for one signed-in user. The next user gets a new desk,
 * so an answer that comes late lands on one that nobody looks at.
 */
export const openDesk = async (
  shelf: Shelf,
  first: Access,
  onNotStaff: () => void,
) => {
  const access = createStore(() => first);
  /** The branch that the user has filtered by, or null for all. */
  const branchFilter = createStore<string | null>(() => null);

  /** The latest deletion of cached rows that the user may no longer read. */
  let cacheDeletion = Promise.resolve();

  const checkAccess = async (): Promise<void> => {
    const map = await loadAccess().catch(error => {
      if (failedFor(error, 'not-staff')) {
        onNotStaff();
      }
      throw error;
    });
    const before = access.getState();
    if (map.userId !== before.userId) {
      throw new Failure('signed-out');
    }
    if (map.readAt < before.readAt) {
      return;
    }
    if (accessShrank(before, map)) {
      cacheDeletion = cache.forget();
      branchFilter.setState(null);
    } else {
      // Retries an earlier deletion that failed.
      cacheDeletion = cacheDeletion.catch(() => shelf.empty('cache'));
    }
    access.setState(map, true);
    // Stored last: if the app dies first, the next start finds the same loss again.
    await cacheDeletion
      .then(() => storeAccess(shelf, access.getState()))
      .catch(noop);
  };

  const recheckAccess = () => checkAccess().catch(noop);
  const client = createQueryClient(recheckAccess);

  const [cache, drafts, outbox] = await Promise.all([
    openDeviceCache(shelf, client),
    openDrafts(shelf),
    openOutbox(shelf, (entry, isCancelled) =>
      deliver(entry, {
        getViewer: access.getState,
        isCancelled,
        checkAccess,
        onFeedbackDone: item =>
          applyChange(client, access.getState(), 'feedback', item),
      }),
    ),
  ]);

  return { shelf, access, branchFilter, client, drafts, outbox, recheckAccess };
};

export type Desk = Awaited<ReturnType<typeof openDesk>>;
