import {useForm} from 'react-hook-form';

import {
  FormField,
  FormSheet,
  FormTextField,
  requireText,
  SegmentedControl,
  showToast,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {useAddPayItem} from '../../../services/api/payroll';
import {parsePositiveAmount} from '../../../utils/numberInput';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {AmountField} from '../../common/NumberFields';
import {useIdempotentSave} from '../../common/useIdempotentSave';

const KIND_OPTIONS = [
  {value: 'bonus', label: 'Bonus'},
  {value: 'deduction', label: 'Deduction'},
];

export function PayItemSheet({payslip: {runId, employeeId}, onClose}) {
  const {currencyDigits} = useMembership().company;
  const addItem = useAddPayItem();
  const saveOnce = useIdempotentSave();
  const form = useForm({defaultValues: {kind: 'bonus', label: '', amount: ''}});
  const submission = useFormSubmit(form, async ({kind, label, amount}) => {
    const item = {
      runId,
      employeeId,
      kind,
      label: label.trim(),
      amount: parsePositiveAmount(amount, currencyDigits).value,
    };
    await saveOnce(['payItem', item], id => addItem.mutateAsync({id, ...item}));
    onClose();
    showToast('Added to the payslip');
  });
  return (
    <FormSheet
      title="Bonus or deduction"
      form={form}
      submission={submission}
      submitLabel="Add to payslip"
      onClose={onClose}>
      <OfflineNotice activity="Changing a payslip" />
      <FormField form={form} name="kind" component={SegmentedControl} label="Kind" options={KIND_OPTIONS} />
      <FormTextField
        form={form}
        name="label"
        label="What it’s for"
        hint="They see this on their payslip."
        maxLength={120}
        nextName="amount"
        validate={requireText('Say what it’s for.')}
      />
      <FormTextField
        form={form}
        name="amount"
        component={AmountField}
        label="Amount"
        validate={text => parsePositiveAmount(text, currencyDigits).error}
      />
    </FormSheet>
  );
}
