import {QueryObserver} from '@tanstack/react-query';

import {getCatalogPage} from '../api/products';
import {QUERY_ROOTS} from '../api/queryKeys';
import {refetchQueryRoots} from '../queryClient';
import {addSearchText, buildCatalog, mergeProducts, mergeStockLevels} from './catalog';

const QUERY_KEY = [QUERY_ROOTS.catalog];
const PAGE_SIZE = 2500;

async function fetchChanges(http, syncToken) {
  const pages = [];
  do {
    // If the first page was not a delta, the token is obsolete, and the following pages must be full too.
    const pageToken = pages[0]?.isDelta === false ? undefined : syncToken;
    pages.push(
      await getCatalogPage(http, {syncToken: pageToken, cursor: pages.at(-1)?.nextCursor, limit: PAGE_SIZE}),
    );
  } while (pages.at(-1).nextCursor !== null);
  return {...pages[0], items: pages.flatMap(page => page.items).map(addSearchText)};
}

/**
 * Hydrate the catalog query from `persistence`, then keep it current by delta until `stopSync`.
 * Fetched changes are merged only after `prepareForChanges()` has resolved.
 */
export async function startCatalogSync({http, queryClient, persistence, prepareForChanges}) {
  const getCatalog = () => queryClient.getQueryData(QUERY_KEY);

  async function fetchCatalog() {
    const {items, isDelta, syncToken, serverTime} = await fetchChanges(http, getCatalog()?.syncToken);
    await prepareForChanges();
    const catalog = isDelta
      ? {...mergeProducts(getCatalog(), items), syncToken, serverTime}
      : buildCatalog(items, {syncToken, serverTime});
    persistence.writeCatalog(catalog);
    return catalog;
  }

  const queryOptions = {queryKey: QUERY_KEY, queryFn: fetchCatalog, structuralSharing: false};
  const storedCatalog = await persistence.readCatalog();
  if (storedCatalog !== null) {
    queryClient.setQueryData(QUERY_KEY, storedCatalog, {updatedAt: 0});
  }
  // This observer keeps the query active on every screen, so the device is always ready to go offline.
  const unsubscribe = new QueryObserver(queryClient, queryOptions).subscribe(() => {});

  return {
    queryOptions,
    getCatalog,
    refreshCatalog: () => refetchQueryRoots(queryClient, QUERY_KEY),

    applyStockLevels(stockLevels) {
      if (getCatalog() !== undefined) {
        const catalog = mergeStockLevels(getCatalog(), stockLevels);
        queryClient.setQueryData(QUERY_KEY, catalog);
        persistence.writeCatalog(catalog);
      }
    },

    stopSync() {
      unsubscribe();
      persistence.stopWriting();
    },
  };
}
