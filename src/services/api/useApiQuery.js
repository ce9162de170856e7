import {useQuery} from '@tanstack/react-query';

import {useHttpClient} from './httpClient';

/** Query `sendRequest(http, params)` under `queryKey` followed by `params`. */
export function useApiQuery(queryKey, sendRequest, params = {}, options = {}) {
  const http = useHttpClient();
  return useQuery({queryKey: [...queryKey, params], queryFn: () => sendRequest(http, params), ...options});
}
