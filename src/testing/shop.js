// Arranges data through the public API of the server at TEST_API_URL. Jest, Playwright and the benchmarks share it.
import {randomUUID} from 'node:crypto';

import {directFetch} from './network';
import {calculateTotals} from '../utils/saleTotals';

export const PASSWORD = 'correct horse battery';
const DAY_MS = 86_400_000;

/** Resolve to the response body, and reject on a refusal. */
export async function callApi(route, {body, accessToken} = {}) {
  const [method, path] = route.split(' ');
  const isJson = !(body instanceof FormData);
  const response = await directFetch(process.env.TEST_API_URL + path, {
    method,
    headers: {
      ...(isJson && {'Content-Type': 'application/json'}),
      ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} answered ${response.status}: ${text}`);
  }
  return text === '' ? null : JSON.parse(text);
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Sign up a user without a company. `callApi(route, body)` on the result acts as that user. */
export async function createUser(fullName = 'Sam Patel') {
  const email = createEmail();
  const tokens = await callApi('POST /auth/signup', {body: {email, password: PASSWORD, fullName}});
  return {email, fullName, callApi: (route, body) => callApi(route, {body, accessToken: tokens.accessToken})};
}

/** Resolve to the tokens of a new session, as on another device. */
export function createSession({email}) {
  return callApi('POST /auth/login', {body: {email, password: PASSWORD}});
}

export async function createShop(companyFields) {
  const owner = await createUser();
  const company = await owner.callApi('POST /companies', {
    name: 'Corner Tea',
    currency: 'USD',
    timezone: 'America/New_York',
    payPeriod: 'monthly',
    ...companyFields,
  });
  const [store] = (await owner.callApi('GET /stores')).items;

  return {
    owner,
    company,
    store,

    addStore: (name = 'Harbor') => owner.callApi('POST /stores', {name}),

    createProduct: ({stockQty = 10, ...fields} = {}) =>
      owner.callApi('POST /products', {
        name: 'Oolong Tin',
        price: '14.00',
        cost: '6.00',
        openingStock: stockQty > 0 ? {warehouseId: store.warehouseId, qty: stockQty} : null,
        ...fields,
      }),

    createSale(product, {qty = 1, seller = owner, ...fields} = {}) {
      const lines = [
        {productId: product.id, qty, unitPrice: product.price, discount: '0.00', taxRate: product.taxRate},
      ];
      const payments = [{method: 'cash', amount: calculateTotals(lines, company.currencyDigits).total}];
      return seller.callApi('POST /sales', {id: randomUUID(), storeId: store.id, lines, payments, ...fields});
    },

    /** Book a sale that waited in a device's queue for `dayCount` days. */
    createPastSale(product, {dayCount, ...fields}) {
      const occurredAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
      return this.createSale(product, {isQueued: true, occurredAt, ...fields});
    },

    listSales: async () => (await owner.callApi('GET /sales?limit=200')).items,

    updateProduct: (product, changes) => owner.callApi(`PATCH /products/${product.id}`, changes),

    receiveStock: (product, qty) =>
      owner.callApi('POST /stock-moves', {
        id: randomUUID(),
        kind: 'receive',
        warehouseId: store.warehouseId,
        reason: 'Delivery',
        lines: [{productId: product.id, qty}],
      }),

    voidSale: sale => owner.callApi(`POST /sales/${sale.id}/void`, {reason: 'Payment failed'}),

    /** Refund `qty` units of the sale's first line. */
    refundSale: (sale, qty) =>
      owner.callApi(`POST /sales/${sale.id}/refunds`, {
        id: randomUUID(),
        lines: [{position: 0, qty}],
        reason: 'Faulty',
        restock: true,
      }),

    /** Add a rate and give it to every product. */
    async addTaxRate(fields) {
      const id = randomUUID();
      await owner.callApi('POST /tax-rates', {
        id,
        name: 'Sales tax',
        percent: '8.875',
        isIncluded: false,
        isDefault: true,
        ...fields,
      });
      return owner.callApi(`POST /tax-rates/${id}/assign`, {category: null});
    },

    async openDrawer(openingBalance = '100.00') {
      await owner.callApi(`PATCH /stores/${store.id}`, {usesCashDrawer: true});
      return owner.callApi('POST /cash-drawers', {id: randomUUID(), storeId: store.id, openingBalance});
    },

    listProducts: async () => (await owner.callApi('GET /products')).items,

    getProduct: product => owner.callApi(`GET /products/${product.id}`),

    async getStockQty(product, {warehouseId} = store) {
      const {stockLevels} = await this.getProduct(product);
      return stockLevels.find(level => level.warehouseId === warehouseId)?.qty ?? 0;
    },
  };
}
