import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { queryClient } from './panel';
import { Workbench } from './Workbench';

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Workbench />
  </QueryClientProvider>,
);
