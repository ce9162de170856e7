import {v4 as createUuid, v5 as createNameUuid} from 'uuid';

import {ignoreStorageError} from './deviceStorage';

const KEY_PREFIX = 'unconfirmed:';
// Shorter than a day, so that tomorrow's identical delivery is not taken for a repeat of today's.
export const UNCONFIRMED_ID_LIFETIME_MS = 12 * 60 * 60 * 1000;

function isExpired({reservedAtMs}) {
  return Date.now() - reservedAtMs > UNCONFIRMED_ID_LIFETIME_MS;
}

/**
 * Stores the client-generated ids of records whose creation the user has not seen confirmed. The server is
 * idempotent on these ids, so a record that is entered again after a lost response and a restart is saved once.
 *
 * An `identity` is a JSON value that is equal for two entries of one record: `['payment', payableId, amount]`.
 * Only its hash is stored, because the entries outlast a sign-out.
 */
export function createUnconfirmedIds({storage, companyId}) {
  const readEntry = key => storage.readValue(key).catch(ignoreStorageError);

  async function storeId(identity, newId) {
    const key = KEY_PREFIX + createNameUuid(JSON.stringify([companyId, identity]), createNameUuid.URL);
    const entry = await readEntry(key);
    const id = entry === null || isExpired(entry) ? newId : entry.id;
    await storage.writeValue(key, {id, reservedAtMs: Date.now()}).catch(ignoreStorageError);
    return id;
  }

  async function removeEntries(id) {
    for (const key of await storage.listKeys(KEY_PREFIX)) {
      const entry = await readEntry(key);
      if (entry === null || entry.id === id || isExpired(entry)) {
        await storage.removeValue(key);
      }
    }
  }

  return {
    /** Resolve to the unconfirmed id of `identity`, which becomes `newId` if it has none. */
    reserveId: (identity, newId = createUuid()) =>
      storage.runExclusive(KEY_PREFIX, () => storeId(identity, newId)),

    /** Forget `id`, and every expired id, once the user has been told that its record is saved. */
    releaseId: id => storage.runExclusive(KEY_PREFIX, () => removeEntries(id)).catch(ignoreStorageError),
  };
}
