import {useMutation, useQueryClient} from '@tanstack/react-query';

import {refetchQueryRoots} from '../queryClient';
import {useHttpClient} from './httpClient';

/**
 * Return a mutation that calls `sendRequest(http, variables)`. It stays pending until the queries under
 * `changedQueryRoots` are fresh, so the next screen never shows the data from before the change.
 * With `refetchesOnError`, a failure refreshes them too, since a request without an answer may have been applied.
 */
export function useApiMutation(sendRequest, changedQueryRoots = [], {refetchesOnError = false} = {}) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(http, variables),
    onSuccess: () => refetchQueryRoots(queryClient, changedQueryRoots),
    onError() {
      if (refetchesOnError) {
        refetchQueryRoots(queryClient, changedQueryRoots);
      }
    },
  });
}
