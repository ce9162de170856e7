import {v4 as createUuid} from 'uuid';

import {CACHE_PREFIX, ignoreStorageError} from '../deviceStorage';
import {buildCatalog, findProduct} from './catalog';

// Android cannot read a value above 2 MB. At 20,000 products, a page is about 150 kB.
const PAGE_COUNT = 64;
const ALL_PAGE_INDEXES = Array.from({length: PAGE_COUNT}, (_, index) => index);

function getPageIndex(product) {
  return parseInt(product.id.slice(-2), 16) % PAGE_COUNT;
}

/** Stores the catalog in pages under `keyPrefix`, and rewrites only the pages that changed. */
export function createCatalogPersistence({storage, keyPrefix, scope}) {
  const manifestKey = `${keyPrefix}manifest`;
  // The catalog that this instance last read or wrote, and the revision that the manifest then had.
  let saved = null;
  let unsavedCatalog = null;
  let isClosed = false;

  async function readPages() {
    const manifest = await storage.readValue(manifestKey);
    if (manifest?.scope !== scope) {
      return null;
    }
    const pages = await Promise.all(ALL_PAGE_INDEXES.map(index => storage.readValue(keyPrefix + index)));
    if (pages.includes(null)) {
      return null;
    }
    saved = {catalog: buildCatalog(pages.flat(), manifest), revision: manifest.revision};
    return saved.catalog;
  }

  async function listChangedPageIndexes(catalog) {
    const manifest = await storage.readValue(manifestKey).catch(ignoreStorageError);
    // Another revision means that another browser tab has written its own pages.
    if (saved === null || manifest?.revision !== saved.revision) {
      return ALL_PAGE_INDEXES;
    }
    const hasSameOrder = catalog.indexById === saved.catalog.indexById;
    const changedProducts = hasSameOrder
      ? catalog.products.filter((product, index) => product !== saved.catalog.products[index])
      : [
          ...catalog.products.filter(product => product !== findProduct(saved.catalog, product.id)),
          ...saved.catalog.products.filter(product => !catalog.indexById.has(product.id)),
        ];
    return changedProducts.map(getPageIndex);
  }

  async function writeChangedPages() {
    const catalog = unsavedCatalog;
    unsavedCatalog = null;
    if (catalog === null || isClosed) {
      return;
    }
    const pages = new Map((await listChangedPageIndexes(catalog)).map(index => [index, []]));
    if (pages.size > 0) {
      catalog.products.forEach(product => pages.get(getPageIndex(product))?.push(product));
    }
    const revision = createUuid();
    await storage.writeValues({
      ...Object.fromEntries([...pages].map(([index, products]) => [keyPrefix + index, products])),
      [manifestKey]: {scope, revision, syncToken: catalog.syncToken, serverTime: catalog.serverTime},
    });
    saved = {catalog, revision};
  }

  return {
    readCatalog: () => storage.runExclusive(CACHE_PREFIX, readPages).catch(ignoreStorageError),

    /** Calls that wait for the lock together result in one write, of the newest catalog. */
    writeCatalog(catalog) {
      unsavedCatalog = catalog;
      return storage.runExclusive(CACHE_PREFIX, writeChangedPages).catch(ignoreStorageError);
    },

    stopWriting() {
      isClosed = true;
    },
  };
}
