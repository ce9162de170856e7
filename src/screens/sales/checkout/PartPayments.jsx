import {observer} from 'mobx-react-lite';
import {useForm, useWatch} from 'react-hook-form';

import {
  Columns,
  DetailRow,
  FormField,
  FormSheet,
  FormTextField,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {compareAmounts, negateAmount, subtractAmounts} from '../../../utils/money';
import {parsePositiveAmount} from '../../../utils/numberInput';
import {PAYMENT_METHODS} from '../../common/labels';
import {AmountField} from '../../common/NumberFields';
import {PaymentMethodField} from '../PaymentMethodField';

export const PartPaymentSheet = observer(function PartPaymentSheet({onClose}) {
  const {cart} = useWorkspace();
  const {currencyDigits} = useMembership().company;
  const due = useFormatters().formatMoney(cart.amountDue);
  const form = useForm({defaultValues: {method: 'card', amount: '', tendered: ''}});
  const isCash = useWatch({control: form.control, name: 'method'}) === 'cash';
  const parseText = text => parsePositiveAmount(text, currencyDigits);
  const submission = useFormSubmit(form, ({method, amount, tendered}) => {
    cart.addPartPayment({
      method,
      amount: parseText(amount).value,
      tendered: isCash && tendered ? parseText(tendered).value : null,
    });
    onClose();
  });

  const doneKeyProps = {enterKeyHint: 'done', onSubmitEditing: submission.submitForm};

  function validateAmount(text) {
    const {value, error} = parseText(text);
    return (
      error ?? (compareAmounts(value, cart.amountDue) >= 0 ? `Enter less than the ${due} due.` : undefined)
    );
  }

  function validateTendered(text, {amount}) {
    if (text === '') {
      return undefined;
    }
    const {value, error} = parseText(text);
    const partAmount = parseText(amount).value ?? 0;
    return error ?? (compareAmounts(value, partAmount) < 0 ? 'That’s less than this part.' : undefined);
  }

  return (
    <FormSheet
      title={`Split ${due}`}
      form={form}
      submission={submission}
      submitLabel="Add this part"
      onClose={onClose}>
      <FormField form={form} name="method" component={PaymentMethodField} label="Method of this part" />
      <Columns>
        <FormTextField
          form={form}
          name="amount"
          component={AmountField}
          label="Amount of this part"
          autoFocus
          validate={validateAmount}
          {...(isCash ? {nextName: 'tendered'} : doneKeyProps)}
        />
        {isCash && (
          <FormTextField
            form={form}
            name="tendered"
            component={AmountField}
            label="Cash received"
            placeholder="Exact"
            validate={validateTendered}
            {...doneKeyProps}
          />
        )}
      </Columns>
    </FormSheet>
  );
});

export const PartPaymentList = observer(function PartPaymentList() {
  const {cart} = useWorkspace();
  const {formatMoney} = useFormatters();
  return (
    <RowGroup>
      {cart.partPayments.map(({method, amount, tendered}, index) => {
        const {label, icon, tone} = PAYMENT_METHODS[method];
        const title = `${label} ${formatMoney(amount)}`;
        return (
          <ListRow
            key={index}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={tendered && `${formatMoney(subtractAmounts(tendered, amount))} change`}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label={`Remove ${title}`}
                onPress={() => cart.removePartPayment(index)}
              />
            }
          />
        );
      })}
      {compareAmounts(cart.amountDue, 0) < 0 ? (
        <DetailRow label="Paid too much" value={formatMoney(negateAmount(cart.amountDue))} />
      ) : (
        <DetailRow label="Left to pay" value={formatMoney(cart.amountDue)} />
      )}
    </RowGroup>
  );
});
