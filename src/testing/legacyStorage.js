// What the app stored before it had tax, refunds, split payments and cash drawers. Only ids are filled in.
import {randomUUID} from 'node:crypto';

const STORED_AT = '2026-11-16T15:00:00Z';
const STORED_DATE = '2026-11-16';
const CATALOG_PAGE_COUNT = 64;

function buildAccount({userId, membershipId, employeeId, companyId, storeId, warehouseId}) {
  const company = {
    id: companyId,
    name: 'Corner Tea',
    currency: 'USD',
    timezone: 'America/New_York',
    payPeriod: 'monthly',
    payPeriodAnchorDate: null,
    createdAt: STORED_AT,
    peopleRevision: 0,
    deletionDueAt: null,
    currencyDigits: 2,
    utcOffsets: [{since: '2025-01-01T00:00:00Z', minutes: -300}],
  };
  const membership = {
    id: membershipId,
    employeeId,
    company,
    role: 'owner',
    permissions: ['create_sales', 'view_company', 'view_costs', 'view_products', 'view_sales', 'void_sales'],
    storeId: null,
    stores: [{id: storeId, name: 'Main store', warehouseId}],
    warehouses: [{id: warehouseId, name: 'Main warehouse'}],
  };
  return {
    id: userId,
    email: 'sam@example.com',
    fullName: 'Sam Patel',
    hasPassword: true,
    deletionDueAt: null,
    memberships: [membership],
    formerCompanyIds: [],
  };
}

function buildCatalogValues({productId, warehouseId}, scope) {
  const product = {
    searchText: 'oolong tin\ntin-1',
    id: productId,
    sku: 'TIN-1',
    name: 'Oolong Tin',
    price: '14.00',
    cost: '6.00',
    lowStockAt: 0,
    barcode: null,
    scanCodes: ['tin-1'],
    category: null,
    icon: null,
    color: null,
    photoPath: null,
    trackStock: true,
    archived: false,
    stockLevels: [{warehouseId, qty: 10, version: 1}],
  };
  const productPageIndex = parseInt(productId.slice(-2), 16) % CATALOG_PAGE_COUNT;
  const pageEntries = Array.from({length: CATALOG_PAGE_COUNT}, (_, index) => [
    `cache:workspace:catalog:${index}`,
    index === productPageIndex ? [product] : [],
  ]);
  return {
    ...Object.fromEntries(pageEntries),
    'cache:workspace:catalog:manifest': {
      scope,
      revision: randomUUID(),
      syncToken: 'bed48ef45d8c-463362',
      serverTime: STORED_AT,
    },
  };
}

function buildQueries({userId, storeId, productId}) {
  const sale = {
    id: randomUUID(),
    receiptCode: 'Z1S8-B426',
    storeId,
    storeName: 'Main store',
    channel: 'offline',
    activityId: null,
    externalRef: null,
    status: 'completed',
    paidStatus: 'paid',
    payment: 'cash',
    total: '42.00',
    cost: '18.00',
    at: STORED_AT,
    receivedAt: STORED_AT,
    cashierId: userId,
    cashierName: 'Sam Patel',
    isQueued: false,
    hasPriceMismatch: false,
    senderName: null,
    canVoid: true,
    voidedAt: null,
    voidedByName: null,
    voidReason: null,
    lines: [
      {
        productId,
        name: 'Oolong Tin',
        qty: 3,
        unitPrice: '14.00',
        listPrice: '14.00',
        discount: '0.00',
        total: '42.00',
        unitCost: '6.00',
      },
    ],
    payments: [{method: 'cash', amount: '42.00', tendered: null}],
  };
  const dashboard = {
    salesTotal: '42.00',
    orderCount: 1,
    averageSale: '42.00',
    grossProfit: '24.00',
    previousSalesTotal: '0.00',
    buckets: Array.from({length: 24}, (_, hour) => ({
      date: STORED_DATE,
      hour,
      total: hour === 10 ? '42.00' : '0.00',
      previousTotal: '0.00',
    })),
    period: 'today',
    today: STORED_DATE,
    generatedAt: STORED_AT,
    lowStockCount: 0,
    pendingApprovalCount: 0,
    pendingLeaveCount: 0,
    bestSellers: [],
    latestSales: [sale],
    negativeStockAlerts: [],
    onboarding: {hasProducts: true, hasStock: true, hasSales: true},
  };
  return [
    {queryKey: ['dashboard', {period: 'today'}], data: dashboard},
    {
      queryKey: ['sales', 'unfiltered', {}],
      data: {pages: [{items: [sale], nextCursor: null}], pageParams: [null]},
    },
  ];
}

function buildQueueItem({userId, storeId, productId}) {
  const id = randomUUID();
  const payload = {
    id,
    storeId,
    lines: [{productId, name: 'Oolong Tin', qty: 2, unitPrice: '14.00', discount: '0.00'}],
    payments: [{method: 'card', amount: '28.00', tendered: null}],
  };
  return {
    id,
    kind: 'sale',
    sequence: 1,
    authorId: userId,
    occurredAt: STORED_AT,
    lastServerTime: STORED_AT,
    payload,
    refusal: null,
  };
}

/** Return the storage entries of a device with a cart of 1 unit, a queued sale of 2 and a cached sale of 3. */
export function buildLegacyEntries(ids) {
  const {userId, membershipId, companyId, productId} = ids;
  const scope = `${membershipId}:owner:::USD`;
  const queueItem = buildQueueItem(ids);
  const cartLine = {discountRule: null, productId, name: 'Oolong Tin', unitPrice: '14.00', qty: 1};
  const valuesByKey = {
    'cache:account': {scope: userId, queries: [{queryKey: ['account'], data: buildAccount(ids)}]},
    'cache:workspace:scope': scope,
    'cache:workspace:queries': {scope: `${scope}:0`, queries: buildQueries(ids)},
    ...buildCatalogValues(ids, scope),
    [`cart:${membershipId}`]: {
      saleId: randomUUID(),
      linesByProductId: {[productId]: cartLine},
      paymentMethod: 'cash',
      tendered: '20.00',
    },
    [`queue:${companyId}:${queueItem.id}`]: queueItem,
  };
  return new Map(
    Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify({formatVersion: 1, value})]),
  );
}
