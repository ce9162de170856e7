import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import {UnsyncedSalesNotice} from './UnsyncedSalesNotice';
import {FormField, FormSheet, FormTextField, SegmentedControl, showToast, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {
  addCashMovement,
  closeCashDrawer,
  openCashDrawer,
  useDrawerMutation,
} from '../../../services/api/cashDrawers';
import {parseAmount, parsePositiveAmount} from '../../../utils/numberInput';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {AmountField} from '../../common/NumberFields';
import {ReasonField} from '../../common/SuggestionField';
import {EarlierAttemptNotice} from '../EarlierAttemptNotice';

const DIRECTION_OPTIONS = [
  {value: 'out', label: 'Take out'},
  {value: 'in', label: 'Put in'},
];
const REASONS_BY_DIRECTION = {out: ['Bank deposit', 'Supplies'], in: ['More change', 'From the safe']};

/**
 * A form with the amount `amountName`, which sends its values and `fixedValues` through `sendRequest`.
 * `isRecordSaved` says that the server already has the record with this form's id.
 */
function DrawerSheet({
  sendRequest,
  fixedValues,
  defaultValues,
  amountName,
  amountLabel,
  amountHint,
  parseText = parseAmount,
  nextName,
  successMessage,
  renderFields,
  isRecordSaved = false,
  onClose,
  onSaved = onClose,
  ...sheetProps
}) {
  const {currencyDigits} = useMembership().company;
  const mutation = useDrawerMutation(sendRequest);
  const form = useForm({defaultValues: {[amountName]: '', ...defaultValues}});
  const submission = useFormSubmit(form, async values => {
    await mutation.mutateAsync({
      ...fixedValues,
      ...values,
      [amountName]: parseText(values[amountName], currencyDigits).value,
    });
    onSaved();
    showToast(successMessage);
  });
  const outcome = !submission.isSubmitting && (isRecordSaved || submission.submitError?.isIdConflict) && (
    <EarlierAttemptNotice advice="Check the drawer, and record any difference as cash in or out." />
  );
  return (
    <FormSheet
      form={form}
      outcome={outcome}
      submission={submission}
      onClose={outcome ? onSaved : onClose}
      {...sheetProps}>
      <OfflineNotice activity="Changing the drawer" />
      <FormTextField
        form={form}
        name={amountName}
        component={AmountField}
        label={amountLabel}
        hint={amountHint}
        autoFocus
        validate={text => parseText(text, currencyDigits).error}
        {...(nextName ? {nextName} : {enterKeyHint: 'done', onSubmitEditing: submission.submitForm})}
      />
      {renderFields?.(form)}
    </FormSheet>
  );
}

export function OpenDrawerSheet({storeId, lastCounted, onClose}) {
  const {formatMoney} = useFormatters();
  const [id] = useState(() => createUuid());
  return (
    <DrawerSheet
      title="Open the drawer"
      submitLabel="Start with this"
      sendRequest={openCashDrawer}
      fixedValues={{id, storeId}}
      amountName="openingBalance"
      amountLabel="Cash in the drawer now"
      amountHint={lastCounted && `Last counted: ${formatMoney(lastCounted)}`}
      successMessage="Drawer opened"
      onClose={onClose}
    />
  );
}

function MovementFields({form}) {
  const direction = useWatch({control: form.control, name: 'direction'});
  return (
    <>
      <FormField
        form={form}
        name="direction"
        component={SegmentedControl}
        label="Direction"
        options={DIRECTION_OPTIONS}
      />
      <ReasonField form={form} suggestions={REASONS_BY_DIRECTION[direction]} />
    </>
  );
}

export function CashMovementSheet({id, drawerId, movements = [], onSaved, onClose}) {
  return (
    <DrawerSheet
      title="Cash in or out"
      sendRequest={addCashMovement}
      fixedValues={{id, drawerId}}
      defaultValues={{direction: 'out', reason: ''}}
      amountName="amount"
      amountLabel="Amount"
      parseText={parsePositiveAmount}
      nextName="reason"
      successMessage="Recorded"
      isRecordSaved={movements.some(movement => movement.id === id)}
      renderFields={form => <MovementFields form={form} />}
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}

export function CloseDrawerSheet({drawerId, storeId, onClose}) {
  const renderFields = () => (
    <>
      <UnsyncedSalesNotice storeId={storeId} />
      <Text variant="caption">A closed drawer’s count can’t be changed.</Text>
    </>
  );
  return (
    <DrawerSheet
      title="Count the drawer"
      submitLabel="Close drawer"
      sendRequest={closeCashDrawer}
      fixedValues={{drawerId}}
      amountName="counted"
      amountLabel="Cash counted"
      successMessage="Drawer closed"
      renderFields={renderFields}
      onClose={onClose}
    />
  );
}
