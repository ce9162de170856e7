import {useSale} from '../../../services/api/sales';
import {useQueuedSales} from '../../common/useQueuedSales';

/** Return the sale `saleId` from the sync queue or else from the server. Call it from an `observer` component. */
export function useReceiptSale(saleId) {
  const queuedSale = useQueuedSales().find(sale => sale.id === saleId);
  const query = useSale(saleId, {enabled: queuedSale === undefined});
  return {sale: query.data ?? queuedSale, query};
}
