/** Import this module before any module of src/ that uses src/api, so that the mocks apply. */
import { noop } from 'es-toolkit';
import { createAccount, type Account } from '../../../../src/access/account';
import { reachable } from '../../../../src/api/request';
import { SECOND } from '../../../../src/domain/time';
import type { PushChannel } from '../../../../src/notifications/PushChannel';
import { clockOffset } from '../../../../src/utils/clock';
import { createMemoryStorage } from '../../support/memoryStorage';
import { Clock } from './clock';
import { setBackend } from './fakeApi';
import { FakeAuth, type Keychain } from './fakeAuth';
import { FakeServer, type Write } from './fakeServer';
import { Scheduler } from './scheduler';

jest.mock('../../../../src/api/firebase', () => ({}));
jest.mock(
  '../../../../src/api/callables',
  () => require('./fakeApi').callables,
);
jest.mock('../../../../src/api/identity', () => require('./fakeApi').identity);
jest.mock('../../../../src/api/writes', () => require('./fakeApi').writes);
jest.mock('../../../../src/api/reads', () => ({
  ...jest.requireActual('../../../../src/api/reads'),
  ...require('./fakeApi').reads,
}));

jest.useFakeTimers();

/** One device that runs the real account code, and the backend that it talks to. */
export class Simulation {
  readonly clock = new Clock();
  readonly scheduler = new Scheduler(this.clock);
  readonly server = new FakeServer(this.clock);
  readonly storedItems = new Map<string, string>();
  readonly keychain: Keychain = { userId: null };
  readonly sentWrites: Write[] = [];
  auth: FakeAuth;
  account: Account;

  get desk() {
    return this.account.state.getState().desk;
  }

  get userId() {
    return this.desk?.access.getState().userId;
  }

  /** Kills the app process, if there is one, and starts another. */
  restartApp() {
    const { scheduler, server, sentWrites } = this;
    this.clock.clearTimers();
    scheduler.detachProcess();
    clockOffset.setState(clockOffset.getInitialState());
    reachable.setState(reachable.getInitialState());

    this.auth = new FakeAuth(scheduler, this.keychain);
    setBackend({ auth: this.auth, scheduler, server, sentWrites });
    const storage = createMemoryStorage(this.storedItems, (name, execute) =>
      scheduler.enqueue('storage', name, execute),
    );
    const push: PushChannel = {
      requestPermission: async () => 'granted',
      getToken: async () => 'push-token',
      onMessage: () => noop,
      unregister: () => scheduler.enqueue('network', 'unregisterPush', noop),
    };
    this.account = createAccount(storage, push);
    // The signed-in UI flushes the outbox when it mounts.
    this.account.state.subscribe(({ desk }, previous) => {
      if (desk !== previous.desk) {
        void desk?.outbox.flush();
      }
    });
    void this.account.start();
  }

  /** Runs queued I/O without faults, then returns the result of `promise`. */
  async complete<T>(promise: Promise<T>) {
    promise.catch(noop);
    await this.scheduler.runUntilIdle();
    return promise;
  }

  signIn(userId: string) {
    return this.complete(this.account.signIn(userId, 'password'));
  }

  /** Advances time, running timers, triggers and queued I/O without faults. */
  async runFor(durationMs: number, intervalMs = SECOND) {
    await this.scheduler.runUntilIdle();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
      this.server.runTriggers();
      jest.advanceTimersByTime(intervalMs);
      await this.scheduler.runUntilIdle();
    }
  }
}

/** Returns an idle simulation with `userId` signed in. */
export const startSimulation = async (userId: string) => {
  const simulation = new Simulation();
  simulation.restartApp();
  await simulation.scheduler.runUntilIdle();
  await simulation.signIn(userId);
  return simulation;
};
