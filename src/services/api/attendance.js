import {useQuery} from '@tanstack/react-query';

import {ApiError} from './ApiError';
import {useHttpClient} from './httpClient';
import {QUERY_ROOTS, TIME_QUERY_ROOTS} from './queryKeys';
import {useApiQuery} from './useApiQuery';
import {useCreateMutation} from './useCreateMutation';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const CLOCK_QUERY_KEY = [QUERY_ROOTS.clock];
// A running period becomes overdue by time alone, without a live event.
const ATTENDANCE_REFETCH_INTERVAL_MS = 60_000;

/** Add how far the server's clock is ahead of this device's, to a state that has just been received. */
export function addClockOffset(clockState) {
  return {...clockState, serverOffsetMs: Date.parse(clockState.serverTime) - Date.now()};
}

/** @returns {Promise<Schemas['ClockState']>} */
export function getClockState(http) {
  return http.get('/clock');
}

/**
 * @param {Schemas['CreateClockEventRequest']} body
 * @returns {Promise<Schemas['CreatedClockEventResponse']>}
 */
export function createClockEvent(http, body) {
  return http.post('/clock-events', body, {stampsSentAt: true});
}

/** @param {Schemas['CreateCorrectionRequest']} body */
export function createClockCorrection(http, body) {
  return http.post('/clock-corrections', body);
}

/** @returns {Promise<Schemas['AttendanceResponse']>} */
export function getAttendance(http, params) {
  return http.get('/attendance', params);
}

/** @returns {Promise<Schemas['TimesheetsResponse']>} */
export function listTimesheets(http, params) {
  return http.get('/timesheets', params);
}

/** @returns {Promise<Schemas['TimesheetResponse']>} */
export function getTimesheet(http, {employeeId, weekStart}) {
  return http.get(`/timesheets/${encodeURIComponent(employeeId)}`, {weekStart});
}

export function useClockState(options) {
  const http = useHttpClient();
  return useQuery({
    queryKey: CLOCK_QUERY_KEY,
    queryFn: () => getClockState(http).then(addClockOffset),
    ...options,
  });
}

/** Return how far the server's clock was ahead of this device's at the last contact. */
export function useServerOffsetMs() {
  return useClockState({enabled: false}).data?.serverOffsetMs ?? 0;
}

export function useAttendance(storeId) {
  return useApiQuery(
    [QUERY_ROOTS.timesheets, 'attendance'],
    getAttendance,
    {storeId},
    {refetchInterval: ATTENDANCE_REFETCH_INTERVAL_MS},
  );
}

export function useTimesheets(params) {
  return useApiQuery([QUERY_ROOTS.timesheets, 'list'], listTimesheets, params);
}

export function useTimesheet(params) {
  return useApiQuery([QUERY_ROOTS.timesheets, 'detail'], getTimesheet, params);
}

/** A correction is part of the history, so one that was stored cannot be withdrawn. */
async function checkCorrectionIsNotStored(http, {id, body: {employeeId}, date}) {
  const {corrections} = await getTimesheet(http, {employeeId, weekStart: date});
  if (corrections.some(correction => correction.id === id)) {
    throw new ApiError({
      status: 409,
      code: 'already_saved',
      message: 'Your first try was saved, without these changes. Close this, then correct that entry.',
    });
  }
}

/** The variables are the request's `body` without its id, and the local `date` of the entry. */
export function useCreateClockCorrection() {
  const sendRequest = (http, {id, body}) => createClockCorrection(http, {id, ...body});
  return useCreateMutation({sendRequest, withdrawAttempt: checkCorrectionIsNotStored}, TIME_QUERY_ROOTS);
}
