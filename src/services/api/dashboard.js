import {useQuery} from '@tanstack/react-query';

import {useHttpClient} from './httpClient';
import {QUERY_ROOTS} from './queryKeys';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DISCONNECTED_POLL_INTERVAL_MS = 15_000;
// Without any event the figures still change: the day ends, and the comparison moves with the clock.
const CONNECTED_POLL_INTERVAL_MS = 60_000;

/** @returns {Promise<Schemas['DashboardResponse']>} */
export function getDashboard(http, params) {
  return http.get('/dashboard', params);
}

export function useDashboard(params, {isLive, isVisible}) {
  const http = useHttpClient();
  return useQuery({
    queryKey: [QUERY_ROOTS.dashboard, params],
    queryFn: () => getDashboard(http, params),
    enabled: isVisible,
    refetchInterval: isLive ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS,
  });
}
