import {CartModel} from './CartModel';
import {CheckoutModel} from './CheckoutModel';
import {createClockHandler} from './clockQueueHandler';
import {HeldCartsModel} from './HeldCartsModel';
import {startLiveUpdates} from './liveUpdates';
import {buildQueueKeyPrefix, SyncQueueModel} from './SyncQueueModel';
import {openQueryCache, WORKSPACE_CACHE_PREFIX} from './workspaceCache';
import {SALE_QUERY_ROOTS, STOCK_QUERY_ROOTS} from '../services/api/queryKeys';
import {createSale, SALE_QUERY_KEYS} from '../services/api/sales';
import {createCatalogPersistence} from '../services/catalog/catalogPersistence';
import {startCatalogSync} from '../services/catalog/catalogSync';
import {createRefetchScheduler} from '../services/queryClient';
import {createUnconfirmedIds} from '../services/unconfirmedIds';

/** Return a key of everything that determines what the server lets `membership` read. */
export function getWorkspaceScope(membership) {
  if (membership === null) {
    return null;
  }
  const ownStore = membership.stores.find(store => store.id === membership.storeId);
  return [
    membership.id,
    membership.role,
    ownStore?.id,
    ownStore?.warehouseId,
    membership.company.currency,
  ].join(':');
}

/** Open a workspace: the catalog, cart, sync queue and live updates of one user in one company. */
export async function openWorkspace(services, {membership, userId, connection}) {
  const {queryClient, storage} = services;
  const {company} = membership;
  const scope = getWorkspaceScope(membership);
  const http = services.http.forCompany(company.id);
  const refetchScheduler = createRefetchScheduler(queryClient);

  const saleHandler = {
    sendRequest: body => createSale(http, body),
    async applyResponse({stockLevels, ...sale}) {
      queryClient.setQueryData(SALE_QUERY_KEYS.forSale(sale.id), sale);
      await checkout.settleCart(sale.id);
      catalogSync.applyStockLevels(stockLevels);
      refetchScheduler.scheduleRefetch([...SALE_QUERY_ROOTS, ...STOCK_QUERY_ROOTS]);
    },
  };
  const queue = SyncQueueModel.create(
    {},
    {
      storage,
      connection,
      userId,
      keyPrefix: buildQueueKeyPrefix(company.id),
      handlers: {sale: saleHandler, clock: createClockHandler({http, queryClient, refetchScheduler})},
      getLastServerTime: () => catalogSync.getCatalog()?.serverTime ?? null,
    },
  );

  const persistence = createCatalogPersistence({
    storage,
    keyPrefix: `${WORKSPACE_CACHE_PREFIX}catalog:`,
    scope,
  });
  const [catalogSync, queryCache] = await Promise.all([
    // Fetched levels already include the replayed sales, which must stop counting as queued first.
    startCatalogSync({http, queryClient, persistence, prepareForChanges: queue.acknowledgeReplayedItems}),
    openQueryCache(services, {scope, peopleRevision: company.peopleRevision}),
  ]);

  const cart = CartModel.create(
    {},
    {storage, storageKey: `cart:${membership.id}`, currencyDigits: company.currencyDigits},
  );
  const checkout = CheckoutModel.create({}, {cart, catalogSync, connection, http, queue});

  const heldCarts = HeldCartsModel.create({}, {storage, keyPrefix: `held:${company.id}:`, cart, catalogSync});

  await Promise.all([queue.restoreQueue(), cart.restoreCart(), heldCarts.loadEntries()]);
  await checkout.recoverInterruptedSale();
  const liveUpdates = startLiveUpdates(services, {
    companyId: company.id,
    connection,
    queue,
    refetchScheduler,
  });
  queue.replayQueue();

  function closeWorkspace() {
    queue.stopQueue();
    liveUpdates.stopUpdates();
    catalogSync.stopSync();
    refetchScheduler.cancelRefetch();
    queryCache.stopPersisting();
  }

  return {
    scope,
    http,
    catalogSync,
    cart,
    checkout,
    heldCarts,
    queue,
    queryCache,
    unconfirmedIds: createUnconfirmedIds({storage, companyId: company.id}),
    liveUpdates,
    close: closeWorkspace,
  };
}
