import {useQuery} from '@tanstack/react-query';

import {useHttpClient} from './httpClient';
import {QUERY_ROOTS} from './queryKeys';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Many components read the account, and live events report its changes.
const ACCOUNT_STALE_TIME_MS = 5 * 60_000;

/** @returns {Promise<Schemas['AccountResponse']>} */
export function getAccount(http) {
  return http.get('/me');
}

export function useAccount() {
  const http = useHttpClient();
  return useQuery({
    queryKey: [QUERY_ROOTS.account],
    queryFn: () => getAccount(http),
    staleTime: ACCOUNT_STALE_TIME_MS,
  });
}
