import {useCallback} from 'react';

import {useMembership, useWorkspace} from '../../hooks/useWorkspace';
import {buildStockScope} from '../../utils/stock';

/** Return the warehouses whose stock the member can see. A manager knows the others only by name. */
export function useOwnWarehouses() {
  const {storeId, stores, warehouses} = useMembership();
  return warehouses.filter(warehouse => storeId === null || warehouse.id === stores[0].warehouseId);
}

/**
 * Return `getQty(product, warehouseId)`: the level less this device's queued sales, as the point of sale
 * shows it. Call it from an `observer` component.
 */
export function useStockQty() {
  const {stores} = useMembership();
  const {checkout} = useWorkspace();
  return useCallback(
    (product, warehouseId) => checkout.getAvailableQty(product, buildStockScope(stores, warehouseId)),
    [checkout, stores],
  );
}
