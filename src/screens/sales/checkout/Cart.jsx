import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {CartLineRow} from './CartLineRow';
import {CartLineSheet} from './CartLineSheet';
import {PaymentSection} from './PaymentSection';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyView,
  Figure,
  Notice,
  Row,
  RowGroup,
  Stack,
  Text,
  TextButton,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {isPositive} from '../../../utils/money';
import {formatPlural} from '../../../utils/text';

function AmountRow({label, amount}) {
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
  const {lines, totals} = useWorkspace().cart;
  const [editedProductId, setEditedProductId] = useState(null);
  const editedLine = lines.find(line => line.productId === editedProductId);

  return (
    <>
      <Stack gap="md">
        <RowGroup>
          {lines.map(line => (
            <CartLineRow key={line.productId} {...line} onEdit={setEditedProductId} />
          ))}
        </RowGroup>
        <Card gap="xs">
          {(isPositive(totals.discount) || totals.addedTaxes.length > 0) && (
            <AmountRow label="Subtotal" amount={totals.subtotal} />
          )}
          {isPositive(totals.discount) && <AmountRow label="Discounts" amount={`-${totals.discount}`} />}
          {totals.addedTaxes.map(({label, amount}) => (
            <AmountRow key={label} label={label} amount={amount} />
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
            <AmountRow key={label} label={label} amount={amount} />
          ))}
        </Card>
      </Stack>
      <PaymentSection />
      {editedLine && <CartLineSheet line={editedLine} onClose={() => setEditedProductId(null)} />}
    </>
  );
});

export const ClearCartButton = observer(function ClearCartButton() {
  const {formatMoney} = useFormatters();
  const {cart} = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);
  if (cart.isEmpty) {
    return null;
  }
  const repayment =
    cart.partPayments.length > 0 ? ` Give back the ${formatMoney(cart.paidAmount)} already paid.` : '';
  return (
    <>
      <TextButton label="Clear" disabled={cart.isLocked} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Clear the cart?"
          message={`This takes ${formatPlural(cart.itemCount, 'item')} out of the cart. Nothing is sold.${repayment}`}
          confirmLabel="Clear cart"
          onConfirm={() => {
            setIsConfirming(false);
            cart.clearCart();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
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
