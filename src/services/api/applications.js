import {HIRING_QUERY_ROOTS, QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SubmitApplicationRequest']} body
 * @returns {Promise<Schemas['ApplicationResponse']>}
 */
export function submitApplication(http, body) {
  return http.post('/entry-applications', body);
}

/** @param {{applicationId: string} & Schemas['CorrectApplicationRequest']} variables */
export function resubmitApplication(http, {applicationId, ...body}) {
  return http.post(`/entry-applications/${applicationId}/resubmit`, body);
}

/** @param {{applicationId: Schemas['ApplicationResponse']['id']}} variables */
export function withdrawApplication(http, {applicationId}) {
  return http.delete(`/entry-applications/${applicationId}`);
}

/** @returns {Promise<Schemas['Page_ApplicationResponse_']>} */
export function listOwnApplications(http, params) {
  return http.get('/me/entry-applications', params);
}

/** @returns {Promise<Schemas['Page_ApplicationSummary_']>} */
export function listApplications(http, params) {
  return http.get('/entry-applications', params);
}

/** @returns {Promise<Schemas['ApplicationReview']>} */
export function getApplication(http, {applicationId}) {
  return http.get(`/entry-applications/${encodeURIComponent(applicationId)}`);
}

/**
 * @param {{applicationId: string} & Schemas['ApproveApplicationRequest']} variables
 * @returns {Promise<Schemas['ApprovalResponse']>}
 */
export function approveApplication(http, {applicationId, ...body}) {
  return http.post(`/entry-applications/${applicationId}/approve`, body);
}

/**
 * @param {{applicationId: string} & Schemas['RejectApplicationRequest']} variables
 * @returns {Promise<Schemas['ApplicationSummary']>}
 */
export function rejectApplication(http, {applicationId, ...body}) {
  return http.post(`/entry-applications/${applicationId}/reject`, body);
}

export function useOwnApplications() {
  return usePagedQuery([QUERY_ROOTS.ownApplications], listOwnApplications, {});
}

export function useSubmitApplication() {
  return useApiMutation(submitApplication, [QUERY_ROOTS.ownApplications]);
}

export function useResubmitApplication() {
  return useApiMutation(resubmitApplication, [QUERY_ROOTS.ownApplications]);
}

export function useWithdrawApplication() {
  return useApiMutation(withdrawApplication, [QUERY_ROOTS.ownApplications]);
}

/** @param {Schemas['ApplicationStatus'][]} status */
export function useApplications(status, options) {
  return usePagedQuery([QUERY_ROOTS.applications, 'list'], listApplications, {status}, options);
}

export function useApplication(applicationId) {
  return useApiQuery([QUERY_ROOTS.applications, 'detail'], getApplication, {applicationId});
}

export function useApproveApplication() {
  return useApiMutation(approveApplication, HIRING_QUERY_ROOTS);
}

export function useRejectApplication() {
  return useApiMutation(rejectApplication, HIRING_QUERY_ROOTS);
}
