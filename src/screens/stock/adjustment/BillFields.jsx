import {useWatch} from 'react-hook-form';

import {calculateLineTotals} from './lineTotals';
import {Card, Columns, DateField, FormField, FormTextField, SwitchField} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {formatAmountInput, parsePositiveAmount} from '../../../utils/numberInput';
import {AmountField} from '../../common/NumberFields';
import {SupplierField} from '../../common/SupplierField';

function formatLinesTotal(lines, currencyDigits) {
  return formatAmountInput(calculateLineTotals(lines, currencyDigits).cost, currencyDigits);
}

/** An empty amount stands for the cost of the received lines. */
export function parseBillAmount({payable, lines}, currencyDigits) {
  return parsePositiveAmount(
    payable.amount.trim() || formatLinesTotal(lines, currencyDigits),
    currencyDigits,
  );
}

export function BillFields({form}) {
  const {currencyDigits} = useMembership().company;
  const [hasBill, lines] = useWatch({control: form.control, name: ['hasBill', 'lines']});
  return (
    <Card gap="lg">
      <FormField
        form={form}
        name="hasBill"
        component={SwitchField}
        label="Add the supplier’s bill"
        hint="It goes to Payables in Finance."
      />
      {hasBill && (
        <>
          <SupplierField form={form} name="payable.supplier" nextName="payable.amount" />
          <Columns>
            <FormTextField
              form={form}
              name="payable.amount"
              component={AmountField}
              label="Bill amount"
              placeholder={formatLinesTotal(lines, currencyDigits)}
              validate={() => parseBillAmount(form.getValues(), currencyDigits).error}
            />
            <FormField form={form} name="payable.dueDate" component={DateField} label="Due date" />
          </Columns>
        </>
      )}
    </Card>
  );
}
