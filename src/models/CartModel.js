import {applySnapshot, flow, getEnv, getSnapshot, onSnapshot, types} from 'mobx-state-tree';
import {v7 as createUuid} from 'uuid';

import {ignoreStorageError} from '../services/deviceStorage';
import {isPositive, subtractAmounts, sumAmounts} from '../utils/money';
import {MAX_QTY} from '../utils/numberInput';
import {calculateDiscount, calculateTotals} from '../utils/saleTotals';

// The server refuses a sale with more lines.
export const MAX_CART_LINES = 500;

/**
 * @typedef {object} CartLine
 * @property {string} productId
 * @property {string} name
 * @property {string} unitPrice
 * @property {import('../utils/tax').TaxTerms | null} [taxRate]
 * @property {number} qty
 * @property {{kind: 'amount' | 'percent', value: string} | null} discountRule
 */

export const CartModel = types
  .model('Cart', {
    // Every edit assigns a new id, so one id never stands for two different sales, even across browser tabs.
    saleId: types.maybeNull(types.string),
    /** @type {Map<string, CartLine>} */
    linesByProductId: types.map(types.frozen()),
    /** `{method, amount, tendered}` of a split. `paymentMethod` and `tendered` pay the rest. */
    partPayments: types.array(types.frozen()),
    paymentMethod: types.optional(types.enumeration(['cash', 'card', 'other']), 'cash'),
    // The cash that the customer handed over; null for the exact amount.
    tendered: types.maybeNull(types.string),
  })
  .volatile(() => ({isLocked: false}))
  .views(self => ({
    get lines() {
      return [...self.linesByProductId.values()].map(line => ({
        ...line,
        discount: calculateDiscount(line, line.discountRule, getEnv(self).currencyDigits),
      }));
    },
    get isEmpty() {
      return self.linesByProductId.size === 0;
    },
    get itemCount() {
      return self.lines.reduce((count, line) => count + line.qty, 0);
    },
    get totals() {
      return calculateTotals(self.lines, getEnv(self).currencyDigits);
    },
    get paidAmount() {
      return sumAmounts(self.partPayments.map(payment => payment.amount));
    },
    /** Negative if the cart has shrunk below what has already been paid. */
    get amountDue() {
      return subtractAmounts(self.totals.total, self.paidAmount);
    },
    get changeDue() {
      return subtractAmounts(self.tendered ?? self.amountDue, self.amountDue);
    },
    get isPaidByParts() {
      return self.partPayments.length > 0 && !isPositive(self.amountDue);
    },
    /** False for the last line of a part paid cart. Only `clearCart` drops payments that were taken. */
    get canRemoveLine() {
      return self.linesByProductId.size > 1 || self.partPayments.length === 0;
    },
    get payments() {
      const lastPayment = {method: self.paymentMethod, amount: self.amountDue, tendered: self.tendered};
      return self.isPaidByParts ? [...self.partPayments] : [...self.partPayments, lastPayment];
    },
    getQty(productId) {
      return self.linesByProductId.get(productId)?.qty ?? 0;
    },
    canAddProduct(productId) {
      return self.linesByProductId.has(productId) || self.linesByProductId.size < MAX_CART_LINES;
    },
    buildSaleRequest(storeId) {
      return {
        id: self.saleId,
        storeId,
        lines: self.lines.map(({productId, name, qty, unitPrice, discount, taxRate = null}) => ({
          productId,
          name,
          qty,
          unitPrice,
          discount,
          taxRate,
        })),
        payments: self.payments,
      };
    },
  }))
  .actions(self => {
    const {storage, storageKey} = getEnv(self);

    /** Apply `changes` to a line, and remove it at quantity 0. Ignored while locked or beyond the line limit. */
    function updateLine(productId, changes) {
      if (self.isLocked || !self.canAddProduct(productId)) {
        return;
      }
      const line = {discountRule: null, ...self.linesByProductId.get(productId), productId, ...changes};
      if (line.qty > 0) {
        self.linesByProductId.set(productId, {...line, qty: Math.min(line.qty, MAX_QTY)});
      } else if (self.canRemoveLine) {
        self.linesByProductId.delete(productId);
      }
      // The cash was counted against the previous total.
      self.setPayment(self.paymentMethod);
    }

    function setPartPayments(payments) {
      if (!self.isLocked) {
        self.partPayments = payments;
        self.setPayment(self.paymentMethod);
      }
    }

    return {
      addProduct(product) {
        updateLine(product.id, {
          name: product.name,
          unitPrice: product.price,
          taxRate: product.taxRate ?? null,
          qty: self.getQty(product.id) + 1,
        });
      },
      setQty: (productId, qty) => updateLine(productId, {qty}),
      setDiscountRule: (productId, discountRule) => updateLine(productId, {discountRule}),
      setUnitPrice: (productId, unitPrice) => updateLine(productId, {unitPrice}),
      setTaxRate: (productId, taxRate) => updateLine(productId, {taxRate}),

      addPartPayment: payment => setPartPayments([...self.partPayments, payment]),
      removePartPayment: removedIndex =>
        setPartPayments(self.partPayments.filter((_, index) => index !== removedIndex)),
      setPayment(paymentMethod, tendered = null) {
        if (!self.isLocked) {
          self.paymentMethod = paymentMethod;
          self.tendered = tendered;
          self.saleId = createUuid();
        }
      },
      setLocked(isLocked) {
        self.isLocked = isLocked;
      },
      clearCart: () => applySnapshot(self, {}),

      /**
       * Store `snapshot` and `otherValuesByKey` in one transaction, then apply `snapshot`. A failed write
       * changes nothing. Resolves to false if the cart is locked.
       */
      replaceCart: flow(function* (snapshot, otherValuesByKey) {
        if (self.isLocked) {
          return false;
        }
        // The lock defers a scan, which `snapshot` would otherwise overwrite.
        self.isLocked = true;
        try {
          yield storage.runExclusive(storageKey, () =>
            storage.writeValues({...otherValuesByKey, [storageKey]: snapshot}),
          );
          // Applying a snapshot keeps the positions of the lines that exist.
          self.linesByProductId.clear();
          applySnapshot(self, snapshot);
          return true;
        } finally {
          self.isLocked = false;
        }
      }),

      saveCart: () =>
        storage.runExclusive(storageKey, () => storage.writeValue(storageKey, getSnapshot(self))),

      restoreCart: flow(function* () {
        const snapshot = yield storage.readValue(storageKey).catch(ignoreStorageError);
        applySnapshot(self, CartModel.is(snapshot) ? snapshot : {});
        onSnapshot(self, () => self.saveCart().catch(ignoreStorageError));
      }),
    };
  });
