export const MOVE_KINDS = {
  receive: {label: 'Received', icon: 'truck-outline', tone: 'primary'},
  count: {label: 'Counted', icon: 'clipboard-check-outline', tone: 'teal'},
  transfer: {label: 'Transferred', icon: 'swap-horizontal', tone: 'indigo'},
  damage: {label: 'Damaged', icon: 'package-variant-closed-remove', tone: 'rose'},
  sale: {label: 'Sold', icon: 'cart-outline', tone: 'success', hasReceipt: true},
  online: {label: 'Sold online', icon: 'web', tone: 'success', hasReceipt: true},
  refund: {label: 'Returned', icon: 'cash-refund', tone: 'rose', hasReceipt: true},
  void: {label: 'Sale voided', icon: 'cancel', tone: 'warning', hasReceipt: true},
};

/** The words of each kind of stock adjustment. The first of `reasons` is prefilled. */
export const ADJUSTMENT_KINDS = {
  receive: {
    shortcut: 'Receive',
    title: 'Receive stock',
    qtyLabel: 'Quantity',
    submitLabel: 'Add to stock',
    successMessage: 'Stock received',
    reasons: ['Delivery', 'Opening stock', 'Made in house'],
  },
  count: {
    shortcut: 'Count',
    title: 'Count stock',
    qtyLabel: 'Counted',
    submitLabel: 'Review count',
    successMessage: 'Count saved',
    reasons: ['Stocktake', 'Spot check', 'Correction'],
  },
  transfer: {
    shortcut: 'Transfer',
    title: 'Transfer stock',
    qtyLabel: 'Quantity',
    submitLabel: 'Transfer',
    successMessage: 'Stock transferred',
    reasons: ['Restocking', 'Customer order', 'Overstock'],
  },
  damage: {
    shortcut: 'Damage',
    title: 'Record damage',
    qtyLabel: 'Quantity',
    submitLabel: 'Take out of stock',
    successMessage: 'Damage recorded',
    reasons: ['Broken', 'Expired', 'Lost or stolen'],
  },
};
