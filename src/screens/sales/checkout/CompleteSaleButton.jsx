import {observer} from 'mobx-react-lite';

import {Button, Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {useLayout} from '../../../theme';

/** Sells the cart. The reason for a failure appears above it. */
export const CompleteSaleButton = observer(function CompleteSaleButton() {
  const {formatMoney} = useFormatters();
  const {cart, checkout} = useWorkspace();
  const store = useSellingStore();
  const separator = useLayout().hasLargeText ? ' ' : ' · ';
  const {failure} = checkout;
  return (
    <>
      {failure && <Notice tone="danger" message={failure.message} detail={failure.detail} />}
      <Button
        label={cart.isEmpty ? 'Complete Sale' : `Complete Sale${separator}${formatMoney(cart.totals.total)}`}
        disabled={cart.isEmpty}
        isLoading={cart.isLocked}
        onPress={() => checkout.completeSale(store)}
      />
    </>
  );
});
