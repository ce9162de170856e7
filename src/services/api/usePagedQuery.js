import {useInfiniteQuery} from '@tanstack/react-query';

import {useHttpClient} from './httpClient';

function flattenPages(data) {
  return data.pages.flatMap(page => page.items);
}

/** Query a list through `listItems(http, params)`. The result's `data` holds the items loaded so far. */
export function usePagedQuery(queryKey, listItems, params, options) {
  const http = useHttpClient();
  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({pageParam}) => listItems(http, {...params, cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
