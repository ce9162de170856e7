import {QueryClientProvider} from '@tanstack/react-query';

import {HttpClientContext} from '../services/api/httpClient';
import {createQueryClient} from '../services/queryClient';

/** Return a `wrapper` for `render` under which the query hooks use the client `http`. */
export function createQueryWrapper(http, queryClient = createQueryClient()) {
  return function QueryWrapper({children}) {
    return (
      <QueryClientProvider client={queryClient}>
        <HttpClientContext value={http}>{children}</HttpClientContext>
      </QueryClientProvider>
    );
  };
}
