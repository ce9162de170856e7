import {NOTIFICATION_QUERY_ROOTS, QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

const NO_BADGES = {
  openDeletionRequestCount: 0,
  pendingApprovalCount: 0,
  pendingLeaveCount: 0,
  unreadNotificationCount: 0,
};

/** @returns {Promise<Schemas['Page_NotificationResponse_']>} */
export function listNotifications(http, params) {
  return http.get('/notifications', params);
}

/** @param {Schemas['MarkReadRequest']} body */
export function markNotificationsRead(http, body) {
  return http.post('/notifications/read', body);
}

/** @returns {Promise<Schemas['BadgesResponse']>} */
export function getBadges(http) {
  return http.get('/badges');
}

export function useNotifications() {
  return usePagedQuery([QUERY_ROOTS.notifications], listNotifications, {});
}

export function useMarkNotificationsRead() {
  return useApiMutation(markNotificationsRead, NOTIFICATION_QUERY_ROOTS);
}

/** Return the counts for badges. They are 0, which shows no badge, until they have loaded. */
export function useBadgeCounts() {
  return useApiQuery([QUERY_ROOTS.badges], getBadges).data ?? NO_BADGES;
}
