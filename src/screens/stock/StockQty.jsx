import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {useOwnWarehouses, useStockQty} from './useWarehouses';
import {Stack, StatusBadge, Text} from '../../components';
import {spacing, useLayout} from '../../theme';
import {isLowStock} from '../../utils/stock';
import {formatCount, formatPlural} from '../../utils/text';

function describeLowWarehouses(warehouses) {
  return `low in ${warehouses.length === 1 ? warehouses[0].name : formatPlural(warehouses.length, 'warehouse')}`;
}

/** The units of `product` in `warehouseId`, or in all warehouses, as a badge when they need attention. */
export const StockQty = observer(function StockQty({product, warehouseId}) {
  const {hasLargeText} = useLayout();
  const warehouses = useOwnWarehouses();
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
  const lowWarehouses = warehouseId ? [] : warehouses.filter(({id}) => isLowStock(product, id, getQty));
  return (
    <Stack style={[styles.qty, hasLargeText && styles.inlineQty]}>
      <Text variant="strong" isTabular>
        {formatCount(qty)}
      </Text>
      {lowWarehouses.length > 0 ? (
        <Text variant="caption" color="warning" align="right">
          {describeLowWarehouses(lowWarehouses)}
        </Text>
      ) : (
        <Text variant="caption">in stock</Text>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  qty: {maxWidth: '100%', alignItems: 'flex-end'},
  inlineQty: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
});
