import {useMembership} from '../../../hooks/useWorkspace';
import {buildReceipt} from '../../../utils/receipt';

/** Return the receipt of `sale`, with its store's current receipt note under the company's name. */
export function useReceipt(sale) {
  const {company, stores} = useMembership();
  const receipt = buildReceipt(sale, company);
  const note = stores.find(store => store.id === sale.storeId)?.receiptNote ?? '';
  const noteLines = note
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return {...receipt, headerLines: [...noteLines, ...receipt.headerLines]};
}
