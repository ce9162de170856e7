import {TextField} from '../../components';
import {useMembership} from '../../hooks/useWorkspace';
import {getCurrencySymbol} from '../../utils/money';
import {formatAmountInput} from '../../utils/numberInput';

/** A text field for an amount in the company's currency. Read its text with `parseAmount`. */
export function AmountField(props) {
  const {company} = useMembership();
  return (
    <TextField
      prefix={getCurrencySymbol(company)}
      placeholder={formatAmountInput(0, company.currencyDigits)}
      inputMode="decimal"
      autoComplete="off"
      maxLength={24}
      selectTextOnFocus
      {...props}
    />
  );
}

/** A text field for a number of units. Read its text with `parseQty`. */
export function QtyField(props) {
  return <TextField inputMode="numeric" autoComplete="off" maxLength={12} selectTextOnFocus {...props} />;
}
