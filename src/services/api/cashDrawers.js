import {checkSavedValues} from './ApiError';
import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_DrawerSummary_']>} */
export function listCashDrawers(http, params) {
  return http.get('/cash-drawers', params);
}

/** @returns {Promise<Schemas['DrawerDetail']>} */
export function getCashDrawer(http, {drawerId}) {
  return http.get(`/cash-drawers/${encodeURIComponent(drawerId)}`);
}

/**
 * @param {Schemas['OpenDrawerRequest']} body
 * @returns {Promise<Schemas['DrawerDetail']>}
 */
export function openCashDrawer(http, body) {
  return http.post('/cash-drawers', body);
}

/**
 * @param {{drawerId: string} & Schemas['CashMovementRequest']} movement
 * @returns {Promise<Schemas['DrawerDetail']>}
 */
export async function addCashMovement(http, {drawerId, ...body}) {
  const drawer = await http.post(`/cash-drawers/${drawerId}/movements`, body);
  const movement = drawer.movements.find(({id}) => id === body.id);
  checkSavedValues(movement, {reason: body.reason});
  return drawer;
}

/** @returns {Promise<Schemas['DrawerDetail']>} */
export function closeCashDrawer(http, {drawerId, counted}) {
  return http.post(`/cash-drawers/${drawerId}/close`, {counted});
}

/** @returns {Promise<Schemas['DaySummaryResponse']>} */
export function getDaySummary(http, params) {
  return http.get('/day-summary', params);
}

export function useCashDrawers(storeId) {
  return usePagedQuery([QUERY_ROOTS.cashDrawers, 'list'], listCashDrawers, {storeId, limit: 20});
}

/**
 * Return whether the store's drawer `isClosed`, and the amount `lastCounted`, if any.
 * Unlike the drawer's figures, this is not fetched again after each sale.
 */
export function useDrawerState({id: storeId, usesCashDrawer = false}) {
  const {data} = useApiQuery(
    [QUERY_ROOTS.drawerState],
    listCashDrawers,
    {storeId, limit: 1},
    {enabled: usesCashDrawer},
  );
  const lastDrawer = data?.items[0];
  return {
    isClosed: usesCashDrawer && data !== undefined && lastDrawer?.closedAt !== null,
    lastCounted: lastDrawer?.counted ?? null,
  };
}

export function useCashDrawer(drawerId) {
  return useApiQuery([QUERY_ROOTS.cashDrawers, 'detail'], getCashDrawer, {drawerId});
}

export function useDaySummary(params) {
  return useApiQuery([QUERY_ROOTS.cashDrawers, 'day'], getDaySummary, params);
}

/** Return the mutation of `sendRequest`, any function of this module that changes a drawer. */
export function useDrawerMutation(sendRequest) {
  return useApiMutation(sendRequest, [QUERY_ROOTS.cashDrawers, QUERY_ROOTS.drawerState], {
    refetchesOnError: true,
  });
}
