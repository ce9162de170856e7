// Arranges activities through the public API, and plays the online channel. Jest and Playwright share it.
import {randomUUID} from 'node:crypto';

import {directFetch} from './network';
import {createPhotoFile} from './photo';

const HOUR_MS = 3_600_000;

export function buildInstantFromNow(hours) {
  return new Date(Date.now() + hours * HOUR_MS).toISOString();
}

async function uploadCover({owner}) {
  const form = new FormData();
  form.append('purpose', 'cover');
  form.append('file', createPhotoFile());
  return (await owner.callApi('POST /files', form)).path;
}

/** Resolve to a complete draft: "Winter Tea Box", two units of `product` for 24.00, with a cap of 5. */
export async function createDraft(shop, product, fields) {
  return shop.owner.callApi('POST /activities', {
    title: 'Winter Tea Box',
    coverPath: await uploadCover(shop),
    storeId: shop.store.id,
    items: [{productId: product.id, qty: 2}],
    price: '24.00',
    cap: 5,
    start: buildInstantFromNow(-1),
    end: buildInstantFromNow(80),
    ...fields,
  });
}

/** @param {'publish' | 'end' | 'cancel'} action */
export function runActivityAction({owner}, {id}, action) {
  return owner.callApi(`POST /activities/${id}/${action}`);
}

export async function createPublishedActivity(shop, product, fields) {
  return runActivityAction(shop, await createDraft(shop, product, fields), 'publish');
}

export async function listActivities({owner}) {
  return (await owner.callApi('GET /activities')).items;
}

/** @param {'accept' | 'unreachable' | 'refuse'} mode How the stand-in channel answers this shop's deliveries. */
export function setChannelMode({company}, mode) {
  return directFetch(`${process.env.TEST_API_URL}/dev/channel/merchants/${company.id}`, {
    method: 'POST',
    body: new URLSearchParams({mode}),
    redirect: 'manual',
  });
}

/** Return the channel's requests, which resolve to the response body, also of a refusal. */
export function createChannelClient(apiKey) {
  async function postJson(resource, body) {
    const response = await directFetch(`${process.env.TEST_API_URL}/integrations/online/${resource}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', 'X-Api-Key': apiKey},
      body: JSON.stringify(body),
    });
    return response.json();
  }
  return {
    sendOrder: ({id, price}, fields) =>
      postJson('orders', {externalRef: randomUUID(), activityId: id, qty: 1, total: price, ...fields}),
    settleOrders: (externalRefs, fee) => postJson('settlements', {externalRefs, fee}),
  };
}

export async function connectChannel({owner}) {
  return createChannelClient((await owner.callApi('POST /integrations/online/api-keys')).apiKey);
}

export async function listReceivableRefs({owner}) {
  return (await owner.callApi('GET /receivables')).items.map(order => order.externalRef);
}
