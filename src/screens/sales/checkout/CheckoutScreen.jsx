import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';

import {CartContents, CompleteSaleButton, EmptyCartView} from './Cart';
import {ClearCartButton} from './ClearCart';
import {CompletedSale, CompletedSaleActions} from './CompletedSale';
import {HoldCartButton} from './HoldCartButton';
import {Button, Row, Screen, ScreenHeader} from '../../../components';
import {useWorkspace} from '../../../hooks/useWorkspace';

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
        <CartContents />
      )}
    </Screen>
  );
});
