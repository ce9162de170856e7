/**
 * A warehouse (null for all of them) and the stores that sell from it.
 * @typedef {{warehouseId: string | null, storeIds: string[]}} StockScope
 */

/** @returns {StockScope} */
export function buildStockScope(stores, warehouseId) {
  const storeIds = stores
    .filter(store => !warehouseId || store.warehouseId === warehouseId)
    .map(({id}) => id);
  return {warehouseId, storeIds};
}

function listLevels(product, warehouseId) {
  return product.stockLevels.filter(level => !warehouseId || level.warehouseId === warehouseId);
}

/** Return the units of `product` in `warehouseId`, or in all warehouses if it is null. */
export function getStockQty(product, warehouseId) {
  return listLevels(product, warehouseId).reduce((sum, level) => sum + level.qty, 0);
}

/**
 * A product is low only in a warehouse that has stocked it, which matches the dashboard's count.
 * `getQty(product, warehouseId)` returns the units in one warehouse.
 */
export function isLowStock(product, warehouseId, getQty) {
  return (
    product.trackStock &&
    listLevels(product, warehouseId).some(level => getQty(product, level.warehouseId) <= product.lowStockAt)
  );
}

export function describeShortage(availableQty) {
  return `Only ${Math.max(availableQty, 0)} left`;
}
