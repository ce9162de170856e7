import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';

import {CartLineRow} from './CartLineRow';
import {CartLineSheet} from './CartLineSheet';
import {ClearCartSheet} from './ClearCart';
import {EmptyView, Icon, RowFrame, RowGroup, Text} from '../../../components';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {spacing} from '../../../theme';
import {formatPlural} from '../../../utils/text';

export function EmptyCartView({children}) {
  return (
    <EmptyView
      icon="cart-outline"
      title="The cart is empty"
      message="Pick or scan a product to start a sale.">
      {children}
    </EmptyView>
  );
}

/** The cart's lines. Beyond `maxRowCount`, the last row is a button that shows the rest. */
export const CartLines = observer(function CartLines({maxRowCount = Infinity}) {
  const {cart} = useWorkspace();
  const {lines} = cart;
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedProductId, setEditedProductId] = useState(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const editedLine = lines.find(line => line.productId === editedProductId);
  const visibleLines = isExpanded || lines.length <= maxRowCount ? lines : lines.slice(0, maxRowCount - 1);
  const hiddenCount = lines.length - visibleLines.length;

  const changeQty = useCallback(
    (productId, qty) => {
      if (qty === 0 && !cart.canRemoveLine) {
        setIsConfirmingClear(true);
      } else {
        cart.setQty(productId, qty);
      }
    },
    [cart],
  );

  return (
    <>
      <RowGroup>
        {visibleLines.map(line => (
          <CartLineRow key={line.productId} {...line} onEdit={setEditedProductId} onChangeQty={changeQty} />
        ))}
        {hiddenCount > 0 && (
          <RowFrame onPress={() => setIsExpanded(true)} style={styles.expandRow}>
            <Text variant="label" color="primary">
              {`Show ${formatPlural(hiddenCount, 'more product')}`}
            </Text>
            <Icon name="chevron-down" size={18} color="primary" />
          </RowFrame>
        )}
      </RowGroup>
      {editedLine && <CartLineSheet line={editedLine} onClose={() => setEditedProductId(null)} />}
      {isConfirmingClear && <ClearCartSheet onClose={() => setIsConfirmingClear(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  expandRow: {justifyContent: 'center', columnGap: spacing.xs},
});
