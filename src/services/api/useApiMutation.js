import {useMutation, useQueryClient} from '@tanstack/react-query';

import {refetchQueryRoots} from '../queryClient';
import {useHttpClient} from './httpClient';

/**
 * Return a mutation that calls `sendRequest(http, variables)`. It stays pending until the queries under
 * `changedQueryRoots` are fresh, so the next screen never shows the data from before the change.
 */
export function useApiMutation(sendRequest, changedQueryRoots = []) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(http, variables),
    onSuccess: () => refetchQueryRoots(queryClient, changedQueryRoots),
  });
}
