import {useMutation, useQueryClient} from '@tanstack/react-query';

import {ignoreNotFound} from './ApiError';
import {useHttpClient} from './httpClient';
import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DETAIL_QUERY_KEY = [QUERY_ROOTS.activities, 'detail'];
const LIST_QUERY_KEY = [QUERY_ROOTS.activities, 'list'];
const MAX_PAGE_SIZE = 200;

function buildPath(activityId) {
  return `/activities/${encodeURIComponent(activityId)}`;
}

/** @returns {Promise<Schemas['Page_ActivityResponse_']>} */
export function listActivities(http, params) {
  return http.get('/activities', params);
}

/** @returns {Promise<Schemas['ActivityResponse']>} */
export function getActivity(http, {activityId}) {
  return http.get(buildPath(activityId));
}

/** @returns {Promise<Schemas['ActivityTemplatesResponse']>} */
export function listActivityTemplates(http, params) {
  return http.get('/activity-templates', params);
}

/**
 * @param {Schemas['CreateActivityRequest']} body
 * @returns {Promise<Schemas['ActivityResponse']>}
 */
export function createActivity(http, body) {
  return http.post('/activities', body);
}

/**
 * @param {{activityId: string} & Schemas['UpdateActivityRequest']} variables
 * @returns {Promise<Schemas['ActivityResponse']>}
 */
export function updateActivity(http, {activityId, ...body}) {
  return http.patch(buildPath(activityId), body);
}

/** @param {{activityId: Schemas['ActivityResponse']['id']}} variables */
export function deleteDraft(http, {activityId}) {
  return http.delete(buildPath(activityId)).catch(ignoreNotFound);
}

/** @returns {Promise<Schemas['ActivityResponse']>} */
export function publishActivity(http, {activityId}) {
  return http.post(`${buildPath(activityId)}/publish`);
}

/** @returns {Promise<Schemas['ActivityResponse']>} */
export function retryDelivery(http, {activityId}) {
  return http.post(`${buildPath(activityId)}/retry`);
}

/** @returns {Promise<Schemas['ActivityResponse']>} */
export function endActivity(http, {activityId}) {
  return http.post(`${buildPath(activityId)}/end`);
}

/** @returns {Promise<Schemas['ActivityResponse']>} */
export function cancelActivity(http, {activityId}) {
  return http.post(`${buildPath(activityId)}/cancel`);
}

/** @returns {Promise<Schemas['ActivityResults']>} */
export function getActivityResults(http, {activityId}) {
  return http.get(`${buildPath(activityId)}/results`);
}

/** @returns {Promise<Schemas['Page_OnlineOrderResponse_']>} */
export function listActivityOrders(http, {activityId, ...params}) {
  return http.get(`${buildPath(activityId)}/orders`, params);
}

/** @returns {Promise<Schemas['Page_OnlineOrderResponse_']>} */
export function listActivityReceivables(http, {activityId}) {
  return http.get(`${buildPath(activityId)}/receivables`, {limit: MAX_PAGE_SIZE});
}

/** @returns {Promise<Schemas['Page_OwedRefundResponse_']>} */
export function listOwedRefunds(http) {
  return http.get('/owed-refunds', {limit: MAX_PAGE_SIZE});
}

/** @returns {Promise<Schemas['Page_RefusedOrderResponse_']>} */
export function listRefusedOrders(http, {activityId, ...params}) {
  return http.get(`${buildPath(activityId)}/refused-orders`, params);
}

/**
 * @param {Schemas['SettlementRequest']} body
 * @returns {Promise<Schemas['SettlementResponse']>}
 */
export function settleOrders(http, body) {
  return http.post('/settlements', body);
}

/** @param {Schemas['ActivityStatus'][]} status */
export function useActivities(status) {
  return usePagedQuery(LIST_QUERY_KEY, listActivities, {status});
}

export function useActivity(activityId, options) {
  return useApiQuery(DETAIL_QUERY_KEY, getActivity, {activityId}, options);
}

export function useActivityTemplates(storeId) {
  return useApiQuery([QUERY_ROOTS.activityTemplates], listActivityTemplates, {storeId}, {gcTime: 0});
}

export function useActivityResults(activityId) {
  return useApiQuery([QUERY_ROOTS.activities, 'results'], getActivityResults, {activityId});
}

export function useActivityOrders(activityId) {
  return usePagedQuery([QUERY_ROOTS.activities, 'orders'], listActivityOrders, {activityId});
}

export function useActivityReceivables(activityId) {
  return useApiQuery([QUERY_ROOTS.activities, 'receivables'], listActivityReceivables, {activityId});
}

export function useOwedRefunds(options) {
  return useApiQuery([QUERY_ROOTS.finance, 'owedRefunds'], listOwedRefunds, {}, options);
}

export function useRefusedOrders(activityId) {
  return usePagedQuery([QUERY_ROOTS.activities, 'refusedOrders'], listRefusedOrders, {activityId});
}

/** Return the mutation of `sendRequest`, any function of this module that changes an activity. */
export function useActivityMutation(sendRequest) {
  return useApiMutation(sendRequest, [QUERY_ROOTS.activities]);
}

/** Saves run one after another, so an older one can never overwrite a newer one. */
export function useSaveDraft(activityId) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const queryKey = [...DETAIL_QUERY_KEY, {activityId}];
  return useMutation({
    scope: {id: activityId},
    mutationFn: body => updateActivity(http, {activityId, ...body}),
    async onSuccess(activity) {
      // A request in flight may have read the draft before this save.
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, activity);
      queryClient.invalidateQueries({queryKey: LIST_QUERY_KEY});
    },
    onError(error) {
      // The draft may have been published meanwhile.
      if (error.isRefusal) {
        queryClient.invalidateQueries({queryKey});
      }
    },
  });
}

export function useSettleOrders() {
  return useApiMutation(settleOrders, [QUERY_ROOTS.activities, QUERY_ROOTS.finance, QUERY_ROOTS.sales]);
}
