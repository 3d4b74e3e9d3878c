import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router/dom';
import { SessionGate } from '@/features/session';
import { queryClient } from '@/services/query-client';
import { router } from './router';
import { resolveCssVariables, theme } from './theme';

export function App(): ReactElement {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables}>
      <QueryClientProvider client={queryClient}>
        <ModalsProvider>
          <Notifications position="top-center" />
          <SessionGate>
            <RouterProvider router={router} />
          </SessionGate>
        </ModalsProvider>
      </QueryClientProvider>
    </MantineProvider>
  );
}
