import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  Field,
  FormField,
  FormSheet,
  FormTextField,
  Icon,
  ListRow,
  Notice,
  Row,
  RowGroup,
  showToast,
  Text,
  TextButton,
} from '../../../../components';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useFormSubmit} from '../../../../hooks/useFormSubmit';
import {useMembership} from '../../../../hooks/useWorkspace';
import {settleOrders, useActivityMutation} from '../../../../services/api/activities';
import {sumAmounts} from '../../../../utils/money';
import {parseAmount} from '../../../../utils/numberInput';
import {formatPlural} from '../../../../utils/text';
import {AmountField} from '../../../common/NumberFields';

function listReferences(orders) {
  return orders.map(order => order.externalRef);
}

function OrdersField({orders, value: references, onChange, error}) {
  const {formatMoney} = useFormatters();
  const chosenOrders = orders.filter(order => references.includes(order.externalRef));
  const chosenTotal = sumAmounts(chosenOrders.map(order => order.total));
  const areAllChosen = chosenOrders.length === orders.length;
  return (
    <Field error={error}>
      <Row gap="md" justify="space-between">
        <Text variant="label">{`${formatPlural(chosenOrders.length, 'order')} · ${formatMoney(chosenTotal)}`}</Text>
        <TextButton
          label={areAllChosen ? 'Clear all' : 'Select all'}
          onPress={() => onChange(areAllChosen ? [] : listReferences(orders))}
        />
      </Row>
      <RowGroup>
        {orders.map(({externalRef, total}) => {
          const isChosen = references.includes(externalRef);
          return (
            <ListRow
              key={externalRef}
              role="checkbox"
              aria-checked={isChosen}
              leading={
                <Icon
                  name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isChosen ? 'primary' : 'textMuted'}
                />
              }
              title={externalRef}
              trailing={<Text isTabular>{formatMoney(total)}</Text>}
              onPress={() =>
                onChange(
                  isChosen ? references.filter(other => other !== externalRef) : [...references, externalRef],
                )
              }
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}

/** Settles by hand some of the orders of `page`, the first page of an activity's receivables. */
export function SettlementSheet({page, onClose}) {
  // The list stays as it opened, so that what is submitted is what the user saw.
  const [{items: orders, nextCursor}] = useState(page);
  const {currencyDigits} = useMembership().company;
  const settle = useActivityMutation(settleOrders);
  const form = useForm({defaultValues: {fee: '', externalRefs: listReferences(orders)}});
  const submission = useFormSubmit(form, async ({fee, externalRefs}) => {
    const {settledCount} = await settle.mutateAsync({
      externalRefs,
      fee: parseAmount(fee || '0', currencyDigits).value,
    });
    onClose();
    showToast(`${formatPlural(settledCount, 'order')} settled`);
  });
  return (
    <FormSheet
      title="Record a payout"
      form={form}
      submission={submission}
      submitLabel="Mark as settled"
      onClose={onClose}>
      <Text>Choose the orders that your online shop has paid out to you. This can’t be undone.</Text>
      {nextCursor !== null && (
        <Notice
          message={`These are the ${orders.length} oldest orders. The rest follow once they are settled.`}
        />
      )}
      <FormTextField
        form={form}
        name="fee"
        component={AmountField}
        label="Fee kept by the channel"
        validate={text => parseAmount(text || '0', currencyDigits).error}
      />
      <FormField
        form={form}
        name="externalRefs"
        component={OrdersField}
        orders={orders}
        validate={references => (references.length > 0 ? undefined : 'Choose at least one order.')}
      />
    </FormSheet>
  );
}
