import {flow, getEnv, getSnapshot, types} from 'mobx-state-tree';

import {ignoreStorageError} from '../services/deviceStorage';
import {calculateRetryDelayMs, raceTimeout} from '../utils/async';

const FIRST_ATTEMPT_TIMEOUT_MS = 2000;
const ACKNOWLEDGEMENT_INTERVAL_MS = 500;
const LOCK_NAME = 'queue';

export function buildQueueKeyPrefix(companyId) {
  return `queue:${companyId}:`;
}

const QueueItemModel = types.model('QueueItem', {
  id: types.identifier,
  kind: types.string,
  sequence: types.integer,
  authorId: types.string,
  occurredAt: types.string,
  lastServerTime: types.maybeNull(types.string),
  payload: types.frozen(),
  /** `{code, message, senderId}` once the server has refused the item. */
  refusal: types.maybeNull(types.frozen()),
});

/**
 * The requests that this device owes the server for one company, stored one key per item.
 *
 * `handlers[kind]` in the environment has `sendRequest(body)` and `applyResponse(response)`. Requests
 * are idempotent on `payload.id`, so sending an item twice, or from two browser tabs, is harmless.
 */
export const SyncQueueModel = types
  .model('SyncQueue', {itemsById: types.map(QueueItemModel)})
  .volatile(() => ({
    unreadableKeys: [],
    isStorageUnreadable: false,
    isReplaying: false,
    // The items sent since the queue was last empty.
    sentCount: 0,
    retryError: null,
  }))
  .views(self => ({
    get items() {
      return [...self.itemsById.values()].sort((first, second) => first.sequence - second.sequence);
    },
    /** A refusal can depend on who sent the item, so each user of the device tries it once. */
    get refusedItems() {
      return self.items.filter(item => item.refusal?.senderId === getEnv(self).userId);
    },
    get pendingItems() {
      return self.items.filter(item => item.refusal?.senderId !== getEnv(self).userId);
    },
    get attentionCount() {
      return self.refusedItems.length + self.unreadableKeys.length;
    },
  }))
  .actions(self => {
    const {storage, keyPrefix} = getEnv(self);

    /** Resolve to the item at `key`, to null if another tab has removed it, or to `{unreadableKey}`. */
    async function readItem(key) {
      try {
        const item = await storage.readValue(key);
        return item === null || QueueItemModel.is(item) ? item : {unreadableKey: key};
      } catch {
        return {unreadableKey: key};
      }
    }

    return {
      /** Make the items match the storage, which other browser tabs share. The caller holds the lock. */
      loadItems: flow(function* () {
        let keys;
        try {
          keys = new Set(yield storage.listKeys(keyPrefix));
        } finally {
          self.isStorageUnreadable = keys === undefined;
        }
        const newKeys = [...keys].filter(key => !self.itemsById.has(key.slice(keyPrefix.length)));
        const entries = (yield Promise.all(newKeys.map(readItem))).filter(Boolean);
        self.items
          .filter(item => !keys.has(keyPrefix + item.id))
          .forEach(item => self.itemsById.delete(item.id));
        entries.filter(entry => !entry.unreadableKey).forEach(item => self.itemsById.put(item));
        self.unreadableKeys = entries.map(entry => entry.unreadableKey).filter(Boolean);
      }),

      discardItem: flow(function* (itemId) {
        yield storage.removeValue(keyPrefix + itemId);
        self.itemsById.delete(itemId);
      }),

      discardUnreadableKey: flow(function* (key) {
        yield storage.removeValue(key);
        self.unreadableKeys = self.unreadableKeys.filter(unreadableKey => unreadableKey !== key);
      }),

      setRefusal: flow(function* (itemId, refusal) {
        const item = self.itemsById.get(itemId);
        if (item !== undefined) {
          item.refusal = refusal;
          yield storage.writeValue(keyPrefix + itemId, getSnapshot(item)).catch(ignoreStorageError);
        }
      }),
    };
  })
  .actions(self => {
    const {storage, keyPrefix, connection, handlers, userId, getLastServerTime} = getEnv(self);
    let isStopped = false;
    let retryCount = 0;
    let retryTimer = null;
    const replayResults = [];

    /** Apply each `{item, response}` before its item leaves the storage, so that a crash loses nothing. */
    const acknowledgeItems = flow(function* acknowledgeItems(results) {
      if (!isStopped && results.length > 0) {
        yield Promise.all(results.map(({item, response}) => handlers[item.kind].applyResponse(response)));
        const itemIds = results.map(({item}) => item.id);
        itemIds.forEach(id => self.itemsById.delete(id));
        // If the removal fails, a later replay sends these items again.
        yield storage.removeValues(itemIds.map(id => keyPrefix + id)).catch(ignoreStorageError);
      }
    });

    /** Resolve to the response, or to null if the item stays queued. Reject if the server refused it. */
    async function sendFirstAttempt(item) {
      try {
        return await raceTimeout(handlers[item.kind].sendRequest(item.payload), FIRST_ATTEMPT_TIMEOUT_MS);
      } catch (error) {
        if (!error.isRefusal) {
          return null;
        }
        // An item that cannot be removed will be replayed, so it must be reported as queued.
        return storage.removeValue(keyPrefix + item.id).then(() => Promise.reject(error), ignoreStorageError);
      }
    }

    /** Resolve to the response, or to null if the server refused the item. */
    const replayItem = flow(function* replayItem(item) {
      const {payload, authorId, occurredAt, lastServerTime} = item;
      try {
        const body = {...payload, isQueued: true, authorId, occurredAt, lastServerTime};
        return yield handlers[item.kind].sendRequest(body);
      } catch (error) {
        // A 401 refuses the session, not the item.
        if (!error.isRefusal || error.status === 401) {
          throw error;
        }
        yield self.setRefusal(item.id, {code: error.code, message: error.message, senderId: userId});
        return null;
      }
    });

    /** Responses are acknowledged in batches, because rendering each one takes longer than its request. */
    const replayItems = flow(function* replayItems(items) {
      const timer = setInterval(self.acknowledgeReplayedItems, ACKNOWLEDGEMENT_INTERVAL_MS);
      try {
        while (!isStopped && items.length > 0) {
          const item = items.shift();
          const response = yield replayItem(item);
          if (response !== null) {
            replayResults.push({item, response});
          }
          retryCount = 0;
          self.retryError = null;
        }
      } finally {
        clearInterval(timer);
        yield self.acknowledgeReplayedItems();
      }
    });

    return {
      /** Apply the responses that the running replay has received so far. */
      acknowledgeReplayedItems: flow(function* () {
        self.sentCount += replayResults.length;
        yield acknowledgeItems(replayResults.splice(0));
      }),

      restoreQueue: () => storage.runExclusive(LOCK_NAME, () => self.loadItems()).catch(ignoreStorageError),

      /**
       * Store `payload`, then try to send it. Resolves once it is booked or safely queued. Rejects, leaving
       * nothing behind, if it cannot be stored or the server refuses it within `FIRST_ATTEMPT_TIMEOUT_MS`.
       */
      submitItem: flow(function* (kind, payload) {
        // The lock hides the item from every replay, in any tab, while a refusal could still withdraw it.
        yield storage.runExclusive(LOCK_NAME, () => self.storeAndSendItem(kind, payload));
        if (self.pendingItems.length > 0) {
          self.replayQueue();
        }
      }),

      storeAndSendItem: flow(function* (kind, payload) {
        yield self.loadItems();
        if (self.itemsById.has(payload.id)) {
          return;
        }
        const item = {
          id: payload.id,
          kind,
          sequence: (self.items.at(-1)?.sequence ?? 0) + 1,
          authorId: userId,
          occurredAt: new Date().toISOString(),
          lastServerTime: getLastServerTime(),
          payload,
          refusal: null,
        };
        yield storage.writeValue(keyPrefix + item.id, item);

        const isNextInOrder = self.pendingItems.length === 0;
        const response = isNextInOrder && connection.isDeviceOnline ? yield sendFirstAttempt(item) : null;
        if (response === null) {
          self.itemsById.put(item);
        } else {
          yield acknowledgeItems([{item, response}]);
        }
      }),

      /** Send the pending items in order. After a failure that may pass, try again with backoff. */
      replayQueue: flow(function* () {
        if (self.isReplaying || isStopped || !connection.isDeviceOnline) {
          return;
        }
        clearTimeout(retryTimer);
        self.isReplaying = true;
        try {
          yield self.restoreQueue();
          while (!isStopped && self.pendingItems.length > 0) {
            yield replayItems(self.pendingItems.map(item => getSnapshot(item)));
          }
          self.sentCount = 0;
        } catch (error) {
          self.retryError = error;
          retryTimer = isStopped ? null : setTimeout(self.replayQueue, calculateRetryDelayMs(retryCount));
          retryCount += 1;
        } finally {
          self.isReplaying = false;
        }
      }),

      retryItem: flow(function* (itemId) {
        yield self.setRefusal(itemId, null);
        yield self.replayQueue();
      }),

      /** Read the storage again after a failure, and send what has become readable. */
      reloadQueue: () => self.restoreQueue().then(self.replayQueue),

      stopQueue() {
        isStopped = true;
        clearTimeout(retryTimer);
      },
    };
  });
