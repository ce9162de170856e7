import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChannelStatusResponse']>} */
export function getChannelStatus(http) {
  return http.get('/integrations/online');
}

/** @returns {Promise<Schemas['NewApiKeyResponse']>} */
export function createApiKey(http) {
  return http.post('/integrations/online/api-keys');
}

export function useChannelStatus() {
  return useApiQuery([QUERY_ROOTS.onlineChannel], getChannelStatus);
}

export function useCreateApiKey() {
  return useApiMutation(createApiKey, [QUERY_ROOTS.onlineChannel]);
}
