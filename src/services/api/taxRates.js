import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_TaxRateResponse_']>} */
export function listTaxRates(http, params) {
  return http.get('/tax-rates', params);
}

/**
 * @param {Schemas['CreateTaxRateRequest']} body
 * @returns {Promise<Schemas['TaxRateResponse']>}
 */
export function createTaxRate(http, body) {
  return http.post('/tax-rates', body);
}

/**
 * @param {{id: string} & Schemas['SaveTaxRateRequest']} taxRate
 * @returns {Promise<Schemas['TaxRateResponse']>}
 */
export function updateTaxRate(http, {id, ...body}) {
  return http.put(`/tax-rates/${id}`, body);
}

export function deleteTaxRate(http, {id}) {
  return http.delete(`/tax-rates/${id}`);
}

export function useTaxRates() {
  return usePagedQuery([QUERY_ROOTS.taxRates], listTaxRates, {limit: 200});
}

/** Return the mutation of `sendRequest`, any function of this module that changes a rate. */
export function useTaxRateMutation(sendRequest) {
  return useApiMutation(sendRequest, [QUERY_ROOTS.taxRates, QUERY_ROOTS.catalog], {refetchesOnError: true});
}
