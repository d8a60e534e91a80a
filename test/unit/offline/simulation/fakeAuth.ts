import { noop } from 'es-toolkit';
import type { Scheduler } from './scheduler';

export interface Keychain {
  userId: string | null;
}

/**
 * Firebase Auth for one app process. As in the SDK, there is no current user until
 * the start-up request settles, and sign-in, sign-out and tokens all wait for it.
 */
export class FakeAuth {
  getAuthUserId: string | null = null;
  readonly initialization: Promise<void>;
  private onUserChange = noop;
  private onTokenChange = noop;

  constructor(
    private scheduler: Scheduler,
    private keychain: Keychain,
  ) {
    const storedUserId = keychain.userId;
    const startupRequest = storedUserId
      ? scheduler.enqueue('network', 'initializeAuth', noop).catch(noop)
      : Promise.resolve();
    this.initialization = startupRequest.then(() => {
      this.getAuthUserId = storedUserId;
    });
  }

  async subscribe(onUserChange: () => void, onTokenChange: () => void) {
    await this.initialization;
    this.onUserChange = onUserChange;
    this.onTokenChange = onTokenChange;
    this.notifyListeners(true);
  }

  /** A response changes the current user even if the caller has already timed out. */
  async signIn(userId: string) {
    await this.scheduler.enqueue('network', 'signIn', noop);
    await this.setUser(userId);
    return { user: { uid: userId } };
  }

  signOut() {
    this.keychain.userId = null;
    void this.setUser(null);
  }

  private async setUser(userId: string | null) {
    await this.initialization;
    const hasUserChanged = userId !== this.getAuthUserId;
    this.getAuthUserId = userId;
    this.keychain.userId = userId;
    this.notifyListeners(hasUserChanged);
  }

  private notifyListeners(hasUserChanged: boolean) {
    if (this.getAuthUserId) {
      this.onTokenChange();
    }
    if (hasUserChanged) {
      this.onUserChange();
    }
  }
}
