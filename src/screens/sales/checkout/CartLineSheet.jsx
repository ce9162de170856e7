import {useForm, useWatch} from 'react-hook-form';

import {
  BottomSheet,
  Button,
  ChipGroup,
  Columns,
  Field,
  FormField,
  FormTextField,
  SegmentedControl,
  SwitchField,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {compareAmounts, multiplyAmount, subtractAmounts} from '../../../utils/money';
import {formatAmountInput, parseAmount, parsePercent, parseQty} from '../../../utils/numberInput';
import {calculateDiscount} from '../../../utils/saleTotals';
import {AmountField, QtyField} from '../../common/NumberFields';

const KIND_OPTIONS = [
  {value: 'percent', label: 'Percent'},
  {value: 'amount', label: 'Amount'},
];
const PERCENT_OPTIONS = [
  {value: '', label: 'None'},
  ...['10', '20', '50'].map(value => ({value, label: `${value}%`})),
];

/** Edits the quantity and discount of one cart line. */
export function CartLineSheet({line, onClose}) {
  const {cart} = useWorkspace();
  const {currencyDigits} = useMembership().company;
  const {formatMoney} = useFormatters();
  const rule = line.discountRule;
  const form = useForm({
    defaultValues: {
      qty: String(line.qty),
      kind: rule?.kind ?? 'percent',
      percent: rule?.kind === 'percent' ? rule.value : '',
      amount: rule?.kind === 'amount' ? formatAmountInput(line.discount, currencyDigits) : '',
      appliesToAll: false,
    },
  });
  const values = useWatch({control: form.control});

  const qty = parseQty(values.qty).value ?? line.qty;
  const subtotal = multiplyAmount(line.unitPrice, qty);
  const {value} =
    values.kind === 'percent' ? parsePercent(values.percent) : parseAmount(values.amount, currencyDigits);
  const discountRule = value === undefined ? null : {kind: values.kind, value};
  const total = subtractAmounts(subtotal, calculateDiscount({...line, qty}, discountRule, currencyDigits));

  function validateAmount(text) {
    const amount = parseAmount(text || '0', currencyDigits);
    const isTooLarge = amount.value !== undefined && compareAmounts(amount.value, subtotal) > 0;
    return isTooLarge ? `The discount can’t be more than ${formatMoney(subtotal)}.` : amount.error;
  }

  const applyChanges = form.handleSubmit(() => {
    cart.setQty(line.productId, qty);
    const discountedLines = values.kind === 'percent' && values.appliesToAll ? cart.lines : [line];
    discountedLines.forEach(({productId}) => cart.setDiscountRule(productId, discountRule));
    onClose();
  });

  function removeLine() {
    cart.setQty(line.productId, 0);
    onClose();
  }

  const fieldProps = {form, enterKeyHint: 'done', onSubmitEditing: () => applyChanges()};
  const totalHint = `Line total: ${formatMoney(total)}`;
  const footer = (
    <Columns>
      {cart.canRemoveLine && <Button label="Remove" variant="destructive" onPress={removeLine} />}
      <Button label="Apply" onPress={applyChanges} />
    </Columns>
  );

  return (
    <BottomSheet title={line.name} footer={footer} onClose={onClose}>
      <FormTextField
        name="qty"
        component={QtyField}
        label="Quantity"
        validate={text => parseQty(text).error}
        {...fieldProps}
      />
      <Field label="Discount">
        <FormField
          form={form}
          name="kind"
          component={SegmentedControl}
          label="Discount type"
          options={KIND_OPTIONS}
        />
      </Field>
      {values.kind === 'percent' ? (
        <>
          <ChipGroup
            label="Common discounts"
            layout="stretch"
            options={PERCENT_OPTIONS}
            value={values.percent}
            onChange={percent => form.setValue('percent', percent, {shouldValidate: true})}
          />
          <FormTextField
            name="percent"
            label="Percent off"
            prefix="%"
            placeholder="0"
            inputMode="decimal"
            maxLength={8}
            hint={totalHint}
            validate={text => parsePercent(text || '0').error}
            {...fieldProps}
          />
          {cart.lines.length > 1 && (
            <FormField
              form={form}
              name="appliesToAll"
              component={SwitchField}
              label="Use it for the whole cart"
            />
          )}
        </>
      ) : (
        <FormTextField
          name="amount"
          component={AmountField}
          label="Amount off"
          hint={totalHint}
          validate={validateAmount}
          {...fieldProps}
        />
      )}
    </BottomSheet>
  );
}
