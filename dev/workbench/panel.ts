/** The page's side of the admin panel's stand-in. */
import { QueryClient, useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { create } from 'zustand';
import type { PanelOrder, PanelState } from '../panel/contract';

const NOTICE_MS = 5000;
export const SERVER_GONE =
  'The dev server is not answering. Start it with npm run dev.';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

export const usePanel = () =>
  useQuery({
    queryKey: ['panel'],
    queryFn: async (): Promise<PanelState> => (await fetch('/panel')).json(),
  });

export const useNotice = create(() => ({ text: '', failed: false }));
const hideNoticeSoon = debounce(
  () => useNotice.setState({ text: '' }),
  NOTICE_MS,
);

/** Sends an order, and shows the answer or the refusal as a notice. */
export const send = async (order: PanelOrder) => {
  const notice = await fetch('/panel', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(order),
  }).then(
    async response => ({ text: await response.text(), failed: !response.ok }),
    () => ({ text: SERVER_GONE, failed: true }),
  );
  if (notice.text) {
    useNotice.setState(notice);
    hideNoticeSoon();
    await queryClient.invalidateQueries();
  }
};
