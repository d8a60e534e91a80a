import { reachable } from '../../src/api/request';
import { MINUTE } from '../../src/domain/time';
import { watchConnection } from '../../src/offline/connectivity';

test('a request that fails after every reconnect is retried with a growing delay', () => {
  jest.useFakeTimers();
  const onReconnect = jest.fn(() =>
    setTimeout(() => reachable.setState(false), 100),
  );
  const stopWatching = watchConnection({
    probe: () => reachable.setState(true),
    onReconnect,
    onReturn: jest.fn(),
  });
  reachable.setState(false);
  jest.advanceTimersByTime(MINUTE);
  stopWatching();

  // After 1, 2, 4, 8 and 16 seconds.
  expect(onReconnect).toHaveBeenCalledTimes(5);
});
