import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {Button, Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {usePermission, useWorkspace} from '../../../hooks/useWorkspace';
import {useLayout} from '../../../theme';

/** A shortage often means that a delivery has not been entered, so it leads to Receive. */
function FailureNotice({failure: {message, detail, shortProductId}, warehouseId}) {
  const navigation = useNavigation();
  const {checkout} = useWorkspace();
  const canAddStock = usePermission('adjust_stock') && shortProductId !== undefined;

  function addStock() {
    checkout.dismissFailure();
    navigation.navigate('Adjustment', {kind: 'receive', productId: shortProductId, warehouseId});
  }

  const action = canAddStock ? {label: 'Add stock', onPress: addStock} : undefined;
  return <Notice tone="danger" message={message} detail={detail} action={action} />;
}

/** Sells the cart. The reason for a failure appears above it. */
export const CompleteSaleButton = observer(function CompleteSaleButton() {
  const {formatMoney} = useFormatters();
  const {cart, checkout} = useWorkspace();
  const store = useSellingStore();
  const separator = useLayout().hasLargeText ? ' ' : ' · ';
  const {failure} = checkout;
  return (
    <>
      {failure && <FailureNotice failure={failure} warehouseId={store.warehouseId} />}
      <Button
        label={cart.isEmpty ? 'Complete Sale' : `Complete Sale${separator}${formatMoney(cart.totals.total)}`}
        disabled={cart.isEmpty}
        isLoading={cart.isLocked}
        onPress={() => checkout.completeSale(store)}
      />
    </>
  );
});
