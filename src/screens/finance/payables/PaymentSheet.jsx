import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import {saveNewPayment} from './payableRequests';
import {DateField, FormField, FormSheet, FormTextField, showToast} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {usePayableMutation} from '../../../services/api/finance';
import {formatAmountInput, parsePositiveAmount} from '../../../utils/numberInput';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {AmountField} from '../../common/NumberFields';

/** Records a payment of `payable`. With `isInFull`, the amount is prefilled. */
export function PaymentSheet({payable, isInFull, onClose}) {
  const {currencyDigits} = useMembership().company;
  const {formatMoney} = useFormatters();
  const today = useToday();
  const [id] = useState(() => createUuid());
  const addPayment = usePayableMutation(saveNewPayment);
  const form = useForm({
    defaultValues: {
      amount: isInFull ? formatAmountInput(payable.outstanding, currencyDigits) : '',
      date: today,
    },
  });
  const submission = useFormSubmit(form, async ({amount, date}) => {
    const {status} = await addPayment.mutateAsync({
      id,
      payableId: payable.id,
      date,
      amount: parsePositiveAmount(amount, currencyDigits).value,
    });
    onClose();
    showToast(status === 'paid' ? 'Bill paid' : 'Payment recorded');
  });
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
        validate={text => parsePositiveAmount(text, currencyDigits).error}
      />
      <FormField form={form} name="date" component={DateField} label="Paid on" maxDate={today} />
    </FormSheet>
  );
}
