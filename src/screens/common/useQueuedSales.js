import {useMembership, useWorkspace} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {buildQueuedSale} from '../../utils/receipt';

/** Return a function that gives a sync queue item the shape of the API's sale. */
export function useQueuedSaleBuilder() {
  const {company, stores} = useMembership();
  const account = useAccount().data;
  return item => buildQueuedSale(item, {company, stores, account});
}

/** Return the sales in the sync queue, oldest first. Call it from an `observer` component. */
export function useQueuedSales() {
  const buildSale = useQueuedSaleBuilder();
  return useWorkspace()
    .queue.items.filter(item => item.kind === 'sale')
    .map(buildSale);
}

/** Return the sale `saleId` if it is in the sync queue. Call it from an `observer` component. */
export function useQueuedSale(saleId) {
  const buildSale = useQueuedSaleBuilder();
  const item = useWorkspace().queue.itemsById.get(saleId);
  return item?.kind === 'sale' ? buildSale(item) : undefined;
}
