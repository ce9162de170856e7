// Arranges bills and online orders through the public API. Jest and Playwright share it.
import {randomUUID} from 'node:crypto';

import {connectChannel, createPublishedActivity} from './activities';
import {createNoonShop, getToday} from './timeAndPay';
import {addDays} from '../utils/dates';

/** Like `createNoonShop`, with the shop's date as `today`. */
export async function createMiddayShop() {
  const shop = await createNoonShop();
  return {...shop, today: getToday(shop)};
}

/** Resolve to a bill: by default an expense of 100.00 from "City Power", due in ten days. */
export function createBill({owner, today}, fields) {
  return owner.callApi('POST /payables', {
    supplier: 'City Power',
    amount: '100.00',
    dueDate: addDays(today, 10),
    ...fields,
  });
}

/** Without `amount`, the bill is paid in full. */
export function payBill({owner}, bill, amount) {
  return owner.callApi(`POST /payables/${bill.id}/payments`, {id: randomUUID(), amount});
}

export async function listBills({owner}) {
  return (await owner.callApi('GET /payables')).items;
}

export async function listBillPayments({owner}, bill) {
  return (await owner.callApi(`GET /payables/${bill.id}`)).payments;
}

/** Resolve to the channel's requests. `sendOrder(externalRef)` sells two units of `product` for 24.00. */
export async function openOnlineShop(shop, product) {
  const [activity, channel] = await Promise.all([
    createPublishedActivity(shop, product),
    connectChannel(shop),
  ]);
  return {...channel, sendOrder: externalRef => channel.sendOrder(activity, {externalRef})};
}

/** Return the rows of a report that has no quoted cells, as objects keyed by its header. */
export function parseReport(text) {
  const [header, ...rows] = text
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  return rows.map(cells => Object.fromEntries(header.map((name, index) => [name, cells[index]])));
}
