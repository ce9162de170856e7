import {flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {v7 as createUuid} from 'uuid';

import {CartModel} from './CartModel';
import {findProduct} from '../services/catalog/catalog';
import {ignoreStorageError} from '../services/deviceStorage';

/** The carts that have been put aside on this device, stored one key each. Nothing is sold or reserved. */
export const HeldCartsModel = types
  .model('HeldCarts', {
    /** `{id, heldAt, label, cart}`, oldest first. `cart` is a snapshot of CartModel. */
    entries: types.optional(types.frozen(), []),
  })
  .actions(self => {
    const {storage, keyPrefix, cart, catalogSync} = getEnv(self);

    async function storeCart(label) {
      const entry = {id: createUuid(), heldAt: new Date().toISOString(), label, cart: getSnapshot(cart)};
      // The lock defers a scan, which would otherwise be cleared together with the cart.
      cart.setLocked(true);
      try {
        await storage.writeValue(keyPrefix + entry.id, entry);
        cart.clearCart();
      } finally {
        cart.setLocked(false);
      }
    }

    async function moveToCart(id) {
      // Another browser tab may have resumed it.
      const entry = await storage.readValue(keyPrefix + id);
      if (entry === null) {
        return;
      }
      if (!cart.isEmpty) {
        await storeCart('');
      }
      cart.replaceCart(entry.cart);
      const catalog = catalogSync.getCatalog();
      for (const product of cart.lines
        .map(line => catalog && findProduct(catalog, line.productId))
        .filter(Boolean)) {
        cart.setUnitPrice(product.id, product.price);
        cart.setTaxRate(product.id, product.taxRate ?? null);
      }
      await cart.saveCart();
      await storage.removeValue(keyPrefix + id);
    }

    /** Run `task` unless the cart is being sold, then read the entries again. */
    function changeEntries(task) {
      return storage.runExclusive(keyPrefix, async () => cart.isLocked || task()).finally(self.loadEntries);
    }

    return {
      loadEntries: flow(function* () {
        const keys = (yield storage.listKeys(keyPrefix).catch(ignoreStorageError)) ?? [];
        const entries = yield Promise.all(
          keys.sort().map(key => storage.readValue(key).catch(ignoreStorageError)),
        );
        self.entries = entries.filter(entry => entry?.cart && CartModel.is(entry.cart));
      }),
      holdCart: label => changeEntries(() => cart.isEmpty || storeCart(label)),
      /** Make the held cart `id` the current one, at today's prices. A cart in progress is held instead. */
      resumeCart: id => changeEntries(() => moveToCart(id)),
    };
  });
