import {ignoreNotFound} from './ApiError';
import {LEAVE_QUERY_ROOTS, QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {useCreateMutation} from './useCreateMutation';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_LeaveResponse_']>} */
export function listLeave(http, params) {
  return http.get('/leave', params);
}

/** @returns {Promise<Schemas['LeaveDetail']>} */
export function getLeave(http, {leaveId}) {
  return http.get(`/leave/${encodeURIComponent(leaveId)}`);
}

/** @returns {Promise<Schemas['LeaveBalance']>} */
export function getLeaveBalance(http) {
  return http.get('/leave-balance');
}

/** @returns {Promise<Schemas['LeavePreview']>} */
export function previewLeave(http, params) {
  return http.get('/leave-preview', params);
}

/**
 * @param {Schemas['CreateLeaveRequest']} body
 * @returns {Promise<Schemas['LeaveDetail']>}
 */
export function createLeave(http, body) {
  return http.post('/leave', body);
}

/** @returns {Promise<Schemas['LeaveDetail']>} */
export function approveLeave(http, {leaveId}) {
  return http.post(`/leave/${leaveId}/approve`);
}

/** @returns {Promise<Schemas['LeaveDetail']>} */
export function rejectLeave(http, {leaveId, reason}) {
  return http.post(`/leave/${leaveId}/reject`, {reason});
}

/** @returns {Promise<Schemas['LeaveDetail']>} */
export function cancelLeave(http, {leaveId}) {
  return http.post(`/leave/${leaveId}/cancel`);
}

export function useLeaveRequests(params) {
  return usePagedQuery([QUERY_ROOTS.leave, 'list'], listLeave, params);
}

export function useLeaveRequest(leaveId) {
  return useApiQuery([QUERY_ROOTS.leave, 'detail'], getLeave, {leaveId});
}

export function useLeaveBalance() {
  return useApiQuery([QUERY_ROOTS.leave, 'balance'], getLeaveBalance);
}

export function useLeavePreview(params, {enabled}) {
  return useApiQuery([QUERY_ROOTS.leave, 'preview'], previewLeave, params, {enabled, gcTime: 0});
}

export function useCreateLeave() {
  const withdrawAttempt = (http, {id}) => cancelLeave(http, {leaveId: id}).catch(ignoreNotFound);
  return useCreateMutation({sendRequest: createLeave, withdrawAttempt}, LEAVE_QUERY_ROOTS);
}

/** Return the mutation of `sendRequest`, any function of this module that changes a request. */
export function useLeaveMutation(sendRequest) {
  return useApiMutation(sendRequest, LEAVE_QUERY_ROOTS);
}
