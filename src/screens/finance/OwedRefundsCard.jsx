import {RowGroup} from '../../components';
import {negateAmount} from '../../utils/money';
import {formatPlural} from '../../utils/text';
import {AmountRow} from '../common/Amount';

/** The refunds of orders that were already paid out, and the receivables less those. */
export function OwedRefundsCard({balances: {owedRefunds, netReceivable}}) {
  return (
    <RowGroup>
      <AmountRow
        title="Refunds to pay back"
        subtitle={`${formatPlural(owedRefunds.count, 'refund')} after a payout`}
        amount={negateAmount(owedRefunds.total)}
      />
      <AmountRow title="Owed to you" subtitle="After refunds, before fees" amount={netReceivable} />
    </RowGroup>
  );
}
