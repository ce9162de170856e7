import {when} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';

import {MAX_CART_LINES} from './CartModel';
import {ApiError} from '../services/api/ApiError';
import {getSale} from '../services/api/sales';
import {findProduct} from '../services/catalog/catalog';
import {ignoreStorageError} from '../services/deviceStorage';
import {raceTimeout} from '../utils/async';
import {compareAmounts} from '../utils/money';
import {describeShortage, getStockQty} from '../utils/stock';

const STOCK_REFRESH_TIMEOUT_MS = 2000;
const OVERPAYMENT_FAILURE = {
  message: 'The payments are more than the total',
  detail: 'Remove one, and enter it again.',
};
const STORAGE_FAILURE = {
  message: 'This sale wasn’t completed',
  detail: 'It couldn’t be saved on this device. Free up some storage space, then try again.',
};
const CART_FULL_MESSAGE = `A sale holds up to ${MAX_CART_LINES} different products. Complete this one, then sell the rest.`;

function buildShortageFailure({productId, productName, availableQty}) {
  return {
    message: describeShortage(availableQty),
    detail:
      availableQty > 0 ? `Lower the quantity of ${productName}.` : `Take ${productName} out of the cart.`,
    shortProductId: productId,
  };
}

/** Turns the cart into a sale. */
export const CheckoutModel = types
  .model('Checkout', {
    // The sale that was just completed, until its receipt is dismissed.
    receiptSaleId: types.maybeNull(types.string),
    /** `{saleId, message, detail?, shortProductId?}` of the last attempt, if it failed. */
    lastFailure: types.maybeNull(types.frozen()),
  })
  .views(self => {
    const {cart, catalogSync, queue} = getEnv(self);
    return {
      /** The reason why the current cart was not sold. Editing the cart withdraws it. */
      get failure() {
        return self.lastFailure?.saleId === cart.saleId ? self.lastFailure : null;
      },
      get queuedQtyByStoreProduct() {
        const qtys = new Map();
        const lines = queue.items
          .filter(item => item.kind === 'sale')
          .flatMap(({payload}) =>
            payload.lines.map(line => ({key: `${payload.storeId}:${line.productId}`, qty: line.qty})),
          );
        lines.forEach(({key, qty}) => qtys.set(key, (qtys.get(key) ?? 0) + qty));
        return qtys;
      },
      /**
       * Return the cached level less the queued sales, or Infinity for an untracked product.
       * @param {import('../utils/stock').StockScope} scope
       */
      getAvailableQty(product, scope) {
        if (!product.trackStock) {
          return Infinity;
        }
        const queuedQtys = scope.storeIds.map(
          id => self.queuedQtyByStoreProduct.get(`${id}:${product.id}`) ?? 0,
        );
        return queuedQtys.reduce(
          (qty, queuedQty) => qty - queuedQty,
          getStockQty(product, scope.warehouseId),
        );
      },
      findShortage(store) {
        const catalog = catalogSync.getCatalog();
        for (const line of cart.lines) {
          const product = catalog && findProduct(catalog, line.productId);
          // Until the catalog has loaded, only the server can check a restored cart.
          const availableQty = product ? self.getAvailableQty(product, store) : Infinity;
          if (line.qty > availableQty) {
            return buildShortageFailure({productId: line.productId, productName: line.name, availableQty});
          }
        }
        return null;
      },
    };
  })
  .actions(self => {
    const {cart, catalogSync, connection, http, queue} = getEnv(self);

    /** A shortage in the cached level may be out of date, so online it is checked once more. */
    async function findCurrentShortage(store) {
      // Another browser tab may have queued sales.
      await queue.restoreQueue();
      if (self.findShortage(store) !== null && connection.isDeviceOnline) {
        await raceTimeout(catalogSync.refreshCatalog(), STOCK_REFRESH_TIMEOUT_MS);
      }
      return self.findShortage(store);
    }

    /** Resolve to null once the cart is sold, or else to the failure. */
    async function submitCart(store) {
      if (compareAmounts(cart.amountDue, 0) < 0) {
        return OVERPAYMENT_FAILURE;
      }
      const request = cart.buildSaleRequest(store.id);
      try {
        // After a crash, the stored cart's id shows whether this sale was queued.
        await cart.saveCart();
        await queue.submitItem('sale', request);
      } catch (error) {
        return error instanceof ApiError ? describeRefusal(error) : STORAGE_FAILURE;
      }
      await self.settleCart(request.id);
      return null;
    }

    function describeRefusal({code, message, details}) {
      catalogSync.refreshCatalog();
      return code === 'insufficient_stock'
        ? buildShortageFailure(details)
        : {message, newPrices: details.prices, newTaxRates: details.taxRates};
    }

    return {
      /** @param {import('../hooks/useSellingStore').SellingStore} store */
      completeSale: flow(function* (store) {
        if (cart.isLocked || cart.isEmpty) {
          return;
        }
        cart.setLocked(true);
        self.lastFailure = null;
        const failure = (yield findCurrentShortage(store)) ?? (yield submitCart(store));
        cart.setLocked(false);
        if (failure !== null) {
          Object.entries(failure.newPrices ?? {}).forEach(([productId, price]) =>
            cart.setUnitPrice(productId, price),
          );
          Object.entries(failure.newTaxRates ?? {}).forEach(([productId, taxRate]) =>
            cart.setTaxRate(productId, taxRate),
          );
          self.lastFailure = {...failure, saleId: cart.saleId};
        }
      }),

      /** If the cart is the sale `saleId`, which is now queued or booked, replace it with its receipt. */
      settleCart: flow(function* (saleId) {
        if (cart.saleId === saleId) {
          self.receiptSaleId = saleId;
          cart.clearCart();
          yield cart.saveCart().catch(ignoreStorageError);
        }
      }),

      /** Open a restored cart as its receipt if the app was closed in the middle of selling it. */
      recoverInterruptedSale: flow(function* () {
        const {saleId} = cart;
        if (cart.isEmpty) {
          return;
        }
        if (queue.itemsById.has(saleId)) {
          yield self.settleCart(saleId);
        } else {
          // Normally the sale is unknown. Without an answer the cart stays, and selling it again is idempotent.
          getSale(http, {saleId}).then(
            () => self.settleCart(saleId),
            () => {},
          );
        }
      }),

      /**
       * Add one unit. During the submission of a sale this waits, and then starts the next sale. If that
       * submission fails, the unit is not added, because an edit of the cart would withdraw the failure.
       * Returns a message for the user if the cart is full, and else null.
       */
      addToCart(product) {
        const isForNextSale = cart.isLocked;
        if (!isForNextSale && !cart.canAddProduct(product.id)) {
          return CART_FULL_MESSAGE;
        }
        when(
          () => !cart.isLocked,
          () => {
            if (!isForNextSale || self.failure === null) {
              self.dismissReceipt();
              cart.addProduct(product);
            }
          },
        );
        return null;
      },

      dismissFailure() {
        self.lastFailure = null;
      },

      dismissReceipt() {
        self.receiptSaleId = null;
      },
    };
  });
