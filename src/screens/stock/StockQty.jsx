import {observer} from 'mobx-react-lite';

import {useStockQty} from './useWarehouses';
import {Stack, StatusBadge, Text} from '../../components';
import {isLowStock} from '../../utils/stock';
import {formatCount} from '../../utils/text';

/** The units of `product` in `warehouseId`, or in all warehouses, as a badge when they need attention. */
export const StockQty = observer(function StockQty({product, warehouseId}) {
  const getQty = useStockQty();
  const qty = getQty(product, warehouseId);
  if (!product.trackStock) {
    return <Text variant="caption">Not tracked</Text>;
  }
  if (qty <= 0) {
    return <StatusBadge tone="danger" label={qty === 0 ? 'Out of stock' : `${formatCount(qty)} in stock`} />;
  }
  if (qty <= product.lowStockAt) {
    return <StatusBadge tone="warning" label={`${formatCount(qty)} left`} />;
  }
  // The sum over all warehouses can hide that one of them is low.
  const isLowSomewhere = isLowStock(product, warehouseId, getQty);
  return (
    <Stack align="flex-end">
      <Text variant="strong" isTabular>
        {formatCount(qty)}
      </Text>
      <Text variant="caption" color={isLowSomewhere ? 'warning' : undefined}>
        {isLowSomewhere ? 'running low' : 'in stock'}
      </Text>
    </Stack>
  );
});
