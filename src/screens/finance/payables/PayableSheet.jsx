import {useForm} from 'react-hook-form';

import {PAYABLE_KINDS} from './payableLabels';
import {
  Columns,
  DateField,
  Field,
  FormField,
  FormSheet,
  FormTextField,
  SegmentedControl,
  SelectField,
  showToast,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {updatePayable, usePayableMutation} from '../../../services/api/finance';
import {saveNewPayable} from '../../../services/api/payableRequests';
import {addDays} from '../../../utils/dates';
import {formatAmountInput, parsePositiveAmount} from '../../../utils/numberInput';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {buildEntityOptions} from '../../common/labels';
import {AmountField} from '../../common/NumberFields';
import {DEFAULT_PAYMENT_TERM_DAYS, SupplierField} from '../../common/SupplierField';
import {useIdempotentSave} from '../../common/useIdempotentSave';

const KIND_OPTIONS = Object.entries(PAYABLE_KINDS).map(([value, {label}]) => ({value, label}));

/** Edits `payable`, or else adds a bill. */
export function PayableSheet({payable, onClose}) {
  const {
    company: {currencyDigits},
    stores,
  } = useMembership();
  const today = useToday();
  const saveOnce = useIdempotentSave();
  const savePayable = usePayableMutation(payable ? updatePayable : saveNewPayable);
  const {
    supplier = '',
    kind = 'expense',
    billDate = today,
    dueDate = addDays(today, DEFAULT_PAYMENT_TERM_DAYS),
    storeId = null,
  } = payable ?? {};
  const form = useForm({
    defaultValues: {
      supplier,
      kind,
      billDate,
      dueDate,
      storeId,
      note: payable?.note ?? '',
      amount: payable ? formatAmountInput(payable.amount, currencyDigits) : '',
    },
  });
  const submission = useFormSubmit(form, async values => {
    const fields = {
      ...values,
      supplier: values.supplier.trim(),
      note: values.note.trim() || null,
      amount: parsePositiveAmount(values.amount, currencyDigits).value,
    };
    const saveFields = id => savePayable.mutateAsync({id, ...fields});
    const identity = ['bill', fields.supplier, fields.amount, fields.billDate, fields.storeId];
    await (payable ? saveFields(payable.id) : saveOnce(identity, saveFields));
    onClose();
    showToast('Bill saved');
  });

  return (
    <FormSheet
      title={payable ? 'Edit bill' : 'New bill'}
      form={form}
      submission={submission}
      submitLabel="Save bill"
      onClose={onClose}>
      <OfflineNotice activity="Saving a bill" />
      <SupplierField form={form} name="supplier" nextName="amount" />
      <Columns>
        <FormTextField
          form={form}
          name="amount"
          component={AmountField}
          label="Amount"
          validate={text => parsePositiveAmount(text, currencyDigits).error}
        />
        {stores.length > 1 && (
          <FormField
            form={form}
            name="storeId"
            component={SelectField}
            label="Store"
            options={buildEntityOptions(stores, 'Whole company')}
          />
        )}
      </Columns>
      <Columns>
        <FormField form={form} name="billDate" component={DateField} label="Bill date" maxDate={today} />
        <FormField form={form} name="dueDate" component={DateField} label="Due date" />
      </Columns>
      <Field label="What it’s for" hint="An expense counts on its bill date. Stock counts as it sells.">
        <FormField
          form={form}
          name="kind"
          component={SegmentedControl}
          label="What it’s for"
          options={KIND_OPTIONS}
        />
      </Field>
      <FormTextField form={form} name="note" label="Note (optional)" maxLength={500} enterKeyHint="done" />
    </FormSheet>
  );
}
