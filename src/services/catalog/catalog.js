import {filterBySearch, normalizeSearchText} from '../../utils/text';

/**
 * The device's immutable copy of the company's products. A product that has not changed keeps its
 * identity from one catalog to the next, so its tile is not rendered again.
 * @typedef {import('../api/schema').components['schemas']['ProductResponse'] & {searchText: string}} Product
 *
 * @typedef {object} Catalog
 * @property {Product[]} products
 * @property {Map<string, number>} indexById
 * @property {Map<string, number>} indexByScanCode
 * @property {string} syncToken
 * @property {string} serverTime
 */

/** Build a catalog from `products` that already have their `searchText`. */
export function buildCatalog(products, {syncToken, serverTime}) {
  // `searchText` starts with the name. Comparing it is many times faster than Intl.Collator on Hermes.
  const sortedProducts = [...products].sort((first, second) =>
    first.searchText < second.searchText ? -1 : 1,
  );
  const indexById = new Map(sortedProducts.map((product, index) => [product.id, index]));
  const indexByScanCode = new Map();
  sortedProducts.forEach((product, index) =>
    product.scanCodes.forEach(code => indexByScanCode.set(code, index)),
  );
  return {products: sortedProducts, indexById, indexByScanCode, syncToken, serverTime};
}

export function addSearchText(product) {
  const fields = [product.name, product.sku, product.barcode, product.category];
  return {searchText: normalizeSearchText(fields.filter(Boolean).join('\n')), ...product};
}

export function findProduct(catalog, productId) {
  return catalog.products[catalog.indexById.get(productId)];
}

export function findProductByCode(catalog, code) {
  const scanCode = code.trim().normalize('NFC').toLowerCase();
  return catalog.products[catalog.indexByScanCode.get(scanCode)];
}

export function searchProducts(products, search) {
  return filterBySearch(products, search, product => product.searchText);
}

/** Return `findMatches(search)`. A search that extends the previous one reads only that one's matches. */
export function createIncrementalSearch(products) {
  let previous = {text: '', matches: products};
  return function findMatches(search) {
    const text = normalizeSearchText(search);
    // The previous matches already contain every word before the previous search's last one.
    const newWords = text.slice(previous.text.lastIndexOf(' ') + 1);
    const matches = text.startsWith(previous.text)
      ? searchProducts(previous.matches, newWords)
      : searchProducts(products, text);
    previous = {text, matches};
    return matches;
  };
}

export function matchesName(product, search) {
  return filterBySearch([product.name], search, normalizeSearchText).length > 0;
}

export function listCategories(products) {
  const categories = new Set(products.map(product => product.category));
  return [...categories].filter(Boolean).sort((first, second) => first.localeCompare(second));
}

/** Responses can arrive out of order, so for each warehouse the level with the higher version wins. */
function mergeLevels(oldLevels, newLevels) {
  const levels = [...oldLevels, ...newLevels].sort((first, second) => first.version - second.version);
  return [...new Map(levels.map(level => [level.warehouseId, level])).values()];
}

/** Return `catalog` with `changedProducts` added or replaced. */
export function mergeProducts(catalog, changedProducts) {
  const products = [...catalog.products];
  let needsIndexing = false;
  for (const product of changedProducts) {
    const index = catalog.indexById.get(product.id) ?? products.length;
    const oldProduct = products[index];
    products[index] = {
      ...product,
      stockLevels: mergeLevels(oldProduct?.stockLevels ?? [], product.stockLevels),
    };
    needsIndexing ||=
      oldProduct?.searchText !== product.searchText ||
      oldProduct.scanCodes.join() !== product.scanCodes.join();
  }
  if (needsIndexing) {
    return buildCatalog(products, catalog);
  }
  return changedProducts.length > 0 ? {...catalog, products} : catalog;
}

/** Return `catalog` with the `stockLevels` of a sale's response applied. */
export function mergeStockLevels(catalog, stockLevels) {
  const changedProducts = stockLevels
    .filter(level => catalog.indexById.has(level.productId))
    .map(({productId, ...level}) => ({...findProduct(catalog, productId), stockLevels: [level]}));
  return mergeProducts(catalog, changedProducts);
}
