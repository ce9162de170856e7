import {
  createIncrementalSearch,
  findProduct,
  findProductByCode,
  mergeProducts,
  mergeStockLevels,
  searchProducts,
} from './catalog';
import {buildProduct, buildTestCatalog} from '../../testing/catalog';

const OOLONG = buildProduct(1, {name: 'Oolong Tin', category: 'Leaves'});
const DESSERT = buildProduct(2, {name: 'Crème Brûlée'});
const CATALOG = buildTestCatalog([OOLONG, DESSERT]);

function listNames({products}) {
  return products.map(product => product.name);
}

test.each([
  ['CREME', [DESSERT]],
  [' tin  ool', [OOLONG]],
  ['sku-2', [DESSERT]],
  ['leaves', [OOLONG]],
  ['oolong creme', []],
  ['.*', []],
])('searchProducts matches every word of %j', (search, expected) => {
  expect(searchProducts(CATALOG.products, search)).toEqual(expected);
});

test.each([
  ['extends', 'o', 'oolong t', [OOLONG]],
  ['adds a word to', 'sku ', 'sku creme', [DESSERT]],
  ['lengthens the last word of', 'sku l', 'sku lon', [OOLONG]],
  ['shortens', 'sku-2', 'sku', [DESSERT, OOLONG]],
  ['replaces', 'oolong', 'creme', [DESSERT]],
])('an incremental search that %s the previous one finds every match', (_verb, first, second, expected) => {
  const findMatches = createIncrementalSearch(CATALOG.products);
  findMatches(first);

  expect(findMatches(second)).toEqual(expected);
});

test('a scan ignores case and outer spaces', () => {
  expect(findProductByCode(CATALOG, ' SKU-1\r')).toBe(OOLONG);
});

test('a scan does not match part of a code', () => {
  expect(findProductByCode(CATALOG, 'SKU')).toBeUndefined();
});

test('a scan finds a product by its new code', () => {
  const catalog = mergeProducts(CATALOG, [{...OOLONG, scanCodes: ['skú-1']}]);

  expect(findProductByCode(catalog, 'SKÚ-1')?.id).toBe(OOLONG.id);
});

test('new and renamed products are sorted by name', () => {
  const changes = [
    buildProduct(3, {name: 'Matcha'}),
    buildProduct(4, {name: 'assam'}),
    buildProduct(1, {name: 'Bancha'}),
  ];

  expect(listNames(mergeProducts(CATALOG, changes))).toEqual(['assam', 'Bancha', 'Crème Brûlée', 'Matcha']);
});

test('an unchanged product keeps its identity', () => {
  const catalog = mergeProducts(CATALOG, [{...OOLONG, price: '6.00'}]);

  expect(findProduct(catalog, DESSERT.id)).toBe(DESSERT);
});

test('a late response does not overwrite a newer level', () => {
  const level = {warehouseId: 'main', qty: 8, version: 2};
  const catalog = mergeProducts(mergeStockLevels(CATALOG, [{productId: OOLONG.id, ...level}]), [OOLONG]);

  expect(findProduct(catalog, OOLONG.id).stockLevels).toEqual([level]);
});

test('the level of one warehouse leaves the others as they are', () => {
  const level = {warehouseId: 'harbor', qty: 3, version: 5};
  const catalog = mergeStockLevels(CATALOG, [{productId: OOLONG.id, ...level}]);

  expect(findProduct(catalog, OOLONG.id).stockLevels).toEqual([...OOLONG.stockLevels, level]);
});

test('the level of an unknown product is ignored', () => {
  expect(mergeStockLevels(CATALOG, [{productId: 'unknown', warehouseId: 'main', qty: 1, version: 1}])).toBe(
    CATALOG,
  );
});
