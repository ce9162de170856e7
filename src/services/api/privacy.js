import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

const EXPORT_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['DataSummaryResponse']>} */
export function getDataSummary(http) {
  return http.get('/me/data');
}

/** @returns {Promise<ArrayBuffer>} A ZIP file. */
export function exportData(http) {
  return http.get('/me/data/export', undefined, {responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS});
}

/**
 * @param {Schemas['ConfirmedRequest']} body
 * @returns {Promise<Schemas['AccountDeletionResponse']>}
 */
export function requestAccountDeletion(http, body) {
  return http.post('/deletion-requests', body);
}

export function cancelAccountDeletion(http) {
  return http.delete('/me/deletion-request');
}

/** @returns {Promise<Schemas['DeletionRequestDetail']>} */
export function requestDeletionForPerson(http, {userId}) {
  return http.post(`/people/${userId}/deletion-request`);
}

/** @returns {Promise<Schemas['Page_DeletionRequestSummary_']>} */
export function listDeletionRequests(http, params) {
  return http.get('/deletion-requests', params);
}

/** @returns {Promise<Schemas['DeletionRequestDetail']>} */
export function getDeletionRequest(http, {requestId}) {
  return http.get(`/deletion-requests/${encodeURIComponent(requestId)}`);
}

/** @returns {Promise<Schemas['DeletionRequestDetail']>} */
export function erasePersonNow(http, {requestId}) {
  return http.post(`/deletion-requests/${requestId}/erase`);
}

/** @param {Schemas['CompanyDeletionRequest']} body */
export function scheduleCompanyDeletion(http, body) {
  return http.post('/company/deletion', body);
}

export function cancelCompanyDeletion(http) {
  return http.delete('/company/deletion');
}

export function useDataSummary() {
  return useApiQuery([QUERY_ROOTS.privacy, 'summary'], getDataSummary, {}, {staleTime: 0});
}

export function useDeletionRequests() {
  return usePagedQuery([QUERY_ROOTS.privacy, 'requests'], listDeletionRequests, {});
}

export function useDeletionRequest(requestId) {
  return useApiQuery([QUERY_ROOTS.privacy, 'request'], getDeletionRequest, {requestId});
}

/** Return the mutation of `sendRequest`, any function of this module that starts or ends a deletion. */
export function useDeletionMutation(sendRequest) {
  return useApiMutation(sendRequest, [QUERY_ROOTS.account, QUERY_ROOTS.privacy]);
}
