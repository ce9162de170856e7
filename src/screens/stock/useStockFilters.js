import {computed} from 'mobx';
import {useMemo} from 'react';

import {useStockQty} from './useWarehouses';
import {isLowStock} from '../../utils/stock';

const NO_PRODUCTS = [];

function buildFilters(products, warehouseId, getQty) {
  const activeProducts = products.filter(product => !product.archived);
  const archivedProducts = products.filter(product => product.archived);
  return [
    {value: 'all', label: 'All', products: activeProducts, emptyMessage: 'Every product is archived.'},
    {
      value: 'low',
      label: 'Low stock',
      products: activeProducts.filter(product => isLowStock(product, warehouseId, getQty)),
      emptyMessage: 'Nothing is running low.',
    },
    {
      value: 'out',
      label: 'Out of stock',
      products: activeProducts.filter(product => getQty(product, warehouseId) <= 0),
      emptyMessage: 'Nothing is out of stock.',
    },
    archivedProducts.length > 0 && {value: 'archived', label: 'Archived', products: archivedProducts},
  ].filter(Boolean);
}

/** Return the filters of the product list, each with its products. Call it from an `observer` component. */
export function useStockFilters(products = NO_PRODUCTS, warehouseId) {
  const getQty = useStockQty();
  // A computed value, so that the filters also follow the sales in the sync queue.
  return useMemo(
    () => computed(() => buildFilters(products, warehouseId, getQty)),
    [products, warehouseId, getQty],
  ).get();
}
