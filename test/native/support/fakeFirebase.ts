/**
 * Replaces `fetch` with fixed responses in the wire formats of Auth, Firestore and callable
 * functions, so that the real Firebase SDK runs without a network. Queries ignore their filters.
 */
import { mapValues } from 'es-toolkit';
import { ROLE_DEFAULTS } from '../../../src/domain/permissions';
import { BRANCH, DOCUMENTS, STUDENT, USER_ID, USER_NAME } from './fixtures';

export const FIREBASE_OPTIONS = {
  projectId: 'school',
  appId: '1:1:web:1',
  apiKey: 'school-key',
};
export const ID_TOKEN = 'fake-id-token';
export const REFRESH_TOKEN = 'fake-refresh-token';

const DOCUMENT_PREFIX = `projects/${FIREBASE_OPTIONS.projectId}/databases/(default)/documents/`;

const getServerTime = () => new Date().toISOString();

const encodeValue = value => {
  if (value === null) {
    return { nullValue: null };
  }
  if (value instanceof Date) {
    return { timestampValue: value.toISOString() };
  }
  if (Array.isArray(value)) {
    return { arrayValue: { values: value.map(encodeValue) } };
  }
  switch (typeof value) {
    case 'string':
      return { stringValue: value };
    case 'number':
      return { integerValue: String(value) };
    case 'boolean':
      return { booleanValue: value };
    default:
      return { mapValue: { fields: mapValues(value, encodeValue) } };
  }
};

const ENCODED_DOCUMENTS = Object.entries(DOCUMENTS).map(([path, data]) => ({
  name: DOCUMENT_PREFIX + path,
  fields: mapValues(data, encodeValue),
  updateTime: getServerTime(),
}));

const runQuery = ({ structuredQuery }) => {
  const prefix = `${DOCUMENT_PREFIX}${structuredQuery.from[0].collectionId}/`;
  return ENCODED_DOCUMENTS.filter(({ name }) => name.startsWith(prefix)).map(
    document => ({ document }),
  );
};

const getDocument = name => {
  const found = ENCODED_DOCUMENTS.find(document => document.name === name);
  return found ? { found } : { missing: name, readTime: getServerTime() };
};

const createPermissionMap = role => ({
  userId: USER_ID,
  permissions: ROLE_DEFAULTS[role],
  issuedAt: getServerTime(),
  version: 1,
  profile: { displayName: USER_NAME, email: 'staff@school.example', role },
  branches: [BRANCH],
  readAt: getServerTime(),
});

const createReceipt = (id, status) => ({
  result: { id, status, at: getServerTime() },
});

/** Maps the last segment of a request's URL path to a function from its body to the response body. */
const createHandlers = role => ({
  signInWithPassword: () => ({
    localId: USER_ID,
    idToken: ID_TOKEN,
    refreshToken: REFRESH_TOKEN,
    expiresIn: '3600',
  }),
  lookup: () => ({ users: [{ localId: USER_ID }] }),
  runQuery,
  batchGet: ({ documents }) => documents.map(getDocument),
  // Writes never complete, so saved work stays in the outbox.
  commit: () => new Promise(() => {}),
  getPermissionMap: () => ({ result: createPermissionMap(role) }),
  boardCounts: () => ({
    result: { counts: {}, oldest: {}, countedAt: getServerTime() },
  }),
  searchStudents: () => ({ result: { students: [STUDENT], more: false } }),
  getBalance: ({ data }) => ({
    result: {
      studentId: data.studentId,
      amountMinor: 35_000_000,
      currency: 'UZS',
      readAt: getServerTime(),
    },
  }),
  decideBooking: ({ data }) => createReceipt(data.id, data.decision),
  decideModeration: ({ data }) => createReceipt(data.id, data.decision),
  replyToTicket: ({ data }) => createReceipt(data.id, 'answered'),
});

/**
 * Serves a user with the default permissions of `role`, and returns the handlers as Jest mocks.
 * A request without a handler fails with a network error.
 */
export const installFakeFirebase = role => {
  const handlers = mapValues(createHandlers(role), handler => jest.fn(handler));
  global.fetch = jest.fn(async (url, { body }) => {
    const handler = handlers[new URL(url).pathname.split(/[/:]/).at(-1)];
    if (!handler) {
      throw new TypeError('Network request failed');
    }
    return Response.json(await handler(JSON.parse(body)));
  });
  return handlers;
};
