import {observer} from 'mobx-react-lite';

import {Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {sumAmounts} from '../../../utils/money';
import {formatPlural} from '../../../utils/text';
import {useQueuedSales} from '../../common/useQueuedSales';

/** Says how much of the store's money the server's figures lack, because it is in this device's queue. */
export const UnsyncedSalesNotice = observer(function UnsyncedSalesNotice({storeId}) {
  const {formatMoney} = useFormatters();
  const sales = useQueuedSales().filter(sale => sale.storeId === storeId);
  if (sales.length === 0) {
    return null;
  }
  const cashPayments = sales.flatMap(sale => sale.payments).filter(payment => payment.method === 'cash');
  const total = formatMoney(sumAmounts(sales.map(sale => sale.total)));
  const cashTotal = formatMoney(sumAmounts(cashPayments.map(payment => payment.amount)));
  return (
    <Notice
      tone="warning"
      message={`${formatPlural(sales.length, 'sale on this device isn’t', 'sales on this device aren’t')} counted yet`}
      detail={`${total} still has to sync, ${cashTotal} of it in cash.`}
    />
  );
});
