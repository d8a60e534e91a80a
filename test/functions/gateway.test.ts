import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { sortBy } from 'es-toolkit';
import { HOUR } from '../../src/domain/time';
import { deliver, logged, settle, takeEvents } from '../support/heldTriggers';
import { addBooking, addClass, addStaff, put } from '../support/panel';
import { amend, everyDoc, fromNow } from '../support/stored';

let answer, received, manager, booking;

const gateway = createServer(async (request, response) => {
  const push = { headers: request.headers, body: await json(request) };
  received.push(push);
  const status = answer(push.body);
  if (status !== 'stall') {
    response.writeHead(status).end();
  }
});

const addPhone = (token, userId, language) =>
  put('pushTokens', { id: hash('sha256', token), token, userId, language });

const tokensPosted = () => received.map(({ body }) => body.token).sort();

beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => gateway.close().closeAllConnections());

beforeEach(async () => {
  process.env.PUSH_GATEWAY_URL = `http://127.0.0.1:${gateway.address().port}/push`;
  process.env.PUSH_GATEWAY_KEY = 'shared-key';
  answer = () => 200;
  received = [];
  const { branch, mentor, session, students } = await addClass(1);
  manager = await addStaff('branch_manager', branch);
  await addPhone('first', manager.id, 'uz');
  await addPhone('second', manager.id, 'ru');
  await addPhone('mentors', mentor.id, 'en');
  await takeEvents();
  booking = await addBooking(students[0], session);
});

test("each of the recipient's phones gets one push in its language, with nothing of the student", async () => {
  await deliver(await settle());
  const [{ id: alertId }] = await everyDoc('alerts');
  const data = {
    alertId,
    recipientId: manager.id,
    kind: 'booking',
    itemId: booking.id,
  };
  expect(
    sortBy(
      received.map(({ body }) => body),
      ['token'],
    ),
  ).toEqual([
    {
      token: 'first',
      title: 'Yangi bron',
      body: 'Bron tasdiqlanishini kutmoqda.',
      data,
    },
    {
      token: 'second',
      title: 'Новая запись',
      body: 'Запись ждёт подтверждения.',
      data,
    },
  ]);
  expect(received[0].headers.authorization).toBe('Bearer shared-key');
});

test('a gateway that stalls, then fails, is tried again under the same key', async () => {
  const answers = ['stall', 503, 200];
  answer = ({ token }) => (token === 'first' ? answers.shift() : 200);
  await settle();
  expect(tokensPosted()).toEqual(['first', 'first', 'first', 'second']);
  expect(
    new Set(received.map(({ headers }) => headers['idempotency-key'])).size,
  ).toBe(2);
});

describe('while the gateway stays down for one phone', () => {
  let events;
  beforeEach(async () => {
    answer = ({ token }) => (token === 'first' ? 500 : 200);
    await deliver(await takeEvents());
    events = await takeEvents();
    await expect(deliver(events)).rejects.toThrow('answered 500');
    answer = () => 200;
    received = [];
  });

  test("the platform's retry reaches only that phone", async () => {
    await deliver(events);
    expect(tokensPosted()).toEqual(['first']);
  });

  test('retries end after an hour', async () => {
    const [alert] = await everyDoc('alerts');
    await amend('alerts', alert, { createdAt: fromNow(-2 * HOUR) });
    await deliver(events);
    expect(received).toEqual([]);
  });
});

test('a refusal is not retried, and a token that is gone is forgotten', async () => {
  answer = ({ token }) => (token === 'first' ? 410 : 401);
  await settle();
  expect(tokensPosted()).toEqual(['first', 'second']);
  expect(logged()).toContain('with 401');
  expect(
    (await everyDoc('pushTokens')).map(({ token }) => token).sort(),
  ).toEqual(['mentors', 'second']);
});

test.each([
  ['', /^$/],
  ['not an address', /PUSH_GATEWAY_URL is not/],
])(
  'with the setting %j the alert is stored and nothing is posted',
  async (url, log) => {
    process.env.PUSH_GATEWAY_URL = url;
    await settle();
    expect(await everyDoc('alerts')).toHaveLength(1);
    expect(received).toEqual([]);
    expect(logged()).toMatch(log);
  },
);
