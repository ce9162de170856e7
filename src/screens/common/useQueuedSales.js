import {useMembership, useWorkspace} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {buildQueuedSale} from '../../utils/receipt';

/** Return the sales in the sync queue, oldest first. Call it from an `observer` component. */
export function useQueuedSales() {
  const {queue} = useWorkspace();
  const {company, stores} = useMembership();
  const account = useAccount().data;
  return queue.items
    .filter(item => item.kind === 'sale')
    .map(item => buildQueuedSale(item, {company, stores, account}));
}
