import {observer} from 'mobx-react-lite';

import {CashAmounts} from './CashAmounts';
import {PartPaymentList, PartPaymentSheet} from './PartPayments';
import {Section, SheetButton, Stack, Text, TextButton} from '../../../components';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {isPositive} from '../../../utils/money';
import {PaymentMethodField} from '../PaymentMethodField';

// The server takes 10 payments, and the last one pays the rest.
const MAX_PART_PAYMENTS = 9;
// The height of CashAmounts, so that choosing a method does not move the tiles in the cart panel.
const METHOD_DETAILS_HEIGHT = 70;

export const PaymentSection = observer(function PaymentSection() {
  const {cart} = useWorkspace();
  const canSplit = isPositive(cart.amountDue) && cart.partPayments.length < MAX_PART_PAYMENTS;
  return (
    <Section
      title="Payment"
      action={
        canSplit && (
          <SheetButton
            component={TextButton}
            label="Split"
            renderSheet={closeSheet => <PartPaymentSheet onClose={closeSheet} />}
          />
        )
      }>
      {cart.partPayments.length > 0 && <PartPaymentList />}
      {!cart.isPaidByParts && (
        <>
          <PaymentMethodField value={cart.paymentMethod} onChange={method => cart.setPayment(method)} />
          <Stack gap="md" style={{minHeight: METHOD_DETAILS_HEIGHT}}>
            {cart.paymentMethod === 'cash' ? (
              <CashAmounts />
            ) : (
              <Text variant="caption">Take the payment as usual. Shoplark only records it.</Text>
            )}
          </Stack>
        </>
      )}
    </Section>
  );
});
