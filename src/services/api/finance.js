import {ignoreNotFound} from './ApiError';
import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SUPPLIER_SUGGESTION_COUNT = 3;

/** @returns {Promise<Schemas['StatementResponse']>} */
export function getStatement(http, params) {
  return http.get('/statements', params);
}

/** @returns {Promise<Schemas['Page_StatementEntry_']>} */
export function listStatementEntries(http, params) {
  return http.get('/statements/entries', params);
}

/** @returns {Promise<Schemas['BalancesResponse']>} */
export function getBalances(http, params) {
  return http.get('/balances', params);
}

/** @returns {Promise<Schemas['Page_OnlineOrderResponse_']>} */
export function listReceivables(http, params) {
  return http.get('/receivables', params);
}

/** @returns {Promise<Schemas['Page_PayableResponse_']>} */
export function listPayables(http, params) {
  return http.get('/payables', params);
}

/** @returns {Promise<Schemas['PayableDetail']>} */
export function getPayable(http, {payableId}) {
  return http.get(`/payables/${encodeURIComponent(payableId)}`);
}

/**
 * @param {Schemas['CreatePayableRequest']} body
 * @returns {Promise<Schemas['PayableDetail']>}
 */
export function createPayable(http, body) {
  return http.post('/payables', body);
}

/**
 * @param {{id: string} & Schemas['UpdatePayableRequest']} changes
 * @returns {Promise<Schemas['PayableDetail']>}
 */
export function updatePayable(http, {id, ...body}) {
  return http.patch(`/payables/${id}`, body);
}

export function deletePayable(http, {id}) {
  return http.delete(`/payables/${id}`).catch(ignoreNotFound);
}

/**
 * @param {{payableId: string} & Schemas['CreatePayablePaymentRequest']} payment
 * @returns {Promise<Schemas['PayableDetail']>}
 */
export function addPayablePayment(http, {payableId, ...body}) {
  return http.post(`/payables/${payableId}/payments`, body);
}

export function undoPayablePayment(http, {id}) {
  return http.delete(`/payable-payments/${id}`).catch(ignoreNotFound);
}

/** @returns {Promise<Schemas['Page_SupplierResponse_']>} */
export function listSuppliers(http, params) {
  return http.get('/suppliers', params);
}

export function useStatement(params, options) {
  return useApiQuery([QUERY_ROOTS.finance, 'statement'], getStatement, params, options);
}

export function useStatementEntries(params, options) {
  return usePagedQuery([QUERY_ROOTS.finance, 'entries'], listStatementEntries, params, options);
}

export function useBalances(options) {
  return useApiQuery([QUERY_ROOTS.finance, 'balances'], getBalances, {}, options);
}

export function useReceivables(options) {
  return usePagedQuery([QUERY_ROOTS.finance, 'receivables'], listReceivables, {limit: 200}, options);
}

export function usePayables(status) {
  return usePagedQuery([QUERY_ROOTS.payables, 'list'], listPayables, {status});
}

export function usePayable(payableId) {
  return useApiQuery([QUERY_ROOTS.payables, 'detail'], getPayable, {payableId});
}

export function useSuppliers(search) {
  return useApiQuery(
    [QUERY_ROOTS.payables, 'suppliers'],
    listSuppliers,
    {search, limit: SUPPLIER_SUGGESTION_COUNT},
    {placeholderData: previousData => previousData},
  );
}

/** Return the mutation of `sendRequest`, a function that changes a payable. */
export function usePayableMutation(sendRequest) {
  return useApiMutation(sendRequest, [QUERY_ROOTS.payables, QUERY_ROOTS.finance]);
}
