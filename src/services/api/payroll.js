import {ignoreNotFound} from './ApiError';
import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {useCreateMutation} from './useCreateMutation';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Wages grow while people are clocked in.
const WAGES_REFETCH_INTERVAL_MS = 60_000;

/** @returns {Promise<Schemas['Page_PeriodSummary_']>} */
export function listPayrollPeriods(http, params) {
  return http.get('/payroll-periods', params);
}

/**
 * @param {Schemas['CreateRunRequest']} body
 * @returns {Promise<Schemas['RunResponse']>}
 */
export function createPayrollRun(http, body) {
  return http.post('/payroll-runs', body);
}

/** @returns {Promise<Schemas['RunResponse']>} */
export function getPayrollRun(http, {runId}) {
  return http.get(`/payroll-runs/${encodeURIComponent(runId)}`);
}

/** @returns {Promise<Schemas['RunResponse']>} */
export function finalizePayrollRun(http, {runId, expectedNet}) {
  return http.post(`/payroll-runs/${runId}/finalize`, {expectedNet});
}

/** @param {{runId: string} & Schemas['CreatePayItemRequest']} item */
export function addPayItem(http, {runId, ...body}) {
  return http.post(`/payroll-runs/${runId}/items`, body);
}

export function deletePayItem(http, {itemId}) {
  return http.delete(`/pay-items/${itemId}`).catch(ignoreNotFound);
}

/** @returns {Promise<Schemas['PayslipResponse']>} */
export function getPayslip(http, {runId, employeeId}) {
  return http.get(`/payroll-runs/${encodeURIComponent(runId)}/payslips/${encodeURIComponent(employeeId)}`);
}

/** @returns {Promise<Schemas['Page_PayslipSummary_']>} */
export function listOwnPayslips(http, params) {
  return http.get('/payslips', params);
}

/** @returns {Promise<Schemas['WagesResponse']>} */
export function getWages(http, params) {
  return http.get('/wages', params);
}

export function usePayrollPeriods() {
  return usePagedQuery([QUERY_ROOTS.payroll, 'periods'], listPayrollPeriods, {});
}

export function usePayrollRun(runId) {
  return useApiQuery([QUERY_ROOTS.payroll, 'run'], getPayrollRun, {runId});
}

export function usePayslip(params) {
  return useApiQuery([QUERY_ROOTS.payroll, 'payslip'], getPayslip, params);
}

export function useOwnPayslips() {
  return usePagedQuery([QUERY_ROOTS.payroll, 'ownPayslips'], listOwnPayslips, {});
}

export function useWages(params) {
  return useApiQuery([QUERY_ROOTS.payroll, 'wages'], getWages, params, {
    refetchInterval: WAGES_REFETCH_INTERVAL_MS,
  });
}

export function useAddPayItem() {
  const withdrawAttempt = (http, {id}) => deletePayItem(http, {itemId: id});
  return useCreateMutation({sendRequest: addPayItem, withdrawAttempt}, [QUERY_ROOTS.payroll]);
}

/** Return the mutation of `sendRequest`, any function of this module that changes a run. */
export function usePayrollMutation(sendRequest) {
  return useApiMutation(sendRequest, [QUERY_ROOTS.payroll]);
}
