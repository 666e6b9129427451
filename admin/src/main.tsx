import './configureZod';
import './styles.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { Toasts } from './components/layout/Toasts';
import { createQueryClient } from './hooks/createQueryClient';
import { createRouter } from './createRouter';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={createQueryClient()}>
      <RouterProvider router={createRouter()} />
      <Toasts />
    </QueryClientProvider>
  </StrictMode>,
);
