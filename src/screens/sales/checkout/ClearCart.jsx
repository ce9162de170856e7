import {observer} from 'mobx-react-lite';

import {ConfirmSheet, SheetButton, TextButton} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {formatPlural} from '../../../utils/text';

export const ClearCartSheet = observer(function ClearCartSheet({onClose}) {
  const {formatMoney} = useFormatters();
  const {cart} = useWorkspace();
  const repayment =
    cart.partPayments.length > 0 ? ` Give back the ${formatMoney(cart.paidAmount)} already paid.` : '';

  function clearCart() {
    onClose();
    cart.clearCart();
  }

  return (
    <ConfirmSheet
      title="Clear the cart?"
      message={`This takes ${formatPlural(cart.itemCount, 'item')} out of the cart. Nothing is sold.${repayment}`}
      confirmLabel="Clear cart"
      onConfirm={clearCart}
      onClose={onClose}
    />
  );
});

export const ClearCartButton = observer(function ClearCartButton() {
  const {cart} = useWorkspace();
  return (
    !cart.isEmpty && (
      <SheetButton
        component={TextButton}
        label="Clear"
        disabled={cart.isLocked}
        renderSheet={closeSheet => <ClearCartSheet onClose={closeSheet} />}
      />
    )
  );
});
