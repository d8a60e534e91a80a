import { startSimulation, type Simulation } from './simulation/simulation';
import { noop } from 'es-toolkit';
import { rowQuery } from '../../../src/offline/queries';
import { flushPromises } from '../support/flushPromises';
import { SIGN_IN_TIMEOUT_MS } from './simulation/fakeApi';
import { getSessionId } from './simulation/fakeServer';
import { buildFeedbackWork, buildRegisterWork } from './simulation/work';

const SESSION_ID = getSessionId('aziza');

let simulation: Simulation;
let scheduler: Simulation['scheduler'];
let server: Simulation['server'];

beforeEach(async () => {
  simulation = await startSimulation('aziza');
  ({ scheduler, server } = simulation);
});

const signOut = () => simulation.complete(simulation.account.signOut());

const failNextRequest = async name => {
  await scheduler.runUntil(name, 'request');
  await scheduler.runStep('fail');
  await scheduler.runUntilIdle();
};

const saveRegisterOffline = async () => {
  void simulation.desk.outbox.save(buildRegisterWork(server, SESSION_ID));
  await failNextRequest('writeRegister');
};

test('sign-out leaves nothing on the device', async () => {
  await saveRegisterOffline();
  await signOut();

  expect([...simulation.storedItems]).toEqual([]);
  expect(simulation.keychain.userId).toBeNull();
});

test('a sign-out that cannot clear storage keeps the user signed in', async () => {
  const failure = simulation.account.signOut().catch(error => error);
  await failNextRequest('removeMany');

  expect((await failure).reason).toBe('storage');
  expect(simulation.userId).toBe('aziza');
});

test('work kept by a forced sign-out is sent when its author returns', async () => {
  await saveRegisterOffline();
  simulation.auth.signOut();
  await scheduler.runUntilIdle();
  await simulation.signIn('bobur');
  await signOut();
  await simulation.signIn('aziza');

  expect(server.appliedWrites).toMatchObject([{ callerId: 'aziza' }]);
});

test('a delivery in progress does not continue as the next user', async () => {
  const work = buildFeedbackWork(server, SESSION_ID);
  server.openFeedback(SESSION_ID);
  void simulation.desk.outbox.save(work);
  await scheduler.runUntil('loadPage:feedback', 'response');
  await scheduler.runStep('hang');
  await signOut();
  await simulation.signIn('bobur');
  scheduler.resumeHungOperation();
  await scheduler.runUntilIdle();

  expect(simulation.sentWrites).toEqual([]);
});

test('stored work is not sent if Auth restores another user', async () => {
  await saveRegisterOffline();
  simulation.keychain.userId = 'bobur';
  simulation.restartApp();
  await scheduler.runUntil('initializeAuth', 'request');
  await scheduler.runStep('hang');
  await scheduler.runUntilIdle();
  scheduler.resumeHungOperation();
  await scheduler.runUntilIdle();

  expect(simulation.sentWrites).toMatchObject([{ callerId: 'aziza' }]);
});

test('a forced sign-out closes the screens without waiting for I/O', async () => {
  simulation.auth.signOut();
  await flushPromises();

  expect(simulation.userId).toBeUndefined();
});

test('a late response to a timed-out sign-in does not open that account for the next user', async () => {
  await signOut();
  simulation.account.signIn('aziza', 'password').catch(noop);
  await scheduler.runUntil('signIn', 'response');
  await scheduler.runStep('hang');
  jest.advanceTimersByTime(SIGN_IN_TIMEOUT_MS);
  await simulation.signIn('bobur');
  scheduler.resumeHungOperation();
  await scheduler.runUntilIdle();

  expect(simulation.userId).toBeUndefined();
  expect(simulation.keychain.userId).toBeNull();
});

test("a sign-in is rejected if the permission map is another user's", async () => {
  await signOut();
  const otherUserMap = server.callFunction('aziza', 'getPermissionMap');
  jest.spyOn(server, 'callFunction').mockReturnValue(otherUserMap);

  await expect(simulation.signIn('bobur')).rejects.toThrow('unexpected');
});

test('a kill during sign-in does not resume a user whose sign-out failed to clear storage', async () => {
  simulation.auth.signOut();
  await failNextRequest('removeMany');
  void simulation.account.signIn('bobur', 'password');
  await scheduler.runUntil('getPermissionMap', 'request');
  simulation.restartApp();
  const onAccountChange = jest.fn();
  simulation.account.state.subscribe(() => onAccountChange(simulation.userId));
  await scheduler.runUntilIdle();

  expect(onAccountChange).not.toHaveBeenCalledWith('aziza');
});

test('a failed deletion of revoked rows is retried at the next access check', async () => {
  const { client, recheckAccess } = simulation.desk;
  await simulation.complete(client.query(rowQuery('tickets', 'ticket-1')));
  server.users.aziza.permissions = [];
  void recheckAccess();
  await failNextRequest('removeMany');
  await simulation.complete(recheckAccess());

  expect([...simulation.storedItems.keys()]).toEqual([
    'bugun/users/aziza/access/map',
  ]);
});
