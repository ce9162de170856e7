import {matchQuery} from '@tanstack/react-query';

import {CACHE_PREFIX, ignoreStorageError} from './deviceStorage';

// A key's parameters, such as a date range, can take any value, and Android limits the size of a stored value.
export const MAX_STORED_QUERIES_PER_KEY = 12;

/** Of a paged list, only the first page is stored. */
function selectStoredData(data) {
  return data.pageParams ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)} : data;
}

/** Return `{queryKey, data}` of the most recently fetched queries under `queryKey`. */
function listRecentQueries(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({queryKey, predicate: query => query.state.data !== undefined})
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_STORED_QUERIES_PER_KEY)
    .map(query => ({queryKey: query.queryKey, data: selectStoredData(query.state.data)}));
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
    const queries = queryKeys.flatMap(queryKey => listRecentQueries(queryClient, queryKey));
    storage
      .runExclusive(CACHE_PREFIX, () => storage.writeValue(storageKey, {scope, queries}))
      .catch(ignoreStorageError);
  });
}
