import {matchQuery} from '@tanstack/react-query';

import {CACHE_PREFIX, ignoreStorageError} from './deviceStorage';

/** Of a paged list, only the first page is stored. */
function selectStoredData(data) {
  return data.pageParams ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)} : data;
}

/**
 * Restore the queries under `queryKeys` from `storageKey`, and store them whenever one is fetched.
 * Data stored under another `getScope()` is removed. Resolves to a function that stops the storing.
 */
export async function persistQueries({queryClient, storage, storageKey, getScope, queryKeys}) {
  queryKeys.forEach(queryKey => queryClient.setQueryDefaults(queryKey, {gcTime: Infinity}));
  const stored = await storage.readValue(storageKey).catch(ignoreStorageError);
  if (stored?.scope === getScope()) {
    // With `updatedAt` 0 the data is stale, so it is fetched again on first use.
    stored.queries.forEach(({queryKey, data}) => queryClient.setQueryData(queryKey, data, {updatedAt: 0}));
  } else if (stored !== null) {
    await storage.removeValue(storageKey).catch(ignoreStorageError);
  }

  const isPersisted = query => queryKeys.some(queryKey => matchQuery({queryKey}, query));

  return queryClient.getQueryCache().subscribe(event => {
    if (event.action?.type !== 'success' || !isPersisted(event.query)) {
      return;
    }
    const scope = getScope();
    const queries = queryClient
      .getQueriesData({predicate: isPersisted})
      .filter(([, data]) => data !== undefined)
      .map(([queryKey, data]) => ({queryKey, data: selectStoredData(data)}));
    storage
      .runExclusive(CACHE_PREFIX, () => storage.writeValue(storageKey, {scope, queries}))
      .catch(ignoreStorageError);
  });
}
