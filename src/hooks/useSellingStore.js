import {useMemo} from 'react';

import {useAppStore} from './useAppStore';
import {useMembership} from './useWorkspace';
import {buildStockScope} from '../utils/stock';

/** @typedef {{id: string, name: string} & import('../utils/stock').StockScope} SellingStore */

/**
 * Return the store that this device sells in. Call it from an `observer` component.
 * @returns {SellingStore}
 */
export function useSellingStore() {
  const {stores} = useMembership();
  const {sellingStoreId} = useAppStore().preferences;
  return useMemo(() => {
    const store = stores.find(({id}) => id === sellingStoreId) ?? stores[0];
    return {...store, ...buildStockScope(stores, store.warehouseId)};
  }, [stores, sellingStoreId]);
}
