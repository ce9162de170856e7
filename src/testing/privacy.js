import {PASSWORD} from './shop';

export function requestDeletion(user) {
  return user.callApi('POST /deletion-requests', {password: PASSWORD});
}

export function cancelDeletion(user) {
  return user.callApi('DELETE /me/deletion-request');
}

export async function listDeletionRequests(shop) {
  return (await shop.owner.callApi('GET /deletion-requests')).items;
}

/** Request deletion as `user`, and resolve to the request that the owner of `shop` sees. */
export async function openDeletionRequest(shop, user) {
  await requestDeletion(user);
  return (await listDeletionRequests(shop))[0];
}

export function scheduleCompanyDeletion(shop) {
  return shop.owner.callApi('POST /company/deletion', {name: shop.company.name, password: PASSWORD});
}
