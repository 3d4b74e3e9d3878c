import { queryOptions } from '@tanstack/react-query';
import { fetchAccount } from './session.api';

/** Never refetched: after an expiry, null would unmount the screen with its unsaved text. */
export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: fetchAccount,
  staleTime: 'static',
});
