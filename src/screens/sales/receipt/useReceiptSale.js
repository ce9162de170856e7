import {useSale} from '../../../services/api/sales';
import {useQueuedSale} from '../../common/useQueuedSales';

/** Return the sale `saleId` from the sync queue or else from the server. Call it from an `observer` component. */
export function useReceiptSale(saleId) {
  const queuedSale = useQueuedSale(saleId);
  const query = useSale(saleId, {enabled: queuedSale === undefined});
  return {sale: query.data ?? queuedSale, query};
}
