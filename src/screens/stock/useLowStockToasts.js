import {useEffect} from 'react';

import {showToast} from '../../components';
import {useMembership, usePermission, useWorkspace} from '../../hooks/useWorkspace';
import {formatCount} from '../../utils/text';

/** Tells those who can restock when a product crosses its low-stock level. */
export function useLowStockToasts() {
  const {liveUpdates} = useWorkspace();
  const {warehouses} = useMembership();
  const canRestock = usePermission('adjust_stock');

  useEffect(
    () =>
      liveUpdates.subscribeToEvents(({type, data}) => {
        if (type === 'stock.low' && canRestock) {
          const state = data.qty > 0 ? `is down to ${formatCount(data.qty)}` : 'has run out';
          const warehouse = warehouses.length > 1 && warehouses.find(({id}) => id === data.warehouseId);
          showToast(`${data.productName} ${state}${warehouse ? ` at ${warehouse.name}` : ''}`, 'warning');
        }
      }),
    [liveUpdates, warehouses, canRestock],
  );
}
