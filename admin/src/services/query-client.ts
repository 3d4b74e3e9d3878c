import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showError } from './toasts';

export const queryClient: QueryClient = new QueryClient({
  // Most writes change counts on other screens. A mutation stays pending until the visible data is fresh.
  mutationCache: new MutationCache({ onSuccess: () => queryClient.invalidateQueries() }),
  defaultOptions: {
    // The default mode pauses offline, and would show neither a result nor an error.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', onError: showError },
  },
});
