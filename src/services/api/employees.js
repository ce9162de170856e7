import {QUERY_ROOTS, TEAM_QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_EmployeeSummary_']>} */
export function listEmployees(http, params) {
  return http.get('/employees', params);
}

/** @returns {Promise<Schemas['EmployeeResponse']>} */
export function getEmployee(http, {employeeId}) {
  return http.get(`/employees/${encodeURIComponent(employeeId)}`);
}

/** @returns {Promise<Schemas['EmployeeResponse']>} */
export function getOwnEmployee(http) {
  return http.get('/me/employee');
}

/** @param {Schemas['UpdateProfileRequest']} body */
export function updateOwnProfile(http, body) {
  return http.patch('/me/employee', body);
}

/** @param {{employeeId: string} & Schemas['UpdateEmployeeRequest']} variables */
export function updateEmployee(http, {employeeId, ...body}) {
  return http.patch(`/employees/${employeeId}`, body);
}

/** @param {{employeeId: Schemas['EmployeeSummary']['id']}} variables */
export function deactivateEmployee(http, {employeeId}) {
  return http.post(`/employees/${employeeId}/deactivate`);
}

/** @param {{employeeId: Schemas['EmployeeSummary']['id']}} variables */
export function reactivateEmployee(http, {employeeId}) {
  return http.post(`/employees/${employeeId}/reactivate`);
}

/** @param {{employeeId: string} & Schemas['TransferOwnershipRequest']} variables */
export function transferOwnership(http, {employeeId, ...body}) {
  return http.post(`/employees/${employeeId}/transfer-ownership`, body);
}

/** @param {{employeeId: string} & Schemas['PayRateRequest']} variables */
export function setPayRate(http, {employeeId, ...body}) {
  return http.post(`/employees/${employeeId}/pay-rates`, body);
}

/** @param {{payRateId: Schemas['PayRateResponse']['id']}} variables */
export function deletePayRate(http, {payRateId}) {
  return http.delete(`/pay-rates/${payRateId}`);
}

/**
 * @param {{profileId: string} & Schemas['RevealRequest']} variables
 * @returns {Promise<Schemas['RevealResponse']>}
 */
export function revealField(http, {profileId, ...body}) {
  return http.post(`/profiles/${profileId}/reveal`, body);
}

export function useEmployees(params, options) {
  return usePagedQuery([QUERY_ROOTS.employees, 'list'], listEmployees, params, options);
}

export function useEmployee(employeeId) {
  return useApiQuery([QUERY_ROOTS.employees, 'detail'], getEmployee, {employeeId});
}

export function useOwnEmployee() {
  return useApiQuery([QUERY_ROOTS.employees, 'own'], getOwnEmployee);
}

/** Return the mutation of `sendRequest`, any function of this module that changes a member. */
export function useTeamMutation(sendRequest) {
  return useApiMutation(sendRequest, TEAM_QUERY_ROOTS);
}

/** A mutation and not a query, so that the revealed value is neither cached nor fetched again. */
export function useRevealField() {
  return useApiMutation(revealField);
}
