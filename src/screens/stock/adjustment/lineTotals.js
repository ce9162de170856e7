import {multiplyAmount, sumAmounts, ZERO_AMOUNT} from '../../../utils/money';
import {parseAmount, parseQty} from '../../../utils/numberInput';

function parseLineQty(line) {
  return parseQty(line.qty).value ?? 0;
}

/** Return the `unitCount` and `cost` of the form's `lines`. A value that is not valid yet counts as 0. */
export function calculateLineTotals(lines, currencyDigits) {
  const costs = lines.map(line =>
    multiplyAmount(parseAmount(line.unitCost, currencyDigits).value ?? ZERO_AMOUNT, parseLineQty(line)),
  );
  return {unitCount: lines.reduce((sum, line) => sum + parseLineQty(line), 0), cost: sumAmounts(costs)};
}
