import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {DateField, FormField, FormSheet, FormTextField, showToast} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {usePayableMutation} from '../../../services/api/finance';
import {saveNewPayment} from '../../../services/api/payableRequests';
import {compareAmounts} from '../../../utils/money';
import {formatAmountInput, parsePositiveAmount} from '../../../utils/numberInput';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {AmountField} from '../../common/NumberFields';
import {useIdempotentSave} from '../../common/useIdempotentSave';

/** Records a payment of `payable`. With `isInFull`, the amount is prefilled. */
export function PaymentSheet({payable, isInFull, onClose}) {
  const {currencyDigits} = useMembership().company;
  const {formatMoney} = useFormatters();
  const today = useToday();
  const saveOnce = useIdempotentSave();
  // After a lost response, `payable.outstanding` already lacks the payment that a retry replaces.
  const [maxAmount] = useState(payable.outstanding);
  const addPayment = usePayableMutation(saveNewPayment);
  const form = useForm({
    defaultValues: {
      amount: isInFull ? formatAmountInput(payable.outstanding, currencyDigits) : '',
      date: today,
    },
  });
  const submission = useFormSubmit(form, async ({amount, date}) => {
    const payment = {payableId: payable.id, date, amount: parsePositiveAmount(amount, currencyDigits).value};
    const {status} = await saveOnce(['payment', payment], id => addPayment.mutateAsync({id, ...payment}));
    onClose();
    showToast(status === 'paid' ? 'Bill paid' : 'Payment recorded');
  });

  function validateAmount(text) {
    const {value, error} = parsePositiveAmount(text, currencyDigits);
    return value && compareAmounts(value, maxAmount) > 0
      ? `Only ${formatMoney(maxAmount)} is still owed.`
      : error;
  }

  return (
    <FormSheet
      title="Record a payment"
      form={form}
      submission={submission}
      submitLabel="Save payment"
      onClose={onClose}>
      <OfflineNotice activity="Recording a payment" />
      <FormTextField
        form={form}
        name="amount"
        component={AmountField}
        label="Amount paid"
        hint={`${formatMoney(payable.outstanding)} left to pay`}
        validate={validateAmount}
      />
      <FormField form={form} name="date" component={DateField} label="Paid on" maxDate={today} />
    </FormSheet>
  );
}
