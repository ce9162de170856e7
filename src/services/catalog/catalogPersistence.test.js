import {mergeProducts} from './catalog';
import {createCatalogPersistence} from './catalogPersistence';
import {buildProduct, buildTestCatalog} from '../../testing/catalog';
import {createFakePlatform} from '../../testing/fakePlatform';
import {corruptStoredValue, failStorageMethod} from '../../testing/storageFaults';
import {createDeviceStorage} from '../deviceStorage';

const CATALOG = buildTestCatalog(Array.from({length: 640}, (_, index) => buildProduct(index)));

let platform;
let persistence;

beforeEach(async () => {
  platform = createFakePlatform();
  persistence = openPersistence();
  await persistence.writeCatalog(CATALOG);
});

/** Open the stored catalog, as the app does at launch or in a new browser tab. */
function openPersistence(scope = 'owner') {
  return createCatalogPersistence({storage: createDeviceStorage(platform), keyPrefix: 'catalog:', scope});
}

function changePrice(catalog, productNumber) {
  return mergeProducts(catalog, [buildProduct(productNumber, {price: '9.00'})]);
}

test('a stored catalog is read back unchanged', async () => {
  expect(await openPersistence().readCatalog()).toEqual(CATALOG);
});

test('a page holds a 64th of the products', async () => {
  expect(await createDeviceStorage(platform).readValue('catalog:63')).toHaveLength(10);
});

test.each([
  ['changed', changePrice(CATALOG, 5)],
  ['added', mergeProducts(CATALOG, [buildProduct(645)])],
  ['removed', buildTestCatalog(CATALOG.products.filter(product => product.sku !== 'SKU-5'))],
])('only the page of a product that is %s is written again', async (_change, catalog) => {
  const setMany = jest.spyOn(platform.keyValueStorage, 'setMany');

  await persistence.writeCatalog(catalog);

  expect(Object.keys(setMany.mock.lastCall[0])).toEqual(['catalog:5', 'catalog:manifest']);
  expect(await openPersistence().readCatalog()).toEqual(catalog);
});

test('the pages of two browser tabs are never mixed', async () => {
  const otherTab = openPersistence();
  await otherTab.writeCatalog(changePrice(await otherTab.readCatalog(), 1));
  const catalog = changePrice(CATALOG, 2);

  await persistence.writeCatalog(catalog);

  expect(await openPersistence().readCatalog()).toEqual(catalog);
});

test('the changes of a failed write are part of the next write', async () => {
  const restoreStorage = failStorageMethod(platform, 'setMany');
  const unsavedCatalog = changePrice(CATALOG, 1);
  await persistence.writeCatalog(unsavedCatalog);
  restoreStorage();
  const catalog = changePrice(unsavedCatalog, 2);

  await persistence.writeCatalog(catalog);

  expect(await openPersistence().readCatalog()).toEqual(catalog);
});

test('a write that is still waiting at sign-out is dropped', async () => {
  persistence.writeCatalog(changePrice(CATALOG, 1));
  persistence.stopWriting();

  expect(await openPersistence().readCatalog()).toEqual(CATALOG);
});

test('a catalog of another scope is not read', async () => {
  expect(await openPersistence('cashier').readCatalog()).toBeNull();
});

test('a catalog with a corrupt page is not read', async () => {
  corruptStoredValue(platform, 'catalog:7');

  expect(await openPersistence().readCatalog()).toBeNull();
});

test('a catalog with a missing page is not read', async () => {
  await platform.keyValueStorage.removeItem('catalog:7');

  expect(await openPersistence().readCatalog()).toBeNull();
});
