import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  BottomSheet,
  Button,
  ChipGroup,
  ChoiceTile,
  FormTextField,
  Row,
  Section,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {compareAmounts} from '../../../utils/money';
import {parseAmount} from '../../../utils/numberInput';
import {suggestCashAmounts} from '../../../utils/saleTotals';
import {PAYMENT_METHODS} from '../../common/labels';
import {AmountField} from '../../common/NumberFields';

const STORE_PAYMENT_METHODS = ['cash', 'card', 'other'];
const CUSTOM_AMOUNT = 'custom';

function CashReceivedSheet({total, onChange, onClose}) {
  const {currencyDigits} = useMembership().company;
  const {formatMoney} = useFormatters();
  const form = useForm({defaultValues: {amount: ''}});

  function validateAmount(text) {
    const {value, error} = parseAmount(text, currencyDigits);
    return (
      error ??
      (compareAmounts(value, total) < 0 ? `That’s less than the ${formatMoney(total)} due.` : undefined)
    );
  }

  const applyAmount = form.handleSubmit(({amount}) => {
    onChange(parseAmount(amount, currencyDigits).value);
    onClose();
  });

  return (
    <BottomSheet
      title={`${formatMoney(total)} due`}
      footer={<Button label="Apply" onPress={applyAmount} />}
      onClose={onClose}>
      <FormTextField
        form={form}
        name="amount"
        component={AmountField}
        label="Cash received"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => applyAmount()}
        validate={validateAmount}
      />
    </BottomSheet>
  );
}

const CashAmounts = observer(function CashAmounts() {
  const {formatMoney, formatShortMoney} = useFormatters();
  const {cart} = useWorkspace();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);
  const suggestions = suggestCashAmounts(cart.totals.total);
  const isCustom = cart.tendered !== null && !suggestions.includes(cart.tendered);
  const setTendered = amount => cart.setPayment('cash', amount);

  return (
    <>
      <ChipGroup
        label="Cash amount"
        layout="stretch"
        options={[
          {value: null, label: 'Exact'},
          ...suggestions.map(amount => ({value: amount, label: formatShortMoney(amount)})),
          {value: CUSTOM_AMOUNT, label: isCustom ? formatShortMoney(cart.tendered) : 'Custom'},
        ]}
        value={isCustom ? CUSTOM_AMOUNT : cart.tendered}
        onChange={value => (value === CUSTOM_AMOUNT ? setIsEnteringAmount(true) : setTendered(value))}
      />
      <Row
        gap="md"
        justify="space-between"
        accessible
        role="status"
        aria-label={`Change due ${formatMoney(cart.changeDue)}`}>
        <Text variant="heading">Change due</Text>
        <Text variant="heading" isTabular>
          {formatMoney(cart.changeDue)}
        </Text>
      </Row>
      {isEnteringAmount && (
        <CashReceivedSheet
          total={cart.totals.total}
          onChange={setTendered}
          onClose={() => setIsEnteringAmount(false)}
        />
      )}
    </>
  );
});

export const PaymentSection = observer(function PaymentSection() {
  const {cart} = useWorkspace();
  return (
    <Section title="Payment">
      <Row gap="sm" align="stretch" role="radiogroup" aria-label="Payment method">
        {STORE_PAYMENT_METHODS.map(method => (
          <ChoiceTile
            key={method}
            {...PAYMENT_METHODS[method]}
            isSelected={cart.paymentMethod === method}
            onPress={() => cart.setPayment(method)}
          />
        ))}
      </Row>
      {cart.paymentMethod === 'cash' ? (
        <CashAmounts />
      ) : (
        <Text variant="caption">Take the payment as usual. Shoplark only records it.</Text>
      )}
    </Section>
  );
});
