import {flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {v7 as createUuid} from 'uuid';

import {CartModel} from './CartModel';
import {findProduct} from '../services/catalog/catalog';
import {ignoreStorageError} from '../services/deviceStorage';

/** Return the cart `snapshot` with a new sale id, and the prices and tax rates of `catalog`. */
function renewSnapshot(snapshot, catalog) {
  const lineEntries = Object.entries(snapshot.linesByProductId).map(([productId, line]) => {
    const product = catalog && findProduct(catalog, productId);
    return [
      productId,
      product ? {...line, unitPrice: product.price, taxRate: product.taxRate ?? null} : line,
    ];
  });
  return {
    ...snapshot,
    saleId: createUuid(),
    linesByProductId: Object.fromEntries(lineEntries),
    tendered: null,
  };
}

/** The carts that have been put aside on this device, stored one key each. Nothing is sold or reserved. */
export const HeldCartsModel = types
  .model('HeldCarts', {
    /** `{id, heldAt, label, cart}`, oldest first. `cart` is a snapshot of CartModel. */
    entries: types.optional(types.frozen(), []),
  })
  .actions(self => {
    const {storage, keyPrefix, cart, catalogSync} = getEnv(self);

    /** Return the storage values that hold the current cart. */
    function buildHeldValues(label) {
      const entry = {id: createUuid(), heldAt: new Date().toISOString(), label, cart: getSnapshot(cart)};
      return cart.isEmpty ? {} : {[keyPrefix + entry.id]: entry};
    }

    async function moveToCart(id) {
      const key = keyPrefix + id;
      const entry = await storage.readValue(key);
      if (entry === null) {
        return false;
      }
      // A removal cannot join the write's transaction, so the entry is overwritten with null first.
      const isReplaced = await cart.replaceCart(renewSnapshot(entry.cart, catalogSync.getCatalog()), {
        ...buildHeldValues(''),
        [key]: null,
      });
      if (isReplaced) {
        await storage.removeValue(key).catch(ignoreStorageError);
      }
      return isReplaced;
    }

    const changeEntries = task => storage.runExclusive(keyPrefix, task).finally(self.loadEntries);

    return {
      loadEntries: flow(function* () {
        const keys = (yield storage.listKeys(keyPrefix).catch(ignoreStorageError)) ?? [];
        const entries = yield Promise.all(
          keys.sort().map(key => storage.readValue(key).catch(ignoreStorageError)),
        );
        self.entries = entries.filter(entry => entry?.cart && CartModel.is(entry.cart));
      }),
      /** Resolves to false if the cart is being sold. */
      holdCart: label => changeEntries(() => cart.replaceCart({}, buildHeldValues(label))),
      /**
       * Make the held cart `id` the current one, at today's prices. A cart in progress is held instead.
       * Resolves to false if the current cart is being sold, or if another browser tab has resumed `id`.
       */
      resumeCart: id => changeEntries(() => moveToCart(id)),
    };
  });
