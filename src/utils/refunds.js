import Big from 'big.js';

import {sumAmounts, toAmount} from './money';

/** Return the quantity of each of the sale's lines that has not been refunded. */
export function listRefundableQtys({lines, refunds = []}) {
  const refundLines = refunds.flatMap(refund => refund.lines);
  return lines.map((line, position) =>
    refundLines
      .filter(entry => entry.position === position)
      .reduce((qty, entry) => qty - entry.qty, line.qty),
  );
}

/** Return what the sale has earned after tax, cost and refunds. */
export function calculateSaleProfit({refunds = [], ...sale}) {
  const calculateProfit = ({total, tax = 0, cost}) => new Big(total).minus(tax).minus(cost);
  return toAmount(calculateProfit(sale).minus(sumAmounts(refunds.map(calculateProfit))));
}
