import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import {
  getAuthUserId,
  dropIdentity,
  proveIdentity,
  watchIdentity,
} from '../api/identity';
import type { Access } from '../domain/calls';
import { Failure, type FailureReason } from '../domain/failure';
import type { PushChannel } from '../notifications/PushChannel';
import { leavePush } from '../notifications/registration';
import { countsQuery, loadCounts } from '../offline/queries';
import {
  COPIES,
  findSignedInUser,
  openShelf,
  OWN_WORK,
  sweep,
  type DeviceStorage,
  type Shelf,
} from '../offline/shelf';
import { say } from '../utils/toasts';
import { createTurns } from '../utils/turns';
import { openDesk, type Desk } from './desk';
import { loadAccess, restoreAccess, storeAccess } from './permissionMap';

interface AccountState {
  /** False until the phone's storage has been read. */
  started: boolean;
  desk: Desk | null;
  /** Why the last user was signed out, if they did not ask to be. */
  endedBy: FailureReason | null;
}

/** Who is signed in on this phone. Signing in and out take turns, and never overlap. */
export const createAccount = (storage: DeviceStorage, push?: PushChannel) => {
  const state = createStore<AccountState>(() => ({
    started: false,
    desk: null,
    endedBy: null,
  }));
  const inTurn = createTurns();

  const open = async (shelf: Shelf, map: Access) => {
    const desk: Desk = await openDesk(shelf, map, () =>
      inTurn(() => forceSignOut(desk, 'not-staff')),
    );
    return desk;
  };

  const releaseCredentials = async (notifyServer: boolean) => {
    if (push) {
      await leavePush(push, notifyServer);
    }
    await dropIdentity().catch(noop);
  };

  const clearUserState = (desk: Desk, endedBy: FailureReason | null) => {
    say(null);
    state.setState({ desk: null, endedBy });
    desk.client.clear();
  };

  /** A sign-out that the user did not choose keeps their unsent work for their return. */
  const forceSignOut = async (desk: Desk, reason: FailureReason) => {
    if (state.getState().desk === desk) {
      desk.outbox.stop();
      // Before any I/O: Auth may already hold another user, whose rows the screens would load.
      clearUserState(desk, reason);
      await desk.shelf.close(COPIES).catch(desk.shelf.abandon);
      await releaseCredentials(false);
    }
  };

  const followAuth = () =>
    inTurn(async () => {
      const { desk } = state.getState();
      if (!desk) {
        await dropIdentity().catch(noop);
      } else if (desk.access.getState().userId !== getAuthUserId()) {
        await forceSignOut(desk, 'signed-out');
      } else {
        // The outbox sends nothing until Auth has confirmed the user.
        void desk.outbox.flush();
      }
    });

  const resume = async () => {
    const userId = await findSignedInUser(storage);
    const shelf = userId && openShelf(storage, userId);
    return shelf ? open(shelf, await restoreAccess(shelf)) : null;
  };

  return {
    state,
    push,

    /** Opens the stored user's desk with no word from the network, or from Auth. */
    start: () =>
      inTurn(async () => {
        state.setState({
          started: true,
          desk: await resume().catch(() => null),
        });
        watchIdentity(followAuth, () => state.getState().desk?.recheckAccess());
      }),

    signIn: (email: string, password: string) =>
      inTurn(async () => {
        // Before authenticating: if the app is killed next, it must not resume an earlier user.
        await sweep(storage, COPIES);
        const { user } = await proveIdentity(email, password);
        try {
          // The map is requested first, so that the Board renders while the counts arrive.
          const pendingMap = loadAccess();
          const pendingCounts = loadCounts(null);
          pendingCounts.catch(noop);
          const map = await pendingMap;
          // An earlier sign-in that timed out can still complete and replace Auth's user.
          if (map.userId !== user.uid) {
            throw new Failure('unexpected');
          }
          const desk = await open(openShelf(storage, map.userId), map);
          await storeAccess(desk.shelf, map);
          desk.client
            .query({
              ...countsQuery(null),
              queryFn: () => pendingCounts,
              retry: false,
            })
            .catch(noop);
          state.setState({ desk, endedBy: null });
        } catch (error) {
          await dropIdentity().catch(noop);
          throw error;
        }
      }),

    /** Removes all of the user's data from the phone. If it cannot, they stay signed in. */
    signOut: () =>
      inTurn(async () => {
        const { desk } = state.getState();
        if (desk) {
          await desk.shelf.close([...COPIES, ...OWN_WORK]);
          desk.outbox.stop();
          await releaseCredentials(true);
          clearUserState(desk, null);
        }
      }),
  };
};

export type Account = ReturnType<typeof createAccount>;
