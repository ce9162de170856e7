import {useRef} from 'react';

import {deletePayable, updatePayable, usePayableMutation} from '../../../services/api/finance';
import {useAdjustStock} from '../../../services/api/stock';

function serializeAdjustment({warehouseId, toWarehouseId, reason, lines}) {
  return JSON.stringify([
    warehouseId,
    toWarehouseId,
    reason?.trim().normalize(),
    lines.map(line => [line.productId, line.qty, line.unitCost]),
  ]);
}

/** A delivery's bill has the id of its adjustment. */
function replaceBill(http, {id, payable}) {
  return payable ? updatePayable(http, {id, ...payable}) : deletePayable(http, {id});
}

/**
 * Return `saveAdjustment(request)`. It resolves to false if an earlier attempt with other values was
 * stored instead. Stock moves cannot be edited, but the bill of an earlier attempt is brought up to date.
 */
export function useSaveAdjustment() {
  const adjustStock = useAdjustStock();
  const correctBill = usePayableMutation(replaceBill);
  const hasSentBill = useRef(false);

  return async function saveAdjustment(request) {
    const mayHaveEarlierBill = hasSentBill.current;
    hasSentBill.current = mayHaveEarlierBill || request.payable !== null;
    const stored = await adjustStock.mutateAsync(request);
    const isCurrent = serializeAdjustment(stored) === serializeAdjustment(request);
    if (isCurrent && mayHaveEarlierBill) {
      await correctBill.mutateAsync(request);
    }
    return isCurrent;
  };
}
