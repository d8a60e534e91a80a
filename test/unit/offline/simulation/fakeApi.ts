/** Replacements for the src/api modules. Timeouts come from the real `request`. */
import { pick } from 'es-toolkit';
import { request } from '../../../../src/api/request';
import { registerDoc } from '../../../../src/domain/documents';
import { SECOND } from '../../../../src/domain/time';
import type { FakeAuth } from './fakeAuth';
import type { FakeServer, Write } from './fakeServer';
import type { Scheduler } from './scheduler';

const READ_TIMEOUT_MS = 8 * SECOND;
export const SIGN_IN_TIMEOUT_MS = 15 * SECOND;
export const CALLABLE_TIMEOUT_MS = 20 * SECOND;
export const WRITE_TIMEOUT_MS = 30 * SECOND;

interface Backend {
  auth: FakeAuth;
  scheduler: Scheduler;
  server: FakeServer;
  /** Receives every write that leaves the device, accepted or not. */
  sentWrites: Write[];
}

let backend: Backend;

export const setBackend = (nextBackend: Backend) => {
  backend = nextBackend;
};

/** A request carries the identity that is current once Auth has initialized. */
const getCallerId = async () => {
  const { auth } = backend;
  await auth.initialization;
  return auth.getAuthUserId;
};

const sendRequest = (name, timeoutMs, execute) =>
  request(async () => {
    const callerId = await getCallerId();
    return backend.scheduler.enqueue('network', name, () => execute(callerId));
  }, timeoutMs);

const sendWrite = (name, payload) =>
  request(async () => {
    const write = { ...payload, callerId: await getCallerId() };
    backend.sentWrites.push(write);
    return backend.scheduler.enqueue('network', name, () =>
      backend.server.applyWrite(write),
    );
  }, WRITE_TIMEOUT_MS);

export const reads = {
  loadRow: (collection, id) =>
    sendRequest(`loadRow:${collection}`, READ_TIMEOUT_MS, callerId =>
      backend.server.readRow(callerId, collection, id),
    ),
  loadPage: selection =>
    sendRequest(`loadPage:${selection.collection}`, READ_TIMEOUT_MS, callerId =>
      backend.server.readPage(callerId, selection),
    ),
};

export const writes = {
  writeRegister: (sessionId, register) =>
    sendWrite('writeRegister', {
      kind: 'register',
      sessionId,
      register: pick(register, Object.keys(registerDoc.shape)),
    }),
  writeFeedback: (itemId, ratings, comment) =>
    sendWrite('writeFeedback', {
      kind: 'feedback',
      sessionId: itemId,
      ratings,
      comment,
    }),
};

export const callables = {
  callServer: name =>
    sendRequest(name, CALLABLE_TIMEOUT_MS, callerId =>
      backend.server.callFunction(callerId, name),
    ),
};

/** The email is the user id, and every password is accepted. */
export const identity = {
  proveIdentity: email =>
    request(() => backend.auth.signIn(email), SIGN_IN_TIMEOUT_MS),
  dropIdentity: async () => backend.auth.signOut(),
  getAuthUserId: () => backend.auth.getAuthUserId,
  watchIdentity: (onUserChange, onTokenChange) =>
    backend.auth.subscribe(onUserChange, onTokenChange),
};
