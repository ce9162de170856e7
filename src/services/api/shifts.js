import {ignoreNotFound} from './ApiError';
import {QUERY_ROOTS, SCHEDULE_QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {useCreateMutation} from './useCreateMutation';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ShiftResponse_']>} */
export function listShifts(http, params) {
  return http.get('/shifts', params);
}

/**
 * @param {Schemas['CreateShiftRequest']} body
 * @returns {Promise<Schemas['ShiftResponse']>}
 */
export function createShift(http, body) {
  return http.post('/shifts', body);
}

/**
 * @param {{id: string} & Schemas['UpdateShiftRequest']} changes
 * @returns {Promise<Schemas['ShiftResponse']>}
 */
export function updateShift(http, {id, ...body}) {
  return http.patch(`/shifts/${id}`, body);
}

export function deleteShift(http, {id}) {
  return http.delete(`/shifts/${id}`).catch(ignoreNotFound);
}

/** @returns {Promise<Schemas['ScheduleResponse']>} */
export function getSchedule(http, params) {
  return http.get('/schedule', params);
}

/**
 * @param {Schemas['StoreWeek']} body
 * @returns {Promise<Schemas['CopyWeekResponse']>}
 */
export function copyPreviousWeek(http, body) {
  return http.post('/schedule/copy', body);
}

/**
 * @param {Schemas['StoreWeek']} body
 * @returns {Promise<Schemas['PublishWeekResponse']>}
 */
export function publishWeek(http, body) {
  return http.post('/schedule/publish', body);
}

export function useShifts(params) {
  return usePagedQuery([QUERY_ROOTS.schedule, 'shifts'], listShifts, params);
}

export function useSchedule(params) {
  return useApiQuery([QUERY_ROOTS.schedule, 'week'], getSchedule, params);
}

export function useCreateShift() {
  return useCreateMutation({sendRequest: createShift, withdrawAttempt: deleteShift}, SCHEDULE_QUERY_ROOTS);
}

/** Return the mutation of `sendRequest`, any function of this module that changes the schedule. */
export function useScheduleMutation(sendRequest) {
  return useApiMutation(sendRequest, SCHEDULE_QUERY_ROOTS);
}
