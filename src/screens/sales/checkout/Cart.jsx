import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';

import {CartLineRow} from './CartLineRow';
import {CartLineSheet} from './CartLineSheet';
import {ClearCartSheet} from './ClearCart';
import {PaymentSection} from './PaymentSection';
import {Button, Card, EmptyView, Figure, Notice, Row, RowGroup, Stack, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {isPositive} from '../../../utils/money';

function TotalsRow({label, amount}) {
  const {formatMoney} = useFormatters();
  return (
    <Row gap="md">
      <Stack flex={1}>
        <Text>{label}</Text>
      </Stack>
      <Text variant="strong" isTabular>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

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

export const CartContents = observer(function CartContents() {
  const {formatMoney} = useFormatters();
  const {cart} = useWorkspace();
  const {lines, totals} = cart;
  const [editedProductId, setEditedProductId] = useState(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const editedLine = lines.find(line => line.productId === editedProductId);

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
      <Stack gap="md">
        <RowGroup>
          {lines.map(line => (
            <CartLineRow key={line.productId} {...line} onEdit={setEditedProductId} onChangeQty={changeQty} />
          ))}
        </RowGroup>
        <Card gap="xs">
          {(isPositive(totals.discount) || totals.addedTaxes.length > 0) && (
            <TotalsRow label="Subtotal" amount={totals.subtotal} />
          )}
          {isPositive(totals.discount) && <TotalsRow label="Discounts" amount={`-${totals.discount}`} />}
          {totals.addedTaxes.map(({label, amount}) => (
            <TotalsRow key={label} label={label} amount={amount} />
          ))}
          <Row gap="md">
            <Text variant="title">Total</Text>
            <Stack flex={1}>
              <Figure variant="title" align="right">
                {formatMoney(totals.total)}
              </Figure>
            </Stack>
          </Row>
          {totals.includedTaxes.map(({label, amount}) => (
            <TotalsRow key={label} label={label} amount={amount} />
          ))}
        </Card>
      </Stack>
      <PaymentSection />
      {editedLine && <CartLineSheet line={editedLine} onClose={() => setEditedProductId(null)} />}
      {isConfirmingClear && <ClearCartSheet onClose={() => setIsConfirmingClear(false)} />}
    </>
  );
});

export const CompleteSaleButton = observer(function CompleteSaleButton() {
  const {formatMoney} = useFormatters();
  const {cart, checkout} = useWorkspace();
  const store = useSellingStore();
  const {failure} = checkout;
  return (
    <>
      {failure && <Notice tone="danger" message={failure.message} detail={failure.detail} />}
      <Button
        label={cart.isEmpty ? 'Complete Sale' : `Complete Sale · ${formatMoney(cart.totals.total)}`}
        disabled={cart.isEmpty}
        isLoading={cart.isLocked}
        onPress={() => checkout.completeSale(store)}
      />
    </>
  );
});
