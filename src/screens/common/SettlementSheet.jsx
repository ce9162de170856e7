import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {AmountRow} from './Amount';
import {OfflineNotice} from './ConnectionBanner';
import {AmountField} from './NumberFields';
import {
  DateField,
  Field,
  FormField,
  FormSheet,
  FormTextField,
  Icon,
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
import {negateAmount, subtractAmounts, sumAmounts} from '../../utils/money';
import {parseAmount} from '../../utils/numberInput';
import {formatCount, formatPlural} from '../../utils/text';

const NOON_MINUTES = 12 * 60;

function ChecklistField({items, noun, value: chosenItems, onChange, error}) {
  const {formatInstant, formatMoney} = useFormatters();
  const areAllChosen = chosenItems.length === items.length;
  return (
    <Field error={error}>
      <Row canWrap gap="md" justify="space-between">
        <Text variant="label">{`${formatPlural(chosenItems.length, noun)} · ${formatMoney(sumTotals(chosenItems))}`}</Text>
        <TextButton
          label={areAllChosen ? 'Clear all' : 'Select all'}
          onPress={() => onChange(areAllChosen ? [] : items)}
        />
      </Row>
      <RowGroup>
        {items.map(item => {
          const isChosen = chosenItems.some(({id}) => id === item.id);
          return (
            <AmountRow
              key={item.id}
              role="checkbox"
              aria-checked={isChosen}
              leading={
                <Icon
                  name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isChosen ? 'primary' : 'textMuted'}
                />
              }
              title={item.externalRef}
              subtitle={formatInstant(item.at, 'dayAndTime')}
              amount={item.total}
              onPress={() =>
                onChange(isChosen ? chosenItems.filter(({id}) => id !== item.id) : [...chosenItems, item])
              }
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}

function sumTotals(items) {
  return sumAmounts(items.map(item => item.total));
}

function showOutcome({settledCount, alreadySettledCount}, refundCount) {
  // The channel, or an attempt whose response was lost, may have settled some of the orders first.
  if (alreadySettledCount > 0) {
    showToast(
      `${formatPlural(alreadySettledCount, 'order was', 'orders were')} already settled. The earlier date and any earlier fee stay.`,
      'warning',
    );
  } else {
    const parts = [
      settledCount > 0 && formatPlural(settledCount, 'order'),
      refundCount > 0 && formatPlural(refundCount, 'refund'),
    ];
    showToast(`${parts.filter(Boolean).join(' and ')} settled`);
  }
}

/**
 * Settles by hand some of `orders`, the oldest receivables, and of the `refunds` that the company owes.
 * With `hasMore`, later orders exist.
 */
export function SettlementSheet({orders: initialOrders, refunds: initialRefunds = [], hasMore, onClose}) {
  // The lists stay as they opened, so that what is submitted is what the user saw.
  const [orders] = useState(initialOrders);
  const [refunds] = useState(() =>
    initialRefunds.map(refund => ({...refund, total: negateAmount(refund.total)})),
  );
  const {company} = useMembership();
  const {currencyDigits} = company;
  const today = useToday();
  const settle = useSettleOrders();
  const form = useForm({defaultValues: {date: today, fee: '', orders, refunds}});
  const {formatMoney} = useFormatters();
  const values = useWatch({control: form.control});
  const chosenItems = [...values.orders, ...values.refunds];
  const feeAmount = parseAmount(values.fee || '0', currencyDigits).value;
  const payout = feeAmount && subtractAmounts(sumTotals(chosenItems), feeAmount);
  const submission = useFormSubmit(form, async ({date}) => {
    const counts = await settle.mutateAsync({
      externalRefs: values.orders.map(order => order.externalRef),
      refundIds: values.refunds.map(refund => refund.id),
      settledAt: date === today ? null : toInstant(date, NOON_MINUTES, company),
      fee: feeAmount,
    });
    onClose();
    showOutcome(counts, values.refunds.length);
  });
  const renderChecklist = (name, noun, items) =>
    items.length > 0 && (
      <FormField
        form={form}
        name={name}
        component={ChecklistField}
        items={items}
        noun={noun}
        validate={() =>
          form.getValues(['orders', 'refunds']).flat().length > 0 ? undefined : `Choose at least one ${noun}.`
        }
      />
    );
  return (
    <FormSheet
      title="Record a payout"
      form={form}
      submission={submission}
      submitLabel="Mark as settled"
      onClose={onClose}>
      <OfflineNotice activity="Recording a payout" />
      <Text>
        {refunds.length > 0
          ? 'Choose what your online shop has paid out or taken back.'
          : 'Choose the orders that your online shop has paid out to you.'}{' '}
        This can’t be undone.
      </Text>
      {hasMore && (
        <Notice
          message={`These are the ${formatCount(orders.length)} oldest orders. The rest follow once they are settled.`}
        />
      )}
      <FormField form={form} name="date" component={DateField} label="Paid out on" maxDate={today} />
      {orders.length > 0 && (
        <FormTextField
          form={form}
          name="fee"
          component={AmountField}
          label="Fee kept by the channel"
          hint={payout && `Paid to you: ${formatMoney(payout)}`}
          validate={text => parseAmount(text || '0', currencyDigits).error}
        />
      )}
      {renderChecklist('refunds', 'refund', refunds)}
      {renderChecklist('orders', 'order', orders)}
    </FormSheet>
  );
}
