import {useQuery} from '@tanstack/react-query';

import {getAuthOptions} from './auth';
import {useHttpClient} from './httpClient';
import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Many components read the account, and live events report its changes.
const ACCOUNT_STALE_TIME_MS = 5 * 60_000;
const AUTH_OPTIONS_RETRY_MS = 5000;

/** @returns {Promise<Schemas['AccountResponse']>} */
export function getAccount(http) {
  return http.get('/me');
}

/** @param {Schemas['ChangePasswordRequest']} body */
export function changePassword(http, body) {
  return http.post('/auth/password', body);
}

export function useAccount() {
  const http = useHttpClient();
  return useQuery({
    queryKey: [QUERY_ROOTS.account],
    queryFn: () => getAccount(http),
    staleTime: ACCOUNT_STALE_TIME_MS,
  });
}

/** Return what the operator has configured. Until that is known, nothing optional is offered. */
export function useAuthOptions() {
  const http = useHttpClient();
  const query = useQuery({
    queryKey: [QUERY_ROOTS.authOptions],
    queryFn: () => getAuthOptions(http.anonymous ?? http),
    refetchInterval: ({state}) => (state.data ? false : AUTH_OPTIONS_RETRY_MS),
  });
  return query.data ?? {canSendMail: false, providers: []};
}

export function useChangePassword() {
  return useApiMutation(changePassword);
}
