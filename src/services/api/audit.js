import {QUERY_ROOTS} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** @returns {Promise<import('./schema').components['schemas']['Page_AuditEntryResponse_']>} */
export function listAuditEntries(http, params) {
  return http.get('/audit-entries', params);
}

export function useAuditEntries() {
  return usePagedQuery([QUERY_ROOTS.audit], listAuditEntries, {}, {staleTime: 0});
}
