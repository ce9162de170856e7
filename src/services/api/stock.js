import {useQuery} from '@tanstack/react-query';

import {useHttpClient} from './httpClient';
import {QUERY_ROOTS, STOCK_QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['AdjustStockRequest']} body
 * @returns {Promise<Schemas['AdjustmentResponse']>}
 */
export function adjustStock(http, body) {
  return http.post('/stock-moves', body, {stampsSentAt: true});
}

/** @returns {Promise<Schemas['Page_MoveResponse_']>} */
export function listStockMoves(http, params) {
  return http.get('/stock-moves', params);
}

/** @returns {Promise<Schemas['StockValueResponse']>} */
export function getStockValue(http, params) {
  return http.get('/stock-value', params);
}

export function useAdjustStock() {
  return useApiMutation(adjustStock, [...STOCK_QUERY_ROOTS, QUERY_ROOTS.payables]);
}

export function useStockMoves(params) {
  return usePagedQuery([QUERY_ROOTS.stock, 'moves'], listStockMoves, params);
}

export function useStockValue(params, options) {
  const http = useHttpClient();
  return useQuery({
    queryKey: [QUERY_ROOTS.stock, 'value', params],
    queryFn: () => getStockValue(http, params),
    ...options,
  });
}

/** @returns {Promise<Schemas['Page_ReorderSuggestion_']>} */
export function listReorderSuggestions(http, params) {
  return http.get('/reorder-list', params);
}

async function fetchAllReorderSuggestions(http, params) {
  const pages = [];
  do {
    pages.push(await listReorderSuggestions(http, {...params, cursor: pages.at(-1)?.nextCursor, limit: 200}));
  } while (pages.at(-1).nextCursor !== null);
  return pages.flatMap(page => page.items);
}

/** Loads every page, because the list is shared as a whole. */
export function useReorderList(params) {
  return useApiQuery([QUERY_ROOTS.stock, 'reorder'], fetchAllReorderSuggestions, params);
}
