import { noop } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { reachable, request, requestsInFlight } from '../../src/api/request';
import { Failure } from '../../src/domain/failure';
import { SECOND } from '../../src/domain/time';

const DEFAULT_TIMEOUT_MS = 8 * SECOND;

jest.useFakeTimers();
beforeEach(() => reachable.setState(true));

const mapError = error =>
  request(() => Promise.reject(error)).catch(failure => failure);
const startHungRequest = (timeoutMs?: number) =>
  request(() => new Promise(noop), timeoutMs).catch(failure => failure);

describe('timeouts', () => {
  test.each([
    [undefined, DEFAULT_TIMEOUT_MS],
    [30 * SECOND, 30 * SECOND],
  ])(
    'with timeout %s, a hung request fails as offline after %i ms',
    async (timeoutMs, expectedMs) => {
      const onFailure = jest.fn();
      void startHungRequest(timeoutMs).then(({ reason }) => onFailure(reason));

      await jest.advanceTimersByTimeAsync(expectedMs - 1);
      expect(onFailure).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(onFailure).toHaveBeenCalledWith('offline');
    },
  );

  test('a response clears the timer', async () => {
    expect(await request(async () => 'rows')).toBe('rows');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a hung request is in flight until it times out', async () => {
    void startHungRequest();
    expect(requestsInFlight.getState()).toBe(1);
    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);
    expect(requestsInFlight.getState()).toBe(0);
  });
});

describe('reachability', () => {
  test('a timeout marks the server unreachable', async () => {
    void startHungRequest();
    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);

    expect(reachable.getState()).toBe(false);
  });

  test('a timeout is ignored if a later request got a response', async () => {
    void startHungRequest();
    await request(async () => 'rows');
    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);

    expect(reachable.getState()).toBe(true);
  });

  test('a refusal marks the server reachable', async () => {
    reachable.setState(false);
    await mapError(new FirebaseError('permission-denied', 'Refused'));

    expect(reachable.getState()).toBe(true);
  });
});

describe('error mapping', () => {
  test.each([
    ['permission-denied', 'denied'],
    ['not-found', 'not-found'],
    ['aborted', 'busy'],
    ['resource-exhausted', 'busy'],
    ['failed-precondition', 'unexpected'],
    ['invalid-argument', 'unexpected'],
    ['auth/invalid-credential', 'wrong-login'],
    ['auth/wrong-password', 'wrong-login'],
    ['auth/user-not-found', 'wrong-login'],
    ['auth/invalid-email', 'bad-email'],
    ['auth/too-many-requests', 'too-many-tries'],
    ['auth/user-disabled', 'disabled'],
    ['auth/user-token-expired', 'signed-out'],
    ['auth/network-request-failed', 'offline'],
    ['unavailable', 'offline'],
    ['unknown', 'offline'],
    ['functions/internal', 'offline'],
  ])('the SDK code %s becomes %s', async (code, expectedReason) => {
    const failure = await mapError(new FirebaseError(code, 'SDK error'));

    expect(failure.reason).toBe(expectedReason);
  });

  test("a callable's refusal keeps its details", async () => {
    const details = {
      reason: 'already-handled',
      by: 'Bobur',
      status: 'verified',
    };
    const error = new FunctionsError('failed-precondition', 'Refused', details);

    expect({ ...(await mapError(error)) }).toMatchObject(details);
  });

  test('a callable sent without a token counts as offline', async () => {
    const details = { reason: 'signed-out' };
    const error = new FunctionsError('unauthenticated', 'Refused', details);

    expect((await mapError(error)).reason).toBe('offline');
  });

  test('a Failure passes through', async () => {
    const failure = new Failure('not-ready');

    expect(await mapError(failure)).toBe(failure);
  });

  test('an error from outside the SDK becomes unexpected', async () => {
    expect((await mapError(new RangeError())).reason).toBe('unexpected');
  });
});
