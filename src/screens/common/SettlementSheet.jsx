import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {OfflineNotice} from './ConnectionBanner';
import {AmountField} from './NumberFields';
import {
  DateField,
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
} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useMembership} from '../../hooks/useWorkspace';
import {useSettleOrders} from '../../services/api/activities';
import {toInstant} from '../../utils/dates';
import {subtractAmounts, sumAmounts} from '../../utils/money';
import {parseAmount} from '../../utils/numberInput';
import {formatCount, formatPlural} from '../../utils/text';

const NOON_MINUTES = 12 * 60;

function listReferences(orders) {
  return orders.map(order => order.externalRef);
}

function sumChosenOrders(orders, references) {
  return sumAmounts(orders.filter(order => references.includes(order.externalRef)).map(order => order.total));
}

function OrdersField({orders, value: references, onChange, error}) {
  const {formatMoney} = useFormatters();
  const chosenTotal = sumChosenOrders(orders, references);
  const areAllChosen = references.length === orders.length;
  return (
    <Field error={error}>
      <Row gap="md" justify="space-between">
        <Text variant="label">{`${formatPlural(references.length, 'order')} · ${formatMoney(chosenTotal)}`}</Text>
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

/** Settles by hand some of `orders`, the oldest receivables. With `hasMore`, later ones exist. */
export function SettlementSheet({orders: initialOrders, hasMore, onClose}) {
  // The list stays as it opened, so that what is submitted is what the user saw.
  const [orders] = useState(initialOrders);
  const {company} = useMembership();
  const {currencyDigits} = company;
  const today = useToday();
  const settle = useSettleOrders();
  const form = useForm({defaultValues: {date: today, fee: '', externalRefs: listReferences(orders)}});
  const {formatMoney} = useFormatters();
  const values = useWatch({control: form.control});
  const feeAmount = parseAmount(values.fee || '0', currencyDigits).value;
  const payout = feeAmount && subtractAmounts(sumChosenOrders(orders, values.externalRefs), feeAmount);
  const submission = useFormSubmit(form, async ({date, externalRefs}) => {
    const {settledCount, alreadySettledCount} = await settle.mutateAsync({
      externalRefs,
      settledAt: date === today ? null : toInstant(date, NOON_MINUTES, company),
      fee: feeAmount,
    });
    onClose();
    // The channel, or an attempt whose response was lost, may have settled some of the orders first.
    if (alreadySettledCount > 0) {
      showToast(
        `${formatPlural(alreadySettledCount, 'order was', 'orders were')} already settled. The earlier date and fee stay.`,
        'warning',
      );
    } else {
      showToast(`${formatPlural(settledCount, 'order')} settled`);
    }
  });
  return (
    <FormSheet
      title="Record a payout"
      form={form}
      submission={submission}
      submitLabel="Mark as settled"
      onClose={onClose}>
      <OfflineNotice activity="Recording a payout" />
      <Text>Choose the orders that your online shop has paid out to you. This can’t be undone.</Text>
      {hasMore && (
        <Notice
          message={`These are the ${formatCount(orders.length)} oldest orders. The rest follow once they are settled.`}
        />
      )}
      <FormField form={form} name="date" component={DateField} label="Paid out on" maxDate={today} />
      <FormTextField
        form={form}
        name="fee"
        component={AmountField}
        label="Fee kept by the channel"
        hint={payout && `Paid to you: ${formatMoney(payout)}`}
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
