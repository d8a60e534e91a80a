import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, pressButton, renderSignedIn } from './support/app';

/** Screens lower in the stack stay mounted, so the last control belongs to the visible screen. */
const getRefreshControl = () =>
  screen.UNSAFE_getAllByType(RefreshControl).at(-1);

const pullToRefresh = () => act(() => getRefreshControl().props.onRefresh());

const finishPendingRequests = () => advanceTime(1000);

test('pulling the Board down reloads the counts', async () => {
  const server = await renderSignedIn('moderator');
  await finishPendingRequests();
  server.boardCounts.mockClear();

  pullToRefresh();
  await finishPendingRequests();

  expect(server.boardCounts).toHaveBeenCalledTimes(1);
});

test('pulling a list down reloads its rows', async () => {
  const server = await renderSignedIn('moderator');
  await pressButton('Moderation');
  await finishPendingRequests();
  server.runQuery.mockReturnValue([]);

  pullToRefresh();

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('the indicator stops when the reload fails', async () => {
  const server = await renderSignedIn('moderator');
  await finishPendingRequests();
  server.boardCounts.mockRejectedValue(new TypeError('Network request failed'));

  pullToRefresh();

  expect(getRefreshControl().props.refreshing).toBe(true);
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
});
