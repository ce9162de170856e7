import {useRef} from 'react';

import {deletePayable, usePayableMutation} from '../../../services/api/finance';
import {saveNewPayable} from '../../../services/api/payableRequests';
import {useAdjustStock} from '../../../services/api/stock';
import {useIdempotentSave} from '../../common/useIdempotentSave';

/** A recount has another `countedAt`, so it is never taken for a repeat. */
function buildIdentity({kind, warehouseId, toWarehouseId, lines}) {
  const lineKeys = lines.map(line => [line.productId, line.qty, line.countedAt]).sort();
  return ['adjustment', kind, warehouseId, toWarehouseId, lineKeys];
}

function serializeAdjustment({warehouseId, toWarehouseId, reason, lines}) {
  return JSON.stringify([
    warehouseId,
    toWarehouseId,
    reason?.trim().normalize(),
    lines.map(line => [line.productId, line.qty, line.unitCost]).sort(),
  ]);
}

/** A delivery's bill has the id of its adjustment. The server ignores the `payable` of a repeated request. */
function reconcileBill(http, {id, payable}) {
  return payable ? saveNewPayable(http, {id, kind: 'stock', ...payable}) : deletePayable(http, {id});
}

/**
 * Return `saveAdjustment(request)`. It resolves to false if an earlier attempt with other values was
 * stored instead. Stock moves cannot be edited, but the bill of an earlier attempt is brought up to date.
 */
export function useSaveAdjustment() {
  const saveOnce = useIdempotentSave();
  const adjustStock = useAdjustStock();
  const saveBill = usePayableMutation(reconcileBill);
  const hasSentBill = useRef(false);

  async function sendAdjustment(request) {
    hasSentBill.current ||= request.payable !== null;
    const stored = await adjustStock.mutateAsync(request);
    const isCurrent = serializeAdjustment(stored) === serializeAdjustment(request);
    if (isCurrent && hasSentBill.current) {
      await saveBill.mutateAsync(request);
    }
    return isCurrent;
  }

  return request => saveOnce(buildIdentity(request), id => sendAdjustment({id, ...request}));
}
