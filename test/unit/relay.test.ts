import { get } from 'node:http';
import express from 'express';
import { createRelay } from '../../dev/server/relay';
import { serve } from '../../dev/server/serve';
import { createWeakLink } from '../../dev/server/weakLink';

const COMMIT = '/v1/projects/demo-bugun/databases/(default)/documents:commit';
let landed, exchanges, relay, phone, servers;

beforeEach(async () => {
  [landed, exchanges] = [[], []];
  const echo = name =>
    serve([
      express.text(),
      (request, response) => {
        landed.push(name);
        response.status(201).send(request.body);
      },
    ]);
  servers = await Promise.all(['auth', 'firestore', 'functions'].map(echo));
  const [auth, firestore, functions] = servers.map(({ port }) => port);
  relay = createRelay({ auth, firestore, functions }, one =>
    exchanges.push(one),
  );
  phone = await serve([
    relay.middleware,
    (_, response) => response.send('file'),
  ]);
});

afterEach(() => Promise.all([phone, ...servers].map(({ stop }) => stop())));

const post = (path, body = 'Gʻulomov') =>
  fetch(phone.origin + path, { method: 'POST', body });

test('the path decides the service', async () => {
  await post('/identitytoolkit.googleapis.com/v1/accounts:lookup');
  await post('/securetoken.googleapis.com/v1/token');
  await post(COMMIT);
  await post('/demo-bugun/europe-west3/boardCounts');
  expect(landed).toEqual(['auth', 'auth', 'firestore', 'functions']);
});

test('an exchange is recorded with its bodies, and its answer is compressed', async () => {
  const body = 'Gʻulomov '.repeat(500);
  expect(await (await post(COMMIT, body)).text()).toBe(body);
  expect(exchanges).toMatchObject([
    { path: COMMIT, status: 201, requestBody: body, responseBody: body },
  ]);
  expect(exchanges[0].bytesUp).toBeGreaterThan(5000);
  expect(exchanges[0].bytesDown).toBeLessThan(500);
});

test.each([
  ['weak', 201, 1],
  ['dead', 'no answer', 0],
  ['answers-lost', 'no answer', 1],
  ['erroring', 503, 0],
  ['portal', 200, 0],
])(
  '%s gives %s, with %i landed, and the app’s files still load',
  async (signal, outcome, count) => {
    relay.setSignal(signal);
    expect(
      await post(COMMIT).then(
        ({ status }) => status,
        () => 'no answer',
      ),
    ).toBe(outcome);
    expect(landed).toHaveLength(count);
    expect(await (await fetch(`${phone.origin}/app/`)).text()).toBe('file');
  },
);

test('a request into silence hangs until the signal changes, and never lands', async () => {
  relay.setSignal('silent');
  const failed = jest.fn();
  const request = post(COMMIT).catch(failed);
  while (!exchanges.length) {
    await fetch(`${phone.origin}/app/`);
  }
  expect(failed).not.toHaveBeenCalled();
  relay.setSignal('good');
  await request;
  expect(failed).toHaveBeenCalled();
  expect(landed).toEqual([]);
});

test('messages share a weak link: 50 kB takes a second, plus half a round trip', async () => {
  jest.useFakeTimers({ now: 0 });
  const link = createWeakLink();
  const arrivals = Promise.all(
    [50_000, 5_000].map(bytes => link(bytes).then(Date.now)),
  );
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await arrivals).toEqual([1200, 1300]);
});

test.each([
  { origin: 'https://elsewhere.example' },
  { host: 'elsewhere.example' },
  { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'iframe' },
])('a request from another site is refused: %j', async headers => {
  const response = await new Promise(resolve =>
    get(
      { host: '127.0.0.1', port: phone.port, path: COMMIT, headers },
      resolve,
    ),
  );
  expect(response.resume().statusCode).toBe(403);
  expect(exchanges).toEqual([]);
});
