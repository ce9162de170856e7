/** The first element of every query key. A mutation or live event invalidates by these. */
export const QUERY_ROOTS = {
  account: 'account',
  catalog: 'catalog',
  cashiers: 'cashiers',
  dashboard: 'dashboard',
  files: 'files',
  localeOptions: 'localeOptions',
  sales: 'sales',
  stock: 'stock',
};

export const SALE_QUERY_ROOTS = [QUERY_ROOTS.sales, QUERY_ROOTS.dashboard];
export const STOCK_QUERY_ROOTS = [QUERY_ROOTS.catalog, QUERY_ROOTS.stock, QUERY_ROOTS.dashboard];

export const QUERY_ROOTS_BY_EVENT = {
  // Sent on every connection, because events may have been missed before it.
  ready: Object.values(QUERY_ROOTS),
  'sale.created': SALE_QUERY_ROOTS,
  'sale.voided': SALE_QUERY_ROOTS,
  'stock.changed': STOCK_QUERY_ROOTS,
  'stock.low': STOCK_QUERY_ROOTS,
  'product.changed': STOCK_QUERY_ROOTS,
  'company.changed': [QUERY_ROOTS.account],
};
