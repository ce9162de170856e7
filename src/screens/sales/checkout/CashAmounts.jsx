import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {BottomSheet, Button, ChipGroup, FormTextField, Row, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {compareAmounts} from '../../../utils/money';
import {parseAmount} from '../../../utils/numberInput';
import {suggestCashAmounts} from '../../../utils/saleTotals';
import {AmountField} from '../../common/NumberFields';

const CUSTOM_AMOUNT = 'custom';
// Exact, three amounts and Custom fit one line of this width.
const FIVE_CHIP_WIDTH = 356;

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

/** The cash that the customer hands over, and their change. */
export const CashAmounts = observer(function CashAmounts() {
  const {formatMoney, formatShortMoney} = useFormatters();
  const {cart} = useWorkspace();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);
  const [width, setWidth] = useState(Infinity);
  const suggestions = suggestCashAmounts(cart.amountDue).slice(0, width < FIVE_CHIP_WIDTH ? 2 : 3);
  const isCustom = cart.tendered !== null && !suggestions.includes(cart.tendered);
  const setTendered = amount => cart.setPayment('cash', amount);

  return (
    <>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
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
      </View>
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
