import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';

import {CartLines, EmptyCartView} from './CartLines';
import {CartTotals} from './CartTotals';
import {ClearCartButton} from './ClearCart';
import {CompletedSale, CompletedSaleActions} from './CompletedSale';
import {CompleteSaleButton} from './CompleteSaleButton';
import {HoldCartButton} from './HoldCartButton';
import {PaymentSection} from './PaymentSection';
import {Button, Row, Screen, ScreenHeader, Stack} from '../../../components';
import {useWorkspace} from '../../../hooks/useWorkspace';

// With more rows the payment method is out of view, and a card sale is easily recorded as cash.
const MAX_ROW_COUNT = 4;

/** The phone's cart, which turns into the receipt once it is sold. */
export const CheckoutScreen = observer(function CheckoutScreen({navigation}) {
  const {cart, checkout} = useWorkspace();
  const {receiptSaleId} = checkout;
  useEffect(
    () => navigation.addListener('beforeRemove', () => checkout.dismissReceipt()),
    [navigation, checkout],
  );

  if (receiptSaleId !== null) {
    return (
      <Screen
        key="receipt"
        isNarrow
        footer={<CompletedSaleActions saleId={receiptSaleId} onNewSale={navigation.goBack} />}>
        <CompletedSale saleId={receiptSaleId} />
      </Screen>
    );
  }
  const header = (
    <ScreenHeader title="Check out">
      <Row gap="xl">
        <HoldCartButton onHeld={navigation.goBack} />
        <ClearCartButton />
      </Row>
    </ScreenHeader>
  );
  return (
    <Screen isNarrow header={header} footer={!cart.isEmpty && <CompleteSaleButton />}>
      {cart.isEmpty ? (
        <EmptyCartView>
          <Button label="Add products" icon="plus" onPress={navigation.goBack} />
        </EmptyCartView>
      ) : (
        <>
          <Stack gap="md">
            <CartLines maxRowCount={MAX_ROW_COUNT} />
            <CartTotals />
          </Stack>
          <PaymentSection />
        </>
      )}
    </Screen>
  );
});
