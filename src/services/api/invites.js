import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {usePagedQuery} from './usePagedQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_InviteResponse_']>} */
export function listInvites(http, params) {
  return http.get('/invite-codes', params);
}

/** @returns {Promise<Schemas['InviteResponse']>} */
export function getInvite(http, {inviteId}) {
  return http.get(`/invite-codes/${encodeURIComponent(inviteId)}`);
}

/**
 * @param {Schemas['CreateInviteRequest']} body
 * @returns {Promise<Schemas['InviteResponse']>}
 */
export function createInvite(http, body) {
  return http.post('/invite-codes', body);
}

/** @param {{inviteId: Schemas['InviteResponse']['id']}} variables */
export function revokeInvite(http, {inviteId}) {
  return http.post(`/invite-codes/${inviteId}/revoke`);
}

/** @param {{inviteId: string} & Schemas['EmailRequest']} variables */
export function emailInvite(http, {inviteId, ...body}) {
  return http.post(`/invite-codes/${inviteId}/email`, body);
}

/**
 * @param {Schemas['InviteLookupRequest']} body
 * @returns {Promise<Schemas['Position']>}
 */
export function lookUpInvite(http, body) {
  return http.post('/invite-codes/lookup', body);
}

export function useInvites() {
  return usePagedQuery([QUERY_ROOTS.invites, 'list'], listInvites, {});
}

export function useInvite(inviteId) {
  return useApiQuery([QUERY_ROOTS.invites, 'detail'], getInvite, {inviteId});
}

export function useCreateInvite() {
  return useApiMutation(createInvite, [QUERY_ROOTS.invites]);
}

export function useRevokeInvite() {
  return useApiMutation(revokeInvite, [QUERY_ROOTS.invites]);
}

export function useEmailInvite() {
  return useApiMutation(emailInvite);
}

export function useLookUpInvite() {
  return useApiMutation(lookUpInvite);
}
