import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  BottomSheet,
  Button,
  ChipGroup,
  FormTextField,
  Row,
  Section,
  SheetButton,
  Stack,
  Text,
  TextButton,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {compareAmounts, isPositive} from '../../../utils/money';
import {parseAmount} from '../../../utils/numberInput';
import {suggestCashAmounts} from '../../../utils/saleTotals';
import {PaymentMethodField} from '../PaymentMethodField';
import {PartPaymentList, PartPaymentSheet} from './PartPayments';
import {AmountField} from '../../common/NumberFields';

// The server takes 10 payments, and the last one pays the rest.
const MAX_PART_PAYMENTS = 9;
const CUSTOM_AMOUNT = 'custom';
// That of the cash amounts, so that choosing a method does not move the tiles in the cart panel.
const METHOD_DETAILS_HEIGHT = 70;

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
  const suggestions = suggestCashAmounts(cart.amountDue);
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
        canWrap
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
          total={cart.amountDue}
          onChange={setTendered}
          onClose={() => setIsEnteringAmount(false)}
        />
      )}
    </>
  );
});

export const PaymentSection = observer(function PaymentSection() {
  const {cart} = useWorkspace();
  const canSplit = isPositive(cart.amountDue) && cart.partPayments.length < MAX_PART_PAYMENTS;
  return (
    <Section
      title="Payment"
      action={
        canSplit && (
          <SheetButton
            component={TextButton}
            label="Split"
            renderSheet={closeSheet => <PartPaymentSheet onClose={closeSheet} />}
          />
        )
      }>
      {cart.partPayments.length > 0 && <PartPaymentList />}
      {!cart.isPaidByParts && (
        <>
          <PaymentMethodField value={cart.paymentMethod} onChange={method => cart.setPayment(method)} />
          <Stack gap="md" style={{minHeight: METHOD_DETAILS_HEIGHT}}>
            {cart.paymentMethod === 'cash' ? (
              <CashAmounts />
            ) : (
              <Text variant="caption">Take the payment as usual. Shoplark only records it.</Text>
            )}
          </Stack>
        </>
      )}
    </Section>
  );
});
