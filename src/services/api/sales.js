import {useQuery, useQueryClient} from '@tanstack/react-query';

import {checkSavedValues} from './ApiError';
import {useHttpClient} from './httpClient';
import {QUERY_ROOTS, SALE_QUERY_ROOTS, STOCK_QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REVERSAL_QUERY_ROOTS = [...new Set([...SALE_QUERY_ROOTS, ...STOCK_QUERY_ROOTS])];

export const SALE_QUERY_KEYS = {
  unfilteredList: [QUERY_ROOTS.sales, 'unfiltered'],
  filteredList: [QUERY_ROOTS.sales, 'filtered'],
  forSale: saleId => [QUERY_ROOTS.sales, 'detail', saleId],
};

/**
 * @param {Schemas['CreateSaleRequest']} body
 * @returns {Promise<Schemas['CreatedSaleResponse']>}
 */
export function createSale(http, body) {
  return http.post('/sales', body, {stampsSentAt: true});
}

/** @returns {Promise<Schemas['Page_SaleResponse_']>} */
export function listSales(http, params) {
  return http.get('/sales', params);
}

/** @returns {Promise<Schemas['SaleResponse']>} */
export function getSale(http, {saleId}) {
  return http.get(`/sales/${encodeURIComponent(saleId)}`);
}

/**
 * @param {{saleId: string} & Schemas['VoidSaleRequest']} variables
 * @returns {Promise<Schemas['SaleResponse']>}
 */
export function voidSale(http, {saleId, ...body}) {
  return http.post(`/sales/${saleId}/void`, body);
}

/** @returns {Promise<Schemas['Page_CashierResponse_']>} */
export function listCashiers(http, params) {
  return http.get('/cashiers', params);
}

export function useSales(filters, options) {
  const isFiltered = Object.values(filters).some(Boolean);
  const queryKey = isFiltered ? SALE_QUERY_KEYS.filteredList : SALE_QUERY_KEYS.unfilteredList;
  return usePagedQuery(queryKey, listSales, isFiltered ? filters : {}, options);
}

/** Return `saleId` from a cached list or dashboard, so that its receipt opens at once, and offline. */
function findCachedSale(queryClient, saleId) {
  // Receivables and statement entries have the id of their sale too, but not its fields.
  return [SALE_QUERY_KEYS.unfilteredList, SALE_QUERY_KEYS.filteredList, [QUERY_ROOTS.dashboard]]
    .flatMap(queryKey => queryClient.getQueriesData({queryKey}))
    .flatMap(([, data]) => data?.latestSales ?? data?.pages?.flatMap(page => page.items) ?? [])
    .find(sale => sale.id === saleId);
}

export function useSale(saleId, options) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: SALE_QUERY_KEYS.forSale(saleId),
    queryFn: () => getSale(http, {saleId}),
    initialData: () => findCachedSale(queryClient, saleId),
    initialDataUpdatedAt: 0,
    ...options,
  });
}

export function useVoidSale() {
  return useApiMutation(voidSale, REVERSAL_QUERY_ROOTS);
}

export function useCashiers() {
  return usePagedQuery([QUERY_ROOTS.cashiers], listCashiers, {limit: 200});
}

/**
 * @param {{saleId: string} & Schemas['CreateRefundRequest']} refund
 * @returns {Promise<Schemas['SaleResponse']>}
 */
export async function refundSale(http, {saleId, ...body}) {
  const sale = await http.post(`/sales/${saleId}/refunds`, body);
  const refund = sale.refunds.find(({id}) => id === body.id);
  checkSavedValues(refund, {method: body.method, restock: body.restock, reason: body.reason});
  return sale;
}

/** @returns {Promise<Schemas['RefundPreview']>} */
export function previewRefund(http, {saleId, lines}) {
  return http.post(`/sales/${saleId}/refund-preview`, {lines});
}

export function useRefundSale() {
  return useApiMutation(refundSale, REVERSAL_QUERY_ROOTS, {refetchesOnError: true});
}

export function useRefundPreview(params, options) {
  return useApiQuery([QUERY_ROOTS.sales, 'refundPreview'], previewRefund, params, {gcTime: 0, ...options});
}
