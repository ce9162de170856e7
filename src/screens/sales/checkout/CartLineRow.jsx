import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Row, RowFrame, Stepper, Text, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useCatalog, useWorkspace} from '../../../hooks/useWorkspace';
import {findProduct} from '../../../services/catalog/catalog';
import {sizes, spacing, useLayout} from '../../../theme';
import {isPositive} from '../../../utils/money';
import {calculateLineAmount} from '../../../utils/saleTotals';
import {formatCount} from '../../../utils/text';

/** Takes the line's fields as separate props, so that a change to another line does not render it again. */
export const CartLineRow = observer(function CartLineRow({onEdit, onChangeQty, ...line}) {
  const {formatMoney} = useFormatters();
  const {checkout} = useWorkspace();
  const store = useSellingStore();
  const catalog = useCatalog().data;
  const product = catalog && findProduct(catalog, line.productId);
  const availableQty = product ? Math.max(checkout.getAvailableQty(product, store), 0) : Infinity;
  const hasDiscount = isPositive(line.discount);
  const {isCompact} = useLayout();

  return (
    <RowFrame style={styles.row}>
      <Touchable
        aria-label={`Change quantity or discount of ${line.name}`}
        onPress={() => onEdit(line.productId)}
        style={[styles.description, isCompact && styles.fullWidth]}>
        <Text variant="strong" numberOfLines={2}>
          {line.name}
        </Text>
        <Text variant="caption">
          {formatMoney(line.unitPrice)} ·{' '}
          <Text variant="caption" color={hasDiscount ? 'success' : 'primary'}>
            {hasDiscount ? `${formatMoney(line.discount)} off` : 'Discount'}
          </Text>
        </Text>
        {line.qty > availableQty && (
          <Text variant="label" color="danger">
            {availableQty === 0 ? 'Sold out' : `${formatCount(availableQty)} in stock`}
          </Text>
        )}
      </Touchable>
      <Row gap="sm" canWrap justify="space-between" style={[styles.amounts, isCompact && styles.fullWidth]}>
        <Stepper name={line.name} value={line.qty} onChange={qty => onChangeQty(line.productId, qty)} />
        <Text variant="strong" align="right" isTabular style={styles.total}>
          {formatMoney(calculateLineAmount(line))}
        </Text>
      </Row>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm, rowGap: spacing.xs},
  description: {
    flexGrow: 1,
    flexBasis: 110,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: spacing.xs,
  },
  amounts: {flexShrink: 1},
  fullWidth: {flexBasis: '100%'},
  total: {minWidth: 58},
});
